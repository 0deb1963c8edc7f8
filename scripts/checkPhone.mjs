// Checks what can be checked of a phone build without Xcode or Android's SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import process from 'node:process';
import {fileURLToPath} from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

const PLATFORMS = ['android', 'ios'];
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));
const npx = (...args) => execFileSync('npx', args, {encoding: 'utf8'});
const autolinking = (command, platform) =>
  JSON.parse(
    npx('expo-modules-autolinking', command, '--json', '--platform', platform),
  );

const libraries = Object.keys(readJson('package.json').devDependencies);
const nativeLibraries = libraries.filter(
  name =>
    name !== 'react-native' &&
    fs.existsSync(`node_modules/${name}/android/build.gradle`),
);

function checkAutolinking() {
  for (const platform of PLATFORMS) {
    const linked = [
      ...Object.keys(autolinking('react-native-config', platform).dependencies),
      ...autolinking('resolve', platform).modules.map(m => m.packageName),
    ];
    const missing = nativeLibraries.filter(name => !linked.includes(name));
    assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing}`);
  }
  return `${nativeLibraries.length} native libraries linked on both platforms`;
}

function checkCodegen(output) {
  npx('react-native', 'codegen', '--platform', 'all', '--outputPath', output);
  const files = fs.readdirSync(output, {recursive: true}).join('\n');
  const specs = nativeLibraries
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(Boolean)
    .filter(config => !config.includesGeneratedCode);
  const missing = specs.map(s => s.name).filter(name => !files.includes(name));
  assert.deepEqual(missing, [], `No code was generated for ${missing}`);
  return `code generated for ${specs.length} libraries`;
}

function checkBundles(output) {
  npx('expo', 'export', '--platform', 'all', '--output-dir', output);
  const {fileMetadata} = readJson(path.join(output, 'metadata.json'));
  const sizes = PLATFORMS.map(platform => {
    const bundle = path.join(output, fileMetadata[platform].bundle);
    assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not bytecode`);
    return `${platform} ${(fs.statSync(bundle).size / 1e6).toFixed(1)} MB`;
  });
  return `Hermes bundles built: ${sizes.join(', ')}`;
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'check-phone-'));
try {
  for (const check of [checkAutolinking, checkCodegen, checkBundles]) {
    console.log(`✓ ${check(path.join(scratch, check.name))}`);
  }
} finally {
  fs.rmSync(scratch, {recursive: true});
}

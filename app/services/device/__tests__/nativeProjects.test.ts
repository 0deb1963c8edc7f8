import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {APP_SCHEME, LANGUAGES} from '../../../../contract';

const read = (file: string) => fs.readFileSync(file, 'utf8');
const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/InsectEncyclopedia/Info.plist');
const xcodeProject = read('ios/InsectEncyclopedia.xcodeproj/project.pbxproj');

it('opens sign-in links on both platforms', () => {
  expect(manifest).toContain(`android:scheme="${APP_SCHEME}"`);
  expect(infoPlist).toContain(`<string>${APP_SCHEME}</string>`);
});

it.each(LANGUAGES)('explains every iOS permission in %s', language => {
  const file = `InsectEncyclopedia/${language}.lproj/InfoPlist.strings`;
  expect(matches(read(`ios/${file}`), /^"(\w+)" = ".+";$/gm)).toEqual(
    matches(infoPlist, /(\w+UsageDescription)/g),
  );
  expect(xcodeProject).toContain(file);
});

it('bundles every font on iOS and in the browser', () => {
  const fonts = fs.readdirSync('assets/fonts').filter(f => f.endsWith('.ttf'));
  expect(matches(infoPlist, /([\w-]+\.ttf)/g)).toEqual(
    [...fonts, 'Ionicons.ttf'].sort(),
  );
  for (const font of fonts) {
    expect(xcodeProject).toContain(`${font} in Resources`);
    expect(read('index.web.js')).toContain(font);
  }
});

it("lets no library add an Android permission that isn't listed here", () => {
  const asked = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
  const removed = matches(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const merged = Object.keys(JSON.parse(read('package.json')).devDependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => fs.existsSync(file))
    .map(read)
    .concat(manifest);

  expect(
    [...new Set(matches(merged.join(), asked))].filter(
      permission => !removed.includes(permission),
    ),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it.each([
  ['', 1],
  ['http://localhost:8080', 1],
  ['https://insects.example.org', 0],
])('checks a release for "%s" with exit code %i', (url, code) => {
  const {status} = spawnSync(
    process.execPath,
    ['scripts/phoneSettings.mjs', '--check-release'],
    {env: {...process.env, EXPO_PUBLIC_SERVER_URL: url}},
  );
  expect(status).toBe(code);
});

import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {identifyReplySchema} from '../../../contract';
import {version} from '../../../package.json';
import {sampleFile} from '../../images/testing/photos';
import {packagePath} from '../../packageRoot';
import {hubPerTest} from '../../recogniser/testing/mockHub';
import {folderPerTest} from '../../recogniser/testing/tinyModel';

const FIRST_START_MS = 600_000;
const CLI = packagePath('dist', 'cli.js');
const folder = folderPerTest();
const hub = hubPerTest();

function run(args: string[], env: NodeJS.ProcessEnv = {}) {
  const options = {
    cwd: folder(),
    env: {...process.env, MODEL: 'siglip-2', ...env},
  };
  return new Promise<{code: unknown; stdout: string; stderr: string}>(resolve =>
    execFile(
      process.execPath,
      [CLI, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

test(
  '--json gives a line a file, in order, and goes on past a bad one',
  async () => {
    fs.copyFileSync(sampleFile('ladybird'), path.join(folder(), 'IMG 1.PNG'));
    fs.writeFileSync(path.join(folder(), 'notes.jpg'), 'Dear diary');
    const files = ['notes.jpg', 'IMG 1.PNG', 'gone.jpg', sampleFile('flower')];
    const place = ['--lat', '45.5', '--lng', '-73.6'];
    const {code, stdout} = await run([
      'identify',
      '--json',
      '--lang',
      'fr-CA',
      ...place,
      ...files,
    ]);
    const lines = stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(code).toBe(1);
    expect(lines).toMatchObject([
      {file: files[0], error: expect.stringContaining('not a photo')},
      {file: files[1], family: 'Coccinellidae', profileLanguage: 'fr'},
      {file: files[2], error: expect.stringContaining('no such file')},
      {file: files[3], isInsect: false},
    ]);
    expect(identifyReplySchema.safeParse(lines[1]).error).toBeUndefined();
  },
  FIRST_START_MS,
);

test('under npm run, a file is found in the folder where it was typed', async () => {
  const {code, stdout} = await run(['identify', 'hornet.jpg', 'spider.jpg'], {
    npm_lifecycle_event: 'identify',
    INIT_CWD: packagePath('samples'),
  });
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /Danger +dangerous.*Vespidae.*No insect recognised.*spider/s,
  );
});

test.each([
  [['identify'], 'missing required argument'],
  [['identify', '--lang', 'xx', 'a.jpg'], 'en, fr, es, de'],
  [['identify', '--region', 'mars', 'a.jpg'], 'europe'],
  [['identify', '--focus', '0.5', 'a.jpg'], 'two shares'],
  [['identify', '--focus', '300,200', 'a.jpg'], 'two shares'],
  [['identify', '--lat', '5', 'a.jpg'], 'both --lat and --lng'],
  [['identify', '--lat', '91', '--lng', '0', 'a.jpg'], '--lat'],
])('%j is wrong usage', async (args, message) => {
  expect(await run(args)).toEqual({
    code: 2,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('--version and --help succeed', async () => {
  expect(await run(['--version'])).toMatchObject({
    code: 0,
    stdout: `${version}\n`,
  });
  expect(await run(['--help'])).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('serve'),
  });
});

test('a start that is killed while downloading is resumed, and its bytes are not trusted', async () => {
  const env = {MODEL: '', MODEL_DIR: folder(), HF_ENDPOINT: hub.url};
  const part = path.join(
    folder(),
    'siglip-2',
    'image-tower.part-of-safetensors.part',
  );
  hub.faults = ['stall'];
  const first = spawn(process.execPath, [CLI, 'identify', 'a.jpg'], {
    env: {...process.env, ...env},
    stdio: 'ignore',
  });
  while (
    first.exitCode === null &&
    !fs.statSync(part, {throwIfNoEntry: false})?.size
  ) {
    await sleep(50);
  }
  first.kill('SIGKILL');
  await once(first, 'exit');
  // As if the dead process's lock had been waited out.
  fs.utimesSync(path.join(folder(), 'siglip-2', 'lock'), 0, 0);

  const second = await run(['identify', 'a.jpg'], env);
  expect(hub.requests.map(({range}) => range)).toEqual([
    'bytes=0-49023',
    'bytes=1000-49023',
    'bytes=1129264008-1500800903',
  ]);
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('arrived damaged'),
  });
});

// Runs the browser twins of the photo and storage services in Chromium.
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {build} from 'esbuild';
import {type Browser, chromium, type Page} from 'playwright-core';
import sharp from 'sharp';
import which from 'which';
import {
  heic,
  meanGap,
  rawYCbCrTiff,
  sample,
  UNUSUAL_FORMATS,
} from '../../../../server/images/testing/photos';
import {keepPhotoCases, type Outcome} from '../testing/keepPhotoCases';
import {quartered, SYDNEY, TAKEN_AT, takenInSydney} from '../testing/photos';

declare const device: typeof import('../photoFiles') &
  typeof import('../gallery') &
  typeof import('../keyValue');

let server: http.Server;
let browser: Browser;
let page: Page;

async function bundle(contents: string): Promise<string> {
  const {outputFiles} = await build({
    stdin: {contents, resolveDir: path.join(__dirname, '..')},
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    globalName: 'device',
    write: false,
  });
  return outputFiles[0].text;
}

beforeAll(async () => {
  const worker = await bundle("import './photos/converter/worker';");
  server = http.createServer(({url}, response) => {
    const isWorker = url === '/converter/worker';
    response.setHeader(
      'content-type',
      isWorker ? 'text/javascript' : 'text/html',
    );
    response.end(isWorker ? worker : '');
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
  });
  page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  await page.addScriptTag({
    content: await bundle(
      "export * from './photoFiles'; export * from './gallery'; export * from './keyValue';",
    ),
  });
});

afterAll(async () => {
  await browser?.close();
  server?.close();
});

// Every file is named as a JPEG, whatever it holds.
async function pick(buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  const picked = page.evaluate(async () =>
    device.readChosen((await device.choosePhotos())[0]),
  );
  await (
    await chooser
  ).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  return picked;
}

async function keep(file: Buffer, shelf = 'ann'): Promise<Outcome> {
  return page.evaluate(
    ({raw, shelfId}) =>
      device
        .preparePhoto(raw)
        .then(photo => device.keepPhoto(shelfId, 'p1', photo))
        .then(device.photoFormPart)
        .then(blob => blob.arrayBuffer())
        .then(
          bytes => ({jpeg: new Uint8Array(bytes)}),
          ({fault}) => ({fault}),
        ),
    {raw: await pick(file), shelfId: shelf},
  );
}

keepPhotoCases(keep);

it.each(UNUSUAL_FORMATS)('%s looks like the JPEG', async (name, make) => {
  const {jpeg} = (await keep(await make())) as {jpeg: Uint8Array};
  const small = (photo: Uint8Array) =>
    sharp(photo).resize(100, 100, {fit: 'fill'}).raw().toBuffer();
  const gap = meanGap(await small(jpeg), await small(sample('ladybird')));
  expect(gap).toBeLessThan(/CMYK/.test(name) ? 30 : 3);
  expect(Buffer.from(jpeg).includes('SECRET')).toBe(false);
});

it('says so when the HEIC decoder cannot be fetched', async () => {
  await page.route('**/converter/worker', route => route.abort(), {times: 1});
  expect(await keep(heic('plain'))).toEqual({fault: 'decoderUnreachable'});
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a cut-off PNG',
    async () => (await quartered(900, 900).png().toBuffer()).subarray(0, 3000),
  ],
])('refuses %s', async (_name, file) => {
  expect(await keep(await file())).toEqual({fault: 'unreadable'});
});

it.each([
  ['a TIFF in raw YCbCr', rawYCbCrTiff],
  ['a cut-off HEIC', async () => heic('iphone').subarray(0, -3000)],
  [
    'a cut-off TIFF',
    async () => (await quartered(900, 900).tiff().toBuffer()).subarray(0, 3000),
  ],
])('refuses %s', async (_name, file) => {
  expect(await keep(await file())).toEqual({fault: 'unknownFormat'});
});

it("reads a photo's own date and place", async () => {
  const {takenAt, place} = await pick(await takenInSydney().jpeg().toBuffer());
  expect(takenAt).toBe(TAKEN_AT);
  expect(place?.lat).toBeCloseTo(SYDNEY.lat);
  expect(place?.lng).toBeCloseTo(SYDNEY.lng);
});

it("deletes one account's photos and no other's", async () => {
  const jpeg = await quartered().jpeg().toBuffer();
  await keep(jpeg, 'bo');
  await keep(jpeg, 'bob');

  await page.evaluate(() => device.deleteAllPhotos('bo'));

  expect(await page.evaluate(() => device.listPhotos('bo'))).toEqual([]);
  expect(await page.evaluate(() => device.listPhotos('bob'))).toEqual([
    'photos/bob/p1.jpg',
  ]);
});

it.each([3, 300])('reads %i records in the order asked', async count => {
  const keys = Array.from({length: count}, (_, i) => `${count}/${count - i}`);
  const values = await page.evaluate(async wanted => {
    await device.keyValue.setMany(wanted.map(key => [key, `of ${key}`]));
    await device.keyValue.removeMany([wanted[0]]);
    return device.keyValue.getMany(wanted);
  }, keys);
  expect(values).toEqual([null, ...keys.slice(1).map(key => `of ${key}`)]);
});

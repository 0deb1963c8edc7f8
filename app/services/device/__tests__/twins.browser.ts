// Runs the browser twins of the photo and storage services in Chromium.
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {build} from 'esbuild';
import {type Browser, chromium, type Page} from 'playwright-core';
import which from 'which';
import {keepPhotoCases, type Outcome} from '../testing/keepPhotoCases';
import {quartered, SYDNEY, TAKEN_AT, takenInSydney} from '../testing/photos';

declare const device: typeof import('../photoFiles') &
  typeof import('../gallery') &
  typeof import('../keyValue');

let server: http.Server;
let browser: Browser;
let page: Page;

beforeAll(async () => {
  const {outputFiles} = await build({
    stdin: {
      contents:
        "export * from './photoFiles'; export * from './gallery'; export * from './keyValue';",
      resolveDir: path.join(__dirname, '..'),
    },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    globalName: 'device',
    write: false,
  });
  server = http.createServer((_request, response) => response.end());
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
  });
  page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  await page.addScriptTag({content: outputFiles[0].text});
});

afterAll(async () => {
  await browser?.close();
  server?.close();
});

// Every file is named as a JPEG, whatever it holds.
async function pick(buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  const picked = page.evaluate(() => device.pickPhoto());
  await (
    await chooser
  ).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  return (await picked)!;
}

async function keep(file: Buffer, account = 'ann'): Promise<Outcome> {
  return page.evaluate(
    ({raw, accountId}) =>
      device
        .keepPhoto(accountId, 'p1', raw)
        .then(device.photoFormPart)
        .then(blob => blob.arrayBuffer())
        .then(
          bytes => ({jpeg: new Uint8Array(bytes)}),
          ({name, isHeic}) => ({error: name, isHeic}),
        ),
    {raw: await pick(file), accountId: account},
  );
}

keepPhotoCases(keep);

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
  expect(await keep(await file())).toMatchObject({
    error: 'UnreadablePhotoError',
  });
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

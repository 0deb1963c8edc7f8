import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {type Browser, chromium} from 'playwright-core';
import sharp from 'sharp';
import which from 'which';
import {packagePath} from '../../server/packageRoot';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const samplePath = (name: string): string =>
  packagePath('samples', `${name}.jpg`);

/** Chromium, with a camera that sees the named sample photo. */
export async function launchBrowser(cameraSees = 'ladybird'): Promise<Browser> {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'camera-'));
  const video = path.join(folder, 'camera.mjpeg');
  await sharp(samplePath(cameraSees)).resize(1920, 1200).jpeg().toFile(video);
  const executablePath =
    process.env.CHROMIUM ??
    BROWSER_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  const browser = await chromium.launch({
    ...(executablePath ? {executablePath} : {channel: 'chrome'}),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  });
  browser.on('disconnected', () => fs.rm(folder, {recursive: true}));
  return browser;
}

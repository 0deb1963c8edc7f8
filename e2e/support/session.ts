import type {Browser} from 'playwright-core';
import {type ServerProcess, spawnServer} from '../../server/testing';
import {launchBrowser} from './browser';
import {Phone, type PhoneOptions} from './Phone';

const FIRST_START_MS = 20 * 60_000;

/** Gives a test file the real server, the real model and Chromium. */
export function withRealServer(
  settings: () => Promise<Record<string, string>> = async () => ({}),
) {
  let server: ServerProcess;
  let browser: Browser;
  const phones: Phone[] = [];

  beforeAll(async () => {
    server = await spawnServer(await settings());
    browser = await launchBrowser();
  }, FIRST_START_MS);
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    expect(used.flatMap(({faults}) => faults)).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), server?.stop()]));

  async function newPhone(options?: PhoneOptions): Promise<Phone> {
    const phone = await Phone.open(browser, server, options);
    phones.push(phone);
    return phone;
  }
  async function signedInPhone(options?: PhoneOptions): Promise<Phone> {
    const phone = await newPhone(options);
    await phone.signIn();
    return phone;
  }
  return {newPhone, signedInPhone};
}

/** Retries an assertion about something that happens in the background. */
export async function eventually(
  assertion: () => Promise<void>,
): Promise<void> {
  for (let triesLeft = 100; ; triesLeft--) {
    try {
      return await assertion();
    } catch (error) {
      if (triesLeft === 0) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 100));
    }
  }
}

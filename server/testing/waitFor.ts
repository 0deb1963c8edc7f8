import {setTimeout as sleep} from 'node:timers/promises';

const STEP_MS = 10;

export async function waitFor<Value>(
  what: string,
  look: () => Value | undefined | false | Promise<Value | undefined | false>,
  timeoutMs = 20_000,
): Promise<Value> {
  for (let waited = 0; waited < timeoutMs; waited += STEP_MS) {
    const value = await look();
    if (value) {
      return value;
    }
    await sleep(STEP_MS);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

import axios, {type AxiosProgressEvent, CanceledError} from 'axios';
import {z} from 'zod';
import {createTransport} from '../transport';

const TOTAL = 450_000;

beforeEach(() => jest.useFakeTimers());

/** How an upload ends, and after how many seconds, on a line of this pace. */
async function upload(
  bytesInSecond: (second: number) => number,
  {repliesAfter = 0, signal = new AbortController().signal} = {},
) {
  let second = 0;
  axios.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      let loaded = 0;
      const line = setInterval(() => {
        const bytes = Math.min(bytesInSecond(++second), TOTAL - loaded);
        loaded += bytes;
        if (bytes > 0) {
          const progress = {bytes, loaded, total: TOTAL, upload: true};
          config.onUploadProgress?.(progress as AxiosProgressEvent);
        }
        if (loaded === TOTAL && second >= repliesAfter) {
          clearInterval(line);
          resolve({
            status: 200,
            statusText: '',
            headers: {},
            data: 'ok',
            config,
          });
        }
      }, 1000);
      expect(config.timeout).toBe(0);
      config.signal?.addEventListener?.('abort', () => {
        clearInterval(line);
        reject(new CanceledError());
      });
    });
  const outcome = createTransport('https://server.example')(
    {onUploadProgress() {}, signal},
    z.string(),
  ).catch(error => error.kind);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(jest.getTimerCount()).toBe(0);
  return [await outcome, Math.round(second / 5) * 5];
}

test('450 kB arrive at 50 kbit/s, and at 2 kB/s', async () => {
  expect(await upload(() => 6250)).toEqual(['ok', 70]);
  expect(await upload(() => 2000)).toEqual(['ok', 225]);
});

test('a stall ends it after 30 s, however fast it was before', async () => {
  expect(await upload(() => 0)).toEqual(['fault', 30]);
  expect(await upload(second => (second <= 10 ? 40_000 : 0))).toEqual([
    'fault',
    40,
  ]);
});

test('a trickle ends it once it is 30 s behind 2 kB/s', async () => {
  expect(await upload(() => 1000)).toEqual(['fault', 60]);
});

test("a photo that the system's buffer took whole gets time to drain", async () => {
  expect(await upload(() => TOTAL, {repliesAfter: 75})).toEqual(['ok', 75]);
  expect(await upload(() => TOTAL, {repliesAfter: 500})).toEqual([
    'fault',
    255,
  ]);
});

test("calling it off is not the server's fault", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 5000);
  expect(await upload(() => 6250, controller)).toEqual(['unreachable', 5]);
});

import {request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {REQUEST_TIMEOUT_MS, uploadDeadline} from '../../../contract';
import {SECOND} from '../../durations';
import {FORM_END, slowUpload, statusOf} from '../../testing/slowUpload';
import {
  advanceClock,
  newPhoto,
  startTestServer,
  stopTestServers,
} from '../../testing/testServer';

afterEach(stopTestServers);

function secondsUntilCut(bytesInSecond: (second: number) => number): number {
  let deadline = REQUEST_TIMEOUT_MS;
  let second = 0;
  while (second * SECOND <= deadline && second < 3600) {
    second++;
    deadline = uploadDeadline(deadline, bytesInSecond(second), second * SECOND);
  }
  return second;
}

test('an upload ends after 30 s of standstill, or below 2 kB/s', () => {
  expect(secondsUntilCut(() => 0)).toBe(31);
  expect(secondsUntilCut(second => (second === 10 ? 4e6 : 0))).toBe(41);
  expect(secondsUntilCut(() => 1000)).toBe(61);
  expect(secondsUntilCut(() => 2000)).toBe(3600);
});

test('the server waits for a slow upload, and for no other body', async () => {
  const {url, signIn} = await startTestServer();
  const {accessToken} = await signIn();
  const [moving, stalled] = [1, 2].map(() => slowUpload(url, accessToken));
  const json = request(`${url}/auth/refresh`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
  }).on('error', () => {});
  const statuses = Promise.all([moving, stalled, json].map(statusOf));

  moving.write(await newPhoto());
  for (let round = 0; round < 4; round++) {
    moving.write(Buffer.alloc(100_000));
    json.write(' ');
    // The server looks once a second.
    await sleep(1.2 * SECOND);
    advanceClock(25 * SECOND);
  }
  jest.useRealTimers();
  moving.end(FORM_END);
  expect(await statuses).toEqual([200, 408, 408]);
});

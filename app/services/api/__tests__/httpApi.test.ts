import '../../../testing/fakeDevice';
import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {LADYBIRD, replyOf} from '../../../testing/fixtures';
import {deviceStorage} from '../../storage/deviceStorage';
import {createHttpApi} from '../httpApi';

type Answer = {status: number; data?: unknown; headers?: object} | AxiosError;

const tokenOf = (name: string, secondsLeft = 900) =>
  `e30.${Buffer.from(JSON.stringify({name, exp: Date.now() / 1000 + secondsLeft})).toString('base64url')}.x`;
const FRESH = tokenOf('fresh');
const ann = {accountId: 'ann', signal: new AbortController().signal};
const request = {photoKey: 'key', language: 'en' as const};
const identified = {status: 200, data: replyOf(LADYBIRD)};
const refreshed = {
  status: 200,
  data: {accessToken: FRESH, refreshToken: 'second'},
};

async function apiAnswering(
  answer: (sent: InternalAxiosRequestConfig) => Answer | Promise<Answer>,
  accessToken = tokenOf('old'),
) {
  await deviceStorage.session.write({
    accessToken,
    refreshToken: 'first',
    deletionToken: 'deletion',
    user: {
      id: 'ann',
      email: 'ann@example.com',
      createdAt: '2027-01-01T00:00:00.000Z',
    },
  });
  const sent: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    sent.push(config);
    const reply = await answer(config);
    if (reply instanceof AxiosError) {
      throw reply;
    }
    const response = {headers: {}, data: '', statusText: '', config, ...reply};
    return reply.status < 400
      ? response
      : Promise.reject(new AxiosError('', '', config, null, response));
  };
  return {api: createHttpApi('https://server.example'), sent};
}

const acceptsOnlyFresh = ({url, headers}: InternalAxiosRequestConfig) => {
  if (url === '/auth/refresh') {
    return refreshed;
  }
  return headers.Authorization === `Bearer ${FRESH}`
    ? identified
    : {status: 401};
};

test('requests that meet a 401 together share one refresh', async () => {
  const {api, sent} = await apiAnswering(acceptsOnlyFresh);
  const replies = await Promise.all([
    api.identify(ann, request),
    api.identify(ann, request),
  ]);
  expect(replies).toEqual([identified.data, identified.data]);
  expect(sent.filter(({url}) => url === '/auth/refresh')).toHaveLength(1);
  expect(await deviceStorage.session.read()).toMatchObject(refreshed.data);
  expect(sent[0].timeout).toBe(30_000);
});

test('a token that is about to expire is renewed before use', async () => {
  const {api, sent} = await apiAnswering(acceptsOnlyFresh, tokenOf('old', 5));
  await api.identify(ann, request);
  expect(sent.map(({url}) => url)).toEqual(['/auth/refresh', '/identify']);
});

test('a second 401 ends the session', async () => {
  const {api, sent} = await apiAnswering(({url}) =>
    url === '/auth/refresh' ? refreshed : {status: 401},
  );
  await expect(api.identify(ann, request)).rejects.toMatchObject({
    kind: 'signedOut',
  });
  expect(sent).toHaveLength(3);
});

test.each([
  [{status: 401}, 'signedOut'],
  [{status: 503}, 'fault'],
  [new AxiosError('', 'ERR_NETWORK'), 'unreachable'],
])('a refresh answered by %j is %s', async (answer, kind) => {
  const {api} = await apiAnswering(({url}) =>
    url === '/auth/refresh' ? answer : {status: 401},
  );
  await expect(api.identify(ann, request)).rejects.toMatchObject({kind});
});

test('a refresh does not undo a sign-out', async () => {
  const {api} = await apiAnswering(
    async sent => {
      await deviceStorage.session.clear();
      return acceptsOnlyFresh(sent);
    },
    tokenOf('old', 0),
  );
  await expect(api.identify(ann, request)).rejects.toMatchObject({
    kind: 'signedOut',
  });
  expect(await deviceStorage.session.read()).toBeUndefined();
});

test("one account's request never goes with another's token", async () => {
  const {api, sent} = await apiAnswering(() => identified);
  await expect(
    api.identify({...ann, accountId: 'ben'}, request),
  ).rejects.toMatchObject({kind: 'signedOut'});
  expect(sent).toEqual([]);
});

test.each([
  [
    {status: 200, data: {...identified.data, dangerLevel: 'fine'}},
    {kind: 'fault'},
  ],
  [{status: 200, data: '<html>Hotel Wi-Fi</html>'}, {kind: 'fault'}],
  [new AxiosError('', 'ECONNABORTED'), {kind: 'fault'}],
  [
    {status: 429, headers: {'retry-after': '7'}},
    {kind: 'busy', details: {retryAfterSeconds: 7}},
  ],
  [
    {
      status: 503,
      headers: {'retry-after': '60'},
      data: {error: 'storage_full', message: ''},
    },
    {kind: 'busy', details: {code: 'storage_full', retryAfterSeconds: 60}},
  ],
  [
    {status: 422, data: {error: 'why', message: ''}},
    {kind: 'refused', details: {status: 422, code: 'why'}},
  ],
])('answer %# is told apart', async (answer, expected) => {
  const {api} = await apiAnswering(() => answer);
  await expect(api.identify(ann, request)).rejects.toMatchObject(expected);
});

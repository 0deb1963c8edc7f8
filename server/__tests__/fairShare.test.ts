import fc from 'fast-check';
import type {Session} from '../../contract';
import {FairRoom, type Place} from '../http/FairRoom';
import {FairQueue} from '../identification/FairQueue';
import {slowUpload, statusOf} from '../testing/slowUpload';
import {
  newPhoto,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../testing/testServer';
import {waitFor} from '../testing/waitFor';

afterEach(stopTestServers);

const times = <Value>(count: number, make: () => Value) =>
  Array.from({length: count}, make);

const NEIGHBOURS: [string, (hog: Session) => string | undefined][] = [
  ['another account', () => undefined],
  ['another device of the same account', hog => hog.user.email],
];

describe.each(NEIGHBOURS)('%s', (_name, emailBeside) => {
  let server: TestServer;
  let hog: Session;
  let neighbour: Session;
  beforeEach(async () => {
    server = await startTestServer();
    hog = await server.signIn();
    neighbour = await server.signIn(emailBeside(hog));
  });

  test('uploads past 32 stalled uploads', async () => {
    const stalled = times(33, () => slowUpload(server.url, hog.accessToken));
    const refused: number[] = [];
    stalled.forEach(one =>
      statusOf(one).then(
        status => refused.push(status),
        () => {},
      ),
    );
    await waitFor('a full server', () => refused.length === 1);
    const reply = await server.api.upload(
      neighbour.accessToken,
      await newPhoto(),
    );
    await waitFor('one to make way', () => refused.length === 2);
    stalled.forEach(one => one.destroy());
    expect([reply.status, ...refused]).toEqual([200, 429, 429]);
  });

  test('is identified next but one, past 80 waiting calls', async () => {
    const {api, identify} = server;
    const answers: (() => void)[] = [];
    const reply = {isInsect: false, confidence: 1, lookedLike: null} as const;
    identify.mockImplementation(
      () => new Promise(resolve => answers.push(() => resolve(reply))),
    );
    const {body} = await api.upload(hog.accessToken, await newPhoto());
    const own = await api.upload(neighbour.accessToken, await newPhoto());
    let refused = 0;
    const ask = async ({accessToken: token}: Session, json: object) => {
      const {status} = await api.call('POST /identify', {token, json});
      refused += Number(status === 429);
      return status;
    };

    const flood = times(80, () => ask(hog, {...body, language: 'en'}));
    await waitFor('a full queue', () => refused === 80 - 64 - 2);
    const status = ask(neighbour, {...own.body, language: 'fr'});
    await waitFor('one to make way', () => refused === 80 - 64 - 1);
    for (const calls of [3, 4]) {
      answers.shift()!();
      await waitFor(
        'the next photo',
        () => identify.mock.calls.length === calls,
      );
    }
    const {language} = identify.mock.calls[3][1];
    identify.mockResolvedValue(reply);
    answers.forEach(answer => answer());
    await Promise.all(flood);
    expect([language, await status]).toEqual(['fr', 200]);
  });
});

describe('the queue for the model', () => {
  const stays = () => new AbortController().signal;
  const caller = (name: string) => ({userId: name[0], sessionId: name});

  test('goes round the accounts, and round the sessions of each', async () => {
    const queue = new FairQueue();
    const order: string[] = [];
    const names = 'x1 x1 a1 a1 a1 a2 a2 b1 b1 c1'.split(' ');
    await Promise.all(
      names.map(name =>
        queue.run(caller(name), stays(), async () => order.push(name)),
      ),
    );
    expect(order.join(' ')).toBe('x1 x1 a1 b1 c1 a2 b1 a1 a2 a1');
  });

  test('answers a class of 30 on one account, also after failures', async () => {
    const queue = new FairQueue();
    const results = await Promise.allSettled(
      Array.from({length: 30}, (_, n) =>
        queue.run(caller(`a${n}`), stays(), () => Promise.reject(n)),
      ),
    );
    expect(results).toEqual(
      results.map((_, reason) => ({status: 'rejected', reason})),
    );
  });

  test('spends nothing on whoever has left or waited too long', async () => {
    const queue = new FairQueue(10);
    const work = jest.fn(() => new Promise(() => {}));
    times(2, () => queue.run(caller('a'), stays(), work));
    const leaving = new AbortController();
    const waiting = [leaving.signal, stays()].map(signal =>
      queue.run(caller('b'), signal, work).catch(({status}) => status),
    );
    leaving.abort();
    expect(await Promise.all(waiting)).toEqual([429, 429]);
    expect(work).toHaveBeenCalledTimes(2);
  });
});

test('a room is never overfull, and admits a newcomer who asks for least', () => {
  const arrival = fc.tuple(fc.nat(3), fc.nat(3), fc.integer({min: 1, max: 5}));
  fc.assert(
    fc.property(fc.array(arrival, {size: 'medium'}), arrivals => {
      const room = new FairRoom(20);
      const inside = new Set<Place>();
      for (const [user, session, weight] of arrivals) {
        const place: Place = {
          userId: `${user}`,
          sessionId: `${user}.${session}`,
          weight,
          evict: () => inside.delete(place),
        };
        if (room.enter(place)) {
          inside.add(place);
        }
        const total = [...inside].reduce((sum, one) => sum + one.weight, 0);
        expect(total).toBeLessThanOrEqual(20);
      }
      expect(room.enter({userId: 'new', sessionId: 'new', weight: 1})).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});

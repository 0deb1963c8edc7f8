import {sessionSchema} from '../../../contract';
import {DAY, MINUTE} from '../../durations';
import {
  advanceClock,
  newEmail,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';
import {clientOf} from '../Limits';
import {mailboxOf} from '../mailLimits';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    env: {PUBLIC_URL: 'https://insects.example.org', TRUST_PROXY: 'loopback'},
  });
});
afterEach(() => jest.useRealTimers());
afterAll(stopTestServers);

const post = (path: string, json: object, client = '192.0.2.1') =>
  server.api.call(`POST ${path}`, {
    json,
    headers: {'x-forwarded-for': client, 'x-forwarded-host': 'evil.example'},
  });
const ask = (email: string, client?: string) =>
  post('/auth/email-link', {email}, client);
const verify = (json: object, client?: string) =>
  post('/auth/email-link/verify', json, client);
const times = <Value>(count: number, make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({length: count}, (_, index) => make(index)));
const statuses = (replies: {status: number}[]) =>
  replies.map(({status}) => status).sort();

async function invite(email = newEmail()) {
  await ask(email);
  const mail = await server.smtp.nextMail(email);
  return {...mail, email, token: mail.link.split('#token=')[1]};
}

function wrongCode(...invitations: {code: string}[]): string {
  return ['000000', '000001', '000002', '000003'].find(guess =>
    invitations.every(({code}) => code !== guess),
  )!;
}

test('the code signs in, whatever the case of the address', async () => {
  const {email, code} = await invite();
  const {body} = await verify({email: ` ${email.toUpperCase()} `, code});
  expect(sessionSchema.parse(body).user.email).toBe(email);
});

test('the link is made from PUBLIC_URL, and works once', async () => {
  const {email, code, link, token, html} = await invite();
  expect(link).toMatch(/^https:\/\/insects\.example\.org\/sign-in#token=/);
  expect(html).toContain(link);
  const replies = await times(5, () => verify({token}));
  expect(statuses(replies)).toEqual([200, 401, 401, 401, 401]);
  expect((await verify({email, code})).status).toBe(401);
});

test('a code works once, and only for its own address', async () => {
  const {email, code} = await invite();
  expect((await verify({email: newEmail(), code})).status).toBe(401);
  const replies = await times(3, () => verify({email, code}));
  expect(statuses(replies)).toEqual([200, 401, 401]);
});

test('code and link end after 15 minutes', async () => {
  const {email, code, token} = await invite();
  advanceClock(15 * MINUTE);
  expect((await verify({email, code})).status).toBe(401);
  expect((await verify({token})).status).toBe(401);
});

test.each([
  ['en', 'is your'],
  ['fr-CA', 'est votre'],
  ['es', 'es tu'],
  ['de', 'ist dein'],
])('the mail is written for %s', async (language, words) => {
  const email = newEmail();
  await post('/auth/email-link', {email, language});
  const {subject, code} = await server.smtp.nextMail(email);
  expect(subject).toContain(`${code} ${words}`);
});

test('neither the address, the code nor the link is stored', async () => {
  const {email, code, token} = await invite();
  const {db} = server.services;
  const rows = JSON.stringify([
    await db.selectFrom('signInRequests').selectAll().execute(),
    await db.selectFrom('limits').selectAll().execute(),
  ]);
  for (const secret of [email, `"${code}"`, token, '192.0.2']) {
    expect(rows).not.toContain(secret);
  }
});

test('replies are the same with and without an account', async () => {
  const {user} = await server.signIn();
  const [known, unknown] = [await ask(user.email), await ask(newEmail())];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('five wrong guesses end the code, but not the link', async () => {
  const [four, five] = [await invite(), await invite()];
  await times(4, () => verify({email: four.email, code: wrongCode(four)}));
  await times(5, () => verify({email: five.email, code: wrongCode(five)}));
  expect((await verify({email: four.email, code: four.code})).status).toBe(200);
  expect((await verify({email: five.email, code: five.code})).status).toBe(401);
  expect((await verify({token: five.token})).status).toBe(200);
});

test('thirty tablets sign in with one email, typos and all', async () => {
  const email = newEmail();
  const mails = await times(30, () => invite(email));
  const typos = await times(100, () =>
    verify({email, code: wrongCode(...mails)}),
  );
  const replies = await times(30, n =>
    verify({email, code: mails[n].code}, `192.0.2.${n}`),
  );
  const again = await times(30, n => verify({email, code: mails[n].code}));

  expect(statuses([...typos, ...again])).toEqual(Array(130).fill(401));
  const sessions = replies.map(({body}) => sessionSchema.parse(body));
  expect(new Set(sessions.map(({user}) => user.id)).size).toBe(1);
  expect(new Set(sessions.map(one => one.refreshToken)).size).toBe(30);
});

test('a code that has been used is never mailed again', async () => {
  const email = newEmail();
  const codes: string[] = [];
  for (let mail = 0; mail < 5; mail++) {
    codes.push((await invite(email)).code);
  }
  expect(new Set(codes).size).toBe(3);
  for (const code of codes.slice(0, 3)) {
    await verify({email, code});
  }
  const later = await times(5, () => invite(email));
  expect(later.filter(({code}) => codes.includes(code))).toEqual([]);
});

test('opening many codes buys a guesser no better odds', async () => {
  const email = newEmail();
  const mails = await times(50, () => invite(email));
  const code = wrongCode(...mails);
  const guesses = await times(150, n => verify({email, code}, `192.0.2.${n}`));
  const tried = guesses.filter(({status}) => status === 401).length;
  const different = new Set(mails.map(mail => mail.code)).size;
  expect(tried).toBe(Math.floor(400 / different));

  const right = await verify({email, code: mails[0].code});
  expect(right.status).toBe(429);
  expect(Number(right.headers.get('retry-after'))).toBeGreaterThan(86_000);
  expect(right.body.message).toMatch(/Links still work.* in 24 hours/);
  expect((await verify({token: mails[0].token})).status).toBe(200);

  advanceClock(DAY);
  const tomorrow = await invite(email);
  expect((await verify({email, code: tomorrow.code})).status).toBe(200);
});

test('mails to one address are limited, whoever asks', async () => {
  const email = newEmail();
  const replies = await times(62, n => ask(email, `198.51.100.${n}`));
  expect(statuses(replies)).toEqual([...Array(60).fill(200), 429, 429]);
  advanceClock(15 * MINUTE);
  expect((await ask(email)).status).toBe(200);
});

test('plus-addresses share a mailbox, and real addresses keep a reserve', async () => {
  const teacher = newEmail();
  const pupil = (name: unknown) => teacher.replace('@', `+${name}@`);
  await server.signIn(pupil('ann'));
  const flood = await times(160, n => ask(pupil(n), `198.51.100.${n}`));
  expect(flood.filter(({status}) => status === 200)).toHaveLength(149);

  for (const email of [teacher, pupil('ann')]) {
    const replies = await times(4, () => ask(email));
    expect(statuses(replies)).toEqual([200, 200, 200, 429]);
  }
  advanceClock(15 * MINUTE);
  expect((await ask(pupil('new'))).status).toBe(200);
});

test.each([
  ['a.b+c+d@googlemail.com', 'ab@gmail.com'],
  ['a.b+c@example.org', 'a.b@example.org'],
])('%s leads to the mailbox %s', (email, mailbox) => {
  expect(mailboxOf(email)).toBe(mailbox);
});

test('mails from one client are limited, across its IPv6 network', async () => {
  const {emailSignIn} = server.services;
  for (let n = 0; n < 600; n++) {
    await emailSignIn.open(newEmail(), clientOf(`2001:db8::${n}`));
  }
  expect((await ask(newEmail(), '2001:db8::ffff')).status).toBe(429);
  expect((await ask(newEmail(), '2001:db8:1::1')).status).toBe(200);
});

test('an address that the mail server refuses is named in no log', async () => {
  const {status, body} = await ask('nobody@example.org');
  expect([status, body.error]).toEqual([422, 'undeliverable']);
  expect(server.logs.join()).toContain('undeliverable');
  expect(server.logs.join()).not.toContain('nobody@');
});

test("the relay's own refusal is not blamed on the address", async () => {
  const {status, body} = await ask('norelay@example.org');
  expect([status, body.error]).toEqual([502, 'mail_failed']);
});

test('a mail server that is down gives 502', async () => {
  const {api, smtp} = await startTestServer();
  await smtp.stop();
  const reply = await api.call('POST /auth/email-link', {
    json: {email: newEmail()},
  });
  expect([reply.status, reply.body.error]).toEqual([502, 'mail_failed']);
});

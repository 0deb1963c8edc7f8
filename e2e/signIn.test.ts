import {parseSignInLink} from '../app/auth/signInLink';
import {APP_SCHEME} from '../contract';
import {
  ApiClient,
  type OpenIdProvider,
  type SmtpServer,
  startOpenIdProvider,
  startSmtpServer,
} from '../server/testing';
import {withRealServer} from './support/session';

let smtp: SmtpServer;
let provider: OpenIdProvider;

const {newPhone} = withRealServer(async () => {
  [smtp, provider] = await Promise.all([
    startSmtpServer(),
    startOpenIdProvider(),
  ]);
  return {...smtp.env, ...provider.env};
});
afterAll(() => Promise.all([smtp?.stop(), provider?.stop()]));

test("a mail's link survives a scanner, signs in on a tap, and only once", async () => {
  const phone = await newPhone({language: 'fr'});
  await phone.askForCode();
  const {link, subject} = await smtp.nextMail(phone.email);
  expect(subject).toMatch(/votre code/);

  const scanner = await newPhone();
  await scanner.page.goto(link);
  await scanner.sees('Your sign-in link is ready.');

  await phone.page.goto(link);
  await phone.tap('welcome.signInHere');
  await phone.sees(phone.t('home.headline'));
  expect(phone.page.url()).toBe(`${phone.server.url}/`);

  await scanner.tap('welcome.signInHere');
  await scanner.sees(scanner.t('welcome.linkRefused'));
});

test("a wrong code is refused beside its field, and the mail's code signs in", async () => {
  const phone = await newPhone();
  await phone.askForCode();
  const {code} = await smtp.nextMail(phone.email);
  await phone.enterCode(code === '000000' ? '000001' : '000000');
  await phone.sees(phone.t('welcome.codeRefused'));
  await phone.enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.sees(phone.t('home.headline'));
  expect(await phone.stored('user')).toMatchObject([{email: phone.email}]);
});

test('a provider signs in, after a first try that was cancelled', async () => {
  const phone = await newPhone();
  await phone.tap('actions.continue');
  await phone.control('button', 'Continue with School').click();
  await phone.control('button', 'Cancel').click();
  await phone.sees(phone.t('welcome.socialRefused'));

  await phone.control('button', 'Continue with School').click();
  await phone.page.waitForURL(`${provider.issuer}/**`);
  await phone.control('textbox', 'Email').fill(phone.email);
  await phone.control('button', 'Continue').click();
  await phone.sees(phone.t('home.headline'));
  expect(await phone.stored('user')).toMatchObject([{email: phone.email}]);
});

test("a provider's return link works only in the browser that asked", async () => {
  const phone = await newPhone();
  await phone.tap('actions.continue');
  const leaving = phone.page.waitForRequest(`${provider.issuer}/**`);
  await phone.control('button', 'Continue with School').click();
  const callback = await provider.logIn((await leaving).url(), {
    email: phone.email,
  });
  await phone.control('button', 'Cancel').waitFor();

  const stranger = await newPhone();
  await stranger.tap('actions.continue');
  await stranger.page.goto(callback);
  await stranger.sees(stranger.t('welcome.socialRefused'));

  await phone.page.goto(callback);
  await phone.sees(phone.t('home.headline'));
  expect(phone.page.url()).toBe(`${phone.server.url}/`);
});

test('the phone app reads the return link that the server gives it', async () => {
  const {server, email} = await newPhone();
  const api = new ApiClient(server.url);
  const {body: started} = await api.call('POST /auth/social/start', {
    json: {provider: 'school', client: 'phone'},
  });
  const callback = await provider.logIn(started.authorizationUrl, {email});
  const {headers} = await fetch(callback, {redirect: 'manual'});
  const link = parseSignInLink(headers.get('location')!);
  expect([new URL(headers.get('location')!).protocol, link?.kind]).toEqual([
    `${APP_SCHEME}:`,
    'social',
  ]);
  const {body: session} = await api.call('POST /auth/social', {
    json: {attempt: started.attempt, token: link!.value},
  });
  expect(session.user.email).toBe(email);
});

test('an unknown mailbox is blamed on the address, and a failing relay is not', async () => {
  const phone = await newPhone();
  await phone.askForCode('nobody@example.com');
  await phone.sees(phone.t('welcome.undeliverable'));
  await phone.askForCode('norelay@example.com');
  await phone.sees(phone.t('welcome.mailFailed'));
});

import fc from 'fast-check';
import {readSettings} from '..';
import {serverVariables} from '../variables';

const SMTP_URL = 'smtps://mail.example.org';

test('with nothing set, or all empty, it stays on loopback', () => {
  expect(readSettings({})).toMatchObject({host: '127.0.0.1', port: 8080});
  expect(readSettings({HOST: '', PORT: ' ', SMTP_URL: ''})).toEqual(
    readSettings({}),
  );
});

test.each([
  [{HOST: '0.0.0.0'}, /SMTP_URL: must be set, because HOST/],
  [{HOST: '::'}, /SMTP_URL/],
  [{PUBLIC_URL: 'https://localhost.example.org'}, /because PUBLIC_URL/],
  [{TRUST_PROXY: 'loopback'}, /because TRUST_PROXY/],
  [{HOST: '0.0.0.0', SMTP_URL}, /PUBLIC_URL: must be set/],
  [{PUBLIC_URL: 'https://example.org/insects', SMTP_URL}, /no path/],
  [{PORT: 'http'}, /PORT: must be a whole number/],
  [{TRUST_PROXY: '1', SMTP_URL}, /TRUST_PROXY: must list/],
  [{DATABASE_URL: 'mysql://host/insects'}, /DATABASE_URL: must look like/],
  [{S3_BUCKET: 'photos'}, /S3_ENDPOINT[^]*S3_ACCESS_KEY_ID: must be set/],
  [{OIDC_A_CLIENT_ID: 'x'}, /OIDC_A_ISSUER/],
  [{OIDC_A_CLIENT_ID: 'x', OIDC_A_ISSUER: 'http://example.org'}, /https/],
])('%j is refused with the reason', (env, reason) => {
  expect(() => readSettings(env)).toThrow(reason);
});

test.each(['localhost', '::1', '127.0.0.2'])(
  '%s needs no mail server',
  HOST => {
    expect(readSettings({HOST}).mail).toBeUndefined();
  },
);

test.each([
  'insects.example.org',
  'school.local.example.org',
  '8.8.8.8:8080',
  '172.32.0.1',
  '[2606:4700::1]',
  '[::ffff:8.8.8.8]',
])('plain http at %s needs the named setting', host => {
  const env = {SMTP_URL, PUBLIC_URL: `HTTP://${host}`};
  expect(() => readSettings(env)).toThrow('ALLOW_PUBLIC_HTTP=true');
  expect(() => readSettings({...env, ALLOW_PUBLIC_HTTP: 'false'})).toThrow();
  expect(readSettings({...env, ALLOW_PUBLIC_HTTP: 'true'}).mail).toBeDefined();
});

test.each([
  '192.168.1.20:8080',
  '10.0.0.1',
  '172.16.0.1',
  '169.254.1.1',
  '[fd00::1]',
  'biology',
  'Biology.LOCAL',
])('plain http at %s starts', host => {
  const env = {SMTP_URL, PUBLIC_URL: `http://${host}`};
  expect(readSettings(env).publicUrl).toBe(env.PUBLIC_URL.toLowerCase());
});

test('any value is taken, or refused by name without being quoted', () => {
  const name = fc.constantFrom(...Object.keys(serverVariables.shape));
  fc.assert(
    fc.property(name, fc.oneof(fc.string(), fc.webUrl()), (variable, text) => {
      try {
        readSettings({[variable]: `${text}hunter2`});
      } catch (error) {
        expect(String(error)).toContain(variable);
        expect(String(error)).not.toContain('hunter2');
      }
    }),
    {seed: 1, numRuns: 500},
  );
});

import {profileSchema} from '../../../contract';
import type {ApiClient} from '../../testing';
import {startTestServer, stopTestServers} from '../../testing/testServer';

let api: ApiClient;
beforeAll(async () => {
  ({api} = await startTestServer());
});
afterAll(stopTestServers);

const LADYBIRD = 'GET /species/coccinella%20SEPTEMPUNCTATA';

test('a species is found in any case, and fr-CA is French', async () => {
  const {body} = await api.call(`${LADYBIRD}?language=fr-CA`);
  expect(profileSchema.parse(body)).toMatchObject({
    scientificName: 'Coccinella septempunctata',
    family: 'Coccinellidae',
    profileLanguage: 'fr',
  });
});

test('an unknown species gets 404', async () => {
  const {status, body} = await api.call('GET /species/Homo%20sapiens');
  expect([status, body.error]).toEqual([404, 'unknown_species']);
});

test('an unknown language gets 422 with the known ones', async () => {
  const {status, body} = await api.call(`${LADYBIRD}?language=it`);
  expect(status).toBe(422);
  expect(body.message).toContain('en, fr, es, de');
});

test("a profile's text is translated, and other text is never echoed", async () => {
  const translate = (text: string) =>
    api.call('POST /translate', {json: {text, language: 'de'}});
  const english = (await api.call(LADYBIRD)).body.description;
  const german = (await api.call(`${LADYBIRD}?language=de`)).body.description;
  expect((await translate(english)).body.text).toBe(german);
  const {status, body} = await translate('Good morning');
  expect([status, body.error]).toEqual([422, 'unknown_text']);
});

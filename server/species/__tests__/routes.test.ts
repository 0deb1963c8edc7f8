import {profileSchema, searchReplySchema} from '../../../contract';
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

test('a group has a profile, which can be translated', async () => {
  const {body} = await api.call('GET /species/syrphidae');
  expect(body).toMatchObject({rank: 'family', commonName: 'Hoverflies'});
  const json = {
    text: body.description,
    scientificName: 'Syrphidae',
    language: 'de',
  };
  expect(
    (await api.call('POST /translate', {json})).body.profile,
  ).toMatchObject({
    rank: 'family',
    commonName: 'Schwebfliegen',
  });
});

test('a search answers a page in the language asked for', async () => {
  const {body} = await api.call(
    'GET /species?q=honeybee&language=de-AT&limit=1',
  );
  expect(searchReplySchema.parse(body).results).toMatchObject([
    {
      scientificName: 'Apis mellifera',
      commonName: 'Westliche Honigbiene',
      rank: 'species',
      dangerLevel: 'caution',
    },
  ]);
  expect(body.total).toBeGreaterThan(1);
});

test.each([
  [`q=${'a'.repeat(101)}`, 422],
  ['q=bee&limit=101', 422],
  ['q=bee&region=mars', 422],
  ['within=unicorns', 404],
])('the search %s gets %d', async (query, status) => {
  expect((await api.call(`GET /species?${query}`)).status).toBe(status);
});

import {launchApp, signedInApp, wait} from '../../testing/runningApp';
import {warningOfPhoto} from '../../rules/warning';
import {LADYBIRD, replyOf, WASP} from '../../testing/fixtures';
import {chooseName, identifyAgain} from '../identifying';
import {updateUser} from '../ledgerAccess';
import {refreshProfiles, translateSpecies} from '../species';

const FOCUS = {x: 0.25, y: 0.75};
const mockZone = {name: 'UTC'};
jest.mock('../../services/device/timeZone', () => ({
  deviceTimeZone: () => mockZone.name,
}));

test('the home region follows the time zone until one is chosen', async () => {
  const app = await signedInApp();
  await app.shoot('in UTC');
  mockZone.name = 'America/Lima';
  await app.shoot('in Lima');
  await app.dispatch(updateUser({homeRegion: 'australia'}));
  await app.shoot('chosen');
  await app.dispatch(updateUser({homeRegion: 'anywhere'}));
  await app.shoot('anywhere');
  expect(app.api.identifyRequests.map(({region}) => region)).toEqual([
    undefined,
    'south-america',
    'australia',
    undefined,
  ]);
});

test('pointing needs no second upload, and the warning outlives a restart', async () => {
  const app = await signedInApp();
  app.api.reply = replyOf(WASP);
  const id = await app.shoot();
  app.api.reply = replyOf(LADYBIRD);
  await app.dispatch(identifyAgain(id, FOCUS));
  await app.dispatch(identifyAgain(id));

  expect(app.api.calls.filter(route => route === 'uploadPhoto')).toHaveLength(
    1,
  );
  expect(app.api.identifyRequests.map(({focus}) => focus)).toEqual([
    undefined,
    FOCUS,
    FOCUS,
  ]);
  const photo = (await launchApp()).records().waiting[id];
  expect(photo.reply).toMatchObject(LADYBIRD);
  expect(warningOfPhoto(photo).level).toBe('caution');
});

test('offline the answer stands, and a photo that the server lost is sent again', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  const before = app.records().waiting[id];
  app.api.offline = true;
  await expect(app.dispatch(identifyAgain(id, FOCUS))).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(app.records().waiting[id]).toBe(before);

  app.api.offline = false;
  app.api.photos.clear();
  await app.dispatch(identifyAgain(id, FOCUS));
  expect(app.records().waiting[id].focus).toEqual(FOCUS);
});

test('a chosen name outlives a restart, and is the one saved', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  await app.dispatch(chooseName(id, WASP));
  const again = await launchApp();
  await again.save(id);
  expect(Object.keys(again.records().species)).toEqual(['vespula vulgaris']);
});

test('translating a profile rewords what raised its warnings', async () => {
  const app = await signedInApp();
  app.api.reply = replyOf(WASP);
  const id = await app.shoot();
  await app.dispatch(chooseName(id, LADYBIRD));
  await app.save(id);
  app.api.catalogue = [
    {...WASP, phrase: 'une guêpe', dangerNote: 'Elle pique.'},
  ];
  await app.dispatch(translateSpecies(Object.values(app.records().species)[0]));
  expect(app.records().observations[0].worstDangerReason).toEqual({
    phrase: 'une guêpe',
    note: 'Elle pique.',
  });
});

test('a correction can take an optional fact away', async () => {
  const app = await signedInApp();
  app.api.reply = replyOf({
    ...WASP,
    adult: {dangerLevel: 'harmless', dangerNote: null},
  });
  await app.save(await app.shoot());
  app.api.profile = WASP;
  await app.dispatch(refreshProfiles());
  await wait();
  expect(app.records().species['vespula vulgaris'].adult).toBeUndefined();
});

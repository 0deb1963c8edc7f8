import {launchApp, signedInApp} from '../../testing/runningApp';
import {ApiError} from '../../services/api/ApiError';
import {signOut} from '../account';
import {followOtherTabs} from '../otherTabs';
import {changeAppearance} from '../preferences';

test("another's sign-in takes over, and the first one's finds are kept", async () => {
  const app = await signedInApp();
  await app.save(await app.shoot());
  await app.signIn('ben');
  expect(app.records()).toMatchObject({
    user: {own: {id: 'ben'}},
    observations: [],
  });
  expect(app.api.calls).toContain('signOut');
  await app.signIn('ann');
  expect(app.records().observations).toHaveLength(1);
});

test('a spent link signs nobody out', async () => {
  const app = await signedInApp();
  app.api.errors.verifyEmail = [new ApiError('refused', {status: 401})];
  await expect(app.signIn('ben')).rejects.toThrow();
  expect((await launchApp()).records().user.own.id).toBe('ann');
});

test("a language picked on Welcome wins over the account's, and only then", async () => {
  const app = await signedInApp();
  await app.dispatch(signOut());
  await app.dispatch(changeAppearance({languageCode: 'es'}));
  await app.signIn();
  expect((await launchApp()).state().appearance.languageCode).toBe('es');

  await app.signIn('ben');
  await app.dispatch(changeAppearance({languageCode: 'de'}));
  await app.dispatch(signOut());
  await app.signIn();
  expect(app.state().appearance.languageCode).toBe('es');
});

test('a tab out of sight follows a sign-out at once, and a save when it is looked at', async () => {
  const front = await signedInApp();
  const back = await launchApp(front.api);
  await front.save(await front.shoot());
  await back.dispatch(followOtherTabs({isInSight: false}));
  expect(back.records().observations).toEqual([]);
  await back.dispatch(followOtherTabs({isInSight: true}));
  expect(back.records().observations).toHaveLength(1);

  await front.dispatch(signOut());
  await back.dispatch(followOtherTabs({isInSight: false}));
  expect(back.state().session.phase).toBe('signedOut');
  expect(back.records().observations).toEqual([]);
});

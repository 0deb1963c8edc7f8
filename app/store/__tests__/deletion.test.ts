import {device, launchApp, signedInApp} from '../../testing/runningApp';
import {ApiError} from '../../services/api/ApiError';
import {signOut} from '../account';
import {deleteAccount} from '../deletion';

const tracesOf = (name: string) =>
  [...device.values.keys(), ...device.files.keys()].filter(key =>
    key.includes(`${name}/`),
  );

async function appWithFind() {
  const app = await signedInApp();
  await app.save(await app.shoot());
  return app;
}

test("deleting an account leaves the device's other accounts alone", async () => {
  const app = await appWithFind();
  const before = tracesOf('ann');
  await app.dispatch(signOut());
  await app.signIn('ben');
  await app.shoot();
  await app.dispatch(deleteAccount());

  expect(app.state().session).toEqual({
    phase: 'signedOut',
    farewell: 'accountDeleted',
    deletionUnfinished: false,
  });
  expect(app.api.deletedAccounts).toEqual(['ben']);
  expect(tracesOf('ben')).toEqual([]);
  expect(tracesOf('ann')).toEqual(before);
});

test('offline, local data goes first and the rest at the next launch', async () => {
  const app = await appWithFind();
  app.api.offline = true;
  await app.dispatch(deleteAccount());
  expect(tracesOf('ann')).toEqual([]);
  expect(app.state().session.deletionUnfinished).toBe(true);

  app.api.offline = false;
  const next = await launchApp(app.api);
  expect(next.state().session).toMatchObject({
    farewell: 'accountDeleted',
    deletionUnfinished: false,
  });
  await launchApp(app.api);
  expect(app.api.deletedAccounts).toEqual(['ann']);
});

test.each([1, 2, 5, 11])(
  'killed after %i writes, the deletion carries on',
  async writes => {
    const app = await appWithFind();
    device.writesLeft = writes;
    await app.dispatch(deleteAccount()).catch(() => undefined);
    device.writesLeft = Infinity;
    const next = await launchApp(app.api);
    expect(next.state().session.phase).toBe('signedOut');
    expect(tracesOf('ann')).toEqual([]);
    expect(app.api.deletedAccounts).toContain('ann');
  },
);

test('a half-deleted account cannot be opened again', async () => {
  const app = await appWithFind();
  app.api.errors.deleteAccount = [new ApiError('fault'), new ApiError('fault')];
  await app.dispatch(deleteAccount());
  await expect(app.signIn()).rejects.toThrow();
  expect(app.state().session.phase).toBe('signedOut');
});

test('finds outlive a deletion made on another device, until one is made here', async () => {
  const app = await appWithFind();
  const {observations, user} = app.records();
  app.api.errors.uploadPhoto = [new ApiError('signedOut')];
  const pending = await app.shoot('taken after the deletion');
  expect(app.state().session.farewell).toBe('sessionEnded');

  app.api.accountIds['ann@example.com'] = 'second';
  await app.signIn();
  const next = await launchApp(app.api);
  expect(next.records()).toMatchObject({
    observations,
    user: {own: {id: 'second', points: user.own.points}},
    waiting: {[pending]: {status: 'identified'}},
  });

  await next.shoot();
  await next.dispatch(deleteAccount());
  expect(app.api.deletedAccounts).toEqual(['second']);
  expect([...tracesOf('ann'), ...tracesOf('second')]).toEqual([]);
  expect([...device.values.values()].join()).not.toContain('ann@');
});

import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {ApiError} from '../../services/api/ApiError';
import {signOut} from '../account';
import {deleteAccount, deleteAccountOf, finishDeletions} from '../deletion';
import {keepHalfDeleted, requestEmailLink} from '../signIn';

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

  expect(app.state().session).toMatchObject({
    phase: 'signedOut',
    farewell: 'accountDeleted',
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
  expect(app.state().session.farewell).toBe('deletionUnfinished');

  app.api.offline = false;
  const next = await launchApp(app.api);
  expect(next.state().session.farewell).toBe('accountDeleted');
  await launchApp(app.api);
  expect(app.api.deletedAccounts).toEqual(['ann']);
});

test.each([2, 3, 6, 12])(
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

async function deletedInVain(error: ApiError) {
  const app = await appWithFind();
  app.api.errors.deleteAccount = [error];
  await app.dispatch(deleteAccount());
  return app;
}
const STALE_TOKEN = new ApiError('refused', {status: 401});

test('a deletion that the server had made already is not reported as new', async () => {
  const app = await appWithFind();
  app.api.deletedAccounts.push('ann');
  await app.dispatch(deleteAccount());
  expect(app.state().session.farewell).toBe('accountWasGone');
  expect(tracesOf('ann')).toEqual([]);
});

test("nobody is told of another's deletion", async () => {
  const app = await deletedInVain(new ApiError('fault'));
  await app.signIn('ben');
  await app.dispatch(signOut());
  app.api.errors.deleteAccount = [new ApiError('fault')];
  expect((await launchApp(app.api)).state().session.farewell).toBeNull();
  expect((await launchApp(app.api)).state().session.farewell).toBeNull();
  expect(app.api.deletedAccounts).toEqual(['ann']);
});

test('a deletion that hangs holds up no sign-in, and is not sent twice', async () => {
  const app = await appWithFind();
  const hang = jest
    .spyOn(app.api, 'deleteAccount')
    .mockReturnValue(new Promise(() => {}));
  void app.dispatch(deleteAccount());
  await wait();
  await app.dispatch(requestEmailLink('ben@example.com'));
  await app.signIn('ben');
  await app.save(await app.shoot());
  expect(app.records().observations).toHaveLength(1);
  expect(hang).toHaveBeenCalledTimes(1);
});

describe('once the server refuses the token', () => {
  test('it is not sent again, and the next sign-in asks and finishes', async () => {
    const {api} = await deletedInVain(STALE_TOKEN);
    const app = await launchApp(api);
    expect(api.calls.filter(call => call === 'deleteAccount')).toHaveLength(1);
    expect(app.state().session.farewell).toBe('deletionNeedsSignIn');

    await app.signIn();
    expect([app.state().session.phase, api.deletedAccounts]).toEqual([
      'signedOut',
      [],
    ]);
    await app.dispatch(deleteAccountOf(app.state().session.halfDeleted!));
    expect(api.deletedAccounts).toEqual(['ann']);
    expect(app.state().session).toMatchObject({
      farewell: 'accountDeleted',
      halfDeleted: null,
    });
  });

  test('the account can be kept after all', async () => {
    const app = await deletedInVain(STALE_TOKEN);
    await app.signIn();
    await app.dispatch(keepHalfDeleted(app.state().session.halfDeleted!));
    await app.save(await app.shoot());
    expect((await launchApp(app.api)).records().observations).toHaveLength(1);
    expect(app.api.deletedAccounts).toEqual([]);
  });

  test('a new account with the same address is left alone', async () => {
    const app = await deletedInVain(STALE_TOKEN);
    app.api.accountIds['ann@example.com'] = 'second';
    await app.signIn();
    await app.save(await app.shoot());
    await app.dispatch(finishDeletions());
    expect((await launchApp(app.api)).records().observations).toHaveLength(1);
    expect(app.api.deletedAccounts).toEqual([]);
  });
});

test('a deletion that version 1 left unfinished is finished', async () => {
  device.values.set('device/deletions', '{"version":1,"data":{"ann":"ann"}}');
  expect((await launchApp()).api.deletedAccounts).toEqual(['ann']);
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
  expect(next.records().observations).toEqual(observations);
  expect(next.records()).toMatchObject({
    user: {own: {id: 'second', points: user.own.points}},
    waiting: {[pending]: {status: 'identified'}},
  });

  await next.shoot();
  await next.dispatch(deleteAccount());
  expect(app.api.deletedAccounts).toEqual(['second']);
  expect([...tracesOf('ann'), ...tracesOf('second')]).toEqual([]);
  expect([...device.values.values()].join()).not.toContain('ann@');
});

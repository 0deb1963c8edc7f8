import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {
  replaceReminders,
  requestReminderAccess,
  watchReminderTaps,
} from '../reminders';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const kit = jest.mocked(notifee);
const [[inBackground]] = kit.onBackgroundEvent.mock.calls;
const [[inForeground]] = kit.onForegroundEvent.mock.calls;
const PRESS = {type: EventType.PRESS, detail: {}};
const settle = () => new Promise(setImmediate);

const reminder = (id: string, inHours: number) => ({
  id,
  at: new Date(Date.now() + inHours * 3_600_000),
  title: 'Daily challenge',
  body: 'Find a beetle',
});

let scheduled: string[];

beforeEach(() => {
  scheduled = ['old'];
  kit.cancelAllNotifications.mockImplementation(async () => {
    scheduled = [];
  });
  kit.createTriggerNotification.mockImplementation(async ({id = ''}) => {
    await settle();
    scheduled.push(id);
    return id;
  });
  kit.getInitialNotification.mockResolvedValue(null);
});

it('schedules dated, one-off, inexact reminders, and skips past ones', async () => {
  const next = reminder('next', 24);
  await replaceReminders([reminder('past', -1), next], 'Rappels');

  expect(scheduled).toEqual(['next']);
  expect(kit.createChannel.mock.lastCall?.[0].name).toBe('Rappels');
  expect(kit.createTriggerNotification.mock.lastCall?.[1]).toEqual({
    type: 0,
    timestamp: next.at.getTime(),
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('leaves none when they are switched off in mid-scheduling', async () => {
  await Promise.all([
    replaceReminders([reminder('a', 1), reminder('b', 2)], 'Reminders'),
    replaceReminders([], 'Reminders'),
  ]);
  expect(scheduled).toEqual([]);
});

it('works again after a failure', async () => {
  kit.cancelAllNotifications.mockRejectedValueOnce(new Error('Busy'));
  await expect(replaceReminders([], 'Reminders')).rejects.toThrow('Busy');
  await replaceReminders([reminder('a', 1)], 'Reminders');
  expect(scheduled).toEqual(['a']);
});

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
])('reads authorisation %i as %s', async (authorizationStatus, allowed) => {
  kit.requestPermission.mockResolvedValue({authorizationStatus} as never);
  expect(await requestReminderAccess()).toBe(allowed);
});

it('reports taps in the foreground and the background, and no other event', async () => {
  const listener = jest.fn();
  const stop = watchReminderTaps(listener);
  inForeground(PRESS);
  await inBackground(PRESS);
  await inBackground({...PRESS, type: EventType.DELIVERED});
  await settle();
  stop();
  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  [
    'the launch',
    () => kit.getInitialNotification.mockResolvedValueOnce({} as never),
  ],
  ['an early event', () => inBackground(PRESS)],
])("reports a cold start's tap once, known from %s", async (_name, tap) => {
  tap();
  const listener = jest.fn();
  for (let mounts = 0; mounts < 2; mounts++) {
    const stop = watchReminderTaps(listener);
    await settle();
    stop();
  }
  expect(listener).toHaveBeenCalledTimes(1);
});

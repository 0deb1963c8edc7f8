import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import type {Reminder} from './types';

const CHANNEL = 'challenge-reminders';

export const REMINDERS_SUPPORTED: boolean = true;

export async function requestReminderAccess(): Promise<boolean> {
  const {authorizationStatus} = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function schedule(
  reminders: Reminder[],
  channelName: string,
): Promise<void> {
  await notifee.cancelAllNotifications();
  if (reminders.length > 0) {
    await notifee.createChannel({id: CHANNEL, name: channelName});
  }
  for (const {at, ...message} of reminders) {
    // The library refuses a time that has passed.
    if (at.getTime() > Date.now()) {
      await notifee.createTriggerNotification(
        {...message, android: {channelId: CHANNEL, smallIcon: 'ic_reminder'}},
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at.getTime(),
          // The default is an exact alarm, which needs a special permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    }
  }
}

let lastReplacement = Promise.resolve();

/** Calls take effect in order, so the last list is the one that stands. */
export function replaceReminders(
  reminders: Reminder[],
  channelName: string,
): Promise<void> {
  const replace = (): Promise<void> => schedule(reminders, channelName);
  lastReplacement = lastReplacement.then(replace, replace);
  return lastReplacement;
}

const tapListeners = new Set<() => void>();
let tapIsWaiting = false;

function reportTap(): void {
  tapIsWaiting = tapListeners.size === 0;
  tapListeners.forEach(listener => listener());
}

async function handleEvent({type}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap();
  }
}

// A tap that brings the app forward arrives as a background event.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

/** A tap from before anyone watched, such as a cold start's, is reported too. */
export function watchReminderTaps(listener: () => void): () => void {
  tapListeners.add(listener);
  void notifee.getInitialNotification().then(launchedBy => {
    if (launchedBy || tapIsWaiting) {
      reportTap();
    }
  });
  return () => {
    tapListeners.delete(listener);
  };
}

import type {Reminder} from './types';

/** A closed page can't show a notification without a push service. */
export const REMINDERS_SUPPORTED: boolean = false;

export async function requestReminderAccess(): Promise<boolean> {
  return false;
}

export async function replaceReminders(
  _reminders: Reminder[],
  _channelName: string,
): Promise<void> {}

export function watchReminderTaps(_listener: () => void): () => void {
  return () => {};
}

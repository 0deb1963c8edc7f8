import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import {isSameDay} from 'date-fns/isSameDay';
import type {Challenge} from './records';

// After school, and early enough to go out and look.
const REMINDER_TIME = {hours: 16, minutes: 0, seconds: 0, milliseconds: 0};
const DAYS_AHEAD = 7;

/** Dated one by one, as a repeating alarm drifts when the clocks change. */
export function reminderTimes(current: Challenge[], now: Date): Date[] {
  const somethingIsOpen = current.some(({status}) => status === 'active');
  return Array.from({length: DAYS_AHEAD}, (_, day) =>
    set(addDays(now, day), REMINDER_TIME),
  ).filter(at => at > now && (somethingIsOpen || !isSameDay(at, now)));
}

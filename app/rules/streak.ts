import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {localDate} from './calendar';
import type {Observation, StreakState} from './records';

/** Time zones span 26 hours, so travel can set the date back this far. */
const ZONE_SPAN_DAYS = 2;

type Saves = Pick<Observation, 'savedAt'>[];

/** Zero after a missed day. A date ahead of the clock keeps the streak. */
export function currentStreak(
  streak: StreakState | undefined,
  now: Date,
): number {
  const yesterday = localDate(subDays(now, 1));
  return streak && streak.lastActiveDate >= yesterday ? streak.current : 0;
}

/** How many days in a row, up to yesterday, have one of these saves. */
function runBefore(saves: Saves, now: Date): number {
  const today = startOfDay(now);
  const times = saves.map(({savedAt}) => savedAt).sort();
  let days = 0;
  let end = today.toISOString();
  let start = subDays(today, 1).toISOString();
  for (const time of times.reverse()) {
    if (time < start) {
      break;
    }
    if (time < end) {
      days += 1;
      [end, start] = [start, subDays(today, days + 1).toISOString()];
    }
  }
  return days;
}

/**
 * A gap, or a date too far ahead for travel, may come from a wrong clock. Then
 * the earlier saves tell how long the streak really is.
 */
export function streakAfterSave(
  streak: StreakState | undefined,
  now: Date,
  earlier: Saves = [],
): StreakState {
  const today = localDate(now);
  const last = streak?.lastActiveDate ?? '';
  if (
    streak &&
    last >= today &&
    last <= localDate(addDays(now, ZONE_SPAN_DAYS))
  ) {
    return streak;
  }
  let daysBefore = 0;
  if (streak) {
    const isUnbroken = last === localDate(subDays(now, 1));
    daysBefore = isUnbroken ? streak.current : runBefore(earlier, now);
  }
  const current = daysBefore + 1;
  return {
    current,
    best: Math.max(streak?.best ?? 0, current),
    lastActiveDate: today,
  };
}

import {subDays} from 'date-fns/subDays';
import {localDate} from './calendar';
import type {StreakState} from './records';

/** Zero after a missed day. A date ahead of the clock keeps the streak. */
export function currentStreak(
  streak: StreakState | undefined,
  now: Date,
): number {
  const yesterday = localDate(subDays(now, 1));
  return streak && streak.lastActiveDate >= yesterday ? streak.current : 0;
}

export function streakAfterSave(
  streak: StreakState | undefined,
  now: Date,
): StreakState {
  const today = localDate(now);
  if (streak && streak.lastActiveDate >= today) {
    return streak;
  }
  const current = currentStreak(streak, now) + 1;
  return {
    current,
    best: Math.max(streak?.best ?? 0, current),
    lastActiveDate: today,
  };
}

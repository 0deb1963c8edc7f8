import {addWeeks} from 'date-fns/addWeeks';
import {mondayOf} from './calendar';
import type {Ledger} from './ledger';
import type {Challenge} from './records';

export const CHART_WEEKS = 12;

export interface Week {
  start: Date;
  count: number;
}

export function countWithStatus(
  challenges: Ledger['challenges'],
  status: Challenge['status'],
): number {
  return Object.values(challenges).filter(
    challenge => challenge.status === status,
  ).length;
}

/** Null until a challenge has been completed or has expired. */
export function successRate(challenges: Ledger['challenges']): number | null {
  const completed = countWithStatus(challenges, 'completed');
  const ended = completed + countWithStatus(challenges, 'expired');
  return ended === 0 ? null : completed / ended;
}

/** Oldest first, ending with this week. */
export function observationsPerWeek(
  observations: Ledger['observations'],
  now: Date,
): Week[] {
  const saves = Object.values(observations).map(({savedAt}) => savedAt);
  return Array.from({length: CHART_WEEKS}, (_, index) => {
    const start = mondayOf(addWeeks(now, index + 1 - CHART_WEEKS));
    const from = start.toISOString();
    const until = mondayOf(addWeeks(start, 1)).toISOString();
    const count = saves.filter(at => at >= from && at < until).length;
    return {start, count};
  });
}

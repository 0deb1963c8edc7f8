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
  const starts = Array.from({length: CHART_WEEKS + 1}, (_, index) =>
    mondayOf(addWeeks(now, index + 1 - CHART_WEEKS)),
  );
  const limits = starts.map(start => start.toISOString());
  const weeks = starts.slice(0, CHART_WEEKS).map(start => ({start, count: 0}));
  for (const {savedAt} of observations) {
    const index = limits.findIndex(limit => savedAt < limit) - 1;
    if (index >= 0) {
      weeks[index].count += 1;
    }
  }
  return weeks;
}

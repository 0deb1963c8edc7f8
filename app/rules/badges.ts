import type {Ledger} from './ledger';
import type {Badge} from './records';

export type BadgeMeasure = 'species' | 'streak' | 'challenges';

export interface BadgeRule {
  code: string;
  measure: BadgeMeasure;
  count: number;
}

function rulesAt(measure: BadgeMeasure, counts: number[]): BadgeRule[] {
  return counts.map(count => ({code: `${measure}-${count}`, measure, count}));
}

export const BADGE_RULES = [
  ...rulesAt('species', [1, 10, 25, 50]),
  ...rulesAt('streak', [7, 30]),
  ...rulesAt('challenges', [10]),
];

export function newBadges(
  earned: Ledger['badges'],
  reached: Record<BadgeMeasure, number>,
  now: Date,
): Badge[] {
  return BADGE_RULES.filter(
    ({code, measure, count}) => !earned[code] && reached[measure] >= count,
  ).map(({code}) => ({id: code, code, earnedAt: now.toISOString()}));
}

import {DANGER_LEVELS, type DangerLevel, isWorse} from '../../contract';
import type {Species} from '../catalogue';
import type {InsectLabel} from './labels';

export interface Warning {
  level: DangerLevel;
  /** The likeliest species at that level. Absent when nothing is clear. */
  because?: Species;
}

export interface Risk extends Warning {
  /** Of this level and those above it, together. */
  chance: number;
}

/** From the highest level down. */
export function risksOf(insects: InsectLabel[], chances: Float64Array): Risk[] {
  let chance = 0;
  return [...DANGER_LEVELS].reverse().map(level => {
    let because: Species | undefined;
    let likeliest = 0;
    for (let at = 0; at < insects.length; at++) {
      if (insects[at].danger === level) {
        chance += chances[at];
        if (chances[at] > likeliest) {
          likeliest = chances[at];
          because = insects[at].species;
        }
      }
    }
    return {level, because, chance};
  });
}

/** The highest level. Of equals the first, so list the best reason first. */
export function gravest(warnings: Warning[]): Warning {
  return warnings.reduce((worst, next) =>
    isWorse(next.level, worst.level) ? next : worst,
  );
}

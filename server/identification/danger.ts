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

/** Sums the labels' chances by danger level. */
export class Hazards {
  private readonly levels: {level: DangerLevel; labels: number[]}[];

  constructor(private readonly insects: InsectLabel[]) {
    this.levels = [...DANGER_LEVELS].reverse().map(level => ({
      level,
      labels: [...insects.keys()].filter(at => insects[at].danger === level),
    }));
  }

  /** From the highest level down. */
  risks(chances: Float64Array): Risk[] {
    const risks: Risk[] = [];
    let chance = 0;
    for (const {level, labels} of this.levels) {
      let likeliest = labels[0];
      for (const at of labels) {
        chance += chances[at];
        likeliest = chances[at] > chances[likeliest] ? at : likeliest;
      }
      risks.push({level, because: this.insects[likeliest]?.species, chance});
    }
    return risks;
  }
}

/** The highest level. Of equals the first, so list the best reason first. */
export function gravest(warnings: Warning[]): Warning {
  return warnings.reduce((worst, next) =>
    isWorse(next.level, worst.level) ? next : worst,
  );
}

import {type DangerLevel, isWorse, type LookedLike} from '../../contract';
import type {Species} from '../catalogue';
import type {InsectLabel} from './labels';

export interface Warning {
  level: DangerLevel;
  /** The likeliest species at that level. Absent when nothing is clear. */
  because?: Species;
  isPlainlyAdult?: boolean;
  /** Set instead when the animal is no insect. */
  lookedLike?: LookedLike;
}

export interface Risk {
  chance: number;
  likeliest?: Species;
}

/** `canHurt` includes `dangerous`. */
export type Risks = Record<'canHurt' | 'dangerous', Risk>;

export function canHurt(level: DangerLevel): boolean {
  return isWorse(level, 'mild');
}

/** Sums the labels' chances by what they can do at one life stage. */
export class Hazards {
  private readonly labels: Record<'caution' | 'dangerous', number[]>;

  constructor(
    private readonly insects: InsectLabel[],
    stage: 'danger' | 'dangerOfAdult',
  ) {
    const at = (level: DangerLevel): number[] =>
      [...insects.keys()].filter(label => insects[label][stage] === level);
    this.labels = {caution: at('caution'), dangerous: at('dangerous')};
  }

  risks(chances: Float64Array): Risks {
    const [caution, dangerous] = [
      this.labels.caution,
      this.labels.dangerous,
    ].map(labels => this.riskOf(labels, chances));
    return {
      dangerous,
      canHurt: {
        chance: Math.min(caution.chance + dangerous.chance, 1),
        likeliest: (caution.chance > dangerous.chance ? caution : dangerous)
          .likeliest,
      },
    };
  }

  private riskOf(labels: number[], chances: Float64Array): Risk {
    let [chance, likeliest] = [0, labels[0]];
    for (const at of labels) {
      chance += chances[at];
      likeliest = chances[at] > chances[likeliest] ? at : likeliest;
    }
    return {
      chance: Math.min(chance, 1),
      likeliest: this.insects[likeliest]?.species,
    };
  }
}

/** The highest level. Of equals the first, so list the best reason first. */
export function gravest<Kind extends Warning>(warnings: Kind[]): Kind {
  return warnings.reduce((worst, next) =>
    isWorse(next.level, worst.level) ? next : worst,
  );
}

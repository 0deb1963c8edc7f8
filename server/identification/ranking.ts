import type {GroupRank} from '../../contract';
import type {Species} from '../catalogue';
import type {InsectLabel} from './labels';

export interface Match {
  species: Species;
  chance: number;
  /** The part of `chance` that comes from its larva. */
  asLarva: number;
}

export interface Ranking {
  named: Match;
  alternatives: Match[];
  /** The chance of each group of the named species. */
  groups: Record<GroupRank, number>;
}

const NEGLIGIBLE = 2e-5;
const ALTERNATIVES = 3;

/** A species in a likely family beats a slightly likelier one that stands alone. */
const FAMILY_SAY = 1;

/** `chances` has one entry for each of `insects`, and sums to 1. */
export function rank(insects: InsectLabel[], chances: Float64Array): Ranking {
  const matches = new Map<Species, Match>();
  const ofGroup = new Map<unknown, number>();
  insects.forEach(({species, kind}, at) => {
    const chance = chances[at];
    if (chance > NEGLIGIBLE) {
      const match = matches.get(species) ?? {species, chance: 0, asLarva: 0};
      match.chance += chance;
      match.asLarva += kind === 'larva' ? chance : 0;
      matches.set(species, match);
      for (const group of [species.genus, species.family, species.order]) {
        ofGroup.set(group, (ofGroup.get(group) ?? 0) + chance);
      }
    }
  });
  const chanceOf = (group: unknown): number => ofGroup.get(group) ?? 0;
  const merit = ({species, chance}: Match): number =>
    chance * chanceOf(species.family) ** FAMILY_SAY;

  const all = [...matches.values()];
  const named = all.reduce((best, next) =>
    merit(next) > merit(best) ? next : best,
  );
  const {genus, family, order} = named.species;
  return {
    named,
    alternatives: all
      .filter(match => match !== named)
      .sort((a, b) => b.chance - a.chance)
      .slice(0, ALTERNATIVES),
    groups: {
      genus: chanceOf(genus),
      family: chanceOf(family),
      order: chanceOf(order),
    },
  };
}

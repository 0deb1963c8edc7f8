import type {DangerLevel} from '../../contract';
import {
  adultDangerOf,
  type Catalogue,
  dangerLevelOf,
  type Species,
  type Taxon,
} from '../catalogue';
import {isWorse} from '../../contract';
import {loadNonInsects, type NonInsect} from './nonInsects';

export interface InsectLabel {
  species: Species;
  /** Set on a larva's label: whose `larvaLook` stands for it. */
  larvaOf?: Taxon;
  /** Of the species' worst stage. */
  danger: DangerLevel;
  /** In a photo that plainly shows an adult. */
  dangerOfAdult: DangerLevel;
}

/** Everything that a photo can be taken for. */
export interface Labels {
  /** A species' adult comes before its larva. */
  insects: InsectLabel[];
  others: NonInsect[];
}

function describerOfLarva(species: Species): Taxon | undefined {
  return [species, species.genus, species.family].find(
    ({entry}) => entry?.larvaLook,
  );
}

/** With no look for its larva, we could not tell that stage from the adult. */
export function canTellStages(species: Species): boolean {
  return !!describerOfLarva(species);
}

function labelsOf(species: Species): InsectLabel[] {
  const danger = dangerLevelOf(species);
  const larvaOf = describerOfLarva(species);
  const adult = {
    species,
    danger,
    dangerOfAdult: larvaOf ? adultDangerOf(species) : danger,
  };
  // Thousands of seldom seen species would share each group's larva, and outvote the rest.
  const hasLarva =
    larvaOf &&
    (larvaOf === species || species.list === 'main' || isWorse(danger, 'mild'));
  return hasLarva ? [adult, {...adult, larvaOf}] : [adult];
}

export function buildLabels(catalogue: Catalogue): Labels {
  return {
    insects: catalogue.species.flatMap(labelsOf),
    others: loadNonInsects(),
  };
}

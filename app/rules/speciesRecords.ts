import {type Profile, profileSchema} from '../../contract';
import type {Ledger} from './ledger';
import {isSameTaxon} from './names';
import type {Observation, Species} from './records';

/** A correction can change a species' name, but never its id. */
export function collectedAs(
  {species}: Ledger,
  profile: Profile,
): Species | undefined {
  return (
    species[profile.scientificName.toLowerCase()] ??
    Object.values(species).find(one => isSameTaxon(one, profile))
  );
}

export function newSpecies(profile: Profile, firstSeenAt: string): Species {
  return {
    ...profileSchema.parse(profile),
    id: profile.scientificName.toLowerCase(),
    favourite: false,
    firstSeenAt,
    catalogueVersion: null,
  };
}

/** Replaces the whole profile, since a correction may drop an optional fact. */
export function withProfile(
  {id, favourite, firstSeenAt, catalogueVersion}: Species,
  profile: Profile,
): Species {
  return {...profile, id, favourite, firstSeenAt, catalogueVersion};
}

export function withSighting(species: Species, savedAt: string): Species {
  return savedAt < species.firstSeenAt
    ? {...species, firstSeenAt: savedAt}
    : species;
}

/** Null when that was its last observation. */
export function withoutSighting(
  {species, observations}: Ledger,
  {id, speciesId}: Observation,
): Species | null {
  const [firstSeenAt] = observations
    .filter(other => other.speciesId === speciesId && other.id !== id)
    .map(({savedAt}) => savedAt)
    .sort();
  return firstSeenAt ? {...species[speciesId], firstSeenAt} : null;
}

/** Groups are saved like species, but are not counted as any. */
export function countSpecies(records: Pick<Profile, 'rank'>[]): number {
  return records.filter(({rank}) => !rank).length;
}

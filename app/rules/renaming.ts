import type {Profile} from '../../contract';
import type {Change, Ledger} from './ledger';
import {holds} from './names';
import type {Observation} from './records';
import {
  collectedAs,
  newSpecies,
  withoutSighting,
  withSighting,
} from './speciesRecords';
import {gravestOf, savedWarning, toSaved, warningOfSpecies} from './warning';

/** Gives a saved find the user's name for it. It earns and costs nothing. */
export function renameObservation(
  ledger: Ledger,
  id: string,
  profile: Profile,
): Change {
  const observation = ledger.observations.find(saved => saved.id === id);
  const from = observation && ledger.species[observation.speciesId];
  if (!observation || !from) {
    return {};
  }
  const {savedAt, isPlainlyAdult} = observation;
  const to = collectedAs(ledger, profile) ?? newSpecies(profile, savedAt);
  if (to === from) {
    return {observations: {[id]: {...observation, namedByUser: true}}};
  }

  const kept = savedWarning(from, observation);
  const own = warningOfSpecies(to, isPlainlyAdult);
  // A group that holds the old name only widens it. Another could be any member.
  const isOtherGroup = to.rank && !holds(to, from);
  const renamed: Observation = {
    ...observation,
    ...toSaved(isOtherGroup ? gravestOf(own, kept) : kept, own),
    speciesId: to.id,
    confidence: 0,
    namedByUser: true,
  };
  const left = withoutSighting(ledger, observation);
  const favourite = to.favourite || (from.favourite && !left);
  const isDiscovery = !to.rank && !ledger.discoveries[to.id];
  return {
    observations: {[id]: renamed},
    species: {
      [from.id]: left,
      [to.id]: {...withSighting(to, savedAt), favourite},
    },
    discoveries: isDiscovery ? {[to.id]: {discoveredAt: savedAt}} : {},
  };
}

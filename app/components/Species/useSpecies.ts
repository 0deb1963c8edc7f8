import {useEffect, useMemo} from 'react';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {useStack} from '../../navigation/routes';
import {compareInstants} from '../../rules/calendar';
import {observationsOf} from '../../rules/collection';
import type {Observation, Species} from '../../rules/records';
import {selectObservations} from '../../store/selectors';

interface SpeciesView {
  species: Species | undefined;
  /** Newest first. */
  observations: Observation[];
}

/** Leaves the screen once the species has been deleted. */
export function useSpecies(speciesId: string): SpeciesView {
  const stack = useStack();
  const species = useValueWhenShown(
    (state): Species | undefined => state.ledger.records.species[speciesId],
  );
  const all = useValueWhenShown(selectObservations);
  const observations = useMemo(
    () =>
      observationsOf(all, speciesId).sort((a, b) =>
        compareInstants(b.takenAt, a.takenAt),
      ),
    [all, speciesId],
  );
  useEffect(() => {
    if (!species && stack.isFocused()) {
      stack.goBack();
    }
  }, [species, stack]);
  return {species, observations};
}

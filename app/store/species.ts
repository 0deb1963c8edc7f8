import type {DangerReason, Health, Language} from '../../contract';
import {observationsOf} from '../rules/collection';
import {byId} from '../rules/ledger';
import type {Species} from '../rules/records';
import {withProfile} from '../rules/speciesRecords';
import {hasStatus} from '../services/api/ApiError';
import {fetchReason} from './catalogue';
import {updateLedger} from './ledgerAccess';
import {selectObservations} from './selectors';
import type {OpenAccount, Thunk} from './types';

const REFRESH_BATCH = 25;

type Edit = (species: Species) => Species;

const editSpecies = (edits: [string, Edit][], owner?: OpenAccount): Thunk =>
  updateLedger(
    ({species}) => ({
      species: Object.fromEntries(
        edits
          .filter(([id]) => species[id])
          .map(([id, edit]) => [id, edit(species[id])]),
      ),
    }),
    owner,
  );

export const toggleFavourite = (id: string): Thunk =>
  editSpecies([[id, one => ({...one, favourite: !one.favourite})]]);

/** So that a species' photos are warned of in its language offline too. */
const rewordWarnings =
  (speciesId: string, language: Language): Thunk =>
  async (dispatch, getState) => {
    const reworded = new Map<string, DangerReason | null>();
    for (const saved of observationsOf(
      selectObservations(getState()),
      speciesId,
    )) {
      const {worstDangerReason: reason, worstDangerCause: cause = null} = saved;
      const key = JSON.stringify(reason);
      if (reason && !reworded.has(key)) {
        const words = dispatch(fetchReason({cause, reason}, language));
        reworded.set(key, await words.catch(() => null));
      }
    }
    await dispatch(
      updateLedger(({observations}) => ({
        observations: byId(
          observationsOf(observations, speciesId).flatMap(saved => {
            const words = reworded.get(JSON.stringify(saved.worstDangerReason));
            return words ? {...saved, worstDangerReason: words} : [];
          }),
        ),
      })),
    );
  };

export const translateSpecies =
  ({id, description, scientificName}: Species): Thunk =>
  async (dispatch, getState, {api}) => {
    const language = getState().appearance.languageCode;
    const {text, profile} = await api.translate({
      text: description,
      language,
      scientificName,
    });
    const translate: Edit = one =>
      withProfile(
        one,
        profile ?? {...one, description: text, profileLanguage: language},
      );
    await dispatch(editSpecies([[id, translate]]));
    await dispatch(rewordWarnings(id, language));
  };

export const fetchHealth =
  (): Thunk<Health> =>
  (_, __, {api}) =>
    api.health();

/** Gives stored species the catalogue's corrections, in their own language. */
export const refreshProfiles =
  (): Thunk => async (dispatch, getState, runtime) => {
    const {api, account} = runtime;
    const stored = Object.values(getState().ledger.records.species);
    if (!account || stored.length === 0) {
      return;
    }
    const {catalogueVersion} = await api.health();
    const stale = stored.filter(
      one => one.catalogueVersion !== catalogueVersion,
    );
    while (stale.length > 0) {
      const edits: [string, Edit][] = [];
      for (const one of stale.splice(0, REFRESH_BATCH)) {
        const profile = await api
          .species(one.scientificName, one.profileLanguage)
          .catch(error => {
            // A species that has left the catalogue keeps its profile.
            if (!hasStatus(error, 404)) {
              throw error;
            }
            return null;
          });
        edits.push([
          one.id,
          now =>
            now.profileLanguage === one.profileLanguage
              ? {...withProfile(now, profile ?? now), catalogueVersion}
              : now,
        ]);
      }
      await dispatch(editSpecies(edits, account));
    }
  };

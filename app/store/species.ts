import type {Health} from '../../contract';
import type {Species} from '../rules/records';
import {hasStatus} from '../services/api/ApiError';
import {updateLedger} from './ledgerAccess';
import type {OpenAccount, Thunk} from './types';

const REFRESH_BATCH = 25;

type Edit = (species: Species) => Partial<Species>;

const editSpecies = (edits: [string, Edit][], owner?: OpenAccount): Thunk =>
  updateLedger(
    ({species}) => ({
      species: Object.fromEntries(
        edits
          .filter(([id]) => species[id])
          .map(([id, edit]) => [id, {...species[id], ...edit(species[id])}]),
      ),
    }),
    owner,
  );

export const toggleFavourite = (id: string): Thunk =>
  editSpecies([[id, ({favourite}) => ({favourite: !favourite})]]);

export const translateSpecies =
  ({id, description, scientificName}: Species): Thunk =>
  async (dispatch, getState, {api}) => {
    const language = getState().appearance.languageCode;
    const {text, profile} = await api.translate({
      text: description,
      language,
      scientificName,
    });
    const translated = profile ?? {
      description: text,
      profileLanguage: language,
    };
    await dispatch(editSpecies([[id, () => translated]]));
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
          });
        edits.push([
          one.id,
          ({profileLanguage}) =>
            profileLanguage === one.profileLanguage
              ? {...profile, catalogueVersion}
              : {},
        ]);
      }
      await dispatch(editSpecies(edits, account));
    }
  };

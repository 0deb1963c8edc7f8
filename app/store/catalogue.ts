import type {
  DangerReason,
  Language,
  Profile,
  SearchQuery,
  SearchReply,
} from '../../contract';
import {regionToSend} from '../rules/homeRegion';
import type {Warning} from '../rules/records';
import {warningOfSpecies} from '../rules/warning';
import {selectHomeRegion, selectLanguage} from './selectors';
import type {Thunk} from './types';

const PAGE_SIZE = 30;

export const fetchProfile =
  (scientificName: string): Thunk<Profile> =>
  (_, getState, {api}) =>
    api.species(scientificName, selectLanguage(getState()));

export const searchCatalogue =
  (query: Pick<SearchQuery, 'q' | 'within' | 'offset'>): Thunk<SearchReply> =>
  (_, getState, {api}) =>
    api.search({
      ...query,
      limit: PAGE_SIZE,
      language: selectLanguage(getState()),
      region: regionToSend(selectHomeRegion(getState())),
    });

/** What raised a warning, in the catalogue's present words. */
export const fetchReason =
  (
    {cause, reason}: Pick<Warning, 'cause' | 'reason'>,
    language: Language,
  ): Thunk<DangerReason | null> =>
  async (_, __, {api}) => {
    if (cause?.taxon) {
      const profile = await api.species(cause.taxon.scientificName, language);
      return warningOfSpecies(profile, cause.isPlainlyAdult).reason ?? reason;
    }
    if (!reason || cause) {
      return reason;
    }
    // Older records hold only the words.
    const [phrase, note] = await Promise.all(
      [reason.phrase, reason.note].map(text => api.translate({text, language})),
    );
    return {phrase: phrase.text, note: note.text};
  };

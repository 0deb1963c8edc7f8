import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {useRemote} from '../../common/useRemote';
import type {Warning} from '../../rules/records';
import {fetchReason} from '../../store/catalogue';
import {useStoreValue} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';

export interface CauseWords {
  /** "It could also be a wasp." */
  line: string;
  note: string | null;
}

/** Says what raised a warning above the level of `named`, if there is one. */
export function useCauseWords(
  {cause, reason: stored}: Warning,
  named?: Profile,
): CauseWords {
  const {t} = useTranslation();
  const language = useStoreValue(selectLanguage);
  // By value, since a warning is worked out anew at each render.
  const asked = JSON.stringify({cause, reason: stored});
  const ask = useCallback(
    () => fetchReason(JSON.parse(asked), language),
    [asked, language],
  );
  const reason = useRemote(ask) ?? stored;

  const kind = cause?.kind ?? 'lookAlike';
  const say = (phrase: string): string =>
    t(`danger.cause.${kind === 'lookAlike' && !named ? 'mayBe' : kind}`, {
      phrase,
    });
  if (cause?.lookedLike && !cause.taxon) {
    return {
      line: say(t(`danger.animal.${cause.lookedLike}`)),
      note: t(`danger.animalNote.${cause.lookedLike}`),
    };
  }
  const latin = cause?.taxon?.scientificName;
  if (!reason) {
    return {line: latin ? say(latin) : t('danger.unclear'), note: null};
  }
  // "It could also be a mosquito" says nothing under another mosquito.
  const isAmbiguous = latin && reason.phrase === named?.phrase;
  return {
    line: say(isAmbiguous ? `${reason.phrase} (${latin})` : reason.phrase),
    note: reason.note,
  };
}

import {getLocales} from 'expo-localization';

/** The user's languages as tags such as `fr-CA`, the preferred one first. */
export function deviceLocales(): string[] {
  return getLocales().map(locale => locale.languageTag);
}

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {type Language, LANGUAGES} from '../../contract';
import {type Messages, messagesIn} from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Messages};
  }
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map(code => [code, {translation: messagesIn(code)}]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws text as text, so nothing needs escaping.
  interpolation: {escapeValue: false},
});

export {i18next};

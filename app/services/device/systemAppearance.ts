import {Appearance} from 'react-native';
import type {Language} from '../../../contract';

/** So that what the system draws, such as the keyboard, matches the app. */
export function tellSystem(
  _language: Language,
  theme: 'system' | 'light' | 'dark',
): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

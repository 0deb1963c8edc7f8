import type * as Phone from './systemAppearance';

export const tellSystem: typeof Phone.tellSystem = (language, theme) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
};

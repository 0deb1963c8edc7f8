import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useMemo,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, ThemeProvider} from 'react-native-paper';
import {i18next} from '../i18n';
import {tellSystem} from '../services/device/systemAppearance';
import {useStoreValue} from '../store/hooks';
import {DARK, LIGHT} from '../styles/theme';
import {PaletteContext} from '../styles/usePalette';

/** Applies the chosen language and theme to everything under it. */
export function Presentation({children}: PropsWithChildren): ReactElement {
  const {languageCode, theme} = useStoreValue(state => state.appearance);
  const systemScheme = useColorScheme();
  const palette =
    (theme === 'system' ? systemScheme : theme) === 'dark' ? DARK : LIGHT;

  useLayoutEffect(() => {
    void i18next.changeLanguage(languageCode);
  }, [languageCode]);
  useLayoutEffect(() => tellSystem(languageCode, theme), [languageCode, theme]);

  const paperTheme = useMemo(() => {
    const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: palette.accent,
        surfaceVariant: palette.fill,
        outlineVariant: palette.hairline,
      },
    };
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </PaletteContext>
  );
}

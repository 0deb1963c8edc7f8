import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Icon} from '../ui/Icon';
import {pageStyles} from '../ui/Page';
import {Tappable} from '../ui/Tappable';
import {Type} from '../ui/Type';
import type {TabRoutes} from './routes';

const ICONS = {
  Home: 'home',
  Collection: 'grid',
  Identify: 'camera',
  Challenges: 'trophy',
  Stats: 'stats-chart',
} as const;

// Five labels share the width, so they can grow only a little.
const MAX_LABEL_SCALE = 1.2;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {name: current, key: target} = state.routes[state.index];
  // The tab's list hears this, and scrolls to its top.
  const pressAgain = (): void => {
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
  };
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderTopColor: palette.hairline,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View role="tablist" style={[pageStyles.column, styles.tabs]}>
        {(Object.keys(ICONS) as (keyof typeof ICONS)[]).map(name => {
          const active = name === current;
          const route: keyof TabRoutes | 'Capture' =
            name === 'Identify' ? 'Capture' : name;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() =>
                active ? pressAgain() : navigation.navigate(route)
              }
              style={styles.tab}>
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                color={active ? palette.accent : palette.text}
              />
              <Type
                variant="tab"
                tone={active ? 'accentText' : 'text'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                centred>
                {t(`tabs.${name}`)}
              </Type>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: StyleSheet.hairlineWidth},
  tabs: {flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
  },
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {DangerLevel} from '../../../contract';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';
import {Icon, type IconName} from '../../ui/Icon';

// A shape and a word for each level, so that none rests on colour.
export const DANGER_ICONS: Record<DangerLevel, IconName> = {
  harmless: 'checkmark-circle',
  mild: 'information-circle',
  caution: 'hand-left',
  dangerous: 'warning',
};

interface Props {
  level: DangerLevel;
}

export function DangerChip({level}: Props): ReactElement {
  const {t} = useTranslation();
  const {danger} = usePalette();
  return (
    <Chip
      icon={DANGER_ICONS[level]}
      label={t(`danger.level.${level}`)}
      tint={danger[level]}
    />
  );
}

/** The level's shape alone, where its word stands nearby. */
export function DangerDot({
  level,
  style,
}: Props & {style?: StyleProp<ViewStyle>}): ReactElement {
  const {fill, ink} = usePalette().danger[level];
  return (
    <View style={[styles.dot, {backgroundColor: fill}, style]}>
      <Icon name={DANGER_ICONS[level]} size={16} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

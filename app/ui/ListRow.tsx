import type {PropsWithChildren, ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {SOFT_SHADOW} from '../styles/theme';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Fill} from './layout';
import {Tappable} from './Tappable';

interface Props extends PropsWithChildren {
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A card that leads to another screen. */
export function ListRow({icon, style, onPress, children}: Props): ReactElement {
  const {surface, secondary, accentText} = usePalette();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.row, {backgroundColor: surface}, style]}>
      {icon && <Icon name={icon} color={accentText} />}
      <Fill>{children}</Fill>
      <Icon name="chevron-forward" size={18} color={secondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    boxShadow: SOFT_SHADOW,
  },
});

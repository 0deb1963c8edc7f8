import type {ReactElement} from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  icon: IconName;
  label: string;
  onPress(): void;
  repeatable?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  style,
  ...state
}: Props): ReactElement {
  return (
    <Tappable
      {...state}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});

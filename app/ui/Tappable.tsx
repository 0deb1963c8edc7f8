import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../styles/theme';
import {oncePerBurst} from './doubleTap';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Meant to be tapped in quick runs, as a zoom button is. */
  repeatable?: boolean;
}

/** The base of every control: fits a thumb, shows a press, takes a double tap once. */
export function Tappable({
  style,
  onPress,
  repeatable,
  ...pressable
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={onPress && oncePerBurst(onPress, repeatable)}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  dimmed: {opacity: 0.6},
});

import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../styles/theme';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: large enough for a thumb, and shows a press. */
export function Tappable({style, ...pressable}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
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

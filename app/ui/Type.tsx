import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {TYPE} from '../styles/theme';
import {usePalette} from '../styles/usePalette';

export type Tone = 'text' | 'secondary' | 'accentText' | 'error';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** For text on a fill that is not a surface. */
  color?: string;
  centred?: boolean;
}

export const Type = memo(
  ({
    variant = 'body',
    tone = 'text',
    color,
    centred,
    style,
    ...text
  }: Props): ReactElement => {
    const palette = usePalette();
    return (
      <Text
        android_hyphenationFrequency="normal"
        {...text}
        style={[
          styles[variant],
          styles.wraps,
          centred && styles.centred,
          {color: color ?? palette[tone]},
          style,
        ]}
      />
    );
  },
);

/** Text that screen readers list as a heading. */
export function Heading(props: Props): ReactElement {
  return <Type variant="strong" role="heading" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  wraps: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  centred: {textAlign: 'center'},
});

import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {FONTS, TOUCH_TARGET} from '../styles/theme';
import {usePalette} from '../styles/usePalette';
import {Stack} from './layout';
import {Notice} from './Notice';
import {Type} from './Type';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function Field({label, hint, error, ...input}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const underline = focused ? palette.accent : palette.secondary;
  return (
    <Stack gap={6}>
      <Type variant="label" tone="secondary">
        {label}
      </Type>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={palette.dark ? 'dark' : 'light'}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          focused && styles.focused,
          {
            color: palette.text,
            borderBottomColor: error ? palette.error : underline,
          },
        ]}
      />
      {error ? (
        <Notice isError text={error} />
      ) : (
        hint && (
          <Type variant="caption" tone="secondary">
            {hint}
          </Type>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    borderBottomWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
  focused: {borderBottomWidth: 2},
});

import type {ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {FONTS, TOUCH_TARGET} from '../styles/theme';
import {usePalette} from '../styles/usePalette';
import {Icon} from './Icon';
import {Row} from './layout';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
}

export function SearchField({
  label,
  value,
  onChange,
  onFocus,
}: Props): ReactElement {
  const {fill, text, secondary} = usePalette();
  return (
    <Row gap={8} style={[styles.field, {backgroundColor: fill}]}>
      <Icon name="search" size={18} color={secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={secondary}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        style={[styles.input, {color: text}]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {borderRadius: 12, paddingLeft: 12},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    borderRadius: 12,
    paddingHorizontal: 4,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});

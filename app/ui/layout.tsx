import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SOFT_SHADOW} from '../styles/theme';
import {usePalette} from '../styles/usePalette';

interface Props extends ViewProps {
  gap?: number;
}

export function Stack({gap = 12, style, ...view}: Props): ReactElement {
  return <View {...view} style={[{gap}, style]} />;
}

/** A stack that takes the room left in a row. */
export function Fill({gap = 2, style, ...view}: Props): ReactElement {
  return <View {...view} style={[styles.fill, {gap}, style]} />;
}

export function Row({gap = 12, style, ...view}: Props): ReactElement {
  return <View {...view} style={[styles.row, {gap}, style]} />;
}

export function Wrap({gap = 8, style, ...view}: Props): ReactElement {
  return (
    <View
      {...view}
      style={[styles.row, styles.wrap, {rowGap: gap, columnGap: gap}, style]}
    />
  );
}

/** Two things at the ends of a row, which stack when the text is large. */
export function Spread({style, ...view}: Props): ReactElement {
  return <Wrap gap={4} {...view} style={[styles.spread, style]} />;
}

export function Card({gap = 12, style, ...view}: Props): ReactElement {
  const {surface} = usePalette();
  return (
    <View
      {...view}
      style={[styles.card, {gap, backgroundColor: surface}, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap', maxWidth: '100%'},
  spread: {justifyContent: 'space-between'},
  card: {borderRadius: 16, padding: 16, boxShadow: SOFT_SHADOW},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Fill} from './layout';
import {Tappable} from './Tappable';
import {Type} from './Type';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({label, hint, value, onChange}: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Fill>
        <Type variant="strong">{label}</Type>
        {hint && (
          <Type variant="caption" tone="secondary">
            {hint}
          </Type>
        )}
      </Fill>
      <Knob on={value} />
    </Tappable>
  );
}

/** Drawn, because a real switch would be a second control inside the row. */
function Knob({on}: {on: boolean}): ReactElement {
  const {accent, onAccent, secondary, surface} = usePalette();
  return (
    <View
      style={[
        styles.track,
        on && styles.on,
        {backgroundColor: on ? accent : secondary},
      ]}>
      <View style={[styles.knob, {backgroundColor: on ? onAccent : surface}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  track: {width: 46, borderRadius: 14, padding: 4},
  on: {alignItems: 'flex-end'},
  knob: {width: 20, height: 20, borderRadius: 10},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../styles/usePalette';

interface Props {
  /** From 0 to 1. */
  share: number;
  color?: string;
  bare?: boolean;
}

/** Illustrates a figure that stands beside it in words. */
export function Bar({share, color, bare}: Props): ReactElement {
  const {accent, fill} = usePalette();
  return (
    <View aria-hidden style={[styles.bar, !bare && {backgroundColor: fill}]}>
      <View
        style={[
          styles.bar,
          {width: `${share * 100}%`, backgroundColor: color ?? accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 8, borderRadius: 4}});

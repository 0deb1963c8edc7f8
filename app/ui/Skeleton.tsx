import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Wrap} from './layout';

interface Props {
  /** The shape of what is on its way. */
  of: 'tiles' | 'figures' | 'rows';
  label?: string;
}

export function Skeleton({of, label}: Props): ReactElement {
  const {t} = useTranslation();
  const {fill} = usePalette();
  return (
    <Wrap
      accessible
      role="progressbar"
      aria-label={label ?? t('collection.loading')}>
      {Array.from({length: 6}, (_, index) => (
        <View
          key={index}
          style={[styles.block, styles[of], {backgroundColor: fill}]}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  block: {flexGrow: 1, borderRadius: 12},
  tiles: {flexBasis: '30%', aspectRatio: 1},
  rows: {flexBasis: '100%', height: 64},
  figures: {flexBasis: '40%', height: 70},
});

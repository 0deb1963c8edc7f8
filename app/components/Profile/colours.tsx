import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Colour} from '../../../contract';
import {SWATCHES} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';

export function Swatch({colour}: {colour: Colour}): ReactElement {
  const {secondary} = usePalette();
  return (
    <View
      style={[
        styles.swatch,
        {backgroundColor: SWATCHES[colour], borderColor: secondary},
      ]}
    />
  );
}

export function ColourChip({colour}: {colour: Colour}): ReactElement {
  const {t} = useTranslation();
  return (
    <Chip leading={<Swatch colour={colour} />} label={t(`colours.${colour}`)} />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: StyleSheet.hairlineWidth,
  },
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GOOGLE_MAPS_KEY} from '../../config/maps';
import {GoogleMap} from './GoogleMap';
import type {PlaceMapProps} from './types';

export const HAS_MAP: boolean = GOOGLE_MAPS_KEY !== '';

/** Draws nothing without a key, since Google's map would crash the app. */
export function PlaceMap({style, ...map}: PlaceMapProps): ReactElement | null {
  return HAS_MAP ? (
    <View style={[styles.frame, style]}>
      <GoogleMap {...map} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});

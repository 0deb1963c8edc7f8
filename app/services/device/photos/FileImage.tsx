import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import FastImage from 'react-native-fast-image';
import type {FileImageProps} from '../types';

export function FileImage({uri, fit}: FileImageProps): ReactElement {
  return (
    <FastImage
      source={{uri}}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}

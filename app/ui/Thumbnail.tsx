import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {StoredPhoto} from '../services/device/StoredPhoto';
import {usePalette} from '../styles/usePalette';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  localPhotoUri: string | undefined;
}

/** A rounded square, grey until its photo loads. Children lie over it. */
export function Thumbnail({
  localPhotoUri,
  style,
  children,
}: Props): ReactElement {
  const {fill} = usePalette();
  return (
    <View style={[styles.square, {backgroundColor: fill}, style]}>
      {localPhotoUri && (
        <StoredPhoto
          localPhotoUri={localPhotoUri}
          size="thumbnail"
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {aspectRatio: 1, borderRadius: 12, overflow: 'hidden'},
});

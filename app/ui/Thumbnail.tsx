import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Box} from '../../contract';
import {StoredPhoto} from '../services/device/StoredPhoto';
import {usePalette} from '../styles/usePalette';
import {FramedPhoto} from './FramedPhoto';

const SQUARE = {width: 1, height: 1};
/** A subject under this share of the photo would blur in the small file. */
const SMALL_SUBJECT = 0.4;

export interface ThumbnailPhoto {
  localPhotoUri: string;
  /** Where the insect is. */
  box?: Box;
}

function Picture({localPhotoUri, box}: ThumbnailPhoto): ReactElement {
  if (!box) {
    return (
      <StoredPhoto
        localPhotoUri={localPhotoUri}
        size="thumbnail"
        fit="cover"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const isSmall = Math.min(box.width, box.height) < SMALL_SUBJECT;
  return (
    <FramedPhoto
      localPhotoUri={localPhotoUri}
      size={isSmall ? 'full' : 'thumbnail'}
      box={box}
      frame={SQUARE}
    />
  );
}

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  photo: ThumbnailPhoto | undefined;
}

/** A rounded square, grey until its photo loads. Children lie over it. */
export function Thumbnail({photo, style, children}: Props): ReactElement {
  const {fill} = usePalette();
  return (
    <View style={[styles.square, {backgroundColor: fill}, style]}>
      {photo && <Picture localPhotoUri={photo.localPhotoUri} box={photo.box} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {aspectRatio: 1, borderRadius: 12, overflow: 'hidden'},
});

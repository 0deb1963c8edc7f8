import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {Box} from '../../contract';
import {framingOf, photoRect, type Size} from '../rules/framing';
import {StoredPhoto} from '../services/device/StoredPhoto';
import type {PhotoSize} from '../services/device/types';
import {usePhotoAspect} from '../services/device/usePhotoAspect';

/** Lays a view over a box, given in shares of its parent. */
export function styleAt({x, y, width, height}: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

interface Props extends PropsWithChildren {
  localPhotoUri: string;
  size: PhotoSize;
  box: Box;
  /** The parent's shape, in any unit. The parent clips the photo. */
  frame: Size;
}

/** A photo centred on a box. Children lie over the whole photo. */
export function FramedPhoto({
  localPhotoUri,
  size,
  box,
  frame,
  children,
}: Props): ReactElement | null {
  const aspect = usePhotoAspect(localPhotoUri);
  if (!aspect) {
    return null;
  }
  const {left, top, width, height} = photoRect(
    frame,
    aspect,
    framingOf(frame, aspect, box),
  );
  return (
    <View
      style={styleAt({
        x: left / frame.width,
        y: top / frame.height,
        width: width / frame.width,
        height: height / frame.height,
      })}>
      <StoredPhoto
        localPhotoUri={localPhotoUri}
        size={size}
        fit="cover"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

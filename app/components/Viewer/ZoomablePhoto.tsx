import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {PHOTO_LONG_SIDE, type Point} from '../../../contract';
import type {Rect} from '../../rules/framing';
import type {AnyPhoto} from '../../rules/records';
import {marksOf} from '../../rules/subjects';
import {StoredPhoto} from '../../services/device/StoredPhoto';
import {OVERLAY} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {SubjectMarks} from '../Photo/SubjectMarks';
import type {Zoom} from './useZoom';

const RING = 64;

/** Laid out at its own pixels and then scaled, so that it is decoded once. */
function scaledTo({
  left,
  top,
  width,
  height,
}: Rect): Rect & {transform: {scale: number}[]} {
  const scale = Math.max(width, height) / (PHOTO_LONG_SIDE / PixelRatio.get());
  return {
    width: width / scale,
    height: height / scale,
    left: left + (width - width / scale) / 2,
    top: top + (height - height / scale) / 2,
    transform: [{scale}],
  };
}

interface Props {
  photo: AnyPhoto;
  zoom: Zoom;
  ring: Point | undefined;
}

export function ZoomablePhoto({photo, zoom, ring}: Props): ReactElement {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const {rect, gesture} = zoom;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('identifying.photo')}
        collapsable={false}
        style={styles.stage}>
        <StoredPhoto
          localPhotoUri={photo.localPhotoUri}
          size="full"
          fit="cover"
          style={[styles.layer, scaledTo(rect)]}
        />
        <View testID="whole-photo" style={[styles.layer, rect]}>
          <SubjectMarks marks={marksOf(photo)} />
          {ring && (
            <View
              style={[
                styles.ring,
                {
                  left: ring.x * rect.width,
                  top: ring.y * rect.height,
                  borderColor: accent,
                },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  layer: {position: 'absolute', pointerEvents: 'none'},
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: RING / 2,
    borderWidth: 4,
    boxShadow: OVERLAY.halo,
  },
});

import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSize} from '../../common/useSize';
import {useStack} from '../../navigation/routes';
import type {AnyPhoto} from '../../rules/records';
import {boxAround, isCloseUp, marksOf} from '../../rules/subjects';
import {StoredPhoto} from '../../services/device/StoredPhoto';
import {OVERLAY} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {FramedPhoto} from '../../ui/FramedPhoto';
import {Icon} from '../../ui/Icon';
import {Tappable} from '../../ui/Tappable';
import {SubjectMarks} from './SubjectMarks';

// What the header, the warning, the name, the notes and the button need.
const ROOM_FOR_THE_ANSWER = 530;
const MIN_HEIGHT = 130;
const MAX_HEIGHT = 340;

interface Props extends PropsWithChildren {
  photo: AnyPhoto;
}

/** The rounded photo of a page, which opens the viewer. Children lie over it. */
export function HeroPhoto({photo, children}: Props): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const {fill} = usePalette();
  const [frame, onLayout] = useSize();
  const room = useWindowDimensions().height - ROOM_FOR_THE_ANSWER;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, room));
  const {id, localPhotoUri} = photo;
  const marks = marksOf(photo);
  const boxes = marks.map(({box}) => box);

  return (
    <View
      onLayout={onLayout}
      style={[styles.frame, {height, backgroundColor: fill}]}>
      <Tappable
        aria-label={t('viewer.open')}
        onPress={() => stack.navigate('Viewer', {observationId: id})}
        style={styles.link}>
        {boxes.every(isCloseUp) ? (
          <StoredPhoto
            localPhotoUri={localPhotoUri}
            size="full"
            fit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          frame && (
            <FramedPhoto
              localPhotoUri={localPhotoUri}
              size="full"
              box={boxAround(boxes)}
              frame={frame}>
              <SubjectMarks marks={marks} />
            </FramedPhoto>
          )
        )}
        <View style={styles.hint}>
          <Icon name="expand-outline" size={18} color={OVERLAY.ink} />
        </View>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: 16, overflow: 'hidden'},
  // The frame would clip a focus ring that lay outside.
  link: {flex: 1, borderRadius: 16, outlineOffset: -3},
  hint: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    padding: 7,
    borderRadius: 16,
    backgroundColor: OVERLAY.scrim,
  },
});

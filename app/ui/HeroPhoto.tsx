import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {StoredPhoto} from '../services/device/StoredPhoto';
import {usePalette} from '../styles/usePalette';

interface Props extends PropsWithChildren {
  localPhotoUri: string | undefined;
}

// What the header, the name, the warning and the button need under it.
const ROOM_FOR_THE_ANSWER = 480;
const MIN_HEIGHT = 110;
const MAX_HEIGHT = 340;

/** The rounded photo at the top of a page. Children lie over it. */
export function HeroPhoto({localPhotoUri, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {fill} = usePalette();
  const room = useWindowDimensions().height - ROOM_FOR_THE_ANSWER;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, room));
  return (
    <View style={[styles.frame, {height, backgroundColor: fill}]}>
      {localPhotoUri && (
        <StoredPhoto
          localPhotoUri={localPhotoUri}
          size="full"
          fit="cover"
          label={t('identifying.photo')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: 16, overflow: 'hidden'},
});

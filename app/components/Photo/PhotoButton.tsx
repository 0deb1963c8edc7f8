import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStack} from '../../navigation/routes';
import type {AnyPhoto} from '../../rules/records';
import {thumbnailOf} from '../../rules/subjects';
import {Tappable} from '../../ui/Tappable';
import {Thumbnail} from '../../ui/Thumbnail';

/** Keeps the photo one tap away while names are compared. */
export function PhotoButton({photo}: {photo: AnyPhoto}): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <Tappable
      aria-label={t('viewer.compare')}
      onPress={() =>
        stack.navigate('Viewer', {observationId: photo.id, onlyToLook: true})
      }>
      <Thumbnail photo={thumbnailOf(photo)} style={styles.photo} />
    </Tappable>
  );
}

const styles = StyleSheet.create({photo: {width: 56}});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLastDefined} from '../../common/useLastDefined';
import {FileImage} from './photos/FileImage';
import {useFileUri} from './photos/files';
import {pathOf} from './photos/paths';
import type {StoredPhotoProps} from './types';

export function StoredPhoto({
  localPhotoUri,
  size,
  fit,
  style,
  label,
}: StoredPhotoProps): ReactElement {
  const uri = useFileUri(pathOf(localPhotoUri, size));
  // Hidden rather than removed while the next loads: taking a grid's images
  // out of the page would hold up the frame that shows a search or a sort.
  const lastUri = useLastDefined(uri);
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, !uri && styles.hidden, style]}>
      {lastUri && <FileImage uri={lastUri} fit={fit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  hidden: {opacity: 0},
});

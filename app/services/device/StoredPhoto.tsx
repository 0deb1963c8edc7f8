import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}>
      {uri !== undefined && <FileImage uri={uri} fit={fit} />}
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});

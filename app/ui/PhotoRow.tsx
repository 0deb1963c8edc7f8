import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {StoredPhoto} from '../services/device/StoredPhoto';
import {usePalette} from '../styles/usePalette';
import {Icon} from './Icon';
import {Fill, Row} from './layout';
import {Tappable} from './Tappable';

interface Props extends PropsWithChildren {
  localPhotoUri: string | undefined;
  trailing?: ReactNode;
  onPress(): void;
}

/** A thumbnail with a few lines beside it. */
export function PhotoRow({
  localPhotoUri,
  trailing,
  onPress,
  children,
}: Props): ReactElement {
  const {fill, secondary} = usePalette();
  return (
    <Row gap={0}>
      <Tappable onPress={onPress} style={styles.row}>
        <View style={[styles.frame, {backgroundColor: fill}]}>
          {localPhotoUri && (
            <StoredPhoto
              localPhotoUri={localPhotoUri}
              size="thumbnail"
              fit="cover"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Fill>{children}</Fill>
        {!trailing && (
          <Icon name="chevron-forward" size={18} color={secondary} />
        )}
      </Tappable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  frame: {width: 56, height: 56, borderRadius: 12, overflow: 'hidden'},
});

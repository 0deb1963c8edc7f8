import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Icon} from './Icon';
import {Fill, Row} from './layout';
import {Tappable} from './Tappable';
import {Thumbnail, type ThumbnailPhoto} from './Thumbnail';

interface Props extends PropsWithChildren {
  photo: ThumbnailPhoto | undefined;
  trailing?: ReactNode;
  onPress(): void;
}

/** A thumbnail with a few lines beside it. */
export function PhotoRow({
  photo,
  trailing,
  onPress,
  children,
}: Props): ReactElement {
  const {secondary} = usePalette();
  return (
    <Row gap={0}>
      <Tappable onPress={onPress} style={styles.row}>
        <Thumbnail photo={photo} style={styles.photo} />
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
  photo: {width: 56},
});

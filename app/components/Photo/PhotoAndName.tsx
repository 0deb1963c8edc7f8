import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {AnyPhoto} from '../../rules/records';
import {Stack} from '../../ui/layout';
import {HeroPhoto} from './HeroPhoto';

const SHORT_SCREEN = 500;

interface Props extends PropsWithChildren {
  photo: AnyPhoto | undefined;
}

/** The name goes under the photo, or beside it on a phone held sideways. */
export function PhotoAndName({photo, children}: Props): ReactElement {
  const {width, height} = useWindowDimensions();
  const isSideways = height < SHORT_SCREEN && width > height;
  return (
    <Stack style={isSideways && styles.row}>
      {photo && (
        <Stack style={isSideways && styles.half}>
          <HeroPhoto photo={photo} />
        </Stack>
      )}
      <Stack gap={0} style={[styles.name, isSideways && styles.half]}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  half: {flex: 1},
  name: {paddingHorizontal: 4},
});

import {memo, type ReactElement, useCallback, useEffect, useRef} from 'react';
import {
  FlatList,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {breakable} from '../../i18n/breakable';
import {useStack} from '../../navigation/routes';
import type {CollectionEntry} from '../../rules/collection';
import type {Species} from '../../rules/records';
import {GUTTER, OVERLAY} from '../../styles/theme';
import {pageStyles} from '../../ui/Page';
import {Tappable} from '../../ui/Tappable';
import {Thumbnail} from '../../ui/Thumbnail';
import {Type} from '../../ui/Type';
import {FavouriteStar} from '../Species/FavouriteStar';

const TILE_PADDING = 4;
const LARGE_TEXT = 1.4;

interface TileProps {
  species: Species;
  localPhotoUri: string | undefined;
  columns: number;
}

const Tile = memo(
  ({species, localPhotoUri, columns}: TileProps): ReactElement => {
    const stack = useStack();
    return (
      <View style={[styles.tile, {width: `${100 / columns}%`}]}>
        <Tappable
          onPress={() => stack.navigate('Species', {speciesId: species.id})}
          style={styles.link}>
          <Thumbnail localPhotoUri={localPhotoUri}>
            <View style={styles.starPlate} />
          </Thumbnail>
          <Type variant="label">{breakable(species.commonName)}</Type>
        </Tappable>
        <FavouriteStar species={species} overPhoto style={styles.star} />
      </View>
    );
  },
);

// By position, so that a search or a sort reuses the tiles on screen.
const positionOf = (_: CollectionEntry, index: number): string => String(index);

interface Props {
  entries: CollectionEntry[];
  /** Changes with the search, sort or filters, which start from the top. */
  query: string;
}

export const SpeciesGrid = memo(({entries, query}: Props): ReactElement => {
  const columns = useWindowDimensions().fontScale < LARGE_TEXT ? 3 : 2;
  const list = useRef<FlatList<CollectionEntry>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [query],
  );
  const renderItem: ListRenderItem<CollectionEntry> = useCallback(
    ({item}) => (
      <Tile
        species={item.species}
        localPhotoUri={item.latest?.localPhotoUri}
        columns={columns}
      />
    ),
    [columns],
  );
  return (
    <FlatList
      ref={list}
      key={columns}
      data={entries}
      renderItem={renderItem}
      keyExtractor={positionOf}
      numColumns={columns}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.column, styles.grid]}
    />
  );
});

const styles = StyleSheet.create({
  grid: {paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom: GUTTER},
  tile: {padding: TILE_PADDING, paddingBottom: 10},
  link: {gap: 6},
  star: {position: 'absolute', top: TILE_PADDING, right: TILE_PADDING},
  starPlate: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 34,
    height: 34,
    borderRadius: 17,
    backgroundColor: OVERLAY.scrim,
  },
});

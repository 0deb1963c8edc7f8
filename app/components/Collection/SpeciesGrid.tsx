import {useScrollToTop} from '@react-navigation/native';
import {memo, type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type {DangerLevel} from '../../../contract';
import {breakable} from '../../i18n/breakable';
import {useStack} from '../../navigation/routes';
import type {CollectionEntry} from '../../rules/collection';
import {displayName, hasCommonName, type Standing} from '../../rules/names';
import type {Observation, Species} from '../../rules/records';
import {canHurt} from '../../rules/warning';
import {GUTTER, OVERLAY} from '../../styles/theme';
import {pageStyles} from '../../ui/Page';
import {Tappable} from '../../ui/Tappable';
import {Thumbnail} from '../../ui/Thumbnail';
import {Type} from '../../ui/Type';
import {FavouriteStar} from '../Species/FavouriteStar';
import {DangerDot} from '../Warning/DangerChip';

const TILE_PADDING = 4;
const LARGE_TEXT = 1.4;

// Memoised, so that a tile which gets another species mostly keeps them.
const PhotoMarks = memo(({level}: {level: DangerLevel}): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.starPlate} />
      {canHurt({level}) && (
        <View
          role="img"
          aria-label={t(`danger.level.${level}`)}
          style={styles.danger}>
          <DangerDot level={level} />
        </View>
      )}
    </>
  );
});

interface TileProps {
  species: Species;
  latest: Observation | undefined;
  level: DangerLevel;
  standing: Standing;
  columns: number;
}

const Tile = memo(
  ({species, latest, level, standing, columns}: TileProps): ReactElement => {
    const {t} = useTranslation();
    const stack = useStack();
    const name = displayName(species);
    const isPhrase = !hasCommonName(species) && name !== species.scientificName;
    return (
      <View style={[styles.tile, {width: `${100 / columns}%`}]}>
        <Tappable
          onPress={() => stack.navigate('Species', {speciesId: species.id})}
          style={styles.link}>
          <Thumbnail photo={latest} style={styles.photo}>
            <PhotoMarks level={level} />
          </Thumbnail>
          <Type variant="label">{breakable(name)}</Type>
          {isPhrase && (
            <Type variant="latin" tone="secondary" style={styles.latin}>
              {species.scientificName}
            </Type>
          )}
          {standing !== 'sure' && (
            <Type variant="caption" tone="secondary">
              {t(
                standing === 'guess'
                  ? 'collection.guess'
                  : 'naming.standing.chosen',
              )}
            </Type>
          )}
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
  useScrollToTop(list);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [query],
  );
  const renderItem: ListRenderItem<CollectionEntry> = useCallback(
    ({item}) => (
      <Tile
        species={item.species}
        latest={item.latest}
        level={item.dangerLevel}
        standing={item.standing}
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
      windowSize={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.column, styles.grid]}
    />
  );
});

const styles = StyleSheet.create({
  grid: {paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom: GUTTER},
  tile: {padding: TILE_PADDING, paddingBottom: 10},
  link: {gap: 2},
  photo: {marginBottom: 4},
  latin: {fontSize: 13, lineHeight: 18},
  danger: {position: 'absolute', left: 5, bottom: 5},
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

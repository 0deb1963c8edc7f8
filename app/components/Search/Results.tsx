import {memo, type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {SearchResult} from '../../../contract';
import {breakable} from '../../i18n/breakable';
import {useStack} from '../../navigation/routes';
import {displayName} from '../../rules/names';
import {canHurt} from '../../rules/warning';
import {ListRow} from '../../ui/ListRow';
import {Message} from '../../ui/Message';
import {pageStyles} from '../../ui/Page';
import {Type} from '../../ui/Type';
import {FieldMark} from '../Profile/FieldMark';
import {DangerChip} from '../Warning/DangerChip';
import {Unanswered} from './Unanswered';
import {useSearch} from './useSearch';

interface RowProps {
  result: SearchResult;
  naming: string | undefined;
  /** In browsing, a group opens its members rather than its profile. */
  isBrowsing: boolean;
}

const ResultRow = memo(
  ({result, naming, isBrowsing}: RowProps): ReactElement => {
    const {t} = useTranslation();
    const stack = useStack();
    const {scientificName, rank, fieldMark, dangerLevel} = result;
    // Without its rank, so that a list says "Hoverflies" and not "A hoverfly".
    const name = displayName({...result, rank: undefined});
    const open = (): void =>
      isBrowsing && rank !== 'species'
        ? stack.push('Search', {
            naming,
            group: {within: scientificName, title: name, hasProfile: true},
          })
        : stack.push('Profile', {naming, scientificName});
    return (
      <ListRow onPress={open}>
        <Type variant="strong">{breakable(name)}</Type>
        {rank !== 'species' ? (
          <Type variant="small" tone="secondary">
            {t(`search.rank.${rank}`, {name: scientificName})}
          </Type>
        ) : (
          name !== scientificName && (
            <Type variant="latin" tone="secondary">
              {scientificName}
            </Type>
          )
        )}
        {fieldMark && <FieldMark text={fieldMark} />}
        {rank === 'species' && canHurt({level: dangerLevel}) && (
          <DangerChip level={dangerLevel} />
        )}
      </ListRow>
    );
  },
);

interface Props {
  q: string;
  within: string | undefined;
  naming: string | undefined;
  header?: ReactElement;
}

export function Results({q, within, naming, header}: Props): ReactElement {
  const {t} = useTranslation();
  const search = useSearch(q, within);
  const list = useRef<FlatList<SearchResult>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [q],
  );

  if (search.error || !search.results) {
    return <Unanswered {...search} />;
  }
  return (
    <FlatList
      ref={list}
      data={search.results}
      // By position, so that each letter typed reuses the rows on screen.
      keyExtractor={(_, index) => String(index)}
      renderItem={({item}) => (
        <ResultRow
          result={item}
          naming={naming}
          isBrowsing={within !== undefined}
        />
      )}
      initialNumToRender={7}
      windowSize={5}
      onEndReached={() => search.loadMore()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          {search.total > 0 && (
            <Type
              role="status"
              variant="caption"
              tone="secondary"
              style={styles.count}>
              {t('search.count', {count: search.total})}
            </Type>
          )}
        </>
      }
      ListHeaderComponentStyle={styles.list}
      ListEmptyComponent={
        <Message
          icon="search-outline"
          title={t('search.nothing')}
          body={t('search.nothingHint')}
        />
      }
      contentContainerStyle={[pageStyles.content, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  count: {paddingHorizontal: 4},
});

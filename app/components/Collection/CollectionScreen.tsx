import {memo, type ReactElement, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStack} from '../../navigation/routes';
import {countFilters, prepareSearch} from '../../rules/collection';
import {countSpecies} from '../../rules/speciesRecords';
import {useStoreValue} from '../../store/hooks';
import {selectIsCollectionRead} from '../../store/selectors';
import {GUTTER} from '../../styles/theme';
import {Button} from '../../ui/Button';
import {ChipButton} from '../../ui/Chip';
import {TitleBar} from '../../ui/headers';
import {IconButton} from '../../ui/IconButton';
import {Spread, Stack, Wrap} from '../../ui/layout';
import {Message} from '../../ui/Message';
import {Notice} from '../../ui/Notice';
import {Page, PageScroll, pageStyles} from '../../ui/Page';
import {SearchField} from '../../ui/SearchField';
import {Skeleton} from '../../ui/Skeleton';
import {Type} from '../../ui/Type';
import {FilterSheet} from './FilterSheet';
import {SortSheet} from './SortSheet';
import {SpeciesGrid} from './SpeciesGrid';
import {type CollectionView, useCollection} from './useCollection';

function Browser({view}: {view: CollectionView}): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const [sheet, setSheet] = useState<'sort' | 'filter' | null>(null);
  const close = (): void => setSheet(null);
  const count = countFilters(view.filters);
  // Under the filter sheet, the grid need not hold up a tap on a chip.
  const lagging = useDeferredValue(view.shown);
  const tiles = sheet === 'filter' ? lagging : view.shown;
  const species = countSpecies(view.shown.map(entry => entry.species));
  const groups = view.shown.length - species;
  return (
    <>
      <Stack gap={4} style={[pageStyles.column, styles.tools]}>
        <SearchField
          label={t('collection.search')}
          value={view.search}
          onChange={view.setSearch}
          onFocus={() => prepareSearch(view.all)}
        />
        <Spread>
          <Wrap>
            <ChipButton
              icon="swap-vertical"
              label={t('collection.sort')}
              onPress={() => setSheet('sort')}
            />
            <ChipButton
              icon="options-outline"
              chosen={count > 0}
              label={t(
                count > 0 ? 'collection.filterCount' : 'collection.filter',
                {count},
              )}
              onPress={() => setSheet('filter')}
            />
          </Wrap>
          <Type role="status" variant="caption" tone="secondary">
            {t('collection.count', {count: species})}
            {groups > 0 && `, ${t('collection.groups', {count: groups})}`}
          </Type>
        </Spread>
      </Stack>
      {view.shown.length > 0 ? (
        <SpeciesGrid
          entries={tiles}
          query={JSON.stringify([view.search, view.order, view.filters])}
        />
      ) : (
        <PageScroll>
          <Message icon="search-outline" title={t('collection.noMatch')}>
            <Button
              kind="secondary"
              label={t('actions.clear')}
              onPress={view.clear}
            />
            <Button
              kind="plain"
              label={t('collection.lookUp')}
              onPress={() => stack.navigate('Search', {q: view.search})}
            />
          </Message>
        </PageScroll>
      )}
      {sheet === 'sort' && <SortSheet view={view} onClose={close} />}
      {sheet === 'filter' && <FilterSheet view={view} onClose={close} />}
    </>
  );
}

const Header = memo((): ReactElement => {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <TitleBar title={t('tabs.Collection')}>
      <IconButton
        icon="book-outline"
        label={t('search.title')}
        onPress={() => stack.navigate('Search')}
      />
    </TitleBar>
  );
});

export function CollectionScreen(): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const isRead = useStoreValue(selectIsCollectionRead);
  const unreadable = useStoreValue(state => state.ledger.unreadable);
  const view = useCollection();
  return (
    <Page inTabs header={<Header />}>
      {unreadable > 0 && (
        <Stack style={[pageStyles.column, styles.tools]}>
          <Notice text={t('collection.unreadable', {count: unreadable})} />
        </Stack>
      )}
      {view.all.length > 0 ? (
        <Browser view={view} />
      ) : (
        <PageScroll>
          {isRead ? (
            <Message icon="bug-outline" title={t('home.empty')}>
              <Button
                icon="camera"
                label={t('tabs.Identify')}
                onPress={() => stack.navigate('Capture')}
              />
              <Button
                kind="plain"
                label={t('collection.lookUp')}
                onPress={() => stack.navigate('Search')}
              />
            </Message>
          ) : (
            <Skeleton of="tiles" />
          )}
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER, paddingTop: 12},
});

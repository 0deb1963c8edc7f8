import {useDeferredValue, useMemo, useState} from 'react';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {
  type CollectionEntry,
  filterEntries,
  type Filters,
  NO_FILTERS,
  sortEntries,
  type SortOrder,
} from '../../rules/collection';
import {useStoreValue} from '../../store/hooks';
import {selectCollection, selectLanguage} from '../../store/selectors';

export interface CollectionView {
  all: CollectionEntry[];
  shown: CollectionEntry[];
  search: string;
  setSearch(search: string): void;
  order: SortOrder;
  setOrder(order: SortOrder): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  clear(): void;
}

export function useCollection(): CollectionView {
  const all = useValueWhenShown(selectCollection);
  const language = useStoreValue(selectLanguage);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<SortOrder>('newest');
  const [filters, setFilters] = useState(NO_FILTERS);

  // Typing never waits for the grid.
  const searched = useDeferredValue(search);
  const sorted = useMemo(
    () => sortEntries(all, order, language),
    [all, order, language],
  );
  const shown = useMemo(
    () => filterEntries(sorted, filters, searched),
    [sorted, filters, searched],
  );
  const clear = (): void => {
    setFilters(NO_FILTERS);
    setSearch('');
  };
  return {
    all,
    shown,
    search,
    setSearch,
    order,
    setOrder,
    filters,
    setFilters,
    clear,
  };
}

import {type Dispatch, type SetStateAction, useMemo, useState} from 'react';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {
  type CollectionEntry,
  filterEntries,
  type Filters,
  NO_FILTERS,
  sortEntries,
  type SortOrder,
  withoutLostFamilies,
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
  setFilters: Dispatch<SetStateAction<Filters>>;
  clear(): void;
}

export function useCollection(): CollectionView {
  const all = useValueWhenShown(selectCollection);
  const language = useStoreValue(selectLanguage);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<SortOrder>('newest');
  const [chosen, setFilters] = useState(NO_FILTERS);
  const filters = withoutLostFamilies(chosen, all);
  if (filters !== chosen) {
    setFilters(filters);
  }

  const sorted = useMemo(
    () => sortEntries(all, order, language),
    [all, order, language],
  );
  const shown = useMemo(
    () => filterEntries(sorted, filters, search),
    [sorted, filters, search],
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

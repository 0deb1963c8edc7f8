import {useCallback, useState} from 'react';
import type {SearchReply, SearchResult} from '../../../contract';
import {useAction} from '../../common/useAction';
import {useLastDefined} from '../../common/useLastDefined';
import {type Request, useRequest} from '../../common/useRequest';
import {searchCatalogue} from '../../store/catalogue';
import {useStoreDispatch} from '../../store/hooks';

export interface Search extends Omit<Request<SearchReply>, 'answer'> {
  /** Undefined until the first answer. The last one stays while the next comes. */
  results: SearchResult[] | undefined;
  total: number;
  loadMore(): void;
}

export function useSearch(q: string, within: string | undefined): Search {
  const dispatch = useStoreDispatch();
  const ask = useCallback(
    (offset = 0) => searchCatalogue({q, within, offset}),
    [q, within],
  );
  const {answer, error, retry} = useRequest(ask);
  const first = useLastDefined(answer);
  const [longer, setLonger] = useState<{
    of: SearchReply;
    results: SearchResult[];
  }>();
  const results = longer?.of === first ? longer?.results : first?.results;

  const more = useAction(async () => {
    if (answer && results && results.length < answer.total) {
      const page = await dispatch(ask(results.length));
      setLonger({of: answer, results: [...results, ...page.results]});
    }
  });
  return {results, total: first?.total ?? 0, error, retry, loadMore: more.run};
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Repository } from '@/src/services/database/openRepository';

import { useRepository } from './useRepository';

type Loader<Data> = (repository: Repository) => Promise<Data>;

type QueryResult<Data> =
  { status: 'ready'; data: Data } | { status: 'loading' | 'error'; data?: undefined };

export type Query<Data> = QueryResult<Data> & { retry(): void };

/**
 * Runs loadData when the screen gains focus and after each commit while it has focus, so a capture
 * does no work for other tabs. loadData must be memoised: its identity is the query key.
 */
export function useRepositoryQuery<Data>(loadData: Loader<Data>): Query<Data> {
  const repository = useRepository();
  const [state, setState] = useState<QueryResult<Data> & { key: Loader<Data> }>();
  const latestRequestId = useRef(0);

  const runQuery = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    let result: QueryResult<Data>;
    try {
      result = { status: 'ready', data: await loadData(repository) };
    } catch (error) {
      console.warn('Failed to query the repository', error);
      result = { status: 'error' };
    }
    if (requestId === latestRequestId.current) setState({ ...result, key: loadData });
  }, [loadData, repository]);

  useFocusEffect(
    useCallback(() => {
      void runQuery();
      return repository.subscribe(runQuery);
    }, [repository, runQuery]),
  );

  const result: QueryResult<Data> = state?.key === loadData ? state : { status: 'loading' };
  return { ...result, retry: runQuery };
}

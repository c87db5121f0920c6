import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { createId, getErrorMessage, isLimitError } from '@/api';

import { summarizeSearch, type Search } from './describeSearch';
import { useCreateFinderJob } from './queries';

interface SearchStarter {
  /** Submits `search` and shows its progress. A plan limit opens the Paywall instead. */
  startSearch: (search: Search) => void;
  isStarting: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useStartSearch(): SearchStarter {
  const navigation = useNavigation();
  const { mutate, isPending, error, reset } = useCreateFinderJob();
  // Repeating an unanswered request with its id cannot use the quota twice.
  const unconfirmedIds = useRef(new Map<string, string>());

  function startSearch({ symbol, direction, timeframe }: Search): void {
    const search = { symbol, direction, timeframe };
    const key = summarizeSearch(search);
    const id = unconfirmedIds.current.get(key) ?? createId();
    unconfirmedIds.current.set(key, id);
    mutate(
      { id, ...search },
      {
        onSuccess() {
          unconfirmedIds.current.delete(key);
          navigation.navigate('FinderResult', { jobId: id });
        },
      },
    );
  }

  return {
    startSearch,
    isStarting: isPending,
    errorMessage: error && !isLimitError(error) ? getErrorMessage(error) : null,
    clearError: reset,
  };
}

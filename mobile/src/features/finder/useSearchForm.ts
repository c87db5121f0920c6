import { useState } from 'react';

import { useIsOnline } from '@/api';
import type { CoinSummary } from '@/api/generated/types.gen';
import { useCoins } from '@/features/market/queries';
import { DEFAULT_TIMEFRAME, useAllowedTimeframe } from '@/features/market/timeframes';
import { DEFAULT_SYMBOL } from '@/features/rules';

import type { Search } from './describeSearch';
import { useStartSearch } from './useStartSearch';

export interface SearchFormState {
  search: Search;
  changeSearch: (changes: Partial<Search>) => void;
  /** The chosen coin while its history is incomplete. */
  backfillingCoin: CoinSummary | undefined;
  canSubmit: boolean;
  submitSearch: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

export function useSearchForm(initialSearch: Partial<Search> | undefined): SearchFormState {
  const [selection, setSelection] = useState<Search>({
    symbol: initialSearch?.symbol ?? DEFAULT_SYMBOL,
    direction: 'long',
    timeframe: initialSearch?.timeframe ?? DEFAULT_TIMEFRAME,
  });
  const search = { ...selection, timeframe: useAllowedTimeframe(selection.timeframe) };
  const isOnline = useIsOnline();
  const { startSearch, isStarting, errorMessage, clearError } = useStartSearch();
  const backfillingCoin = useCoins().data?.find(
    ({ symbol, historyReady }) => symbol === search.symbol && !historyReady,
  );

  function changeSearch(changes: Partial<Search>): void {
    setSelection({ ...selection, ...changes });
    if (errorMessage) clearError();
  }

  return {
    search,
    changeSearch,
    backfillingCoin,
    canSubmit: isOnline && !backfillingCoin,
    submitSearch: () => startSearch(search),
    isSubmitting: isStarting,
    errorMessage,
  };
}

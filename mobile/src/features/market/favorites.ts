import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage, requestData, sendRequest } from '@/api';
import { zListFavoritesResponse } from '@/api/generated/zod.gen';
import { showToast } from '@/components';

const FAVORITES_KEY = ['favorites'] as const;

interface FavoriteChange {
  symbol: string;
  isFavorite: boolean;
}

function applyChange(symbols: readonly string[], { symbol, isFavorite }: FavoriteChange): string[] {
  const others = symbols.filter((other) => other !== symbol);
  return isFavorite ? [...others, symbol] : others;
}

/** The symbols of the account's favorite coins. */
export function useFavorites(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: ({ signal }) => requestData(zListFavoritesResponse, { url: '/me/favorites', signal }),
  });
}

/** Returns a function that shows a change at once, and reverts it if the server refuses. */
export function useSetFavorite(): (change: FavoriteChange) => void {
  const queryClient = useQueryClient();

  function updateCache(change: FavoriteChange): void {
    queryClient.setQueryData<string[]>(FAVORITES_KEY, (symbols = []) =>
      applyChange(symbols, change),
    );
  }

  return useMutation({
    mutationKey: FAVORITES_KEY,
    // One scope sends quick successive taps in order.
    scope: { id: 'favorites' },
    mutationFn: ({ symbol, isFavorite }: FavoriteChange) =>
      sendRequest({
        method: isFavorite ? 'PUT' : 'DELETE',
        url: `/me/favorites/${encodeURIComponent(symbol)}`,
      }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: FAVORITES_KEY });
      updateCache(change);
    },
    onError(error, change) {
      updateCache({ ...change, isFavorite: !change.isFavorite });
      showToast(`Your favorites weren't changed. ${getErrorMessage(error)}`, 'negative');
    },
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey: FAVORITES_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
    },
  }).mutate;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestData } from '@/api';
import type { ScreenerRow } from '@/api/generated/types.gen';
import { zScreenerRow } from '@/api/generated/zod.gen';
import { storePrices } from '@/features/market/livePrices';
import {
  isAnyCoinBackfilling,
  MARKET_QUERY_KEY,
  useMarketQueryOptions,
} from '@/features/market/queries';

/** One response holds every timeframe of the plan, so the switch also works offline. */
export function useScreenerRows(): UseQueryResult<ScreenerRow[]> {
  return useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'screener'],
    async queryFn({ signal }) {
      const rows = await requestData(zScreenerRow.array(), { url: '/screener', signal });
      storePrices(rows.map((row) => row.coin));
      return rows;
    },
    ...useMarketQueryOptions((rows: ScreenerRow[]) =>
      isAnyCoinBackfilling(rows.map((row) => row.coin)),
    ),
  });
}

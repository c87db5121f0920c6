import { useState } from 'react';

import { useIsOnline } from '@/api';
import { Banner, Button, Card, Field, SegmentedControl, SelectField } from '@/components';
import { CoinPickerSheet } from '@/features/market/CoinPickerSheet';
import { useCoins } from '@/features/market/queries';
import { formatPair } from '@/features/market/symbols';
import { DEFAULT_TIMEFRAME, useAllowedTimeframe } from '@/features/market/timeframes';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import { DEFAULT_SYMBOL, DIRECTION_OPTIONS } from '@/features/rules';
import { formatPercent } from '@/formatting';
import { spacing } from '@/theme';

import type { Search } from './describeSearch';
import { QuotaNotice } from './QuotaNotice';
import { useStartSearch } from './useStartSearch';

export function SearchForm({ initialSearch }: { initialSearch?: Partial<Search> }) {
  const [search, setSearch] = useState<Search>({
    symbol: initialSearch?.symbol ?? DEFAULT_SYMBOL,
    direction: 'long',
    timeframe: initialSearch?.timeframe ?? DEFAULT_TIMEFRAME,
  });
  const [isPickingCoin, setIsPickingCoin] = useState(false);
  const timeframe = useAllowedTimeframe(search.timeframe);
  const isOnline = useIsOnline();
  const { startSearch, isStarting, errorMessage, clearError } = useStartSearch();
  const coin = useCoins().data?.find(({ symbol }) => symbol === search.symbol);
  const loadingHint =
    coin && !coin.historyReady
      ? `${coin.base} history is still loading (${formatPercent(100 * coin.backfillProgress, 0)}). You can search once it's complete.`
      : undefined;

  function changeSearch(changes: Partial<Search>): void {
    setSearch({ ...search, ...changes });
    if (errorMessage) clearError();
  }

  return (
    <Card style={{ gap: spacing.md }}>
      <SelectField
        label="Coin"
        value={formatPair(search.symbol)}
        hint={loadingHint}
        onPress={() => setIsPickingCoin(true)}
      />
      <Field label="Direction">
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={search.direction}
          onChange={(direction) => changeSearch({ direction })}
        />
      </Field>
      <Field label="Timeframe">
        <TimeframeSwitch
          value={timeframe}
          onChange={(value) => changeSearch({ timeframe: value })}
        />
      </Field>
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
      <Button
        label="Start search"
        onPress={() => startSearch({ ...search, timeframe })}
        isLoading={isStarting}
        disabled={!isOnline || loadingHint !== undefined}
      />
      <QuotaNotice />
      <CoinPickerSheet
        isOpen={isPickingCoin}
        value={search.symbol}
        onSelect={(symbol) => changeSearch({ symbol })}
        onClose={() => setIsPickingCoin(false)}
      />
    </Card>
  );
}

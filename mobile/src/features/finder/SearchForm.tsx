import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CoinSummary } from '@/api/generated/types.gen';
import { Card, Field, SegmentedControl, SelectField } from '@/components';
import { CoinPickerSheet } from '@/features/market/CoinPickerSheet';
import { formatPair } from '@/features/market/symbols';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import { DIRECTION_OPTIONS } from '@/features/rules';
import { formatPercent } from '@/formatting';
import { spacing } from '@/theme';

import { QuotaNotice } from './QuotaNotice';
import type { SearchFormState } from './useSearchForm';

function describeBackfill({ base, backfillProgress }: CoinSummary): string {
  const progress = formatPercent(100 * backfillProgress, 0);
  return `${base} history is still loading (${progress}). You can search once it's complete.`;
}

export function SearchForm({ form }: { form: SearchFormState }) {
  const [isPickingCoin, setIsPickingCoin] = useState(false);
  const { search, changeSearch, backfillingCoin } = form;
  return (
    <Card style={styles.card}>
      <SelectField
        label="Coin"
        value={formatPair(search.symbol)}
        hint={backfillingCoin && describeBackfill(backfillingCoin)}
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
          value={search.timeframe}
          onChange={(timeframe) => changeSearch({ timeframe })}
        />
      </Field>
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

const styles = StyleSheet.create({ card: { gap: spacing.md } });

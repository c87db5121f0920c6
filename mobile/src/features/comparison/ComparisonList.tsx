import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparisonResult, ComparisonRow } from '@/api/generated/types.gen';
import {
  FilterPills,
  IconButton,
  OfflineBanner,
  PauseWhileCovered,
  Row,
  SectionLabel,
  Text,
} from '@/components';
import { useOpenCoinBacktest, type BacktestRun } from '@/features/backtests/queries';
import { RunHeading } from '@/features/backtests/RunHeading';
import { useCopyToCoin } from '@/features/backtests/useCopyToCoin';
import { getBaseAsset } from '@/features/market/symbols';
import { spacing } from '@/theme';

import { CoinResultRow } from './CoinResultRow';
import { ComparisonOverview } from './ComparisonOverview';
import { SORT_OPTIONS, sortComparisonRows, type SortKey } from './sorting';

interface ComparisonListProps {
  run: BacktestRun;
  result: ComparisonResult;
}

export function ComparisonList({ run, result }: ComparisonListProps) {
  const navigation = useNavigation();
  const openCoinBacktest = useOpenCoinBacktest();
  const copyToCoin = useCopyToCoin(run);
  const [sortKey, setSortKey] = useState<SortKey>('return');
  const [isReversed, setIsReversed] = useState(false);
  const openingSymbol = openCoinBacktest.isPending ? openCoinBacktest.variables.symbol : null;

  function openCoin(symbol: string) {
    if (symbol === run.symbol)
      navigation.navigate('BacktestResult', { runId: run.id }, { pop: true });
    else if (openingSymbol === null) openCoinBacktest.mutate({ sourceRunId: run.id, symbol });
  }

  function renderRow({ item }: ListRenderItemInfo<ComparisonRow>) {
    return (
      <CoinResultRow
        row={item}
        isOwnCoin={item.symbol === run.symbol}
        isOpening={item.symbol === openingSymbol}
        onOpen={() => openCoin(item.symbol)}
        onCopy={() => copyToCoin(item.symbol)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <RunHeading run={run} subject="All coins" />
      <ComparisonOverview run={run} result={result} />
      <View>
        <Row justify="space-between" style={styles.sortHeading}>
          <SectionLabel>Coins, sorted by</SectionLabel>
          <IconButton
            icon={ArrowUpDown}
            variant="plain"
            label="Reverse the order"
            isSelected={isReversed}
            onPress={() => setIsReversed(!isReversed)}
          />
        </Row>
        <FilterPills label="Sort by" options={SORT_OPTIONS} value={sortKey} onChange={setSortKey} />
      </View>
    </View>
  );
  const footer = result.skippedSymbols.length > 0 && (
    <Text variant="caption" color="textTertiary" style={styles.footer}>
      {`Not tested, because they have no history for this period yet: ${result.skippedSymbols.map(getBaseAsset).join(', ')}.`}
    </Text>
  );

  return (
    <PauseWhileCovered>
      <FlashList
        data={sortComparisonRows(result.rows, sortKey, isReversed)}
        keyExtractor={(row) => row.symbol}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer || null}
        // Otherwise the list would follow its first visible row to where sorting moves it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </PauseWhileCovered>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  sortHeading: { marginTop: -spacing.sm, marginRight: -spacing.md },
  footer: { paddingTop: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PauseWhileCovered, SectionLabel, usePullToRefresh } from '@/components';
import { formatCount } from '@/formatting';
import { spacing } from '@/theme';

import type { BacktestRun } from './queries';
import { TradeRow } from './TradeRow';
import { listTrades, type ListedTrade } from './trades';

interface ResultListProps extends PropsWithChildren {
  run: BacktestRun;
  onRefresh: () => Promise<unknown>;
}

function getSectionTitle(run: BacktestRun, index: number): string | null {
  const firstClosedIndex = run.openTrade ? 1 : 0;
  if (index < firstClosedIndex) return 'Open position';
  if (index > firstClosedIndex) return null;
  const count = formatCount(run.tradesList.length, 'trade');
  return run.tradesList.length === run.trades ? count : `Last ${count}`;
}

/** Lists the run's trades below `children`. */
export function ResultList({ run, onRefresh, children }: ResultListProps) {
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);

  function renderTrade({ item, index }: ListRenderItemInfo<ListedTrade>) {
    const sectionTitle = getSectionTitle(run, index);
    return (
      <>
        {sectionTitle && (
          <View style={styles.sectionLabel}>
            <SectionLabel>{sectionTitle}</SectionLabel>
          </View>
        )}
        <TradeRow
          trade={item}
          endTime={run.period?.endTime ?? item.entryTime}
          onPress={() => navigation.navigate('TradeChart', { runId: run.id, tradeIndex: index })}
        />
      </>
    );
  }

  return (
    <PauseWhileCovered>
      <FlashList
        data={listTrades(run)}
        keyExtractor={(trade) => String(trade.entryTime)}
        renderItem={renderTrade}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </PauseWhileCovered>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { gap: spacing.md },
  sectionLabel: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import type { Alert } from '@/api/generated/types.gen';
import {
  Banner,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SectionLabel,
  SkeletonList,
  usePullToRefresh,
} from '@/components';
import { formatAsOf } from '@/formatting';
import { spacing } from '@/theme';

import { AlertChannelWarning } from './AlertChannelWarning';
import { AlertRow } from './AlertRow';
import { groupAlertsByDay, type HistoryItem } from './alertText';
import { useAlertHistory } from './queries';
import { useNewAlertIds } from './useNewAlertIds';

type HistoryProps = { history: ReturnType<typeof useAlertHistory> };

export function AlertsScreen() {
  const navigation = useNavigation();
  const history = useAlertHistory();
  const alerts = history.data ?? [];
  const newIds = useNewAlertIds(alerts);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const refreshControl = usePullToRefresh(history.refetch);
  const [orphanedAlert, setOrphanedAlert] = useState<Alert | null>(null);

  function openAlert(alert: Alert) {
    if (alert.strategyId) navigation.navigate('LiveStrategy', { strategyId: alert.strategyId });
    else setOrphanedAlert(alert);
  }

  function loadOlderAlerts() {
    // The error banner changes the list's height, which reports the end again and would loop.
    if (history.isFetchNextPageError) return;
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  }

  function renderItem({ item }: { item: HistoryItem }) {
    return item.type === 'day' ? (
      <View style={styles.day}>
        <SectionLabel>{item.heading}</SectionLabel>
      </View>
    ) : (
      <AlertRow alert={item.alert} isNew={newIds.includes(item.key)} onPress={openAlert} />
    );
  }

  return (
    <Screen header={<Header title="Alerts" />} scroll={false}>
      <FlatList
        ref={listRef}
        data={groupAlertsByDay(alerts)}
        renderItem={renderItem}
        onEndReached={loadOlderAlerts}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HistoryBanners history={history} />}
        ListEmptyComponent={<EmptyHistory history={history} />}
        ListFooterComponent={<HistoryFooter history={history} />}
      />
      {orphanedAlert && (
        <DeletedStrategyDialog alert={orphanedAlert} onClose={() => setOrphanedAlert(null)} />
      )}
    </Screen>
  );
}

function HistoryBanners({ history }: HistoryProps) {
  const isOnline = useIsOnline();
  const savedNotice = `Showing alerts as of ${formatAsOf(history.dataUpdatedAt)}.`;
  return (
    <View style={styles.banners}>
      {history.data && <OfflineBanner message={`You're offline. ${savedNotice}`} />}
      {isOnline && history.isRefetchError && (
        <Banner
          tone="warning"
          message={`Couldn't refresh. ${savedNotice}`}
          action={{ label: 'Try again', onPress: () => void history.refetch() }}
        />
      )}
      <AlertChannelWarning />
    </View>
  );
}

function EmptyHistory({ history }: HistoryProps) {
  const navigation = useNavigation();
  if (history.data) {
    return (
      <EmptyState
        icon={Bell}
        title="No alerts yet"
        message="When a live strategy enters or exits a trade, you'll see it here with its price."
        action={{
          label: 'Go to strategies',
          onPress: () => navigation.navigate('Tabs', { screen: 'Strategies' }),
        }}
      />
    );
  }
  if (history.error) {
    return (
      <ErrorState
        title="Couldn't load your alerts"
        error={history.error}
        onRetry={history.refetch}
      />
    );
  }
  return <SkeletonList rowCount={8} label="Loading alerts" />;
}

function HistoryFooter({ history }: HistoryProps) {
  if (history.isFetchingNextPage) {
    return <SkeletonList rowCount={1} label="Loading older alerts" />;
  }
  if (!history.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      message="Couldn't load older alerts."
      action={{ label: 'Try again', onPress: () => void history.fetchNextPage() }}
    />
  );
}

function DeletedStrategyDialog({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      isOpen
      title="Strategy deleted"
      message={`“${alert.strategyName}” no longer exists. Its alerts stay in your history.`}
      confirmLabel={`Open ${alert.base} chart`}
      cancelLabel="Close"
      onConfirm={() => {
        onClose();
        navigation.navigate('CoinDetail', { symbol: alert.symbol, timeframe: alert.timeframe });
      }}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  banners: { gap: spacing.sm, paddingTop: spacing.md },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});

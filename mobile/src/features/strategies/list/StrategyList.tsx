import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { ListRow, usePullToRefresh } from '@/components';
import { spacing } from '@/theme';

import type { SavedStrategy } from '../savedStrategies';
import { hasUnfinishedTrade } from '../status';
import { StrategyMenu } from '../StrategyMenu';
import { useLiveToggle } from '../useLiveToggle';
import { ExamplesCard, FinderCard } from './StarterCards';
import { StrategyCard } from './StrategyCard';
import { useLiveSummaries } from './useLiveSummaries';

interface StrategyListProps {
  strategies: SavedStrategy[];
  notices: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function StrategyList({ strategies, notices, onRefresh }: StrategyListProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const refreshControl = usePullToRefresh(onRefresh);
  const liveToggle = useLiveToggle();
  const [menuStrategy, setMenuStrategy] = useState<SavedStrategy | null>(null);
  const { data: liveSummaries } = useLiveSummaries(
    strategies.flatMap(({ remote }) => (remote?.status === 'live' ? remote.symbol : [])),
  );

  function openStrategy({ id, remote, draft }: SavedStrategy): void {
    const screen = remote?.status === 'live' && !draft ? 'LiveStrategy' : 'StrategyEditor';
    navigation.navigate(screen, { strategyId: id });
  }

  function editStrategy({ id }: SavedStrategy): void {
    setMenuStrategy(null);
    navigation.navigate('StrategyEditor', { strategyId: id });
  }

  function renderToggleRow(remote: StrategyResponse) {
    const isLive = remote.status === 'live';
    return (
      <ListRow
        icon={isLive ? Pause : Play}
        title={isLive ? 'Pause' : 'Go live'}
        subtitle={isOnline ? undefined : 'Needs a connection'}
        trailing={null}
        disabled={!isOnline}
        onPress={() => {
          // The menu renders the warning about an open position, so it stays open for one.
          if (!hasUnfinishedTrade(remote)) setMenuStrategy(null);
          if (isLive) liveToggle.pause(remote);
          else liveToggle.goLive(remote);
        }}
      />
    );
  }

  const selected = strategies.find(({ id }) => id === menuStrategy?.id) ?? menuStrategy;
  return (
    <>
      {/* FlashList 2.0 throws when a row is removed while another screen covers the list. */}
      <FlatList
        ref={listRef}
        data={strategies}
        extraData={liveSummaries}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <StrategyCard
              strategy={item}
              liveSummary={liveSummaries?.find(({ strategyId }) => strategyId === item.id)}
              onPress={() => openStrategy(item)}
              onMenuPress={() => setMenuStrategy(item)}
            />
          </View>
        )}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {notices}
            <View />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <FinderCard />
            <ExamplesCard />
          </View>
        }
      />
      {selected && (
        <StrategyMenu strategy={selected} onClose={() => setMenuStrategy(null)}>
          <ListRow icon={Pencil} title="Edit" onPress={() => editStrategy(selected)} />
          {selected.remote &&
            (!selected.draft || selected.remote.status === 'live') &&
            renderToggleRow(selected.remote)}
          {liveToggle.dialog}
        </StrategyMenu>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
  // The header ends in an empty view, so the gap also follows the last notice, if there is one.
  header: { gap: spacing.md },
  item: { paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});

import Funnel from 'lucide-react-native/icons/funnel';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import { EmptyState, ErrorState, SkeletonList } from '@/components';
import { spacing } from '@/theme';

import type { ScanState } from './scan/useScan';
import type { RowFilters } from './selectRows';

interface EmptyListProps {
  filters: RowFilters;
  timeframe: Timeframe;
  hasFavorites: boolean;
  scan: ScanState;
  onClearFilters: () => void;
}

/** Explains why the scan or the filters left no row, and offers the way back. */
export function EmptyList({
  filters,
  timeframe,
  hasFavorites,
  scan,
  onClearFilters,
}: EmptyListProps) {
  const { data: scanResult, error, refetch } = scan.query;
  if (scan.active && !scanResult) {
    return error ? (
      <ErrorState title="Couldn't run the scan" error={error} onRetry={refetch} />
    ) : (
      <View style={styles.skeleton}>
        <SkeletonList rowCount={4} label="Scanning coins" />
      </View>
    );
  }
  if (scan.active && scanResult?.symbols.length === 0) {
    return (
      <EmptyState
        icon={Funnel}
        title="No coins match right now"
        message={`The scan runs again at each ${scanResult.timeframe} close.`}
        action={{ label: 'Show all coins', onPress: scan.clear }}
      />
    );
  }
  if (filters.onlyFavorites && !hasFavorites) {
    return (
      <EmptyState
        icon={Star}
        title="No favorites yet"
        message="Open a coin and tap its star to keep it here."
        action={{ label: 'Show all coins', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No coins match"
      message={describeNoMatch(filters, timeframe, scan.active !== null)}
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}

function describeNoMatch(filters: RowFilters, timeframe: Timeframe, hasScan: boolean): string {
  const searchText = filters.searchText.trim();
  const subject = filters.onlyFavorites ? 'favorite' : 'coin';
  const scope = hasScan ? 'in this scan' : 'in the top 100';
  const conditions = [
    searchText && `matches “${searchText}”`,
    filters.label !== 'all' && `is ${filters.label} on ${timeframe}`,
  ].filter(Boolean);
  return conditions.length > 0
    ? `No ${subject} ${scope} ${conditions.join(' and ')}.`
    : `No ${subject} is ${scope}.`;
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });

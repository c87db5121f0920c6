import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import { FilterPills, IconButton, playHaptic, Row, SearchField } from '@/components';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import { spacing, useIsNarrowWindow } from '@/theme';

import type { LabelFilter, RowFilters, SortOrder } from './selectRows';
import { SortButton } from './SortButton';

interface ScreenerControlsProps {
  timeframe: Timeframe;
  onTimeframeChange: (timeframe: Timeframe) => void;
  filters: RowFilters;
  onFiltersChange: (filters: RowFilters) => void;
  counts: Record<LabelFilter, number>;
  sortOrder: SortOrder;
  onSortOrderChange: (order: SortOrder) => void;
  scanButton: ReactNode;
}

export function ScreenerControls({
  timeframe,
  onTimeframeChange,
  filters,
  onFiltersChange,
  counts,
  sortOrder,
  onSortOrderChange,
  scanButton,
}: ScreenerControlsProps) {
  const isNarrow = useIsNarrowWindow();
  const timeframeSwitch = (
    <TimeframeSwitch compact value={timeframe} onChange={onTimeframeChange} />
  );
  const iconButtons = (
    <View style={styles.iconButtons}>
      <IconButton
        icon={Star}
        label={filters.onlyFavorites ? 'Stop showing only favorites' : 'Show only favorites'}
        isSelected={filters.onlyFavorites}
        onPress={() => {
          playHaptic('selection');
          onFiltersChange({ ...filters, onlyFavorites: !filters.onlyFavorites });
        }}
      />
      <SortButton value={sortOrder} onChange={onSortOrderChange} />
    </View>
  );

  // In a narrow window the timeframe switch would leave the search field three letters.
  return (
    <View>
      <Row style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField
            label="Search coins"
            value={filters.searchText}
            onChangeText={(searchText) => onFiltersChange({ ...filters, searchText })}
          />
        </View>
        {isNarrow ? iconButtons : timeframeSwitch}
      </Row>
      <Row gap="xs" justify="space-between">
        <FilterPills<LabelFilter>
          label="Trend"
          options={[
            { value: 'all', label: `All ${counts.all}` },
            { value: 'bullish', label: `Bullish ${counts.bullish}` },
            { value: 'bearish', label: `Bearish ${counts.bearish}` },
          ]}
          value={filters.label}
          onChange={(label) => onFiltersChange({ ...filters, label })}
        />
        {!isNarrow && iconButtons}
      </Row>
      <Row>
        {isNarrow && timeframeSwitch}
        <View style={styles.fill}>{scanButton}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { marginBottom: spacing.xs },
  fill: { flex: 1 },
  // The negative margins align the circles, not their larger touch targets, with the edges.
  iconButtons: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});

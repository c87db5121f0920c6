import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import { FilterPills, IconButton, playHaptic, Row, SearchField } from '@/components';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import { LABEL_STYLES } from '@/features/market/TrendTag';
import { spacing, useIsNarrowWindow } from '@/theme';

import type { LabelFilter, RowFilters } from './selectRows';

interface ScreenerControlsProps {
  timeframe: Timeframe;
  onTimeframeChange: (timeframe: Timeframe) => void;
  filters: RowFilters;
  onFiltersChange: (filters: RowFilters) => void;
  counts: Record<LabelFilter, number>;
  scanButton: ReactNode;
}

const LABEL_FILTERS: { value: LabelFilter; name: string; shortName: string }[] = [
  { value: 'all', name: 'All', shortName: 'All' },
  { value: 'bullish', name: 'Bullish', shortName: LABEL_STYLES.bullish.arrow },
  { value: 'bearish', name: 'Bearish', shortName: LABEL_STYLES.bearish.arrow },
];
// In a narrower window the full names and their counts would wrap onto a second row.
const MIN_FULL_NAME_WIDTH = 360;

export function ScreenerControls({
  timeframe,
  onTimeframeChange,
  filters,
  onFiltersChange,
  counts,
  scanButton,
}: ScreenerControlsProps) {
  const isNarrow = useIsNarrowWindow();
  // In a narrow window the timeframe switch would leave room for three typed letters.
  const isSearchExpanded = isNarrow && filters.searchText !== '';
  const hasShortNames = useIsNarrowWindow(MIN_FULL_NAME_WIDTH);
  const labelOptions = LABEL_FILTERS.map(({ value, name, shortName }) => ({
    value,
    label: `${name} ${counts[value]}`,
    shortLabel: hasShortNames ? `${shortName} ${counts[value]}` : undefined,
  }));

  return (
    <View style={styles.controls}>
      <Row>
        <View style={styles.search}>
          <SearchField
            label={isNarrow ? 'Search' : 'Search coins'}
            value={filters.searchText}
            onChangeText={(searchText) => onFiltersChange({ ...filters, searchText })}
          />
        </View>
        {!isSearchExpanded && (
          <TimeframeSwitch compact value={timeframe} onChange={onTimeframeChange} />
        )}
      </Row>
      <Row gap="xs" justify="space-between">
        <FilterPills
          label="Trend"
          options={labelOptions}
          value={filters.label}
          onChange={(label) => onFiltersChange({ ...filters, label })}
        />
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
          {scanButton}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  search: { flex: 1 },
  // The negative margins align the circles, not their larger touch targets, with the edges.
  iconButtons: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});

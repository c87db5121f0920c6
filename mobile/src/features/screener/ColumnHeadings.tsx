import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';

import { Icon, OptionSheet, Row, Text, Touchable, type SheetOption } from '@/components';
import { SampleDataTag } from '@/features/market/SampleDataTag';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { SortOrder } from './selectRows';

const SORT_OPTIONS: SheetOption<SortOrder>[] = [
  { value: 'rank', label: 'Rank', description: 'Most traded first' },
  { value: 'changeDescending', label: 'Top gainers', description: 'Highest 24h change first' },
  { value: 'changeAscending', label: 'Top losers', description: 'Lowest 24h change first' },
  { value: 'rsiDescending', label: 'Highest RSI', description: 'Most overbought first' },
  { value: 'rsiAscending', label: 'Lowest RSI', description: 'Most oversold first' },
];

interface ColumnHeadingsProps {
  sortOrder: SortOrder;
  onSortOrderChange: (order: SortOrder) => void;
}

/** The first heading names the sort order, and changes it. */
export function ColumnHeadings({ sortOrder, onSortOrderChange }: ColumnHeadingsProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortName = SORT_OPTIONS.find((option) => option.value === sortOrder)?.label;
  const color = sortOrder === 'rank' ? 'textSecondary' : 'selection';
  return (
    <>
      <Row justify="space-between" style={styles.headings}>
        <Touchable
          aria-label={`Sort, now by ${sortName}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.sortButton}
        >
          <Icon icon={ArrowUpDown} size={14} color={color} />
          <Text variant="label" color={color}>
            {sortOrder === 'rank' ? 'By rank' : sortName}
          </Text>
        </Touchable>
        <SampleDataTag />
        <Text variant="label">Price · 24h</Text>
      </Row>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sortOrder}
        onSelect={onSortOrderChange}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The sort button's touch target takes up the gap above the row.
  headings: { marginTop: -spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  sortButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
}));

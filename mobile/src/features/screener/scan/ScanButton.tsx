import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { View } from 'react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import { Icon, Text, Touchable } from '@/components';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useIsNarrowWindow,
} from '@/theme';

import { ScanSheet } from './ScanSheet';
import type { ScanState } from './useScan';

/** Opens the sheet of presets and strategies, and names the one that is on. */
export function ScanButton({ scan, timeframe }: { scan: ScanState; timeframe: Timeframe }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const color = scan.active ? 'selection' : 'textSecondary';
  const label = scan.active ? `Scan: ${scan.active.name}` : 'Scan for a setup';
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={[styles.pill, scan.active && styles.active]}>
          <Icon icon={ScanSearch} size={16} color={color} />
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {isNarrow ? 'Scan' : label}
          </Text>
          <Icon icon={ChevronDown} size={16} color={color} />
        </View>
      </Touchable>
      <ScanSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        timeframe={timeframe}
        selectedId={scan.active?.id}
        onSelect={scan.select}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  label: { flex: 1, fontFamily: fonts.semibold },
}));

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanResult } from '@/api/generated/types.gen';
import { Button, Card, IconButton, Row, Text } from '@/components';
import { CoinPickerSheet } from '@/features/market/CoinPickerSheet';
import { useMarketTime } from '@/features/market/marketTime';
import { buildFilterClause, type Rules } from '@/features/rules';
import { formatAsOf, formatCount } from '@/formatting';
import { spacing } from '@/theme';

import type { ActiveScan } from './useScan';

interface ScanSummaryProps {
  scan: ActiveScan;
  result: ScanResult | undefined;
  onClear: () => void;
  onCreateStrategy: ((symbol: string) => void) | undefined;
}

export function ScanSummary({ scan, result, onClear, onCreateStrategy }: ScanSummaryProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card aria-label="Scan result" style={styles.card}>
      <Row align="flex-start" style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.name}>
          {scan.name}
        </Text>
        <View style={styles.clearButton}>
          <IconButton icon={X} label="Clear scan" variant="plain" onPress={onClear} />
        </View>
      </Row>
      <Text variant="caption" color="textSecondary">
        {scan.description}
      </Text>
      {result && <MatchCount result={result} />}
      {result &&
        listCaveats(result, scan.rules).map((caveat) => (
          <Text key={caveat} variant="caption" color="warning">
            {caveat}
          </Text>
        ))}
      {onCreateStrategy && (
        <Row style={styles.action}>
          <Button
            variant="link"
            icon={Plus}
            label="Make it a strategy"
            onPress={() => setIsPickerOpen(true)}
          />
          <CoinPickerSheet
            isOpen={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            onSelect={onCreateStrategy}
          />
        </Row>
      )}
    </Card>
  );
}

function MatchCount({ result }: { result: ScanResult }) {
  const marketTime = useMarketTime();
  const { symbols, scannedCount, timeframe, closeTime } = result;
  const text =
    closeTime === null || scannedCount === 0
      ? 'No coin could be scanned'
      : `${symbols.length} of ${formatCount(scannedCount, 'coin')} at the ` +
        `${formatAsOf(closeTime, marketTime)} close on ${timeframe}`;
  return (
    <Text variant="caption" aria-live="polite">
      {text}
    </Text>
  );
}

function listCaveats(result: ScanResult, { filters, direction }: Rules): string[] {
  const caveats: string[] = [];
  if (result.failedFilters.length > 0) {
    const clauses = result.failedFilters.map((kind) => buildFilterClause(kind, filters, direction));
    caveats.push(`It only enters while ${clauses.join(' and ')}, which isn't the case now.`);
  }
  if (result.loadingCount > 0) {
    caveats.push(`Skipped ${formatCount(result.loadingCount, 'coin')} with history still loading.`);
  }
  if (result.staleCount > 0) {
    caveats.push(`Skipped ${formatCount(result.staleCount, 'coin')} without a current candle.`);
  }
  return caveats;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  // Keeps the clear button's touch target above the text that it overlaps.
  header: { zIndex: 1 },
  name: { flex: 1 },
  clearButton: { margin: -spacing.md, marginLeft: 0 },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api';
import type { LastBacktest, LiveRecord, StrategyResponse } from '@/api/generated/types.gen';
import { Button, Card, Divider, Row, SectionLabel, Text } from '@/components';
import { useBacktestRun, useStartBacktest } from '@/features/backtests/queries';
import { formatInteger, formatPercent, formatSignedPercent } from '@/formatting';
import { getChangeColor, type ColorName } from '@/theme';

interface Metrics {
  tradeCount?: number | null;
  winRate?: number | null;
  avgPct?: number | null;
  totalPct?: number | null;
}

interface LiveRecordCardProps {
  strategy: StrategyResponse;
  record: LiveRecord;
}

const METRIC_ROWS: {
  name: string;
  field: keyof Metrics;
  format: (value: number | null | undefined) => string;
  isSigned?: boolean;
}[] = [
  { name: 'Trades', field: 'tradeCount', format: formatInteger },
  { name: 'Win rate', field: 'winRate', format: formatPercent },
  { name: 'Avg trade', field: 'avgPct', format: formatSignedPercent, isSigned: true },
  { name: 'Return', field: 'totalPct', format: formatSignedPercent, isSigned: true },
];

/** The closed live trades beside the last backtest, unless that tested other rules. */
export function LiveRecordCard({ strategy, record }: LiveRecordCardProps) {
  const { lastBacktest } = strategy;
  return (
    <Card aria-label="Live and backtest results">
      <SectionLabel>Results</SectionLabel>
      {lastBacktest && !lastBacktest.isOutdated ? (
        <BacktestComparison record={record} backtest={lastBacktest} />
      ) : (
        <>
          <MetricTable live={record} backtest={{}} />
          <BacktestPrompt strategy={strategy} />
        </>
      )}
    </Card>
  );
}

function BacktestComparison({ record, backtest }: { record: LiveRecord; backtest: LastBacktest }) {
  const navigation = useNavigation();
  const { runId, months, totalPct } = backtest;
  const { data: run } = useBacktestRun(runId);
  return (
    <>
      <MetricTable live={record} backtest={{ ...run, tradeCount: run?.trades, totalPct }} />
      <Button
        variant="secondary"
        size="small"
        label={`Open the ${months}-month backtest`}
        onPress={() => navigation.navigate('BacktestResult', { runId })}
      />
    </>
  );
}

function BacktestPrompt({ strategy }: { strategy: StrategyResponse }) {
  const isOnline = useIsOnline();
  const { mutate: startBacktest, isPending } = useStartBacktest();
  return (
    <Button
      variant="secondary"
      size="small"
      label="Backtest these rules"
      isLoading={isPending}
      disabled={!isOnline || !strategy.isAllowedOnPlan}
      onPress={() => startBacktest({ strategyId: strategy.id })}
    />
  );
}

function MetricTable({ live, backtest }: { live: Metrics; backtest: Metrics }) {
  return (
    <>
      <Row aria-hidden justify="flex-end">
        <Cell text="Live" color="textTertiary" />
        <Cell text="Backtest" color="textTertiary" />
      </Row>
      <Divider />
      {METRIC_ROWS.map(({ name, field, format, isSigned }) => (
        <Row
          key={field}
          accessible
          role="group"
          aria-label={`${name}: live ${format(live[field])}, backtest ${format(backtest[field])}`}
        >
          <Text color="textSecondary" style={styles.name}>
            {name}
          </Text>
          {[live[field], backtest[field]].map((value, index) => (
            <Cell
              key={index}
              text={format(value)}
              color={isSigned ? getChangeColor(value) : 'textPrimary'}
            />
          ))}
        </Row>
      ))}
    </>
  );
}

function Cell({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text variant="data" color={color} align="right" style={styles.cell}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, cell: { width: '32%' } });

import { StyleSheet, View } from 'react-native';

import type { ChartCandle } from '@/api/generated/types.gen';
import { ExplanationButton, ListCard, Row, SectionLabel, Text } from '@/components';
import { TIMEFRAME_DURATIONS_MS } from '@/features/market/timeframes';
import { formatIndicatorValue, INDICATORS } from '@/features/rules';
import { formatAsOf } from '@/formatting';
import { spacing } from '@/theme';

import { listIndicatorStates, type IndicatorState } from './indicatorStates';

interface IndicatorStateListProps {
  candle: ChartCandle;
  candleCount: number;
}

export function IndicatorStateList({ candle, candleCount }: IndicatorStateListProps) {
  const closeTime = candle.openTime + TIMEFRAME_DURATIONS_MS[candle.timeframe];
  return (
    <>
      <SectionLabel>{`Indicators at the ${formatAsOf(closeTime)} close`}</SectionLabel>
      <ListCard>
        {listIndicatorStates(candle, candleCount).map((state) => (
          <IndicatorStateRow key={state.name} {...state} candle={candle} />
        ))}
      </ListCard>
    </>
  );
}

function IndicatorStateRow(props: IndicatorState & { candle: ChartCandle }) {
  const { name, value, state, color, lessons, candle } = props;
  return (
    <Row gap="lg" justify="space-between" style={styles.row}>
      <Text color={color}>
        <Text variant="bodyStrong">{name}</Text>
        {value !== null && (
          <>
            {' '}
            <Text variant="data">{value}</Text>
          </>
        )}
        {` – ${state}`}
      </Text>
      <ExplanationButton title={name}>
        {lessons.map((indicator) => (
          <View key={indicator} style={styles.lesson}>
            <Row justify="space-between">
              <Text variant="subheading">{INDICATORS[indicator].name}</Text>
              <Text variant="data">{formatIndicatorValue(indicator, candle[indicator])}</Text>
            </Row>
            <Text variant="bodyLarge" color="textSecondary">
              {INDICATORS[indicator].lesson}
            </Text>
          </View>
        ))}
      </ExplanationButton>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: spacing.sm },
  lesson: { gap: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import type { ChartCandle } from '@/api/generated/types.gen';
import { ExplanationButton, ListCard, Row, SectionLabel, Text } from '@/components';
import { TIMEFRAME_DURATIONS_MS } from '@/features/market/timeframes';
import { formatIndicatorValue, INDICATORS } from '@/features/rules';
import { formatAsOf, MISSING_VALUE } from '@/formatting';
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

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function IndicatorStateRow(props: IndicatorState & { candle: ChartCandle }) {
  const { name, value, state, color, lessons, candle } = props;
  const accessibleLabel = `${value === null ? name : `${name} ${value}`} – ${state}`;
  return (
    <Row gap="lg" style={styles.row}>
      <Row accessible role="group" aria-label={accessibleLabel} style={styles.fill}>
        <View style={styles.fill}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color={color}>
            {capitalizeText(state)}
          </Text>
        </View>
        <Text variant="data" color={value === null ? 'textTertiary' : 'textPrimary'}>
          {value ?? MISSING_VALUE}
        </Text>
      </Row>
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
  row: { paddingVertical: spacing.sm },
  fill: { flex: 1 },
  lesson: { gap: spacing.xs },
});

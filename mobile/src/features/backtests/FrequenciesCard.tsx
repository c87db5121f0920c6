import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryFrequencies, GroupFrequency, StrategyRules } from '@/api/generated/types.gen';
import { Card, Divider, ProgressBar, Row, Text } from '@/components';
import { describeCondition, describeFilter } from '@/features/rules';
import { formatCount, formatInteger } from '@/formatting';
import { spacing } from '@/theme';

interface FrequenciesCardProps {
  frequencies: EntryFrequencies;
  rules: StrategyRules;
}

interface FrequencyRowProps {
  label: string;
  heldCount: number;
  barCount: number;
  note?: string;
}

// Keeps the bar of a rare condition from looking like that of one that never held.
const MIN_VISIBLE_FRACTION = 0.01;

function isUnmet({ heldCount }: { heldCount: number }): boolean {
  return heldCount === 0;
}

function explainMissingTrades({ groups, filters }: EntryFrequencies): string {
  if (groups.every(isUnmet)) {
    return groups.some((group) => group.conditions.some(isUnmet))
      ? 'A condition never held. Loosen or remove the one marked "Never".'
      : 'Each condition held at times, but never on the same candle. Loosen or remove one.';
  }
  if (filters.some(isUnmet)) return 'A market filter never held. Turn off the one marked "Never".';
  return filters.length > 0
    ? 'The entry never held together with the market filters. Try it with fewer filters.'
    : 'The entry held only on the last candle, so its trade has not started yet.';
}

function FrequencyRow({ label, heldCount, barCount, note }: FrequencyRowProps) {
  const isNever = heldCount === 0;
  return (
    <View style={styles.row}>
      <Row justify="space-between" align="flex-start">
        <Text>{label}</Text>
        <Text variant="data" color={isNever ? 'warning' : 'textSecondary'} style={styles.count}>
          {isNever ? 'Never' : formatInteger(heldCount)}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        fraction={isNever ? 0 : Math.max(heldCount / barCount, MIN_VISIBLE_FRACTION)}
      />
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

function GroupRows({ group, barCount }: { group: GroupFrequency; barCount: number }) {
  return (
    <>
      {group.conditions.map(({ condition, heldCount, definedCount }, index) => (
        <FrequencyRow
          key={index}
          label={describeCondition(condition)}
          heldCount={heldCount}
          barCount={barCount}
          note={
            definedCount === 0 ? 'This coin has too few candles for this indicator.' : undefined
          }
        />
      ))}
      {group.conditions.length > 1 && !group.conditions.some(isUnmet) && (
        <FrequencyRow
          label="All of these at once"
          heldCount={group.heldCount}
          barCount={barCount}
        />
      )}
    </>
  );
}

/** Shows why a backtest opened no position. */
export function FrequenciesCard({ frequencies, rules }: FrequenciesCardProps) {
  const { barCount, groups, filters } = frequencies;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="subheading">
          No trades in this period
        </Text>
        <Text color="textSecondary">{explainMissingTrades(frequencies)}</Text>
      </View>
      <Text variant="label">{`Times it held in ${formatCount(barCount, 'candle')}`}</Text>
      {groups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider label="OR" />}
          <GroupRows group={group} barCount={barCount} />
        </Fragment>
      ))}
      {filters.length > 0 && <Divider label="WHILE" />}
      {filters.map(({ kind, heldCount }) => (
        <FrequencyRow
          key={kind}
          label={describeFilter(kind, rules.filters, rules.direction)}
          heldCount={heldCount}
          barCount={barCount}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: spacing.xs },
  count: { flexShrink: 0 },
});

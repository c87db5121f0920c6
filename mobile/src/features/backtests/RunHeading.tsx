import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { SampleDataTag } from '@/features/market/SampleDataTag';

import { formatPeriod, summarizeRun } from './describeRun';
import type { BacktestRun } from './queries';

interface RunHeadingProps {
  run: BacktestRun;
  /** Replaces the run's coin. */
  subject?: string;
}

export function RunHeading({ run, subject }: RunHeadingProps) {
  return (
    <View style={styles.heading}>
      <Row justify="space-between" align="flex-start">
        <Text role="heading" variant="subheading">
          {run.strategyName}
        </Text>
        <SampleDataTag />
      </Row>
      <Row wrap justify="space-between" style={styles.details}>
        <Text variant="dataSmall" color="textSecondary">
          {summarizeRun(run, subject)}
        </Text>
        {run.period && (
          <Text variant="dataSmall" color="textTertiary">
            {formatPeriod(run.period)}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 }, details: { rowGap: 0 } });

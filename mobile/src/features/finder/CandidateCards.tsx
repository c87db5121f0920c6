import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { FinderCandidate, Metrics, StrategyRules } from '@/api/generated/types.gen';
import { Button, Card, Icon, Row, Tag, Text } from '@/components';
import { SignificanceBanner } from '@/features/backtests/SignificanceBanner';
import { LOW_SAMPLE_TRADE_COUNT } from '@/features/backtests/trades';
import { getBaseAsset } from '@/features/market/symbols';
import { describeCondition, describeGroups, summarizeExits } from '@/features/rules';
import { formatPercent } from '@/formatting';

import { MetricsTable } from './MetricsTable';

/** Names a strategy after its coin, direction and trigger, which is its first condition. */
function suggestName(symbol: string, rules: StrategyRules): string {
  const trigger = rules.entryGroups[0]?.conditions[0];
  const prefix = `${getBaseAsset(symbol)} ${rules.direction}`;
  return trigger ? `${prefix}: ${describeCondition(trigger)}` : prefix;
}

function UnseenConfidence({ metrics }: { metrics: Metrics }) {
  return (
    <Text variant="caption" color="textTertiary">
      {'Unseen win rate, 95% range '}
      <Text variant="dataSmall" color="textSecondary">
        {`${formatPercent(metrics.ciLow, 0)} – ${formatPercent(metrics.ciHigh, 0)}`}
      </Text>
    </Text>
  );
}

export function AcceptedCard({
  symbol,
  candidate,
}: {
  symbol: string;
  candidate: FinderCandidate;
}) {
  const navigation = useNavigation();
  const { rules, validation, significance } = candidate;
  const entryText = describeGroups(rules.entryGroups);
  const template = { ...rules, symbol, name: suggestName(symbol, rules) };
  return (
    <Card aria-label={`Accepted: ${entryText}`}>
      <Text variant="bodyStrong">{entryText}</Text>
      <Row wrap justify="space-between">
        <Text variant="dataSmall" color="textTertiary">
          {summarizeExits(rules.exits)}
        </Text>
        {validation.trades < LOW_SAMPLE_TRADE_COUNT && <Tag label="Low sample" tone="warning" />}
      </Row>
      <MetricsTable candidate={candidate} />
      <UnseenConfidence metrics={validation} />
      {significance && (
        <SignificanceBanner significance={significance} totalPct={validation.totalPct} />
      )}
      <Button
        label="Save as strategy"
        onPress={() => navigation.navigate('StrategyEditor', { template })}
      />
    </Card>
  );
}

export function RejectedCard({ candidate }: { candidate: FinderCandidate }) {
  const entryText = describeGroups(candidate.rules.entryGroups);
  return (
    <Card aria-label={`Rejected: ${entryText}`}>
      <Text variant="bodyStrong" color="textSecondary">
        {entryText}
      </Text>
      <Row>
        <Icon icon={CircleX} size={14} color="negative" />
        <Text variant="caption" color="negative">
          {candidate.rejectReason}
        </Text>
      </Row>
    </Card>
  );
}

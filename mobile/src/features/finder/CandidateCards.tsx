import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { FinderCandidate, Metrics, StrategyRules } from '@/api/generated/types.gen';
import { Button, Card, Icon, Row, Text } from '@/components';
import { SignificanceBanner } from '@/features/backtests/SignificanceBanner';
import { LOW_SAMPLE_TRADE_COUNT } from '@/features/backtests/WinRateCard';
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

function describeRisk({ trades, ciLow, ciHigh, maxDrawdownPct }: Metrics): string {
  const range = `${formatPercent(ciLow, 0)} – ${formatPercent(ciHigh, 0)}`;
  const text = `On unseen candles the worst drawdown was ${formatPercent(maxDrawdownPct)}, and the win rate's 95% confidence range is ${range}.`;
  return trades < LOW_SAMPLE_TRADE_COUNT ? `${text} Low sample: only ${trades} trades.` : text;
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
      <Text variant="dataSmall" color="textTertiary">
        {summarizeExits(rules.exits)}
      </Text>
      <MetricsTable candidate={candidate} />
      <Text variant="caption" color="textTertiary">
        {describeRisk(validation)}
      </Text>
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

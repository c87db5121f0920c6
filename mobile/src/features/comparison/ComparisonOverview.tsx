import type { ComparisonResult } from '@/api/generated/types.gen';
import { Banner, Card, ExplanationButton, MetricTile, Row, Text } from '@/components';
import { DisclaimerBanner } from '@/features/backtests/DisclaimerBanner';
import type { BacktestRun } from '@/features/backtests/queries';
import { getBaseAsset } from '@/features/market/symbols';
import { formatCount, formatSignedPercent } from '@/formatting';
import { getChangeColor } from '@/theme';

import { ReturnHistogram } from './ReturnHistogram';

interface ComparisonOverviewProps {
  run: BacktestRun;
  result: ComparisonResult;
}

export function ComparisonOverview({ run, result }: ComparisonOverviewProps) {
  const { coinCount, tradedCount, profitableCount, beatHoldCount, medianPct, ownRank } =
    result.summary;
  const base = getBaseAsset(run.symbol);
  return (
    <>
      <DisclaimerBanner />
      <Card aria-label="Profitable coins">
        <Row justify="space-between">
          <Text variant="label">Profitable on</Text>
          <ExplanationButton title="Testing on all coins">
            {`The same rules ran over the same period on every coin. Rules that work only on ${base} probably fit its past by chance. "Beat hold" counts the coins where the rules did better than buying and holding. The median is the middle result: half of the coins did better, and half worse.\n\nThe list holds today's top coins. Those that collapsed or were delisted are missing, so buying looks better than it was.`}
          </ExplanationButton>
        </Row>
        <Text variant="dataDisplay">
          {profitableCount}
          <Text variant="bodyLarge" color="textSecondary">
            {` of ${formatCount(coinCount, 'coin')}`}
          </Text>
        </Text>
        <ReturnHistogram
          pcts={result.rows.map((row) => row.totalPct)}
          ownPct={run.totalPct ?? 0}
          ownBase={base}
        />
      </Card>
      <Row align="stretch">
        <MetricTile label="Beat hold" value={`${beatHoldCount}/${coinCount}`} />
        <MetricTile
          label="Median"
          value={formatSignedPercent(medianPct, 1)}
          color={getChangeColor(medianPct)}
        />
        <MetricTile label={`${base} rank`} value={`${ownRank}/${coinCount}`} />
      </Row>
      {tradedCount < coinCount && (
        <Banner
          message={`The rules closed no trade on ${formatCount(coinCount - tradedCount, 'coin')}. Staying out beats holding whenever a coin falls.`}
        />
      )}
      <Banner
        tone="warning"
        message={`Coins move together, so these are not ${coinCount} independent tests. Only survivors are listed, which flatters buying.`}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dices from 'lucide-react-native/icons/dices';
import { useState } from 'react';

import { Banner, CollapsibleSection, ListCard, ListRow, MetricTile, Row, Text } from '@/components';
import { getBaseAsset } from '@/features/market/symbols';
import { describeRules, summarizeGroups } from '@/features/rules';
import { formatCount, formatInteger, formatSignedPercent } from '@/formatting';
import { getChangeColor } from '@/theme';

import { ASSUMPTIONS_TITLE, AssumptionsSheet } from './AssumptionsSheet';
import { formatPeriod } from './describeRun';
import { DisclaimerBanner } from './DisclaimerBanner';
import { FrequenciesCard } from './FrequenciesCard';
import type { BacktestRun } from './queries';
import { ReturnCard } from './ReturnCard';
import { SignificanceBanner } from './SignificanceBanner';
import { WinRateCard } from './WinRateCard';

function MetricTiles({ run }: { run: BacktestRun }) {
  const drawdownPct = -(run.maxDrawdownPct ?? 0);
  return (
    <Row align="stretch">
      <MetricTile label="Trades" value={formatInteger(run.trades)} />
      <MetricTile
        label="Avg trade"
        value={formatSignedPercent(run.avgPct)}
        color={getChangeColor(run.avgPct)}
      />
      <MetricTile
        label="Drawdown"
        value={formatSignedPercent(drawdownPct, 1)}
        color={getChangeColor(drawdownPct)}
      />
    </Row>
  );
}

function SignificanceResult({ run }: { run: BacktestRun }) {
  if (run.significance) {
    return <SignificanceBanner significance={run.significance} totalPct={run.totalPct ?? 0} />;
  }
  if (run.significanceStatus === null) return null;
  const message =
    run.significanceStatus === 'failed'
      ? "The luck test couldn't finish. Run the backtest again to repeat it."
      : 'Checking whether this could be luck…';
  return <Banner icon={Dices} message={message} />;
}

/** Everything that a finished run shows above its trades. */
export function ResultSummary({ run }: { run: BacktestRun }) {
  const navigation = useNavigation();
  const [areAssumptionsOpen, setAreAssumptionsOpen] = useState(false);
  return (
    <>
      <DisclaimerBanner />
      {run.period?.isPartial && (
        <Banner
          tone="warning"
          message={`${getBaseAsset(run.symbol)} has less than ${formatCount(run.months, 'month')} of history, so this covers ${formatPeriod(run.period)}.`}
        />
      )}
      {run.entryFrequencies && !run.openTrade && (
        <FrequenciesCard frequencies={run.entryFrequencies} rules={run.rules} />
      )}
      <ReturnCard run={run} />
      <MetricTiles run={run} />
      <WinRateCard run={run} />
      <SignificanceResult run={run} />
      <ListCard>
        {run.sourceRunId === null && (
          <ListRow
            icon={ChartColumn}
            title="Test on all coins"
            subtitle="Do the rules work elsewhere?"
            onPress={() => navigation.navigate('Comparison', { runId: run.id })}
          />
        )}
        <ListRow
          icon={BookOpen}
          title={ASSUMPTIONS_TITLE}
          onPress={() => setAreAssumptionsOpen(true)}
        />
      </ListCard>
      <CollapsibleSection title="Rules tested" summary={summarizeGroups(run.rules.entryGroups)}>
        <Text color="textSecondary">{describeRules({ ...run.rules, symbol: run.symbol })}</Text>
      </CollapsibleSection>
      <AssumptionsSheet isOpen={areAssumptionsOpen} onClose={() => setAreAssumptionsOpen(false)} />
    </>
  );
}

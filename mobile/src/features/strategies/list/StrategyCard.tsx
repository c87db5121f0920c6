import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import type { LastBacktest, LiveSummary } from '@/api/generated/types.gen';
import { Card, IconButton, Row, Sparkline, Text } from '@/components';
import { useMarketTime } from '@/features/market/marketTime';
import { getBaseAsset } from '@/features/market/symbols';
import { listRulesTimeframes, summarizeScope } from '@/features/rules';
import { formatSignedPercent } from '@/formatting';
import { getChangeColor, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { isDeepEqual, pickContent } from '../content';
import type { SavedStrategy } from '../savedStrategies';
import { StatusTag } from '../StatusTag';
import { describeActivity, describeProblem } from './activity';

interface StrategyCardProps {
  strategy: SavedStrategy;
  liveSummary: LiveSummary | undefined;
  onPress: () => void;
  onMenuPress: () => void;
}

function hasUnsyncedRules({ content, remote }: SavedStrategy): boolean {
  return !!remote && !isDeepEqual(content, { ...pickContent(remote), name: content.name });
}

export function StrategyCard({ strategy, liveSummary, onPress, onMenuPress }: StrategyCardProps) {
  const marketTime = useMarketTime();
  const { content, remote } = strategy;
  const problem = describeProblem(strategy);
  const base = getBaseAsset(content.symbol);
  return (
    <View>
      <Card onPress={onPress}>
        <View style={styles.heading}>
          <Row justify="space-between" align="flex-start">
            <Text variant="subheading" numberOfLines={2}>
              {content.name}
            </Text>
            <View style={styles.status}>
              <StatusTag status={remote?.status ?? 'draft'} />
            </View>
          </Row>
          <Text variant="dataSmall" color="textTertiary">
            {summarizeScope(base, content.direction, listRulesTimeframes(content))}
          </Text>
        </View>
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            {describeActivity(remote, liveSummary, marketTime)}
          </Text>
          {remote?.lastBacktest && (
            <BacktestReturn
              backtest={remote.lastBacktest}
              isOutdated={remote.lastBacktest.isOutdated || hasUnsyncedRules(strategy)}
            />
          )}
        </Row>
        {problem && (
          <Text variant="caption" color="warning">
            {problem}
          </Text>
        )}
      </Card>
      <View style={styles.menu}>
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${content.name}`}
          variant="plain"
          onPress={onMenuPress}
        />
      </View>
    </View>
  );
}

function BacktestReturn({ backtest, isOutdated }: { backtest: LastBacktest; isOutdated: boolean }) {
  const color = isOutdated ? 'textTertiary' : getChangeColor(backtest.totalPct);
  return (
    <Row>
      <Sparkline values={backtest.sparkline} color={color} />
      <View>
        <Text variant="data" color={color} align="right">
          {formatSignedPercent(backtest.totalPct, 1)}
        </Text>
        <Text variant="dataTiny" color={isOutdated ? 'warning' : 'textTertiary'} align="right">
          {isOutdated ? 'outdated' : 'backtest'}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginRight: MIN_TOUCH_SIZE - spacing.md },
  status: { marginTop: 2 },
  // Laid over the card, because a button cannot contain another.
  menu: { position: 'absolute', top: spacing.xs, right: 2 },
});

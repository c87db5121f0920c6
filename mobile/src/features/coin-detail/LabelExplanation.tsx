import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { StyleSheet } from 'react-native';

import type { ChartCandle } from '@/api/generated/types.gen';
import { Card, Icon, Row, SectionLabel, Text, type IconComponent } from '@/components';
import { TrendTag } from '@/features/market/TrendTag';
import { useIsNarrowWindow, type ColorName } from '@/theme';

import { listLabelChecks, type LabelCheck, type Side } from './labelChecks';

const SIDE_ICONS: Record<Side, { icon: IconComponent; color: ColorName }> = {
  above: { icon: CircleArrowUp, color: 'positive' },
  below: { icon: CircleArrowDown, color: 'negative' },
  at: { icon: CircleMinus, color: 'textTertiary' },
};

function explainNeutral(checks: LabelCheck[]): string {
  return checks.some(({ side }) => side === null)
    ? 'A coin stays neutral until all three checks have a value.'
    : 'The checks disagree. Bullish needs all three above, and bearish all three below.';
}

export function LabelExplanation({ candle }: { candle: ChartCandle }) {
  const { label, timeframe } = candle;
  const checks = listLabelChecks(candle);
  const isNarrow = useIsNarrowWindow();
  return (
    <Card>
      <SectionLabel trailing={<TrendTag label={label} />}>
        {`Why ${label} on ${timeframe}`}
      </SectionLabel>
      {checks.map(({ side, title, figure }) => (
        <Row key={title} accessible align="flex-start">
          <Icon {...SIDE_ICONS[side ?? 'at']} size={18} />
          <Row wrap justify="space-between" style={styles.check}>
            <Text style={isNarrow && styles.fullWidth}>{title}</Text>
            <Text variant="dataSmall" color="textTertiary">
              {figure}
            </Text>
          </Row>
        </Row>
      ))}
      {label === 'neutral' && (
        <Text variant="caption" color="textTertiary">
          {explainNeutral(checks)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ check: { flex: 1, rowGap: 0 }, fullWidth: { width: '100%' } });

import type { Direction, LivePosition } from '@/api/generated/types.gen';
import { Card, Divider, Row, SectionLabel, Tag, Text } from '@/components';
import { formatPrice, formatSignedPercent } from '@/formatting';
import { getChangeColor } from '@/theme';

import { describePosition } from './liveText';

interface PositionCardProps {
  position: LivePosition;
  direction: Direction;
}

const PHASE_TITLES: Partial<Record<LivePosition['phase'], string>> = {
  entryPending: 'Entering',
  exitPending: 'Exiting',
};

export function PositionCard({ position, direction }: PositionCardProps) {
  const levels = [
    ['Entry', position.entryPrice],
    ['Last close', position.lastPrice],
    ['Take-profit', position.takeProfitPrice],
    ['Trailing stop', position.trailingStopPrice],
    ['Stop-loss', position.stopLossPrice],
  ].filter(([, price]) => price !== null);
  return (
    <Card aria-label="Position">
      <SectionLabel trailing={<Tag label={direction.toUpperCase()} tone="selection" />}>
        {PHASE_TITLES[position.phase] ?? 'Open position'}
      </SectionLabel>
      {position.pct !== null && (
        <Text variant="dataDisplay" color={getChangeColor(position.pct)}>
          {formatSignedPercent(position.pct)}
        </Text>
      )}
      <Text variant="caption" color="textTertiary">
        {describePosition(position)}
      </Text>
      <Divider />
      {levels.map(([name, price]) => (
        <Row key={name} accessible justify="space-between">
          <Text color="textSecondary">{name}</Text>
          <Text variant="data">{formatPrice(price)}</Text>
        </Row>
      ))}
    </Card>
  );
}

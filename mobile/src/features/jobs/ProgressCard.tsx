import { Card, ProgressBar, Row, Text } from '@/components';
import { formatPercent } from '@/formatting';

interface ProgressCardProps {
  title: string;
  fraction: number;
  /** Replaces the percentage. */
  statusText?: string;
  note: string;
}

export function ProgressCard({ title, fraction, statusText, note }: ProgressCardProps) {
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="dataSmall" color="textSecondary">
          {statusText ?? formatPercent(100 * fraction, 0)}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="caption" color="textTertiary">
        {note}
      </Text>
    </Card>
  );
}

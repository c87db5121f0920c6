import type { Alert, AlertChannel, AlertDelivery } from '@/api/generated/types.gen';
import { EXIT_REASON_NAMES } from '@/features/rules';
import { formatDayHeading, formatPrice } from '@/formatting';
import type { ColorName } from '@/theme';

export type HistoryItem =
  { type: 'day'; key: string; heading: string } | { type: 'alert'; key: string; alert: Alert };

const CHANNEL_NAMES: Record<AlertChannel, string> = { push: 'Push', chat: 'Chat' };
const STATUS_NAMES: Record<AlertDelivery['status'], string> = {
  pending: 'sending',
  retrying: 'retrying',
  sent: 'sent',
  failed: 'failed',
  cancelled: 'not sent',
};

export function describeAlert({ base, direction, kind, exitReason }: Alert): string {
  const title = `${base} ${direction} ${kind}`;
  return exitReason ? `${title} · ${EXIT_REASON_NAMES[exitReason].toLowerCase()}` : title;
}

/** Returns an empty string for an alert without levels. */
export function describeLevels({ stopPrice, targetPrice }: Alert): string {
  const levels = [
    stopPrice && `Stop ≈ ${formatPrice(stopPrice)}`,
    targetPrice && `Target ≈ ${formatPrice(targetPrice)}`,
  ];
  return levels.filter(Boolean).join(' · ');
}

export function describeDeliveries(deliveries: readonly AlertDelivery[]): string {
  if (deliveries.length === 0) return 'Not sent: no channel was on';
  return deliveries
    .map(({ channel, status }) => `${CHANNEL_NAMES[channel]} ${STATUS_NAMES[status]}`)
    .join(' · ');
}

export function getDeliveryColor(deliveries: readonly AlertDelivery[]): ColorName {
  if (deliveries.some(({ status }) => status === 'failed')) return 'negative';
  return deliveries.some(({ status }) => status === 'retrying') ? 'warning' : 'textTertiary';
}

/** Inserts a heading before the first alert of each local day. `alerts` is newest first. */
export function groupAlertsByDay(alerts: readonly Alert[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousHeading: string | undefined;
  for (const alert of alerts) {
    const heading = formatDayHeading(alert.sentAt);
    if (heading !== previousHeading) items.push({ type: 'day', key: `day-${alert.id}`, heading });
    items.push({ type: 'alert', key: alert.id, alert });
    previousHeading = heading;
  }
  return items;
}

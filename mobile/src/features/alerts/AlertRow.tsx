import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';

import type { Alert } from '@/api/generated/types.gen';
import { IconBadge, Row, Tag, Text, Touchable } from '@/components';
import { formatPrice, formatSignedPercent, formatTime } from '@/formatting';
import { createThemedStyles, getChangeColor, radii, spacing } from '@/theme';

import { describeAlert, describeDeliveries, describeLevels, getDeliveryColor } from './alertText';

interface AlertRowProps {
  alert: Alert;
  isNew: boolean;
  onPress: (alert: Alert) => void;
}

export function AlertRow({ alert, isNew, onPress }: AlertRowProps) {
  const styles = useStyles();
  const levels = describeLevels(alert);
  return (
    <Touchable style={styles.row} onPress={() => onPress(alert)}>
      <IconBadge
        icon={alert.kind === 'entry' ? LogIn : LogOut}
        color={isNew ? 'selection' : 'textSecondary'}
      />
      <View style={styles.lines}>
        <Row align="flex-start">
          <Text variant="bodyStrong">{describeAlert(alert)}</Text>
          <Text variant="data" style={styles.figure}>
            {formatPrice(alert.price)}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTime(alert.sentAt)} · {alert.strategyName}
          </Text>
          {alert.strategyId === null && <Tag label="Deleted" aria-label="Strategy deleted" />}
          {alert.isLate && (
            <Tag label="Late" tone="warning" aria-label="Sent late, after a pause in prices" />
          )}
          {alert.roundTripPct !== null && (
            <Text
              variant="dataSmall"
              color={getChangeColor(alert.roundTripPct)}
              style={styles.figure}
            >
              {formatSignedPercent(alert.roundTripPct)}
            </Text>
          )}
        </Row>
        <View style={styles.details}>
          <Text variant="caption" color={getDeliveryColor(alert.deliveries)}>
            {describeDeliveries(alert.deliveries)}
          </Text>
          {levels !== '' && (
            <Text variant="caption" color="textTertiary">
              {levels}
            </Text>
          )}
        </View>
      </View>
      {isNew && <View accessible role="img" aria-label="New" style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // Overlaps the top right of the icon, and is last in the row so that it is read out last.
  unreadDot: {
    position: 'absolute',
    top: spacing.md - 1,
    left: 25,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.selection,
  },
  lines: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figure: { flexShrink: 0, marginLeft: 'auto' },
}));

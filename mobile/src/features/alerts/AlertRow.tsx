import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';

import type { Alert } from '@/api/generated/types.gen';
import { IconBadge, Row, Tag, Text, Touchable } from '@/components';
import { formatPrice, formatSignedPercent, formatTime } from '@/formatting';
import { createThemedStyles, getChangeColor, spacing } from '@/theme';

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
        <Row justify="space-between" align="flex-start">
          <Text variant="bodyStrong">{describeAlert(alert)}</Text>
          <Text variant="data" style={styles.figure}>
            {formatPrice(alert.price)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTime(alert.sentAt)} · {alert.strategyName}
          </Text>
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
        {levels !== '' && (
          <Text variant="caption" color="textTertiary">
            {levels}
          </Text>
        )}
        <Row wrap gap="xs">
          <Text variant="caption" color={getDeliveryColor(alert.deliveries)} style={styles.status}>
            {describeDeliveries(alert.deliveries)}
          </Text>
          {isNew && <Tag label="New" tone="selection" />}
          {alert.isLate && (
            <Tag label="Late" tone="warning" aria-label="Sent late, after a pause in prices" />
          )}
          {alert.strategyId === null && <Tag label="Strategy deleted" />}
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  lines: { flex: 1, gap: 2 },
  figure: { flexShrink: 0 },
  status: { flexGrow: 1 },
}));

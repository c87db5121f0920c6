import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { radii, spacing, toneColors, useTheme, type Tone } from '@/theme';

import { Button, type Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BannerProps {
  message: ReactNode;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  selection: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
};

// With less width for the message at the default text size, the action moves below it.
const MIN_MESSAGE_WIDTH = 140;

export function Banner({ message, tone = 'neutral', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      wrap
      gap="md"
      justify="flex-end"
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row
        align="flex-start"
        style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <View style={styles.icon}>
          <Icon icon={icon ?? DEFAULT_ICONS[tone]} size={16} color={foreground} />
        </View>
        <Text variant="caption" color={tone === 'neutral' ? 'textSecondary' : 'textPrimary'}>
          {message}
        </Text>
      </Row>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

export function OfflineBanner({
  message = "You're offline. Showing what was saved on this device.",
}: {
  message?: string;
}) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="warning" icon={WifiOff} message={message} />;
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: spacing.md, borderRadius: radii.md },
  content: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  icon: { paddingTop: 1 },
});

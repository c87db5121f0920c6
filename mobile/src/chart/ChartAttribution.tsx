import { Linking, StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

// The license of lightweight-charts requires this notice and this link on a screen that users see.
const NOTICE = 'TradingView Lightweight Charts™ © 2026 TradingView, Inc.';
const CREATOR_URL = 'https://www.tradingview.com/';

export function ChartAttribution() {
  return (
    <Touchable role="link" style={styles.link} onPress={() => Linking.openURL(CREATOR_URL)}>
      <Text variant="caption" color="textTertiary">
        {NOTICE}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});

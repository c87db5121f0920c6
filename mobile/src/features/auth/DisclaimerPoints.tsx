import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Row, Text } from '@/components';
import { spacing } from '@/theme';

const POINTS = [
  {
    icon: GraduationCap,
    title: 'For learning, not advice',
    detail: 'Wickline is an educational tool. Nothing in it tells you to buy or sell.',
  },
  {
    icon: FlaskConical,
    title: 'Results are simulated',
    detail: 'Backtests replay past candles with assumed fills and fees. Real trades would differ.',
  },
  {
    icon: TriangleAlert,
    title: 'The past is no promise',
    detail: 'A rule that worked can stop working. With crypto you can lose all you put in.',
  },
  {
    icon: Wallet,
    title: 'No trades are placed',
    detail: 'A live strategy only sends alerts, and an alert can arrive late or not at all.',
  },
];

export function DisclaimerPoints() {
  return (
    <View style={styles.points}>
      {POINTS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconBadge icon={icon} size={40} />
          <View style={styles.text}>
            <Text variant="subheading">{title}</Text>
            <Text color="textSecondary">{detail}</Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: spacing.lg, paddingTop: spacing.xs },
  text: { flex: 1, gap: 2 },
});

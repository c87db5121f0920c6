import Dices from 'lucide-react-native/icons/dices';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';

import { ExplanationButton, IconBadge, ListCard, Row, SectionLabel, Text } from '@/components';
import { spacing } from '@/theme';

const STEPS = [
  {
    icon: ScanSearch,
    title: '1. Try over 20,000 rules',
    summary: "On the first 70% of the coin's history",
    detail:
      "They are simulated on the first 70% of the coin's last 24 months. The ten steadiest go on, picked so that they differ from each other.",
  },
  {
    icon: EyeOff,
    title: '2. Check the best ten',
    summary: 'On the unseen last 30%',
    detail:
      'Those ten then trade the last 30%, which played no part in picking them. A rule is rejected if it makes fewer than 15 trades, makes no profit, or its win rate drops by more than 15 points.',
  },
  {
    icon: Dices,
    title: '3. Test for luck',
    summary: 'Against 999 random entry timings',
    detail:
      'With ten tries, one often passes by chance. So the entries of all ten are moved to random times, 999 times over. A rule beats random timing only if the best of those ten rarely does as well.',
  },
];

export function MethodExplanation() {
  return (
    <ExplanationButton title="How the finder works">
      {STEPS.map(({ title, detail }) => (
        <View key={title} style={styles.text}>
          <Text variant="subheading">{title}</Text>
          <Text color="textSecondary">{detail}</Text>
        </View>
      ))}
    </ExplanationButton>
  );
}

export function MethodSummary() {
  return (
    <>
      <SectionLabel trailing={<MethodExplanation />}>How it works</SectionLabel>
      <ListCard>
        {STEPS.map(({ icon, title, summary }) => (
          <Row key={title} accessible gap="md" style={styles.step}>
            <IconBadge icon={icon} />
            <View style={styles.text}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textTertiary">
                {summary}
              </Text>
            </View>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  text: { flexShrink: 1, gap: 2 },
});

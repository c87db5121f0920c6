import { View } from 'react-native';

import { ExplanationButton, Text } from '@/components';
import { spacing } from '@/theme';

const STEPS = [
  {
    title: '1. Train',
    text: "More than 20,000 rules are simulated on the first 70% of the coin's last 24 months. The ten steadiest go on, picked so that they differ from each other.",
  },
  {
    title: '2. Check on unseen candles',
    text: 'Those ten then trade the last 30%, which played no part in picking them. A rule is rejected if it makes fewer than 15 trades, makes no profit, or its win rate drops by more than 15 points.',
  },
  {
    title: '3. Test for luck',
    text: 'With ten tries, one often passes by chance. So the entries of all ten are moved to random times, 999 times over. A rule beats random timing only if the best of those ten rarely does as well.',
  },
];

export function MethodExplanation() {
  return (
    <ExplanationButton title="How the finder works">
      {STEPS.map(({ title, text }) => (
        <View key={title} style={{ gap: spacing.xs }}>
          <Text variant="subheading">{title}</Text>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
    </ExplanationButton>
  );
}

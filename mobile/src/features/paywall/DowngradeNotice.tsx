import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { PauseReason } from '@/api/generated/types.gen';
import { Button, SectionLabel, Sheet, Text } from '@/components';
import { formatCount } from '@/formatting';
import { PLAN_NAMES, useAccount } from '@/session';
import { spacing } from '@/theme';

import { useUnseenPlanPauses } from './useUnseenPlanPauses';

const GROUPS: { reason: PauseReason; title: string; advice: string }[] = [
  {
    reason: 'timeframe',
    title: 'Built on 30-minute candles',
    advice: '30m is part of Platinum. Edit them to use 1h or 4h, then go live again.',
  },
  {
    reason: 'planLimit',
    title: 'Over the live limit',
    advice: 'The newest were paused first. You can swap them with the ones still live.',
  },
];

/** Tells the user, once, which strategies a change of plan paused. */
export function DowngradeNotice() {
  const navigation = useNavigation();
  const account = useAccount().data;
  const { strategies, markAsSeen } = useUnseenPlanPauses();
  if (!account) return null;

  function reviewStrategies(): void {
    markAsSeen();
    navigation.navigate('Tabs', { screen: 'Strategies' }, { pop: true });
  }

  return (
    <Sheet
      isOpen={strategies.length > 0}
      onClose={markAsSeen}
      title={`${formatCount(strategies.length, 'strategy', 'strategies')} paused`}
      footer={<Button label="Review strategies" grow onPress={reviewStrategies} />}
    >
      <Text color="textSecondary">
        Your plan changed. {PLAN_NAMES[account.plan]} runs {account.limits.liveStrategies} live
        strategies. Paused ones keep their rules, send no alerts and don&apos;t resume by
        themselves.
      </Text>
      {GROUPS.map(({ reason, title, advice }) => {
        const paused = strategies.filter(({ pauseReason }) => pauseReason === reason);
        if (paused.length === 0) return null;
        return (
          <View key={reason} style={{ gap: spacing.xs }}>
            <SectionLabel>{`${title} · ${paused.length}`}</SectionLabel>
            <Text variant="bodyStrong">{paused.map(({ name }) => name).join(', ')}</Text>
            <Text variant="caption" color="textSecondary">
              {advice}
            </Text>
          </View>
        );
      })}
    </Sheet>
  );
}

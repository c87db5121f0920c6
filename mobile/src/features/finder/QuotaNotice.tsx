import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import { Banner, Text } from '@/components';
import { formatCount, formatDay } from '@/formatting';

import { useFinderQuota } from './queries';

export function QuotaNotice() {
  const navigation = useNavigation();
  const quota = useFinderQuota().data;
  if (!quota || quota.remaining === null) return null;

  const resetText = `Resets on ${formatDay(quota.resetsAt)}.`;
  if (quota.remaining === 0) {
    return (
      <Banner
        tone="warning"
        icon={Lock}
        message={`No searches left this month. ${resetText}`}
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Paywall', { reason: 'finderSearches' }),
        }}
      />
    );
  }
  return (
    <Text variant="caption" color="textTertiary">
      {formatCount(quota.remaining, 'search', 'searches')} left this month. {resetText}
    </Text>
  );
}

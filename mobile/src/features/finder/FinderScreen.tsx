import { OfflineBanner, Row, Screen, SectionLabel, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';

import { FinderHeader } from './FinderHeader';
import { MethodExplanation } from './MethodExplanation';
import { useFinderJobs, useFinderQuota } from './queries';
import { RecentSearches } from './RecentSearches';
import { SearchForm } from './SearchForm';

export function FinderScreen({ route }: RootScreenProps<'Finder'>) {
  const jobsQuery = useFinderJobs();
  const quotaQuery = useFinderQuota();
  return (
    <Screen
      header={<FinderHeader />}
      onRefresh={() => Promise.all([jobsQuery.refetch(), quotaQuery.refetch()])}
    >
      <OfflineBanner message="You're offline. A new search needs a connection." />
      <Row gap="lg" justify="space-between">
        <Text color="textSecondary">
          Tries over 20,000 rules on a coin&apos;s past, then checks the best ten on candles they
          never saw.
        </Text>
        <MethodExplanation />
      </Row>
      <SearchForm initialSearch={route.params} />
      <SectionLabel>Recent searches</SectionLabel>
      <RecentSearches query={jobsQuery} />
    </Screen>
  );
}

import { Button, OfflineBanner, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';

import { FinderHeader } from './FinderHeader';
import { MethodSummary } from './MethodExplanation';
import { useFinderJobs, useFinderQuota } from './queries';
import { RecentSearches } from './RecentSearches';
import { SearchForm } from './SearchForm';
import { useSearchForm } from './useSearchForm';

export function FinderScreen({ route }: RootScreenProps<'Finder'>) {
  const form = useSearchForm(route.params);
  const jobsQuery = useFinderJobs();
  const quotaQuery = useFinderQuota();
  const startButton = (
    <Button
      grow
      label="Start search"
      onPress={form.submitSearch}
      isLoading={form.isSubmitting}
      disabled={!form.canSubmit}
    />
  );
  return (
    <Screen
      header={<FinderHeader />}
      footer={startButton}
      onRefresh={() => Promise.all([jobsQuery.refetch(), quotaQuery.refetch()])}
    >
      <OfflineBanner message="You're offline. A new search needs a connection." />
      <SearchForm form={form} />
      <RecentSearches query={jobsQuery} />
      <MethodSummary />
    </Screen>
  );
}

import { StyleSheet, View } from 'react-native';

import { Banner, Button, OfflineBanner, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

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
  const footer = (
    <View style={styles.footer}>
      {form.errorMessage && <Banner tone="negative" message={form.errorMessage} />}
      <Button
        label="Start search"
        onPress={form.submitSearch}
        isLoading={form.isSubmitting}
        disabled={!form.canSubmit}
      />
    </View>
  );
  return (
    <Screen
      header={<FinderHeader />}
      footer={footer}
      onRefresh={() => Promise.all([jobsQuery.refetch(), quotaQuery.refetch()])}
    >
      <OfflineBanner message="You're offline. A new search needs a connection." />
      <SearchForm form={form} />
      <RecentSearches query={jobsQuery} />
      <MethodSummary />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });

import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { isNotFoundError } from '@/api';
import type { FinderJobResponse } from '@/api/generated/types.gen';
import { Banner, EmptyState, ErrorState, OfflineBanner, Screen, Text } from '@/components';
import { JobFailure } from '@/features/jobs/JobFailure';
import { JobProgress } from '@/features/jobs/JobProgress';
import { ResultSkeleton } from '@/features/jobs/ResultSkeleton';
import type { RootScreenProps } from '@/navigation/routes';

import { summarizeSearch } from './describeSearch';
import { FinderHeader } from './FinderHeader';
import { useFinderJob } from './queries';
import { SearchResults } from './SearchResults';
import { useStartSearch } from './useStartSearch';

export function FinderResultScreen({ route }: RootScreenProps<'FinderResult'>) {
  return (
    <Screen header={<FinderHeader />}>
      <JobContent jobId={route.params.jobId} />
    </Screen>
  );
}

function JobContent({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const query = useFinderJob(jobId);
  const { data: job, error, refetch } = query;

  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title="Search not found"
        message="It isn't among this account's searches."
        action={{
          label: 'Open the finder',
          onPress: () => navigation.navigate('Finder', undefined, { pop: true }),
        }}
      />
    );
  }
  if (!job && error) {
    return <ErrorState title="Couldn't load the search" error={error} onRetry={refetch} />;
  }
  if (!job) return <ResultSkeleton label="Loading the search" />;
  if (job.summary) {
    return (
      <>
        <OfflineBanner />
        <SearchResults job={job} summary={job.summary} />
      </>
    );
  }
  return (
    <>
      <Text variant="dataStrong">{summarizeSearch(job)}</Text>
      {job.status === 'failed' ? (
        <FailedSearch job={job} />
      ) : (
        <JobProgress title="Testing rules" job={job} query={query} />
      )}
    </>
  );
}

function FailedSearch({ job }: { job: FinderJobResponse }) {
  const { startSearch, errorMessage } = useStartSearch();
  return (
    <>
      <JobFailure title="The search failed" reason={job.error} onRetry={() => startSearch(job)} />
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
      <Banner message="A failed search doesn't count toward your monthly searches." />
    </>
  );
}

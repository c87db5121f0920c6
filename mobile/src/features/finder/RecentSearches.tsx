import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { FinderJobListItem } from '@/api/generated/types.gen';
import { Card, ErrorState, ListCard, ListRow, SkeletonList, Tag, Text } from '@/components';

import { describeJobDetails, describeOutcome, summarizeSearch } from './describeSearch';

export function RecentSearches({ query }: { query: UseQueryResult<FinderJobListItem[]> }) {
  const navigation = useNavigation();
  const { data: jobs, error, refetch } = query;

  if (!jobs && error) {
    return <ErrorState title="Couldn't load your searches" error={error} onRetry={refetch} />;
  }
  if (!jobs) return <SkeletonList rowCount={2} label="Loading your searches" />;
  if (jobs.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">
          No searches yet. Start one above, and its results will stay here.
        </Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={summarizeSearch(job)}
          subtitle={describeJobDetails(job)}
          value={<Tag {...describeOutcome(job)} />}
          onPress={() => navigation.navigate('FinderResult', { jobId: job.id })}
        />
      ))}
    </ListCard>
  );
}

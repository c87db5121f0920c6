import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { FinderJobListItem } from '@/api/generated/types.gen';
import { ErrorState, ListCard, ListRow, SectionLabel, SkeletonList, Tag } from '@/components';

import { describeJobDetails, describeOutcome, summarizeSearch } from './describeSearch';

interface RecentSearchesProps {
  query: UseQueryResult<FinderJobListItem[]>;
}

export function RecentSearches({ query }: RecentSearchesProps) {
  if (query.data?.length === 0) return null;
  return (
    <>
      <SectionLabel>Recent searches</SectionLabel>
      <SearchList query={query} />
    </>
  );
}

function SearchList({ query }: RecentSearchesProps) {
  const navigation = useNavigation();
  const { data: jobs, error, refetch } = query;

  if (!jobs && error) {
    return <ErrorState title="Couldn't load your searches" error={error} onRetry={refetch} />;
  }
  if (!jobs) return <SkeletonList rowCount={2} label="Loading your searches" />;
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

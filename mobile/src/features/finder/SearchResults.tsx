import { useNavigation } from '@react-navigation/native';

import type { FinderJobResponse, FinderSummary } from '@/api/generated/types.gen';
import { Button, Card, SectionLabel, Text } from '@/components';
import { DisclaimerBanner } from '@/features/backtests/DisclaimerBanner';

import { AcceptedCard, RejectedCard } from './CandidateCards';
import { MethodExplanation } from './MethodExplanation';
import { SplitCard } from './SplitCard';

function NothingAccepted({ job }: { job: FinderJobResponse }) {
  const navigation = useNavigation();
  const { symbol, timeframe } = job;
  const explanation =
    job.candidates.length > 0
      ? 'The best rules from training failed on candles they had never seen. That is a common result, and it means they probably fitted noise.'
      : 'No rule traded often enough in training to be checked on unseen candles.';
  return (
    <Card>
      <Text role="heading" variant="subheading">
        Nothing held up
      </Text>
      <Text color="textSecondary">{explanation} Try another coin, direction or timeframe.</Text>
      <Button
        variant="secondary"
        label="New search"
        onPress={() => navigation.navigate('Finder', { symbol, timeframe }, { pop: true })}
      />
    </Card>
  );
}

export function SearchResults({
  job,
  summary,
}: {
  job: FinderJobResponse;
  summary: FinderSummary;
}) {
  const accepted = job.candidates.filter((candidate) => candidate.accepted);
  const rejected = job.candidates.filter((candidate) => !candidate.accepted);
  const significantFirst = [
    ...accepted.filter(({ significance }) => significance?.isSignificant),
    ...accepted.filter(({ significance }) => !significance?.isSignificant),
  ];
  return (
    <>
      <SplitCard search={job} summary={summary} />
      <DisclaimerBanner />
      <SectionLabel trailing={<MethodExplanation />}>Accepted · {accepted.length}</SectionLabel>
      {accepted.length === 0 && <NothingAccepted job={job} />}
      {significantFirst.map((candidate, index) => (
        <AcceptedCard key={index} symbol={job.symbol} candidate={candidate} />
      ))}
      {rejected.length > 0 && <SectionLabel>Rejected · {rejected.length}</SectionLabel>}
      {rejected.map((candidate, index) => (
        <RejectedCard key={index} candidate={candidate} />
      ))}
    </>
  );
}

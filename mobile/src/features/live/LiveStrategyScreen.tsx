import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { Button, ErrorState, OfflineBanner, Screen, SkeletonList, StackHeader } from '@/components';
import { DisclaimerBanner } from '@/features/backtests/DisclaimerBanner';
import { LiveToggleButton } from '@/features/strategies/LiveToggleButton';
import { STRATEGIES_QUERY_KEY } from '@/features/strategies/queries';
import { StatusTag } from '@/features/strategies/StatusTag';
import { formatAsOf } from '@/formatting';
import type { RootScreenProps } from '@/navigation/routes';

import { LiveRecordCard } from './LiveRecordCard';
import { LiveStatusCard } from './LiveStatusCard';
import { LiveTradeList } from './LiveTradeList';
import { PositionCard } from './PositionCard';
import { RuleChecks } from './RuleChecks';
import { StrategyLoader } from './StrategyLoader';
import { useLiveView } from './useLiveView';

export function LiveStrategyScreen({ route }: RootScreenProps<'LiveStrategy'>) {
  return (
    <StrategyLoader strategyId={route.params.strategyId}>
      {(strategy) => <LiveStrategy strategy={strategy} />}
    </StrategyLoader>
  );
}

function LiveStrategy({ strategy }: { strategy: StrategyResponse }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useLiveView(strategy);

  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        label="Edit rules"
        onPress={() => navigation.navigate('StrategyEditor', { strategyId: strategy.id })}
      />
      <LiveToggleButton strategy={strategy} />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader title={strategy.name} trailing={<StatusTag status={strategy.status} />} />
      }
      footer={footer}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: STRATEGIES_QUERY_KEY })}
    >
      {query.data && (
        <OfflineBanner
          message={`You're offline. Showing this strategy as of ${formatAsOf(query.dataUpdatedAt)}.`}
        />
      )}
      <LiveStatusCard strategy={strategy} view={query.data} />
      <LiveDetails strategy={strategy} query={query} />
    </Screen>
  );
}

interface LiveDetailsProps {
  strategy: StrategyResponse;
  query: ReturnType<typeof useLiveView>;
}

function LiveDetails({ strategy, query: { data: view, error, refetch } }: LiveDetailsProps) {
  if (!view) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <SkeletonList rowCount={5} rowHeight={64} label="Loading the latest check" />;
  }
  return (
    <>
      {view.position && <PositionCard position={view.position} direction={strategy.direction} />}
      <RuleChecks strategy={strategy} view={view} />
      <LiveRecordCard strategy={strategy} record={view.record} />
      <LiveTradeList view={view} />
      <DisclaimerBanner />
    </>
  );
}

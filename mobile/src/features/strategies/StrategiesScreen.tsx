import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';

import { getErrorMessage, useIsOnline } from '@/api';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
  StatusPill,
} from '@/components';
import { AlertChannelWarning } from '@/features/alerts/AlertChannelWarning';
import { useAccount } from '@/session';
import { radii } from '@/theme';

import { ExampleList } from './list/ExampleList';
import { FinderCard } from './list/StarterCards';
import { StrategyList } from './list/StrategyList';
import { UnsavedEditNotices } from './list/UnsavedEditNotices';
import { STRATEGIES_QUERY_KEY } from './queries';
import { useSavedStrategies } from './savedStrategies';

const OFFLINE_MESSAGE = "You're offline. You can still edit: changes sync when you're back.";
const SKELETON_CARD_COUNT = 4;
const SKELETON_CARD_HEIGHT = 108;

export function StrategiesScreen() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { strategies, query, isLoadingDrafts } = useSavedStrategies();
  const liveCount = query.data?.filter(({ status }) => status === 'live').length;
  const refetchAll = () => queryClient.invalidateQueries({ queryKey: STRATEGIES_QUERY_KEY });
  const header = <StrategiesHeader liveCount={liveCount} />;
  const notices = (
    <>
      <OfflineBanner message={OFFLINE_MESSAGE} />
      {isOnline && query.error && strategies.length > 0 && (
        <Banner
          tone="negative"
          message={`This list may be out of date. ${getErrorMessage(query.error)}`}
          action={{ label: 'Try again', onPress: refetchAll }}
        />
      )}
      {!!liveCount && <AlertChannelWarning />}
      <UnsavedEditNotices />
    </>
  );

  if (strategies.length > 0) {
    return (
      <Screen header={header} scroll={false}>
        <StrategyList strategies={strategies} notices={notices} onRefresh={refetchAll} />
      </Screen>
    );
  }

  function renderContent() {
    if (query.data && !isLoadingDrafts) return <NoStrategies />;
    if (!query.error) return <LoadingCards />;
    return (
      <ErrorState title="Couldn't load your strategies" error={query.error} onRetry={refetchAll} />
    );
  }

  return (
    <Screen header={header} onRefresh={refetchAll}>
      {notices}
      {renderContent()}
    </Screen>
  );
}

function StrategiesHeader({ liveCount }: { liveCount: number | undefined }) {
  const navigation = useNavigation();
  const liveLimit = useAccount().data?.limits.liveStrategies;
  const trailing = (
    <>
      {liveCount !== undefined && liveLimit !== undefined && (
        <StatusPill label={`${liveCount}/${liveLimit} live`} />
      )}
      <Button
        label="New"
        aria-label="New strategy"
        size="small"
        icon={Plus}
        onPress={() => navigation.navigate('StrategyEditor')}
      />
    </>
  );
  return <Header title="Strategies" trailing={trailing} />;
}

function NoStrategies() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={FlaskConical}
        title="No strategies yet"
        message="Set your entry and exit rules, test them on past candles, then get an alert when they trigger."
        action={{
          label: 'Create a strategy',
          onPress: () => navigation.navigate('StrategyEditor'),
        }}
      />
      <SectionLabel>Or start from an example</SectionLabel>
      <ExampleList onSelect={(template) => navigation.navigate('StrategyEditor', { template })} />
      <FinderCard />
    </>
  );
}

function LoadingCards() {
  return (
    <SkeletonGroup label="Loading strategies">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={SKELETON_CARD_HEIGHT} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

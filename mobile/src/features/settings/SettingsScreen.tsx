import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { Header, ListCard, ListRow, OfflineBanner, Screen, SectionLabel, Text } from '@/components';
import { AlertChannelsSection } from '@/features/alerts/AlertChannelsSection';
import { useBilling } from '@/features/paywall/queries';
import type { TabScreenProps } from '@/navigation/routes';

import { DeleteAccountButton } from './DeleteAccountButton';
import { PlanCard } from './PlanCard';
import { AppearanceRow, DisclaimerRow, RestoreRow, SignOutRow } from './rows';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const queryClient = useQueryClient();
  const billing = useBilling();
  return (
    <Screen header={<Header title="Settings" />} onRefresh={() => queryClient.invalidateQueries()}>
      <OfflineBanner message="You're offline. Connect to change your plan or alerts." />
      <PlanCard />
      <AlertChannelsSection />
      <SectionLabel>App</SectionLabel>
      <ListCard>
        <AppearanceRow />
        {billing && <RestoreRow billing={billing} />}
        <DisclaimerRow />
        <ListRow
          icon={ScrollText}
          title="Licences"
          onPress={() => navigation.navigate('Licences')}
        />
        <SignOutRow />
      </ListCard>
      <DeleteAccountButton />
      <Text variant="dataSmall" color="textTertiary" align="center">
        Wickline {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

import { StackHeader, Screen } from '@/components';

export function PaywallScreen() {
  return <Screen header={<StackHeader title="Plans" />} />;
}

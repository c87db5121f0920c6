import { StackHeader, Screen } from '@/components';

export function LicencesScreen() {
  return <Screen header={<StackHeader title="Licences" />} />;
}

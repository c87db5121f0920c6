import { StackHeader, Screen } from '@/components';

export function TradeChartScreen() {
  return <Screen header={<StackHeader title="Trade" />} />;
}

import { StackHeader, Screen } from '@/components';

export function BacktestResultScreen() {
  return <Screen header={<StackHeader title="Backtest" />} />;
}

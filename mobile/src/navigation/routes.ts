import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LimitName, StrategyRules, Timeframe } from '@/api/generated/types.gen';

export type StrategyTemplate = StrategyRules & { name: string; symbol?: string };

export type TabParamList = {
  Screener: undefined;
  Strategies: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  PasswordReset: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CoinDetail: { symbol: string; timeframe?: Timeframe };
  StrategyEditor: { strategyId?: string; symbol?: string; template?: StrategyTemplate } | undefined;
  LiveStrategy: { strategyId: string };
  LiveTrade: { strategyId: string; entryTime: number };
  BacktestResult: { runId: string };
  TradeChart: { runId: string; tradeIndex: number };
  Comparison: { runId: string };
  Finder: { symbol?: string; timeframe?: Timeframe } | undefined;
  FinderResult: { jobId: string };
  Paywall: { reason?: LimitName } | undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

/** For navigating from outside a screen: a push tap or a refused request. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

const prefixes = ['wickline://'];

export const signedOutLinking: LinkingOptions<RootStackParamList> = {
  prefixes,
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', PasswordReset: 'reset-password' },
  },
};

export const signedInLinking: LinkingOptions<RootStackParamList> = {
  prefixes,
  config: {
    // Puts the tabs beneath a screen that a link opens, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Screener: '', Strategies: 'strategies', Alerts: 'alerts', Settings: 'settings' },
      },
      CoinDetail: 'coins/:symbol',
      StrategyEditor: {
        path: 'editor/:strategyId?',
        // A template lives in memory only: a reloaded URL has none.
        stringify: { template: () => 'true' },
        parse: { template: () => undefined },
      },
      LiveStrategy: 'live/:strategyId',
      LiveTrade: { path: 'live/:strategyId/trades/:entryTime', parse: { entryTime: Number } },
      BacktestResult: 'backtests/:runId',
      TradeChart: { path: 'backtests/:runId/trades/:tradeIndex', parse: { tradeIndex: Number } },
      Comparison: 'comparisons/:runId',
      Finder: 'finder',
      FinderResult: 'finder/:jobId',
      Paywall: 'plans',
      Licences: 'licences',
    },
  },
};

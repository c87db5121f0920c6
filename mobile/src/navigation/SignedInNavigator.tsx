import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BacktestResultScreen } from '@/features/backtests/BacktestResultScreen';
import { TradeChartScreen } from '@/features/backtests/TradeChartScreen';
import { CoinDetailScreen } from '@/features/coin-detail/CoinDetailScreen';
import { ComparisonScreen } from '@/features/comparison/ComparisonScreen';
import { FinderResultScreen } from '@/features/finder/FinderResultScreen';
import { FinderScreen } from '@/features/finder/FinderScreen';
import { LiveStrategyScreen } from '@/features/live/LiveStrategyScreen';
import { LiveTradeScreen } from '@/features/live/LiveTradeScreen';
import { DowngradeNotice } from '@/features/paywall/DowngradeNotice';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { LicencesScreen } from '@/features/settings/LicencesScreen';
import { StrategyEditorScreen } from '@/features/strategies/StrategyEditorScreen';

import { signedInLinking } from './linking';
import type { RootStackParamList } from './routes';
import { SignedInEffects } from './SignedInEffects';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Since iOS 26 a swipe from anywhere goes back, which would take over a drag across a chart.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function SignedInNavigator() {
  return (
    <ThemedNavigationContainer linking={signedInLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="CoinDetail"
          component={CoinDetailScreen}
          options={CHART_SCREEN_OPTIONS}
        />
        <Stack.Screen name="StrategyEditor" component={StrategyEditorScreen} />
        <Stack.Screen name="LiveStrategy" component={LiveStrategyScreen} />
        <Stack.Screen name="LiveTrade" component={LiveTradeScreen} options={CHART_SCREEN_OPTIONS} />
        <Stack.Screen
          name="BacktestResult"
          component={BacktestResultScreen}
          options={CHART_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="TradeChart"
          component={TradeChartScreen}
          options={CHART_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="Finder" component={FinderScreen} />
        <Stack.Screen name="FinderResult" component={FinderResultScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
      <SignedInEffects />
      <DowngradeNotice />
    </ThemedNavigationContainer>
  );
}

import { useSocketConnection } from '@/api/useSocketConnection';
import { useAlertEffects } from '@/features/alerts/useAlertEffects';
import { useMarketSync } from '@/features/market/useMarketSync';
import { useEntitlementSync } from '@/features/paywall/queries';
import { useStrategyEffects } from '@/features/strategies/useStrategyEffects';
import { useAccountSync } from '@/session';

/** Runs the hooks that must stay active on every signed-in screen. */
export function SignedInEffects() {
  useSocketConnection();
  useAccountSync();
  useEntitlementSync();
  useMarketSync();
  useAlertEffects();
  useStrategyEffects();
  return null;
}

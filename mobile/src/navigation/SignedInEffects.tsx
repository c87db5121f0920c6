import { useSocketConnection } from '@/api/useSocketConnection';
import { useAlertEffects } from '@/features/alerts/useAlertEffects';
import { useMarketSync } from '@/features/market/useMarketSync';
import { useAccountSync } from '@/session';

/** Runs the hooks that must stay active on every signed-in screen. */
export function SignedInEffects() {
  useSocketConnection();
  useAccountSync();
  useMarketSync();
  useAlertEffects();
  return null;
}

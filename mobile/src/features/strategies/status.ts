import type { PauseReason, StrategyResponse } from '@/api/generated/types.gen';
import { getBaseAsset } from '@/features/market/symbols';

import type { Draft } from './drafts/drafts';

export const POSITION_WARNING =
  'Its open position ends without a result, and you get no more alerts for it.';

/** Returns whether pausing would end a trade without a result. */
export function hasUnfinishedTrade(
  strategy: Pick<StrategyResponse, 'inPosition' | 'isExitPending'>,
): boolean {
  return strategy.inPosition || strategy.isExitPending;
}

export function describeDraft({ rejection }: Draft): string {
  return rejection
    ? `Not synced. ${rejection.message}`
    : 'Saved on this device, and waiting to sync.';
}

/** Returns why the server paused `strategy`, or null if it is not paused or the user paused it. */
export function describePauseReason(
  strategy: Pick<StrategyResponse, 'pauseReason' | 'symbol'>,
): string | null {
  const coin = getBaseAsset(strategy.symbol);
  const reasons: Record<PauseReason, string | null> = {
    user: null,
    planLimit: 'Paused when your plan changed: it was over the live limit.',
    timeframe: 'Paused when your plan changed: it used 30m.',
    delisted: `Paused because the exchange delisted ${coin}.`,
    relisted: `Paused because ${coin} was relisted. Its position ended without a result.`,
  };
  return strategy.pauseReason && reasons[strategy.pauseReason];
}

import type { Rules } from './conditions';
import { NO_FILTERS } from './filters';

export const DEFAULT_SYMBOL = 'BTCUSDT';

export const DEFAULT_RULES: Rules = {
  direction: 'long',
  entryGroups: [],
  filters: NO_FILTERS,
  exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2 },
};

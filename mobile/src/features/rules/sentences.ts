import type { Direction, Timeframe } from '@/api/generated/types.gen';
import { zDirection } from '@/api/generated/zod.gen';
import { getBaseAsset } from '@/features/market/symbols';

import { buildGroupsClause, getRulesTimeframe, type Rules } from './conditions';
import { listExitClauses } from './exits';
import { buildFilterClause, listActiveFilters } from './filters';

const DIRECTION_NAMES: Record<Direction, string> = { long: 'Long', short: 'Short' };
export const DIRECTION_OPTIONS = zDirection.options.map((value) => ({
  value,
  label: DIRECTION_NAMES[value],
}));

/** Returns a summary such as "ETH · Long · 1h + 4h". */
export function summarizeScope(
  subject: string,
  direction: Direction,
  timeframes: Timeframe[],
): string {
  return [subject, DIRECTION_NAMES[direction], timeframes.join(' + ')].join(' · ');
}

function joinClauses(clauses: string[], conjunction: 'and' | 'or'): string {
  if (clauses.length < 2) return clauses.join('');
  return `${clauses.slice(0, -1).join(', ')} ${conjunction} ${clauses.at(-1)}`;
}

/** Reads `rules` back as one sentence. The coin is named when `rules` has a `symbol`. */
export function describeRules(rules: Rules & { symbol?: string }): string {
  const { symbol, direction, entryGroups, filters, exits } = rules;
  const action = symbol ? `Go ${direction} ${getBaseAsset(symbol)}` : `Go ${direction}`;
  const filterClauses = listActiveFilters(filters).map((kind) =>
    buildFilterClause(kind, filters, direction),
  );
  const exitClauses = listExitClauses(exits, getRulesTimeframe(rules));

  let sentence = `${action} when ${buildGroupsClause(entryGroups)}`;
  if (filterClauses.length > 0) sentence += `, while ${joinClauses(filterClauses, 'and')}`;
  if (exitClauses.length > 0) sentence += `; exit ${joinClauses(exitClauses, 'or')}`;
  return `${sentence}.`;
}

import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { requestData } from '@/api';
import type {
  ScanRequest,
  ScanResult,
  StrategyResponse,
  Timeframe,
} from '@/api/generated/types.gen';
import { zScanResult } from '@/api/generated/zod.gen';
import { MARKET_QUERY_KEY, useMarketQueryOptions } from '@/features/market/queries';
import { useAllowedTimeframes } from '@/features/market/timeframes';
import { describeFilters, describeGroups, getRulesTimeframe, type Rules } from '@/features/rules';
import { useStrategies } from '@/features/strategies/queries';

import { buildPresetRules, PRESETS, type Preset } from './presets';

export interface ActiveScan {
  /** The id of the preset or the strategy. */
  id: string;
  name: string;
  description: string;
  rules: Rules;
  preset: Preset | null;
}

export interface ScanState {
  active: ActiveScan | null;
  query: UseQueryResult<ScanResult>;
  select: (id: string) => void;
  clear: () => void;
}

export function describeEntryRules({ entryGroups, filters, direction }: Rules): string {
  return [describeGroups(entryGroups), ...describeFilters(filters, direction)].join(' · ');
}

/** Returns null for a strategy that was deleted, or that a downgrade has locked. */
function findScan(
  id: string | null,
  timeframe: Timeframe,
  allowedStrategies: readonly StrategyResponse[],
): ActiveScan | null {
  const preset = PRESETS.find((candidate) => candidate.id === id);
  if (preset) {
    const { name, description } = preset;
    return { id: preset.id, name, description, rules: buildPresetRules(preset, timeframe), preset };
  }
  const strategy = allowedStrategies.find((candidate) => candidate.id === id);
  if (!strategy) return null;
  const description = describeEntryRules(strategy);
  return { id: strategy.id, name: strategy.name, description, rules: strategy, preset: null };
}

function buildScanRequest(rules: Rules): ScanRequest {
  const { entryGroups, direction, filters } = rules;
  return { entryGroups, direction, filters, timeframe: getRulesTimeframe(rules) };
}

/** Holds the chosen preset or strategy, and the coins that match it at the last close. */
export function useScan(timeframe: Timeframe): ScanState {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const allowedTimeframes = useAllowedTimeframes();
  const allowedStrategies = (useStrategies().data ?? []).filter((strategy) =>
    allowedTimeframes.includes(strategy.timeframe),
  );
  const active = findScan(selectedId, timeframe, allowedStrategies);
  const request = active && buildScanRequest(active.rules);
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'scan', request],
    queryFn: request
      ? ({ signal }) =>
          requestData(zScanResult, { method: 'POST', url: '/scans', data: request, signal })
      : skipToken,
    ...useMarketQueryOptions((result: ScanResult) => result.loadingCount > 0),
  });
  return { active, query, select: setSelectedId, clear: () => setSelectedId(null) };
}

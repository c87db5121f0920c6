import type {
  FinderCandidate,
  FinderJobResponse,
  FinderQuota,
  FinderSummary,
  Metrics,
} from '@/api/generated/types.gen';
import { NO_FILTERS } from '@/features/rules';
import { buildCondition } from '@/features/strategies/testing';

export const JOB_ID = '3e8a1c47-9b2d-4f60-8c15-6a7d9e0b2f34';

export function buildQuota(overrides: Partial<FinderQuota> = {}): FinderQuota {
  return { limit: 3, used: 1, remaining: 2, resetsAt: '2027-02-01T12:00:00Z', ...overrides };
}

export function buildMetrics(overrides: Partial<Metrics> = {}): Metrics {
  return {
    trades: 47,
    winRate: 45,
    ciLow: 31.4,
    ciHigh: 58.8,
    avgPct: 0.3,
    totalPct: 14.8,
    maxDrawdownPct: 8.1,
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<FinderCandidate> = {}): FinderCandidate {
  return {
    rules: {
      direction: 'long',
      entryGroups: [{ conditions: [buildCondition()] }],
      filters: NO_FILTERS,
      exits: { conditions: [], takeProfitPct: 6, stopLossPct: 3, trailingPct: null, maxBars: 48 },
    },
    train: buildMetrics({ trades: 118, winRate: 48, totalPct: 61.3 }),
    validation: buildMetrics(),
    accepted: true,
    rejectReason: null,
    significance: { pValue: 0.18, isSignificant: false },
    ...overrides,
  };
}

export function buildRejectedCandidate(rejectReason: string): FinderCandidate {
  return buildCandidate({ accepted: false, rejectReason, significance: null });
}

export function buildJob(overrides: Partial<FinderJobResponse> = {}): FinderJobResponse {
  return {
    id: JOB_ID,
    symbol: 'ETHUSDT',
    direction: 'long',
    timeframe: '1h',
    month: '2027-01',
    status: 'queued',
    progress: 0,
    error: null,
    createdAt: '2027-01-10T12:00:00Z',
    summary: null,
    candidates: [],
    ...overrides,
  };
}

export function buildFinishedJob(candidates: FinderCandidate[]): FinderJobResponse {
  const summary: FinderSummary = {
    testedCount: 28_240,
    acceptedCount: candidates.filter(({ accepted }) => accepted).length,
    significantCount: candidates.filter(({ significance }) => significance?.isSignificant).length,
    startTime: Date.UTC(2025, 0, 10, 12),
    splitTime: Date.UTC(2026, 5, 5, 12),
    endTime: Date.UTC(2027, 0, 10, 12),
  };
  return buildJob({ status: 'done', progress: 1, summary, candidates });
}

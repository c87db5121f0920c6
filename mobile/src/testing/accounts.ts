import type { Account, Plan, PlanLimits } from '@/api/generated/types.gen';

export const USER_ID = '7d1f6a3e-52b4-4c19-9a0e-3f8b2c6d4e51';

export const LIMITS_BY_PLAN: Record<Plan, PlanLimits> = {
  free: {
    liveStrategies: 2,
    backtestMonths: 3,
    finderSearches: 3,
    timeframes: ['1h', '4h'],
    priorityAlerts: false,
  },
  pro: {
    liveStrategies: 15,
    backtestMonths: 24,
    finderSearches: 30,
    timeframes: ['1h', '4h'],
    priorityAlerts: false,
  },
  platinum: {
    liveStrategies: 50,
    backtestMonths: 24,
    finderSearches: null,
    timeframes: ['30m', '1h', '4h'],
    priorityAlerts: true,
  },
};

export function buildAccount({ plan = 'free', ...overrides }: Partial<Account> = {}): Account {
  return {
    id: USER_ID,
    email: 'trader@example.com',
    plan,
    planSource: plan === 'free' ? 'default' : 'store',
    planExpiresAt: null,
    limits: LIMITS_BY_PLAN[plan],
    disclaimerAcceptedAt: '2026-01-01T00:00:00Z',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Returns an unsigned JWT: the app only reads its claims. */
export function buildAccessToken(claims: { sub?: string; plan?: Plan; exp?: number } = {}): string {
  const payload = { sub: USER_ID, plan: 'free', exp: 4_102_444_800, ...claims };
  return `header.${btoa(JSON.stringify(payload)).replaceAll('=', '')}.signature`;
}

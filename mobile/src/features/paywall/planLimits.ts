import type { LimitName, Plan, PlanLimits } from '@/api/generated/types.gen';
import { zPlan } from '@/api/generated/zod.gen';
import { PLAN_NAMES } from '@/session';

export function isHigherPlan(plan: Plan, other: Plan): boolean {
  return zPlan.options.indexOf(plan) > zPlan.options.indexOf(other);
}

export function isTopPlan(plan: Plan): boolean {
  return plan === zPlan.options.at(-1);
}

function getAllowance(limits: PlanLimits, limit: LimitName): number {
  return limit === 'timeframe' ? limits.timeframes.length : (limits[limit] ?? Infinity);
}

export function raisesLimit(limits: PlanLimits, current: PlanLimits, limit: LimitName): boolean {
  return getAllowance(limits, limit) > getAllowance(current, limit);
}

export interface PaywallHeadline {
  title: string;
  message: string;
}

/** Says which limit opened the Paywall, and what the user can do about it on `plan`. */
export function describeLimit(
  reason: LimitName | undefined,
  plan: Plan,
  limits: PlanLimits,
): PaywallHeadline {
  const name = PLAN_NAMES[plan];
  if (reason === 'liveStrategies') {
    const advice = isTopPlan(plan)
      ? 'Pause one to make room for another.'
      : 'Upgrade to run more, or pause one.';
    return {
      title: 'Live limit reached',
      message: `${name} runs ${limits.liveStrategies} live strategies. ${advice}`,
    };
  }
  if (isTopPlan(plan)) {
    return { title: `You're on ${name}`, message: 'It includes everything Wickline offers.' };
  }
  switch (reason) {
    case 'backtestMonths':
      return {
        title: 'Backtest limit reached',
        message: `${name} tests the last ${limits.backtestMonths} months. A longer history shows how a rule behaves in different markets.`,
      };
    case 'finderSearches':
      return {
        title: 'Search limit reached',
        message: `${name} includes ${limits.finderSearches} finder searches a month. Upgrade for more, or wait until next month.`,
      };
    case 'timeframe':
      return {
        title: '30m is part of Platinum',
        message: `${name} reads 1h and 4h candles. Platinum adds 30m to the screener, charts and strategies.`,
      };
    default:
      return {
        title: 'Choose a plan',
        message: `You're on ${name}. Upgrade to run more strategies and search more often.`,
      };
  }
}

import type { Billing } from '@/services/billing';
import type { Push } from '@/services/push';

export function buildBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getPlans: async () => [
      { id: 'pro', price: '$9.99', period: 'month' },
      { id: 'platinum', price: '$24.99', period: 'month' },
    ],
    purchase: async () => 'success',
    restore: async () => {},
    getEntitlements: async () => [],
    ...overrides,
  };
}

export function buildPush(overrides: Partial<Push> = {}): Push {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: async () => {},
    getToken: async () => ({ token: 'device-token', platform: 'ios' }),
    unregister: async () => {},
    onTokenChange: () => () => {},
    onReceive: () => () => {},
    onOpen: () => () => {},
    ...overrides,
  };
}

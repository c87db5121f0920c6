import type { Alert, AlertChannels, ChatChannel, PushChannel } from '@/api/generated/types.gen';
import { STRATEGY_ID } from '@/features/strategies/testing';
import { apiMock } from '@/testing';

export interface ChannelOverrides {
  push?: Partial<PushChannel>;
  chat?: Partial<ChatChannel>;
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: crypto.randomUUID(),
    strategyId: STRATEGY_ID,
    strategyName: 'Dip in an uptrend',
    symbol: 'ETHUSDT',
    base: 'ETH',
    timeframe: '1h',
    kind: 'entry',
    direction: 'long',
    price: '3241.8',
    candleTime: 0,
    roundTripPct: null,
    exitReason: null,
    stopPrice: null,
    targetPrice: null,
    isLate: false,
    isRead: true,
    sentAt: new Date().toISOString(),
    channels: ['push'],
    deliveries: [{ channel: 'push', status: 'sent' }],
    ...overrides,
  };
}

export function buildChannels({ push, chat }: ChannelOverrides = {}): AlertChannels {
  return {
    push: { isAvailable: true, isEnabled: true, deviceCount: 1, ...push },
    chat: { isAvailable: true, name: null, isLinked: false, ...chat },
  };
}

export function mockChannels(overrides: ChannelOverrides = {}): void {
  apiMock.onGet('/me/alert-channels').reply(200, buildChannels(overrides));
}

export function listRequestBodies(url: string): unknown[] {
  return apiMock.history
    .filter((request) => request.url === url)
    .map(({ data }) => JSON.parse(data));
}

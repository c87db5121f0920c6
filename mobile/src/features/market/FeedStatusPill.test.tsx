import { screen } from '@testing-library/react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import { useIsSocketConnected } from '@/api/useSocketConnection';
import { renderWithProviders } from '@/testing';

import { FeedStatusPill } from './FeedStatusPill';
import { buildMarket, mockMarketApi } from './testing';
import { useMarketSync } from './useMarketSync';

jest.mock('@/api/useSocketConnection');

const MINUTE_MS = 60_000;
// A close on every timeframe.
const CLOSE_TIME = Date.UTC(2024, 3, 16);

function SynchronizedPill({ timeframe }: { timeframe: Timeframe }) {
  useMarketSync();
  return <FeedStatusPill timeframe={timeframe} />;
}

function renderPill(timeframe: Timeframe, minutesAfterClose: number) {
  jest.mocked(useIsSocketConnected).mockReturnValue(true);
  const marketTime = CLOSE_TIME + minutesAfterClose * MINUTE_MS;
  mockMarketApi({ market: buildMarket({ marketTime, lastCloseTime: CLOSE_TIME }) });
  renderWithProviders(<SynchronizedPill timeframe={timeframe} />);
}

test.each<[Timeframe, number, string]>([
  ['1h', 42, 'LIVE · next close 18m'],
  ['1h', 118, 'LIVE · next close 2m'],
  ['1h', 121, 'STALE'],
  ['30m', 61, 'STALE'],
  ['4h', 121, 'LIVE · next close 1h 59m'],
])('on %s, %d minutes after the last close it reads "%s"', async (timeframe, minutes, expected) => {
  renderPill(timeframe, minutes);

  expect(await screen.findByText(expected)).toBeVisible();
});

import { renderHook, waitFor } from '@testing-library/react-native';

import { usePlan } from '@/session';
import { apiMock, buildAccount, buildBilling, createWrapper } from '@/testing';

import { useEntitlementSync } from './queries';

test('a purchase that completed while the app was closed is applied', async () => {
  apiMock.onPost('/me/entitlements/refresh').reply(200, buildAccount({ plan: 'pro' }));
  const billing = buildBilling({
    getEntitlements: async () => [{ plan: 'pro', expiresAt: '2100-01-01T00:00:00Z' }],
  });

  const { result } = renderHook(
    () => {
      useEntitlementSync();
      return usePlan();
    },
    { wrapper: createWrapper({ services: { billing } }) },
  );

  await waitFor(() => expect(result.current).toBe('pro'));
});

import { standIns, type TestUser } from './users';

interface StoreBehavior {
  outcome?: 'succeed' | 'fail' | 'cancel' | 'outage';
  delaySeconds?: number;
}

export async function setStoreBehavior(user: TestUser, behavior: StoreBehavior): Promise<void> {
  await standIns.post('/control/store/behavior', { userId: user.id, ...behavior });
}

/** Ends the user's subscription, and has the server notice without waiting for its recheck. */
export async function expireSubscription(user: TestUser): Promise<void> {
  await standIns.post('/control/store/expire', { userId: user.id });
  await user.api.post('/me/entitlements/refresh');
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendRequest } from '@/api';
import type { PushTokenRevocation } from '@/api/generated/types.gen';
import { zPushTokenRevocation } from '@/api/generated/zod.gen';
import type { Push } from '@/services/push';
import { parseStoredJson } from '@/session';

// Not a per-user key: the record must outlive the session, until the server has dropped the token.
const REGISTRATION_KEY = 'wickline.pushRegistration';

let previousSync: Promise<unknown> = Promise.resolve();

async function readRegistration(): Promise<PushTokenRevocation | null> {
  return parseStoredJson(zPushTokenRevocation, await AsyncStorage.getItem(REGISTRATION_KEY));
}

async function revokeRegistration(registration: PushTokenRevocation): Promise<void> {
  await sendRequest({ method: 'post', url: '/push-tokens/revocations', data: registration });
  await AsyncStorage.removeItem(REGISTRATION_KEY);
}

async function revokePreviousUser(push: Push, userId: string | undefined): Promise<void> {
  const registration = await readRegistration();
  if (!registration || registration.userId === userId) return;
  // Android's part fails without a network. The revocation alone also stops the pushes.
  await Promise.allSettled([push.unregister()]);
  await revokeRegistration(registration);
}

async function registerDevice(push: Push, userId: string): Promise<void> {
  const device = (await push.getPermission()) === 'granted' ? await push.getToken() : null;
  const registration = await readRegistration();
  if (registration && registration.token !== device?.token) await revokeRegistration(registration);
  if (!device) return;
  // Recorded first, because the server may store the token even if its response is lost.
  await AsyncStorage.setItem(REGISTRATION_KEY, JSON.stringify({ token: device.token, userId }));
  await sendRequest({ method: 'put', url: '/me/push-token', data: device });
}

/**
 * Makes the server push to this device for `userId` alone, or for nobody if it is undefined or
 * the permission is missing. Calls run in order.
 */
export function syncPushRegistration(push: Push, userId: string | undefined): Promise<void> {
  const sync = Promise.allSettled([previousSync]).then(async () => {
    await revokePreviousUser(push, userId);
    if (userId) await registerDevice(push, userId);
  });
  previousSync = sync;
  return sync;
}

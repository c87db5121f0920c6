import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createHttpClient } from 'axios';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { createId } from '@/api';
import {
  parsePushMessage,
  type Push,
  type PushMessage,
  type PushPermission,
} from '@/services/push';

interface GatewayPush {
  sequence: number;
  title: string;
  message: string;
  data: { body: unknown };
}

export interface FakeNotification {
  title: string;
  message: string;
  open: () => void;
}

const TOKEN_KEY = 'wickline.dev.pushToken';
const PERMISSION_KEY = 'wickline.dev.pushPermission';
const SEQUENCE_KEY = 'wickline.dev.pushSequence';
const POLL_INTERVAL_MS = 1000;

/** The notification that FakeNotificationBanner shows in place of the system's. */
export const useFakeNotification = create<FakeNotification | null>(() => null);

async function getOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${createId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function getPermission(): Promise<PushPermission> {
  return ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined') as PushPermission;
}

/** The control page decides what the prompt answers, and the gateway records what is sent. */
export function createFakePush(standInsUrl: string): Push {
  const gateway = createHttpClient({ baseURL: `${standInsUrl}/control/push` });
  const openHandlers = new Set<(message: PushMessage) => void>();

  async function receivePushes(handler: (message: PushMessage) => void): Promise<void> {
    if ((await getPermission()) !== 'granted') return;
    const after = (await AsyncStorage.getItem(SEQUENCE_KEY)) ?? 0;
    const params = { token: await getOrCreateToken(), after };
    const { data: pushes } = await gateway.get<GatewayPush[]>('/inbox', { params });
    for (const { sequence, title, message, data } of pushes) {
      await AsyncStorage.setItem(SEQUENCE_KEY, String(sequence));
      const pushMessage = parsePushMessage(data.body);
      const open = () => openHandlers.forEach((openHandler) => openHandler(pushMessage));
      useFakeNotification.setState({ title, message, open }, true);
      handler(pushMessage);
    }
  }

  return {
    getPermission,

    async requestPermission() {
      const params = { token: await getOrCreateToken() };
      const { data } = await gateway.get<{ isGranted: boolean }>('/permission', { params });
      await AsyncStorage.setItem(PERMISSION_KEY, data.isGranted ? 'granted' : 'denied');
      return getPermission();
    },

    // As if the user had turned notifications on in the system's settings.
    openSettings: () => AsyncStorage.setItem(PERMISSION_KEY, 'granted'),

    getToken: async () => ({
      token: await getOrCreateToken(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),

    async unregister() {
      useFakeNotification.setState(null, true);
      await AsyncStorage.multiRemove([TOKEN_KEY, SEQUENCE_KEY]);
    },

    onTokenChange: () => () => {},

    onReceive(handler) {
      // A poll that fails is repeated by the next one.
      const timer = setInterval(
        () => void Promise.allSettled([receivePushes(handler)]),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },

    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
  };
}

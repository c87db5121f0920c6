import { z } from 'zod';

import type { PushTokenRegistration } from '@/api/generated/types.gen';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushMessage {
  /** Null for a test alert, and for an alert whose strategy was deleted before it was sent. */
  strategyId: string | null;
}

export type Unsubscribe = () => void;

export interface Push {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, which appears only while the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  /** Opens the system's settings for the app, where the user can reverse a denial. */
  openSettings(): Promise<void>;
  /** Requires the permission, and may require the network. */
  getToken(): Promise<PushTokenRegistration>;
  /** Removes the notifications on screen, and asks the system to deliver no more. */
  unregister(): Promise<void>;
  onTokenChange(handler: () => void): Unsubscribe;
  /** A push that arrives in the foreground is shown only while there is a handler. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}

const zPushMessage = z.object({ strategyId: z.uuid().nullable() }).catch({ strategyId: null });

export function parsePushMessage(data: unknown): PushMessage {
  return zPushMessage.parse(data);
}

import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type {
  Alert,
  AlertChannels,
  AlertPage,
  ChatLinkCode,
} from '../../mobile/src/api/generated/types.gen';
import { standIns, type TestUser } from './users';

interface GatewayPush {
  title: string;
  message: string;
}

// The key under which dev/app/fakePush.ts stores its token.
const TOKEN_KEY = 'wickline.dev.pushToken';

/** Gives the page's fake Push a known token and its answer to the prompt. Call it before `goto`. */
export async function prepareDevice(page: Page, { isGranted = true } = {}): Promise<string> {
  const token = `fake-${randomUUID()}`;
  await standIns.post('/control/push/permission', { token, isGranted });
  await page.addInitScript(
    ([key, value]) => {
      if (window === window.top && !localStorage.getItem(key)) localStorage.setItem(key, value);
    },
    [TOKEN_KEY, token] as const,
  );
  return token;
}

export async function waitForDeviceCount(
  user: Pick<TestUser, 'api'>,
  expected: number,
): Promise<void> {
  const getDeviceCount = async () =>
    (await user.api.get<AlertChannels>('/me/alert-channels')).push.deviceCount;
  await expect.poll(getDeviceCount).toBe(expected);
}

export function listPushes(token: string): Promise<GatewayPush[]> {
  return standIns.get(`/control/push/inbox?token=${token}`);
}

export function listChatMessages(chatId: string): Promise<{ text: string }[]> {
  return standIns.get(`/control/chat/inbox?chatId=${chatId}`);
}

export async function listAlerts(user: Pick<TestUser, 'api'>): Promise<Alert[]> {
  return (await user.api.get<AlertPage>('/alerts')).items;
}

/** Sends `code` to the bridge from a new chat, and returns that chat's id. */
export async function sendLinkCode(code: string): Promise<string> {
  const chatId = `chat-${randomUUID()}`;
  await standIns.post('/control/chat/code', { chatId, code });
  return chatId;
}

export async function linkChat(user: TestUser): Promise<string> {
  return sendLinkCode((await user.api.post<ChatLinkCode>('/me/chat-link')).code);
}

/** Closes the open 30m candle, first moving the price of `symbol` if `changePct` is given. */
export async function closeCandle(move?: { symbol: string; changePct: number }): Promise<void> {
  if (move) await standIns.post('/control/market/price', move);
  await standIns.post('/control/market/close');
}

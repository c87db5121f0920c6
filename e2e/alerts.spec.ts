import type { Page } from '@playwright/test';

import type { ChartCandle } from '../mobile/src/api/generated/types.gen';
import {
  closeCandle,
  linkChat,
  listAlerts,
  listChatMessages,
  listPushes,
  prepareDevice,
  sendLinkCode,
  waitForDeviceCount,
} from './support/alerts';
import { confirmDialog, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildCondition, createStrategy } from './support/strategies';
import {
  createUser,
  openTab,
  signIn,
  standIns,
  submitSignInForm,
  type TestUser,
} from './support/users';

const SYMBOL = 'XRPUSDT';
const ENTRY_MOVE = { symbol: SYMBOL, changePct: 12 };
const STOP_MOVE = { symbol: SYMBOL, changePct: -10 };

// On 30m bars, each closed candle is evaluated.
test.use({ plan: 'platinum' });

/** Creates a strategy that enters on ENTRY_MOVE and stops out on STOP_MOVE. */
async function createBreakoutStrategy(user: TestUser): Promise<string> {
  const [candle] = await user.api.get<ChartCandle[]>(`/candles?symbol=${SYMBOL}&tf=30m&limit=1`);
  const condition = buildCondition({
    indicator: 'close',
    timeframe: '30m',
    comparator: 'gt',
    operand: { value: Number((Number(candle?.close) * 1.06).toPrecision(4)) },
  });
  const { id } = await createStrategy(user, {
    name: 'Breakout',
    symbol: SYMBOL,
    entryGroups: [{ conditions: [condition] }],
    exits: { conditions: [], stopLossPct: 5 },
  });
  return id;
}

async function goLive(page: Page, user: TestUser): Promise<string> {
  const strategyId = await createBreakoutStrategy(user);
  await signIn(page, user, `/live/${strategyId}`);
  await pressButton(page, 'Go live');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  return strategyId;
}

async function allowNotifications(page: Page, user: TestUser): Promise<void> {
  await signIn(page, user, '/settings');
  await pressButton(page, 'Allow');
  await waitForDeviceCount(user, 1);
}

function getAlertRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

test('an entry sends one push with price and direction, and stores one alert', async ({
  page,
  user,
}) => {
  const token = await prepareDevice(page);
  await goLive(page, user);
  await waitForDeviceCount(user, 1);
  await pressButton(page, 'Back');

  await closeCandle(ENTRY_MOVE);

  await expect(page.getByRole('button', { name: /^Notification: XRP long entry/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts, 1 unread' }).click();
  await expect(getAlertRow(page, 'XRP long entry')).toContainText('Push sent');
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
  expect(await listPushes(token)).toMatchObject([
    { title: 'XRP long entry', message: expect.stringMatching(/^Breakout: price \d/) },
  ]);
  expect(await listAlerts(user)).toMatchObject([{ kind: 'entry', channels: ['push'] }]);
});

test('hitting the stop-loss sends an exit alert with the round trip', async ({ page, user }) => {
  const token = await prepareDevice(page);
  await goLive(page, user);
  await waitForDeviceCount(user, 1);
  await closeCandle(ENTRY_MOVE);
  await expect(page.getByRole('group', { name: 'Position' })).toContainText('Stop-loss');

  await closeCandle(STOP_MOVE);

  await expect(page.getByRole('group', { name: /^Return: live -5.19%/ })).toBeVisible();
  await expect
    .poll(async () => (await listPushes(token)).map(({ message }) => message))
    .toEqual([expect.anything(), expect.stringContaining('Round trip -5.19%')]);
  await page.goto('/alerts');
  await expect(getAlertRow(page, 'XRP long exit · stop-loss')).toContainText('-5.19%');
});

test('with chat linked and push off, a trigger sends only a chat message', async ({
  page,
  user,
}) => {
  const token = await prepareDevice(page);
  await allowNotifications(page, user);
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await expect(page.getByText(/No alerts will arrive/)).toBeVisible();
  await pressButton(page, 'Link chat');
  const chatId = await sendLinkCode(await page.getByText(/^\w{4}-\w{4}$/).innerText());
  await expect(page.getByRole('button', { name: 'Unlink chat' })).toBeVisible();
  await user.api.post(`/strategies/${await createBreakoutStrategy(user)}/live`);
  await openTab(page, 'Alerts');

  await closeCandle(ENTRY_MOVE);

  await expect(getAlertRow(page, 'XRP long entry')).toContainText('Chat sent');
  expect(await listChatMessages(chatId)).toMatchObject([
    { text: expect.stringContaining('XRP long entry') },
  ]);
  expect(await listPushes(token)).toEqual([]);
});

test('tapping a push opens its strategy', async ({ page, user }) => {
  await prepareDevice(page);
  const strategyId = await goLive(page, user);
  await waitForDeviceCount(user, 1);
  await pressButton(page, 'Back');
  await closeCandle(ENTRY_MOVE);

  await page.getByRole('button', { name: /^Notification:/ }).click();

  await expect(page).toHaveURL(`/live/${strategyId}`);
  await expect(page.getByRole('heading', { name: 'Breakout' })).toBeVisible();
});

test('a denied permission suggests the chat channel', async ({ page, user }) => {
  await prepareDevice(page, { isGranted: false });

  await goLive(page, user);

  await expect(page.getByText(/blocked on this phone/).filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Link chat');
  await expect(page).toHaveURL('/settings');
});

test('a test alert reaches both channels and leaves no history', async ({ page, user }) => {
  await prepareDevice(page);
  const chatId = await linkChat(user);
  await signIn(page, user, '/settings');

  await pressButton(page, 'Send a test alert');

  await expect(page.getByText('Push sent · Chat sent')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Notification: Wickline test/ })).toBeVisible();
  expect(await listChatMessages(chatId)).toHaveLength(1);
  expect(await listAlerts(user)).toEqual([]);
});

test('a failed push is shown, and the chat message still goes out', async ({ page, user }) => {
  const token = await prepareDevice(page);
  await standIns.post('/control/push/behavior', { token, outcome: 'unregistered' });
  await linkChat(user);
  await goLive(page, user);
  await waitForDeviceCount(user, 1);
  await pressButton(page, 'Back');
  await openTab(page, 'Alerts');

  await closeCandle(ENTRY_MOVE);

  await expect(getAlertRow(page, 'XRP long entry')).toContainText('Push failed');
  await expect(getAlertRow(page, 'XRP long entry')).toContainText('Chat sent');
});

test('an alert outlives its strategy and leads to the chart', async ({ page, user }) => {
  const strategyId = await createBreakoutStrategy(user);
  await user.api.post(`/strategies/${strategyId}/live`);
  await closeCandle(ENTRY_MOVE);
  await signIn(page, user, '/alerts');
  await expect(getAlertRow(page, 'XRP long entry')).toBeVisible();

  await user.api.delete(`/strategies/${strategyId}`);

  await expect(getAlertRow(page, 'XRP long entry')).toContainText('Deleted');
  await getAlertRow(page, 'XRP long entry').click();
  await pressButton(page, 'Open XRP chart');
  await expect(page.getByTitle('XRP 30m chart')).toBeVisible();
});

test("after an offline sign-out, the device gets only the next user's pushes", async ({
  page,
  context,
  user,
}) => {
  const nextUser = await createUser();
  await allowNotifications(page, user);
  await context.setOffline(true);
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();

  await context.setOffline(false);

  await waitForDeviceCount(user, 0);
  await submitSignInForm(page, nextUser);
  await waitForDeviceCount(nextUser, 1);
});

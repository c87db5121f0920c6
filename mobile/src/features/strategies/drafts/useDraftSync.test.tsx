import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getUserStorageKey } from '@/session';
import { apiMock, buildErrorBody, renderWithProviders, setOnline } from '@/testing';
import { USER_ID } from '@/testing/accounts';

import { pickContent } from '../content';
import { StrategiesScreen } from '../StrategiesScreen';
import {
  buildStrategy,
  countStoredDrafts,
  mockStrategiesApi,
  storeDraft,
  STRATEGY_ID,
} from '../testing';
import { useDraftSync } from './useDraftSync';

const OTHER_USER_ID = '11111111-2222-4333-8444-555555555555';

function buildDraft(baseVersion: number | null) {
  return { id: STRATEGY_ID, baseVersion, content: pickContent(buildStrategy({ name: 'Mine' })) };
}

function SyncedScreen() {
  useDraftSync();
  return <StrategiesScreen />;
}

function waitForSync() {
  return waitFor(async () => expect(await countStoredDrafts()).toBe(0));
}

test('a draft is listed offline, and uploaded once on reconnecting', async () => {
  await storeDraft(buildDraft(null));
  const strategies = mockStrategiesApi();
  setOnline(false);
  renderWithProviders(<SyncedScreen />);
  await screen.findByText(/waiting to sync/);

  setOnline(true);
  setOnline(false);
  setOnline(true);

  await waitForSync();
  expect(strategies.get(STRATEGY_ID).name).toBe('Mine');
  expect(apiMock.history.post).toHaveLength(1);
});

test('a malformed record does not hide the other drafts', async () => {
  await AsyncStorage.setItem(getUserStorageKey(USER_ID, 'drafts.v1.truncated'), '{"id":');
  await storeDraft(buildDraft(null));
  mockStrategiesApi();

  renderWithProviders(<StrategiesScreen />);

  expect(await screen.findByText('Mine')).toBeOnTheScreen();
});

test('a new draft that the server already has in an older form updates it', async () => {
  await storeDraft(buildDraft(null));
  const strategies = mockStrategiesApi(buildStrategy({ name: 'First attempt' }));

  renderWithProviders(<SyncedScreen />);

  await waitForSync();
  expect([...strategies.values()]).toMatchObject([{ name: 'Mine', version: 2 }]);
});

test('an edit of a strategy that was deleted elsewhere recreates it', async () => {
  await storeDraft(buildDraft(3));
  apiMock.onPut(`/strategies/${STRATEGY_ID}`).reply(404, buildErrorBody({ code: 'not_found' }));
  const strategies = mockStrategiesApi();

  renderWithProviders(<SyncedScreen />);

  await waitForSync();
  expect(strategies.get(STRATEGY_ID).name).toBe('Mine');
});

test('a refused draft is kept with the reason', async () => {
  await storeDraft(buildDraft(1));
  const body = buildErrorBody({ code: 'version_conflict', message: 'Changed elsewhere.' });
  apiMock.onPut(`/strategies/${STRATEGY_ID}`).reply(409, body);
  mockStrategiesApi(buildStrategy({ version: 2 }));

  renderWithProviders(<SyncedScreen />);

  expect(await screen.findByText('Not synced. Changed elsewhere.')).toBeOnTheScreen();
  expect(await countStoredDrafts()).toBe(1);
});

test("another user's draft is neither listed nor uploaded", async () => {
  await storeDraft(buildDraft(null), OTHER_USER_ID);
  mockStrategiesApi();

  renderWithProviders(<SyncedScreen />);

  expect(await screen.findByText('No strategies yet')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import { apiMock, buildErrorBody, pressButton, renderScreen, setOnline } from '@/testing';

import { StrategiesScreen } from '../StrategiesScreen';
import { StrategyEditorScreen } from '../StrategyEditorScreen';
import { buildStrategy, countStoredDrafts, mockStrategiesApi, STRATEGY_ID } from '../testing';
import { openStrategy, renderEditor, saveStrategy, selectRadio, typeText } from './testing';

function refuseNextSave(status: number, code: string, message = 'Refused.') {
  apiMock.onPut(`/strategies/${STRATEGY_ID}`).replyOnce(status, buildErrorBody({ code, message }));
}

function listSentVersions() {
  return apiMock.history.put.map(({ data }) => JSON.parse(data).version);
}

async function saveOverNewerVersion() {
  refuseNextSave(409, 'version_conflict');
  const editor = await openStrategy();
  typeText('Name', 'Mine');
  editor.strategies.set(STRATEGY_ID, buildStrategy({ name: 'Theirs', version: 2 }));
  await pressButton('Save');
  await screen.findByText(/Another device saved “Theirs”/);
  return editor;
}

test('consecutive saves each build on the last version', async () => {
  const { getStored } = await openStrategy();
  typeText('Name', 'First');
  await saveStrategy();

  typeText('Name', 'Second');
  await pressButton('Save');

  await waitFor(() => expect(getStored().name).toBe('Second'));
  expect(listSentVersions()).toEqual([1, 2]);
});

test('Backtest saves the changes first', async () => {
  const { getStored } = await openStrategy();
  let testedDirection;
  apiMock.onPost('/backtests').reply(() => {
    testedDirection = getStored().direction;
    return [429, buildErrorBody({ message: 'Too many attempts.' })];
  });

  selectRadio('Short');
  await pressButton('Backtest');

  await screen.findByText('Too many attempts.');
  expect(testedDirection).toBe('short');
});

test('a refused save shows the reason and keeps the changes', async () => {
  refuseNextSave(422, 'invalid_input', 'symbol: ETHUSDT is not a known coin');
  await openStrategy();
  typeText('Name', 'Mine');

  await pressButton('Save');

  expect(await screen.findByText(/not a known coin/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
});

test('in a conflict, keeping mine saves over the newer version', async () => {
  const { getStored } = await saveOverNewerVersion();

  await pressButton('Keep mine');

  await screen.findByText('Saved.');
  expect([getStored().name, listSentVersions()]).toEqual(['Mine', [1, 2]]);
});

test('in a conflict, keeping the other loads it', async () => {
  const { getStored } = await saveOverNewerVersion();

  await pressButton('Keep the other');

  expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  expect(getStored().name).toBe('Theirs');
});

test('new rules of a live strategy are saved after a warned pause', async () => {
  refuseNextSave(409, 'strategy_live');
  const { getStored } = await openStrategy({ status: 'live', inPosition: true });
  selectRadio('Short');

  await pressButton('Save');
  expect(await screen.findByText(/ends without a result/)).toBeOnTheScreen();
  await pressButton('Pause and save');

  await screen.findByText('Saved.');
  expect(getStored()).toMatchObject({ status: 'paused', direction: 'short' });
});

test('offline, Save keeps a draft, and Backtest and Go live are disabled', async () => {
  await openStrategy();
  setOnline(false);
  typeText('Name', 'Mine');

  await pressButton('Save');

  await screen.findByText(/waiting to sync/);
  expect([await countStoredDrafts(), listSentVersions()]).toEqual([1, []]);
  expect(screen.getByRole('button', { name: 'Backtest' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
});

test.each([401, 503])('a save answered with %d is kept as a draft', async (status) => {
  refuseNextSave(status, 'refused');
  await openStrategy();
  typeText('Name', 'Mine');

  await pressButton('Save');

  await screen.findByText(/waiting to sync/);
  expect(await countStoredDrafts()).toBe(1);
});

test('leaving without changes asks nothing', async () => {
  const { getCurrentRoute } = await openStrategy();

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['Save and leave', 'Mine'],
  ['Discard changes', 'Dip buyer'],
])('leaving with changes offers "%s"', async (choice, expectedName) => {
  const { getCurrentRoute, getStored } = await openStrategy();
  typeText('Name', 'Mine');

  await pressButton('Back');
  await pressButton(choice);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(getStored().name).toBe(expectedName);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('unsaved changes are offered again after a restart', async () => {
  mockStrategiesApi();
  const firstRun = await renderEditor();
  typeText('Name', 'Half done');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  firstRun.unmount();

  const secondRun = renderScreen(StrategiesScreen);
  await pressButton('Continue');
  const { params } = secondRun.getCurrentRoute();
  secondRun.unmount();
  await renderEditor(params);

  expect(screen.getByDisplayValue('Half done')).toBeOnTheScreen();
});

test('a link to a deleted strategy says so', async () => {
  mockStrategiesApi();

  renderScreen(StrategyEditorScreen, { params: { strategyId: STRATEGY_ID } });

  expect(await screen.findByText('This strategy was deleted')).toBeOnTheScreen();
});

test('a covered editor with changes does not block a return to the tabs', async () => {
  const { getCurrentRoute } = await openStrategy();
  typeText('Name', 'Changed');
  await act(async () => navigationRef.navigate('Paywall'));

  await act(async () => navigationRef.navigate('Tabs', undefined, { pop: true }));

  expect(getCurrentRoute().name).toBe('Tabs');
});

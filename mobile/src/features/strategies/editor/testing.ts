import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { pressButton, renderScreen } from '@/testing';

import { StrategyEditorScreen } from '../StrategyEditorScreen';
import { buildStrategy, mockStrategiesApi, STRATEGY_ID } from '../testing';

export async function renderEditor(params?: object) {
  const result = renderScreen(StrategyEditorScreen, { params });
  await screen.findByLabelText('Name');
  return result;
}

/** Opens a stored strategy. `getStored` returns what the mock server holds for it. */
export async function openStrategy(overrides: Partial<StrategyResponse> = {}) {
  const strategies = mockStrategiesApi(buildStrategy(overrides));
  const result = await renderEditor({ strategyId: STRATEGY_ID });
  return { ...result, strategies, getStored: () => strategies.get(STRATEGY_ID) };
}

export function selectRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressEntryButton(name: string) {
  const buttons = within(screen.getByLabelText('Entry conditions')).getAllByRole('button', {
    name,
  });
  fireEvent.press(buttons.at(-1));
}

export async function confirmCondition() {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Condition')).not.toBeOnTheScreen());
}

export async function saveStrategy() {
  await pressButton('Save');
  await screen.findByText('Saved.');
}

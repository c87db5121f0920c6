import { fireEvent, screen } from '@testing-library/react-native';

import { zIndicator } from '@/api/generated/zod.gen';
import { buildCoin } from '@/features/market/testing';
import { apiMock, pressButton } from '@/testing';

import { buildCondition, mockStrategiesApi } from '../testing';
import {
  confirmCondition,
  openStrategy,
  pressEntryButton,
  renderEditor,
  saveStrategy,
  selectRadio,
  typeText,
} from './testing';

function mockSnapshots(...overrides: object[]) {
  const emptyValues = Object.fromEntries(zIndicator.options.map((indicator) => [indicator, null]));
  const base = { ...emptyValues, symbol: 'ETHUSDT', time: 0, label: 'neutral' };
  const snapshots = overrides.map((values) => ({ ...base, close: 100, volume: 5, ...values }));
  apiMock.onGet('/coins/ETHUSDT').reply(200, { coin: buildCoin(), snapshots });
}

async function editCondition(indicatorName?: string) {
  await pressButton(/^Edit 1h RSI/);
  if (!indicatorName) return;
  await pressButton('Indicator: RSI');
  selectRadio(indicatorName);
}

describe('numbers as people type them', () => {
  test('a decimal comma is saved as a decimal, and an empty exit as null', async () => {
    const { getStored } = await openStrategy();
    await pressButton(/^Exit when/);

    typeText('Stop-loss', '2,5');
    typeText('Take-profit', '');
    await saveStrategy();

    expect(getStored().exits).toMatchObject({ stopLossPct: 2.5, takeProfitPct: null });
  });

  test('a negative MACD value needs no minus key', async () => {
    const { getStored } = await openStrategy();
    await editCondition('MACD');

    fireEvent.changeText(screen.getByPlaceholderText('Number'), '0,0004');
    await pressButton('Switch between plus and minus');
    expect(screen.getByDisplayValue('-0,0004')).toBeOnTheScreen();
    await confirmCondition();
    await saveStrategy();

    expect(getStored().entryGroups[0].conditions[0].operand).toEqual({ value: -0.0004 });
  });

  test.each([
    ['Stop-loss', '1,2,3', 'Enter a number from 0.1 to 99.'],
    ['Take-profit', '1001', 'Enter a number from 0.1 to 1000.'],
    ['Trailing stop', '0', 'Enter a number from 0.1 to 99.'],
    ['Time limit', '2,5', 'Enter a whole number from 1 to 5000.'],
  ])('%s of %s is an error once the field is left', async (label, text, message) => {
    await openStrategy();
    await pressButton(/^Exit when/);

    typeText(label, text);
    expect(screen.queryByText(message)).toBeNull();
    fireEvent(screen.getByLabelText(label), 'blur');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('an invalid value keeps the condition sheet open', async () => {
    await openStrategy();
    await editCondition();

    fireEvent.changeText(screen.getByPlaceholderText('Number'), '1,2,3');
    await pressButton('Done');

    expect(await screen.findByText(/^Enter one number/)).toBeOnTheScreen();
  });

  test('a comma that looks like a thousands separator is pointed out', async () => {
    await openStrategy();
    await editCondition();

    fireEvent.changeText(screen.getByPlaceholderText('Number'), '65,000');

    expect(await screen.findByText(/^This reads as 65\./)).toBeOnTheScreen();
  });
});

describe('the condition sheet', () => {
  test('shows the current value on the selected timeframe', async () => {
    mockSnapshots({ timeframe: '1h', rsi: 64.1 }, { timeframe: '4h', rsi: 38.2 });
    await openStrategy();
    await editCondition();
    expect(await screen.findByText('now 64.1')).toBeOnTheScreen();

    selectRadio('4h');

    expect(await screen.findByText('now 38.2')).toBeOnTheScreen();
  });

  test('says why an indicator has no value', async () => {
    mockSnapshots({ timeframe: '1h', rsi: 50, ema200: null });
    await openStrategy();

    await editCondition('EMA 200');

    expect(await screen.findByText(/^EMA 200 has no value here yet/)).toBeOnTheScreen();
  });

  test('offers only comparable indicators', async () => {
    await openStrategy();
    await editCondition();

    selectRadio('Indicator');
    await pressButton(/^Second indicator/);

    expect(screen.getByRole('radio', { name: 'ADX' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'EMA 50' })).toBeNull();
  });

  test('accepts an indicator after an invalid value was refused', async () => {
    await openStrategy();
    await editCondition();
    fireEvent.changeText(screen.getByPlaceholderText('Number'), '');
    await pressButton('Done');
    await screen.findByText(/^Enter one number/);

    selectRadio('Indicator');
    await confirmCondition();

    expect(screen.getByText(/RSI crosses above Stoch RSI %K; exit/)).toBeOnTheScreen();
  });

  test('opens the Paywall from the locked 30m', async () => {
    const { getCurrentRoute } = await openStrategy();
    await editCondition();

    selectRadio('30m, locked');

    expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'timeframe' } });
  });
});

describe('groups', () => {
  test('a condition joins its group, and an alternative starts another', async () => {
    const { getStored } = await openStrategy();

    pressEntryButton('Add condition');
    await confirmCondition();
    pressEntryButton('Add alternative');
    await confirmCondition();
    await saveStrategy();

    expect(getStored().entryGroups.map((group) => group.conditions.length)).toEqual([2, 1]);
  });

  test('removing the last condition of a group removes the group', async () => {
    const remainingGroup = { conditions: [buildCondition({ indicator: 'adx' })] };
    const { getStored } = await openStrategy({
      entryGroups: [{ conditions: [buildCondition()] }, remainingGroup],
    });

    await pressButton(/^Remove 1h RSI/);
    await saveStrategy();

    expect(getStored().entryGroups).toEqual([remainingGroup]);
  });

  test('nothing can be added to five groups of five', async () => {
    await openStrategy({
      entryGroups: Array(5).fill({ conditions: Array(5).fill(buildCondition()) }),
    });

    expect(screen.queryByText(/^Add (condition|alternative)$/)).toBeNull();
  });
});

describe('validation', () => {
  test('an empty form names what is missing, and saves once that is filled in', async () => {
    const strategies = mockStrategiesApi();
    await renderEditor();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('Give the strategy a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one entry condition.')).toBeOnTheScreen();
    typeText('Name', ' Mine ');
    pressEntryButton('Add condition');
    await confirmCondition();
    await saveStrategy();

    expect([...strategies.values()]).toMatchObject([{ name: 'Mine', symbol: 'BTCUSDT' }]);
  });

  test('a missing exit opens its closed section, and any exit resolves it', async () => {
    const { getStored } = await openStrategy();
    await pressButton(/^Exit when/);
    typeText('Take-profit', '');
    typeText('Stop-loss', '');
    await pressButton(/^Exit when/);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('Set at least one way to exit.')).toBeOnTheScreen();
    typeText('Time limit', '48');
    expect(screen.queryByText('Set at least one way to exit.')).toBeNull();
    expect(screen.getByText('48 bars = 2 days')).toBeOnTheScreen();
    await saveStrategy();

    expect(getStored().exits.maxBars).toBe(48);
  });

  test('a refused save names the section with the error, which may be off screen', async () => {
    await openStrategy();
    await pressButton(/^Exit when/);
    typeText('Stop-loss', '100');

    await pressButton('Save');

    expect(await screen.findByText('Check the exits first.')).toBeOnTheScreen();
  });

  test('a 30m condition below Platinum is marked until it is changed', async () => {
    const entryGroups = [{ conditions: [buildCondition({ timeframe: '30m' })] }];
    const { getStored } = await openStrategy({ entryGroups, isAllowedOnPlan: false });
    expect(screen.getByText(/30m needs Platinum/)).toBeOnTheScreen();
    await pressButton('Backtest');
    await screen.findByText('Change or remove the 30m conditions.');

    await pressButton(/^Edit 30m RSI/);
    selectRadio('1h');
    await confirmCondition();
    await saveStrategy();

    expect(getStored().entryGroups[0].conditions[0].timeframe).toBe('1h');
  });
});

test('market filters are saved', async () => {
  const { getStored } = await openStrategy();
  await pressButton(/^Market filters/);

  fireEvent(screen.getByLabelText('Breadth agrees'), 'valueChange', true);
  fireEvent(screen.getByLabelText('Sentiment'), 'valueChange', true);
  selectRadio('Greed');
  await saveStrategy();

  expect(getStored().filters).toEqual({ btcAgree: false, sentiment: 'greed', breadth: true });
});

test('a coin from its chart is prefilled', async () => {
  mockStrategiesApi();

  await renderEditor({ symbol: 'SOLUSDT' });

  expect(screen.getByRole('button', { name: 'Coin: SOL' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('SOL strategy')).toBeOnTheScreen();
});

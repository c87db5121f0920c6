import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderWithProviders } from '@/testing';

import { CandlestickChart } from './CandlestickChart';

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        postMessage: (json) => mockPostMessage(JSON.parse(json)),
      }));
      return createElement(View, props);
    },
  };
});

const LABEL = 'ETH 1h chart';
const CANDLES = [{ openTime: 0, open: '1', high: '4', low: '0.5', close: '2', volume: '3' }];

function renderChart(props = {}) {
  return renderWithProviders(<CandlestickChart label={LABEL} candles={CANDLES} {...props} />);
}

function getWebViewProps() {
  return screen.getByLabelText(LABEL).props;
}

function sendFromPage(message) {
  act(() => getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

function listPostedTypes() {
  return mockPostMessage.mock.calls.map(([message]) => message.type);
}

beforeEach(() => mockPostMessage.mockClear());

test('posts nothing before the page is ready', () => {
  renderChart();

  expect(listPostedTypes()).toEqual([]);
});

test('posts the configuration and then the candles once the page is ready', () => {
  renderChart({ overlays: ['vwap'] });

  sendFromPage({ type: 'ready' });

  expect(mockPostMessage.mock.calls).toEqual([
    [{ type: 'configure', configuration: expect.objectContaining({ overlays: ['vwap'] }) }],
    [{ type: 'setCandles', candles: CANDLES }],
  ]);
});

test('posts new candles without configuring the chart again', () => {
  renderChart();
  sendFromPage({ type: 'ready' });
  mockPostMessage.mockClear();

  screen.rerender(<CandlestickChart label={LABEL} candles={[...CANDLES]} />);

  expect(listPostedTypes()).toEqual(['setCandles']);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'replaces the WebView and restores the chart after %s',
  (eventName) => {
    renderChart();
    sendFromPage({ type: 'ready' });
    const terminatedWebView = screen.getByLabelText(LABEL);
    mockPostMessage.mockClear();

    act(() => getWebViewProps()[eventName]());
    sendFromPage({ type: 'ready' });

    expect(screen.getByLabelText(LABEL) === terminatedWebView).toBe(false);
    expect(listPostedTypes()).toEqual(['configure', 'setCandles']);
  },
);

test('asks for older candles when the page reaches the start', () => {
  const onReachStart = jest.fn();
  renderChart({ onReachStart });

  sendFromPage({ type: 'startReached' });

  expect(onReachStart).toHaveBeenCalledTimes(1);
});

test('holds the touch only while the page handles a gesture', () => {
  renderChart();

  sendFromPage({ type: 'gestureChanged', isActive: true });
  expect(getWebViewProps().nestedScrollEnabled).toBe(true);

  sendFromPage({ type: 'gestureChanged', isActive: false });
  expect(getWebViewProps().nestedScrollEnabled).toBe(false);
});

test('keeps the identity of dataDetectorTypes, whose change the iOS WebView warns about', () => {
  renderChart();
  const { dataDetectorTypes } = getWebViewProps();

  sendFromPage({ type: 'ready' });

  expect(getWebViewProps().dataDetectorTypes).toBe(dataDetectorTypes);
});

test('loads no address but its own page', () => {
  renderChart();
  const { onShouldStartLoadWithRequest } = getWebViewProps();

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test('opens the attribution link outside the app', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderChart();

  fireEvent.press(screen.getByRole('link', { name: /TradingView/ }));

  expect(openUrl).toHaveBeenCalledWith('https://www.tradingview.com/');
});

import type { HostMessage, PageMessage } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (data: string) => void };
  }
}

export function postToHost(message: PageMessage): void {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, '*');
}

export function listenToHost(handleMessage: (message: HostMessage) => void): void {
  // Android dispatches on `document` without bubbling, so `window` sees it only while capturing.
  window.addEventListener('message', (event) => handleMessage(JSON.parse(event.data)), {
    capture: true,
  });
}

/** Tells the host while the chart handles a touch, which it marks by preventing the default. */
export function reportGestures(): void {
  let isActive = false;

  function setActive(nextIsActive: boolean): void {
    if (nextIsActive === isActive) return;
    isActive = nextIsActive;
    postToHost({ type: 'gestureChanged', isActive });
  }

  window.addEventListener('touchstart', (event) => setActive(event.touches.length > 1));
  window.addEventListener('touchmove', (event) => setActive(isActive || event.defaultPrevented));
  window.addEventListener('touchend', (event) => setActive(isActive && event.touches.length > 0));
  window.addEventListener('touchcancel', () => setActive(false));
}

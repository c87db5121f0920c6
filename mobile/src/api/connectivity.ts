import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { httpClient } from './httpClient';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

let isProbing = false;

/** Sets the online state from one cheap request, so that a single failing route cannot. */
export async function probeServer(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  const isReachable = await httpClient
    .get('/features', { timeout: PROBE_TIMEOUT_MS, validateStatus: (status) => status < 500 })
    .then(
      () => true,
      () => false,
    );
  isProbing = false;
  onlineManager.setOnline(isReachable);
}

/** Feeds react-query the phone's network and foreground state. Returns a function that stops it. */
export function monitorConnectivity(): () => void {
  // NetInfo's own reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
  });
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}

/** False when the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

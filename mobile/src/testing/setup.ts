import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { hideToast } from '@/components/Toast';
import { useSessionStore } from '@/session/sessionStore';
import { deleteToken } from '@/session/tokenStorage';

import { apiMock } from './apiMock';

configure({ asyncUtilTimeout: 10_000 });

// react-query notifies from a timer, outside the act() scope of the test that caused the update.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  apiMock.reset();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  hideToast();
  await deleteToken();
  await AsyncStorage.clear();
});

// The automatic cleanup first yields to the event loop, where a list's timers update it outside act().
afterEach(cleanupAsync);

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { ACCOUNT_QUERY_KEY } from '@/session/account';
import { useSession } from '@/session/sessionStore';

import { probeServer, useIsForeground, useIsOnline } from './connectivity';
import { dispatchServerEvent } from './serverEvents';
import { openSocket } from './socket';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

const useSocketStore = create(() => ({ isConnected: false }));

export function useIsSocketConnected(): boolean {
  return useSocketStore((state) => state.isConnected);
}

/** Holds the app's one socket open while it is online and in the foreground. */
export function useSocketConnection(): void {
  const queryClient = useQueryClient();
  const { accessToken } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const closeSocket = openSocket(accessToken, {
      onEvent: dispatchServerEvent,
      onReady() {
        useSocketStore.setState({ isConnected: true });
        // Events between a fetch and this moment were not delivered, on the first connection too.
        void queryClient.invalidateQueries();
      },
      onClose(code) {
        useSocketStore.setState({ isConnected: false });
        // If the token was revoked, this refetch gets the 401 that ends the session.
        if (code === POLICY_VIOLATION_CLOSE_CODE) {
          void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        } else {
          void probeServer();
        }
      },
    });
    return () => {
      closeSocket();
      useSocketStore.setState({ isConnected: false });
    };
  }, [accessToken, isForeground, isOnline, queryClient]);
}

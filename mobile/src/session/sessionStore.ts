import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { createContext, useContext } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import type { Plan } from '@/api/generated/types.gen';
import { zPlan } from '@/api/generated/zod.gen';

import { deleteToken, readToken, subscribeToTokenChanges, writeToken } from './tokenStorage';
import { getQueryCacheKey, getUserStorageKey } from './userStorage';

export interface Session {
  accessToken: string;
  userId: string;
  /** The plan when the token was issued. `usePlan` returns the current one. */
  plan: Plan;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  session: Session | null;
  hasAcceptedDisclaimer: boolean;
  endReason: SessionEndReason | null;
}

const zClaims = z.object({ sub: z.string(), plan: zPlan, exp: z.number() });

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasAcceptedDisclaimer: false,
  endReason: null,
}));

/** Signed-in screens read the session from a context, so that none renders with it cleared. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext with a session.');
  return session;
}

function getDisclaimerKey(userId: string): string {
  return getUserStorageKey(userId, 'disclaimerAccepted');
}

async function activateSession(accessToken: string): Promise<void> {
  const { sub: userId, plan } = zClaims.parse(jwtDecode(accessToken));
  const hasAcceptedDisclaimer = (await AsyncStorage.getItem(getDisclaimerKey(userId))) !== null;
  useSessionStore.setState({
    session: { accessToken, userId, plan },
    hasAcceptedDisclaimer,
    endReason: null,
  });
}

export async function startSession(accessToken: string): Promise<void> {
  await writeToken(accessToken);
  await activateSession(accessToken);
}

export async function restoreSession(): Promise<void> {
  const accessToken = await readToken();
  if (!accessToken) return;
  const { exp, sub } = zClaims.parse(jwtDecode(accessToken));
  if (exp * 1000 > Date.now()) return activateSession(accessToken);
  useSessionStore.setState({ endReason: 'expired' });
  await eraseSessionData(sub);
}

/** Follows a sign-in or sign-out in another browser tab. Returns a function that stops it. */
export function monitorStoredToken(): () => void {
  return subscribeToTokenChanges(async () => {
    const accessToken = await readToken();
    if (accessToken) await activateSession(accessToken);
    else useSessionStore.setState(useSessionStore.getInitialState());
  });
}

/** Removes the token and the cached server data. The user's drafts stay on the device. */
export async function endSession(endReason: SessionEndReason): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, hasAcceptedDisclaimer: false, endReason });
  await eraseSessionData(session.userId);
}

async function eraseSessionData(userId: string): Promise<void> {
  await Promise.all([deleteToken(), AsyncStorage.removeItem(getQueryCacheKey(userId))]);
}

export async function recordDisclaimerAcceptance(userId: string): Promise<void> {
  useSessionStore.setState({ hasAcceptedDisclaimer: true });
  await AsyncStorage.setItem(getDisclaimerKey(userId), 'true');
}

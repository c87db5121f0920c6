import { useMutation, useQueryClient } from '@tanstack/react-query';

import { requestData, sendRequest } from '@/api';
import type {
  LoginRequest,
  PasswordResetRequest,
  SocialLoginRequest,
} from '@/api/generated/types.gen';
import { zAccessToken, zAccount } from '@/api/generated/zod.gen';
import { ACCOUNT_QUERY_KEY, startSession } from '@/session';

export type SignInMode = 'login' | 'register';

export async function signInWith(
  url: string,
  data: LoginRequest | PasswordResetRequest | SocialLoginRequest,
): Promise<void> {
  const { accessToken } = await requestData(zAccessToken, { method: 'post', url, data });
  await startSession(accessToken);
}

export function usePasswordSignIn(mode: SignInMode) {
  return useMutation({
    mutationFn: (credentials: LoginRequest) => signInWith(`/auth/${mode}`, credentials),
  });
}

export function useRequestResetCode() {
  return useMutation({
    mutationFn: (email: string) =>
      sendRequest({ method: 'post', url: '/auth/password-reset/code', data: { email } }),
  });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: (request: PasswordResetRequest) => signInWith('/auth/password-reset', request),
  });
}

export function useAcceptDisclaimer() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestData(zAccount, { method: 'put', url: '/me/disclaimer' }),
    async onSuccess(account) {
      // A fetch that started before the acceptance would overwrite it.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

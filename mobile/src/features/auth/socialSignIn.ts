import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { requestData } from '@/api';
import type { SocialLoginProvider } from '@/api/generated/types.gen';
import { zSocialNonce } from '@/api/generated/zod.gen';

import { signInWith } from './queries';

// On the web the provider redirects its popup to this app, which hands the result back here.
maybeCompleteAuthSession();

/** Runs the OpenID Connect code flow with PKCE. Does nothing if the user closes the browser. */
export async function signInWithProvider({ issuer, clientId }: SocialLoginProvider): Promise<void> {
  const [discovery, { nonce }] = await Promise.all([
    fetchDiscoveryAsync(issuer),
    requestData(zSocialNonce, { method: 'post', url: '/auth/social/nonce' }),
  ]);
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error ?? new Error('Authorization failed.');
  if (result.type !== 'success') return;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error(`The token response of ${issuer} has no id_token.`);
  await signInWith('/auth/social', { idToken });
}

import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api';
import { Banner, Button, Divider } from '@/components';
import { useServerFeatures } from '@/session';

import { signInWithProvider } from './socialSignIn';

export function SocialSignInButton() {
  const provider = useServerFeatures().data?.socialLogin;
  const { mutate, error, isPending } = useMutation({ mutationFn: signInWithProvider });
  if (!provider) return null;
  const providerMessage = `Signing in with ${provider.name} didn't finish. Try again, or use your email.`;
  return (
    <>
      <Divider label="or" />
      {error && (
        <Banner
          tone="negative"
          message={error instanceof ApiError ? error.message : providerMessage}
        />
      )}
      <Button
        variant="secondary"
        label={`Continue with ${provider.name}`}
        isLoading={isPending}
        onPress={() => mutate(provider)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useForm } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { getFieldError } from '@/api';
import { Button, SegmentedControl } from '@/components';
import { useServerFeatures } from '@/session';
import { spacing } from '@/theme';

import { EmailField, FormError, PasswordField } from './fields';
import { usePasswordSignIn, type SignInMode } from './queries';
import { validateEmail, validateNewPassword, validatePassword } from './validation';

const MODE_OPTIONS = [
  { value: 'login', label: 'Sign in' },
  { value: 'register', label: 'Create account' },
] as const;

export function CredentialsForm() {
  const navigation = useNavigation();
  const [mode, setMode] = useState<SignInMode>('login');
  const isRegistering = mode === 'register';
  const canResetPassword = useServerFeatures().data?.passwordReset;
  const signIn = usePasswordSignIn(mode);
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    defaultValues: { email: '', password: '' },
    canSubmitWhenInvalid: true,
    listeners: { onChange: () => signIn.reset() },
    onSubmit: ({ value }) => signIn.mutate({ ...value, email: value.email.trim() }),
  });

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    signIn.reset();
    form.reset(form.state.values, { keepDefaultValues: true });
  }

  return (
    <>
      <SegmentedControl label="Account" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      <form.Field name="email" validators={{ onSubmit: validateEmail }}>
        {({ state, handleChange }) => (
          <EmailField
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0] ?? getFieldError(signIn.error, 'email')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field
        name="password"
        validators={{ onSubmit: isRegistering ? validateNewPassword : validatePassword }}
      >
        {({ state, handleChange }) => (
          <PasswordField
            ref={passwordInput}
            label="Password"
            isNew={isRegistering}
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0] ?? getFieldError(signIn.error, 'password')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {canResetPassword && !isRegistering && (
        <View style={styles.resetLink}>
          <Button
            variant="link"
            label="Forgot password?"
            onPress={() => navigation.navigate('PasswordReset')}
          />
        </View>
      )}
      <FormError error={signIn.error} fieldNames={['email', 'password']} />
      <Button
        label={isRegistering ? 'Create account' : 'Sign in'}
        isLoading={signIn.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: 'flex-end', marginVertical: -spacing.sm },
});

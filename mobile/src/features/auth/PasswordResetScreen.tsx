import { useForm } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getFieldError } from '@/api';
import { Button, Row, Screen, showToast, StackHeader, Text, TextField } from '@/components';

import { EmailField, FormError, PasswordField } from './fields';
import { useRequestResetCode, useResetPassword } from './queries';
import { validateEmail, validateNewPassword, validateResetCode } from './validation';

export function PasswordResetScreen() {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Screen header={<StackHeader title="Reset password" />}>
      {email === null ? (
        <EmailStep onCodeSent={setEmail} />
      ) : (
        <NewPasswordStep email={email} onChangeEmail={() => setEmail(null)} />
      )}
    </Screen>
  );
}

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const requestCode = useRequestResetCode();
  const form = useForm({
    defaultValues: { email: '' },
    onSubmit({ value }) {
      const email = value.email.trim();
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });
  return (
    <>
      <Text variant="bodyLarge" color="textSecondary">
        Enter your email, and we&apos;ll send you a code to choose a new password.
      </Text>
      <form.Field name="email" validators={{ onSubmit: validateEmail }}>
        {({ state, handleChange }) => (
          <EmailField
            autoFocus
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0] ?? getFieldError(requestCode.error, 'email')}
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <FormError error={requestCode.error} fieldNames={['email']} />
      <Button label="Send code" isLoading={requestCode.isPending} onPress={form.handleSubmit} />
    </>
  );
}

function NewPasswordStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    defaultValues: { code: '', password: '' },
    canSubmitWhenInvalid: true,
    listeners: { onChange: () => resetPassword.reset() },
    onSubmit: ({ value }) => resetPassword.mutate({ ...value, email }),
  });
  return (
    <>
      <Text variant="bodyLarge" color="textSecondary">
        If {email} has an account with a password, a code is on its way. Changing the password signs
        you out on other devices and unlinks your chat.
      </Text>
      <form.Field name="code" validators={{ onSubmit: validateResetCode }}>
        {({ state, handleChange }) => (
          <TextField
            label="Code"
            placeholder="XXXX-XXXX"
            isNumeric
            keyboardType="default"
            autoFocus
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0] ?? getFieldError(resetPassword.error, 'code')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password" validators={{ onSubmit: validateNewPassword }}>
        {({ state, handleChange }) => (
          <PasswordField
            ref={passwordInput}
            label="New password"
            isNew
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0] ?? getFieldError(resetPassword.error, 'password')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <FormError
        error={resetPassword.error ?? requestCode.error}
        fieldNames={['code', 'password']}
      />
      <Button
        label="Change password"
        isLoading={resetPassword.isPending}
        onPress={form.handleSubmit}
      />
      <Row wrap justify="space-between">
        <Button
          variant="link"
          label="Send a new code"
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate(email, { onSuccess: () => showToast('New code sent') })}
        />
        <Button variant="link" label="Use another email" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

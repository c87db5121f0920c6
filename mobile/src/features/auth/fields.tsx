import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { ApiError, getErrorMessage } from '@/api';
import { Banner, IconButton, TextField, type TextFieldProps } from '@/components';

import { PASSWORD_HINT } from './validation';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={isNew ? PASSWORD_HINT : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** Shows a failed submission, unless the error is already shown beside one of `fieldNames`. */
export function FormError({ error, fieldNames }: { error: Error | null; fieldNames: string[] }) {
  const isShownAtField =
    error instanceof ApiError && error.fields.some(({ field }) => fieldNames.includes(field));
  if (!error || isShownAtField) return null;
  return <Banner tone="negative" message={getErrorMessage(error)} />;
}

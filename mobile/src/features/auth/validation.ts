import { zRegistrationRequest } from '@/api/generated/zod.gen';

const { minLength, maxLength } = zRegistrationRequest.shape.password;

export const PASSWORD_HINT = `At least ${minLength} characters.`;

interface FieldInput {
  value: string;
}

/** Checks the outline only: the server decides, and it accepts international addresses. */
export function validateEmail({ value }: FieldInput): string | undefined {
  if (value.trim() === '') return 'Enter your email.';
  return /^\S+@\S+\.\S+$/.test(value.trim()) ? undefined : 'Enter an email like name@example.com.';
}

export function validatePassword({ value }: FieldInput): string | undefined {
  return value === '' ? 'Enter your password.' : undefined;
}

export function validateNewPassword({ value }: FieldInput): string | undefined {
  // The server counts code points, where `value.length` counts an emoji twice.
  const length = [...value].length;
  if (length < (minLength ?? 0)) return `Use at least ${minLength} characters.`;
  return length > (maxLength ?? Infinity) ? `Use at most ${maxLength} characters.` : undefined;
}

export function validateResetCode({ value }: FieldInput): string | undefined {
  return value.trim() === '' ? 'Enter the code from the email.' : undefined;
}

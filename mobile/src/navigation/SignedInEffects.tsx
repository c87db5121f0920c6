import { useSocketConnection } from '@/api/useSocketConnection';
import { useAccountSync } from '@/session';

/** Runs the hooks that must stay active on every signed-in screen. */
export function SignedInEffects() {
  useSocketConnection();
  useAccountSync();
  return null;
}

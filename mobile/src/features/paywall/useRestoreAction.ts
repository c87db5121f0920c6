import { ApiError } from '@/api';
import { showToast } from '@/components';
import type { Billing } from '@/services/billing';
import { PLAN_NAMES } from '@/session';

import { useRestore } from './queries';

const STORE_ERROR_MESSAGE = "Couldn't reach the store. Your plan is unchanged. Try again later.";

/** Restores purchases and reports the result in a toast. */
export function useRestoreAction(
  billing: Billing,
  onRestored?: () => void,
): { restore: () => void; isRestoring: boolean } {
  const { mutate, isPending } = useRestore(billing);

  function restore(): void {
    mutate(undefined, {
      onSuccess({ plan, planSource }) {
        if (planSource !== 'store') return showToast('No purchases to restore');
        showToast(`${PLAN_NAMES[plan]} plan restored`, 'positive');
        onRestored?.();
      },
      onError(error) {
        showToast(error instanceof ApiError ? error.message : STORE_ERROR_MESSAGE, 'negative');
      },
    });
  }

  return { restore, isRestoring: isPending };
}

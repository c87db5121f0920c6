import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError, useIsOnline } from '@/api';
import { showToast } from '@/components';
import { useSession, useSessionStore } from '@/session';

import { cacheStrategy } from '../queries';
import { DRAFT_MUTATION_SCOPE, isDeferrable, uploadDraft, useDrafts, type Draft } from './drafts';

const RETRY_INTERVAL_MS = 30_000;

/** Uploads the drafts on this device whenever the server is reachable. */
export function useDraftSync(): void {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { records: drafts, store } = useDrafts();
  const hasPendingDrafts = drafts.some((draft) => !draft.rejection);

  async function syncDraft(draft: Draft): Promise<void> {
    try {
      cacheStrategy(queryClient, await uploadDraft(draft));
      await store.remove(draft.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (isDeferrable(error)) return;
      await store.put({ ...draft, rejection: { code: error.code, message: error.message } });
      showToast(`“${draft.content.name}” couldn't sync. Open it to fix that.`, 'warning');
    }
  }

  const { mutate: syncDrafts } = useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    async mutationFn() {
      for (const draft of await store.load()) {
        // Requests carry the current token, which after a sign-out may be another user's.
        if (useSessionStore.getState().session?.userId !== userId) return;
        if (!draft.rejection) await syncDraft(draft);
      }
    },
  });

  useEffect(() => {
    if (!isOnline || !hasPendingDrafts) return;
    syncDrafts();
    const timer = setInterval(() => syncDrafts(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasPendingDrafts, syncDrafts]);
}

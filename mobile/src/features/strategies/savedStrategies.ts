import { useMemo } from 'react';

import type { StrategyResponse } from '@/api/generated/types.gen';

import { pickContent, type StrategyContent } from './content';
import { useDrafts, type Draft } from './drafts/drafts';
import { useStrategies } from './queries';

/** A strategy as the user last saved it: on the server, in a draft on this device, or both. */
export interface SavedStrategy {
  id: string;
  content: StrategyContent;
  baseVersion: number | null;
  remote?: StrategyResponse;
  draft?: Draft;
}

function fromRemote(remote: StrategyResponse): SavedStrategy {
  return { id: remote.id, content: pickContent(remote), baseVersion: remote.version, remote };
}

function fromDraft(draft: Draft, remote?: StrategyResponse): SavedStrategy {
  return { id: draft.id, content: draft.content, baseVersion: draft.baseVersion, remote, draft };
}

function mergeDrafts(strategies: StrategyResponse[], drafts: Draft[]): SavedStrategy[] {
  const newDrafts = drafts.filter((draft) => !strategies.some(({ id }) => id === draft.id));
  return [
    ...newDrafts.map((draft) => fromDraft(draft)),
    ...strategies.map((remote) => {
      const draft = drafts.find(({ id }) => id === remote.id);
      return draft ? fromDraft(draft, remote) : fromRemote(remote);
    }),
  ];
}

export function useSavedStrategies() {
  const query = useStrategies();
  const { records: drafts, isPending: isLoadingDrafts } = useDrafts();
  const strategies = useMemo(() => mergeDrafts(query.data ?? [], drafts), [query.data, drafts]);
  return { strategies, query, isLoadingDrafts };
}

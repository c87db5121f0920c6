import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { ConfirmDialog, playHaptic, showRequestError, showToast } from '@/components';
import { describeRules } from '@/features/rules';
import { formatRelativeTime } from '@/formatting';

import { useDrafts } from '../drafts/drafts';
import { useSaveStrategy, useStatusMutation } from '../mutations';
import type { SavedStrategy } from '../savedStrategies';
import { hasUnfinishedTrade, POSITION_WARNING } from '../status';
import { toContent } from './formValues';
import { createBaseline, type EditorState } from './useStrategyForm';

/** Receives null when the save was kept as a draft on this device. */
export type SaveCallback = (strategy: StrategyResponse | null) => void;

interface Prompt {
  kind: 'conflict' | 'pause';
  baseVersion: number | null;
  onSaved: SaveCallback;
}

export function showSaveToast(strategy: StrategyResponse | null): void {
  if (strategy) showToast('Saved.', 'positive');
  else showToast('Saved on this device. It syncs when you are back online.');
}

function getFirstInvalidSection(form: EditorState['form']): string {
  const errors = form.state.errorMap.onChange;
  if (errors?.name) return 'the name';
  return errors?.entryGroups ? 'the entry conditions' : 'the exits';
}

/** Saves the form, asking first when the server has a newer version or the strategy is live. */
export function useEditorSave(editor: EditorState, saved: SavedStrategy | undefined) {
  const { id, form, baseline, isDirty } = editor;
  const remote = saved?.remote;
  const drafts = useDrafts();
  const saveMutation = useSaveStrategy();
  const pauseMutation = useStatusMutation('pause');
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function uploadForm(baseVersion: number | null, onSaved: SaveCallback): void {
    const { values } = form.state;
    setPrompt(null);
    saveMutation.mutate(
      { id, baseVersion, content: toContent(values) },
      {
        onSuccess(strategy) {
          editor.setBaseline({ values, version: strategy?.version ?? baseVersion });
          void editor.removeUnsavedEdit();
          onSaved(strategy);
        },
        onError(error) {
          if (hasErrorCode(error, 'version_conflict')) {
            setPrompt({ kind: 'conflict', baseVersion, onSaved });
          } else if (hasErrorCode(error, 'strategy_live')) {
            setPrompt({ kind: 'pause', baseVersion, onSaved });
          } else {
            showRequestError(error);
          }
        },
      },
    );
  }

  async function saveForm(onSaved: SaveCallback): Promise<void> {
    Keyboard.dismiss();
    await form.handleSubmit();
    if (!form.state.isValid) {
      playHaptic('error');
      showToast(`Check ${getFirstInvalidSection(form)} first.`, 'negative');
    } else if (remote && !saved.draft && !isDirty) {
      onSaved(remote);
    } else {
      uploadForm(baseline.version, onSaved);
    }
  }

  async function adoptRemoteVersion(strategy: StrategyResponse): Promise<void> {
    setPrompt(null);
    await drafts.store.remove(id);
    editor.resetForm(createBaseline(strategy, strategy.version));
  }

  function renderDialog({ kind, baseVersion, onSaved }: Prompt, strategy: StrategyResponse) {
    if (kind === 'conflict') {
      return (
        <ConfirmDialog
          isOpen
          title="Which version do you want to keep?"
          message={`Another device saved “${strategy.name}” ${formatRelativeTime(strategy.updatedAt)}:\n\n${describeRules(strategy)}`}
          confirmLabel="Keep mine"
          alternative={{ label: 'Keep the other', onPress: () => adoptRemoteVersion(strategy) }}
          onConfirm={() => uploadForm(strategy.version, onSaved)}
          onCancel={() => setPrompt(null)}
        />
      );
    }
    const explanation =
      'Rules can’t change while a strategy is live. Set it live again afterwards.';
    return (
      <ConfirmDialog
        isOpen
        title="Pause it to change the rules?"
        message={hasUnfinishedTrade(strategy) ? `${explanation} ${POSITION_WARNING}` : explanation}
        confirmLabel="Pause and save"
        isDestructive={hasUnfinishedTrade(strategy)}
        isLoading={pauseMutation.isPending}
        onConfirm={() =>
          pauseMutation.mutate(id, {
            onSuccess: () => uploadForm(baseVersion, onSaved),
            onError: () => setPrompt(null),
          })
        }
        onCancel={() => setPrompt(null)}
      />
    );
  }

  return {
    saveForm,
    isSaving: saveMutation.isPending,
    dialog: prompt && remote && renderDialog(prompt, remote),
  };
}

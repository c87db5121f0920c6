import { useForm, useStore, type AnyFieldApi } from '@tanstack/react-form';
import { useEffect, useMemo, useState } from 'react';

import { useAllowedTimeframes } from '@/features/market/timeframes';

import { isDeepEqual, type StrategyContent } from '../content';
import type { SavedStrategy } from '../savedStrategies';
import { createFormSchema, toContent, toFormValues, type FormValues } from './formValues';
import { useUnsavedEdits, type Baseline, type UnsavedEdit } from './unsavedEdits';

export type EditorState = ReturnType<typeof useStrategyForm>;

/** Hides an error while its field is first being typed in. */
export function getVisibleError({ form, name, state }: AnyFieldApi): string | undefined {
  if (!state.meta.isBlurred && form.state.submissionAttempts === 0) return undefined;
  // The field's own errors are cleared when its section collapses; the form's are not.
  return form.state.errorMap.onChange?.[name]?.[0]?.message;
}

export function createBaseline(content: StrategyContent, version: number | null): Baseline {
  return { values: toFormValues(content), version };
}

/** Holds the editor's form, tracks what it differs from, and mirrors changes to the device. */
export function useStrategyForm(initialEdit: UnsavedEdit, saved: SavedStrategy | undefined) {
  const { id } = initialEdit;
  const allowedTimeframes = useAllowedTimeframes();
  const schema = useMemo(() => createFormSchema(allowedTimeframes), [allowedTimeframes]);
  const { store } = useUnsavedEdits();
  const [baseline, setBaseline] = useState(initialEdit.baseline);
  const [defaultValues, setDefaultValues] = useState(initialEdit.values);
  const form = useForm({ defaultValues, validators: { onChange: schema } });
  const values = useStore(form.store, (state) => state.values);
  const submissionAttempts = useStore(form.store, (state) => state.submissionAttempts);
  const isDirty = !isDeepEqual<FormValues>(values, baseline.values);

  function resetForm(nextBaseline: Baseline): void {
    setBaseline(nextBaseline);
    setDefaultValues(nextBaseline.values);
  }
  useEffect(() => form.reset(defaultValues), [form, defaultValues]);

  // Changes keep their baseline when another device saves, so that the server reports a conflict.
  const [previousSaved, setPreviousSaved] = useState<SavedStrategy>();
  if (saved && saved !== previousSaved) {
    setPreviousSaved(saved);
    if (isDeepEqual(saved.content, toContent(baseline.values))) {
      setBaseline({ values: baseline.values, version: saved.baseVersion });
    } else if (!isDirty) {
      resetForm(createBaseline(saved.content, saved.baseVersion));
    }
  }

  useEffect(() => {
    void (isDirty ? store.put({ id, values, baseline }) : store.remove(id));
  }, [store, id, isDirty, values, baseline]);

  return {
    id,
    form,
    values,
    submissionAttempts,
    baseline,
    isDirty,
    setBaseline,
    resetForm,
    removeUnsavedEdit: () => store.remove(id),
  };
}

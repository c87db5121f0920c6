import { z } from 'zod';

import { useStoredRecords } from '../drafts/useStoredRecords';
import { zFormValues } from './formValues';

const zBaseline = z.object({ values: zFormValues, version: z.number().nullable() });
const zUnsavedEdit = z.object({ id: z.string(), values: zFormValues, baseline: zBaseline });

/** The values that an edit started from, and their server version (null if there is none). */
export type Baseline = z.infer<typeof zBaseline>;

/** An open editor's changes, kept in case the app closes or the session ends. Never uploaded. */
export type UnsavedEdit = z.infer<typeof zUnsavedEdit>;

export function useUnsavedEdits() {
  return useStoredRecords('unsavedEdits', zUnsavedEdit);
}

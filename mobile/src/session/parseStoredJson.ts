import type { ZodType } from 'zod';

/** Returns null if `json` is missing, malformed or does not match `schema`. */
export function parseStoredJson<Value>(schema: ZodType<Value>, json: string | null): Value | null {
  try {
    return schema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

import { hashKey } from '@tanstack/react-query';
import type { z } from 'zod';

import { zStrategyCreation } from '@/api/generated/zod.gen';

/** The part of a strategy that its owner edits. */
export const zStrategyContent = zStrategyCreation.omit({ id: true });
export type StrategyContent = z.infer<typeof zStrategyContent>;

export const MAX_NAME_LENGTH = 60;

export function pickContent(source: StrategyContent): StrategyContent {
  const { name, symbol, direction, entryGroups, filters, exits } = source;
  return { name, symbol, direction, entryGroups, filters, exits };
}

/** Compares two JSON values, ignoring the order of their keys. */
export function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** Shortens `name` so that it fits with `suffix`, without splitting a surrogate pair. */
export function fitName(name: string, suffix = ''): string {
  return [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

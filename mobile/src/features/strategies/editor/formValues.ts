import { z } from 'zod';

import type { ConditionGroup, Timeframe } from '@/api/generated/types.gen';
import { zConditionGroup, zDirection, zExits, zMarketFilters } from '@/api/generated/zod.gen';
import { getBaseAsset } from '@/features/market/symbols';
import { DEFAULT_RULES, DEFAULT_SYMBOL, listTimeframes } from '@/features/rules';
import { parseDecimal } from '@/formatting';
import type { StrategyTemplate } from '@/navigation/routes';

import { fitName, MAX_NAME_LENGTH, type StrategyContent } from '../content';

const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f]/;

export const EXIT_LIMIT_NAMES = ['takeProfitPct', 'stopLossPct', 'trailingPct', 'maxBars'] as const;
export type ExitLimitName = (typeof EXIT_LIMIT_NAMES)[number];

/** The editor's state, valid or not. Numbers are held as the text that was typed. */
export const zFormValues = z.object({
  name: z.string(),
  symbol: z.string(),
  direction: zDirection,
  entryGroups: z.array(zConditionGroup),
  filters: zMarketFilters,
  exitGroups: z.array(zConditionGroup),
  takeProfitPct: z.string(),
  stopLossPct: z.string(),
  trailingPct: z.string(),
  maxBars: z.string(),
});
export type FormValues = z.infer<typeof zFormValues>;

/** Returns the number in `text`: null if it is empty, and undefined if the API would refuse it. */
function parseExitLimit(name: ExitLimitName, text: string): number | null | undefined {
  return zExits.shape[name].safeParse(parseDecimal(text)).data;
}

function createExitLimitSchema(name: ExitLimitName) {
  const { minValue, maxValue } = zExits.shape[name].unwrap().unwrap();
  const kind = name === 'maxBars' ? 'whole number' : 'number';
  const message = `Enter a ${kind} from ${minValue} to ${maxValue}.`;
  return z.string().refine((text) => parseExitLimit(name, text) !== undefined, message);
}

function hasExit(values: FormValues): boolean {
  return values.exitGroups.length > 0 || EXIT_LIMIT_NAMES.some((name) => values[name].trim());
}

export function createFormSchema(allowedTimeframes: readonly Timeframe[]) {
  const isAllowed = (groups: ConditionGroup[]) =>
    listTimeframes(groups).every((timeframe) => allowedTimeframes.includes(timeframe));
  const zGroups = z
    .array(zConditionGroup)
    .refine(isAllowed, 'Change or remove the 30m conditions.');
  return zFormValues
    .extend({
      name: z
        .string()
        .trim()
        .min(1, 'Give the strategy a name.')
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
        .refine((name) => !CONTROL_CHARACTER.test(name), 'Remove tabs and line breaks.'),
      entryGroups: zGroups.min(1, 'Add at least one entry condition.'),
      exitGroups: zGroups,
      takeProfitPct: createExitLimitSchema('takeProfitPct'),
      stopLossPct: createExitLimitSchema('stopLossPct'),
      trailingPct: createExitLimitSchema('trailingPct'),
      maxBars: createExitLimitSchema('maxBars'),
    })
    .refine(hasExit, { path: ['exitGroups'], message: 'Set at least one way to exit.' });
}

export function toFormValues({ exits, ...content }: StrategyContent): FormValues {
  return {
    name: content.name,
    symbol: content.symbol,
    direction: content.direction,
    entryGroups: content.entryGroups,
    filters: content.filters,
    exitGroups: exits.conditions,
    takeProfitPct: String(exits.takeProfitPct ?? ''),
    stopLossPct: String(exits.stopLossPct ?? ''),
    trailingPct: String(exits.trailingPct ?? ''),
    maxBars: String(exits.maxBars ?? ''),
  };
}

/** Invalid exit limits become null, so that a form in progress can be read back too. */
export function toContent(values: FormValues): StrategyContent {
  const parseLimit = (name: ExitLimitName) => parseExitLimit(name, values[name]) ?? null;
  return {
    name: values.name.trim(),
    symbol: values.symbol,
    direction: values.direction,
    entryGroups: values.entryGroups,
    filters: values.filters,
    exits: {
      conditions: values.exitGroups,
      takeProfitPct: parseLimit('takeProfitPct'),
      stopLossPct: parseLimit('stopLossPct'),
      trailingPct: parseLimit('trailingPct'),
      maxBars: parseLimit('maxBars'),
    },
  };
}

export function createFormValues(symbol?: string, template?: StrategyTemplate): FormValues {
  const defaultName = symbol ? `${getBaseAsset(symbol)} strategy` : '';
  return toFormValues({
    ...(template ?? DEFAULT_RULES),
    name: fitName(template?.name ?? defaultName),
    symbol: template?.symbol ?? symbol ?? DEFAULT_SYMBOL,
  });
}

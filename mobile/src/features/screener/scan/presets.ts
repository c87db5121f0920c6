import type {
  Comparator,
  Condition,
  ConditionGroup,
  Direction,
  Indicator,
  Timeframe,
} from '@/api/generated/types.gen';
import { getBaseAsset } from '@/features/market/symbols';
import { NO_FILTERS, type Rules } from '@/features/rules';
import type { StrategyTemplate } from '@/navigation/routes';

type PresetCondition = Omit<Condition, 'timeframe'>;

/** Entry rules without a timeframe: a preset follows the Screener's timeframe switch. */
export interface Preset {
  id: string;
  name: string;
  description: string;
  direction: Direction;
  groups: PresetCondition[][];
}

// A starting point for the draft, which the user adjusts in the editor.
const DRAFT_EXITS: Rules['exits'] = {
  conditions: [],
  takeProfitPct: 4,
  stopLossPct: 2,
  maxBars: 48,
};

const LABEL_CHECKS: [Indicator, number | Indicator][] = [
  ['close', 'ema50'],
  ['macdHist', 0],
  ['rsi', 50],
];

function buildCondition(
  indicator: Indicator,
  comparator: Comparator,
  operand: number | Indicator,
): PresetCondition {
  return {
    indicator,
    comparator,
    operand: typeof operand === 'number' ? { value: operand } : { indicator: operand },
  };
}

/** A label has just appeared when all three of its checks hold and one of them has just crossed. */
function buildLabelChangeGroups(crosses: Comparator, holds: Comparator): PresetCondition[][] {
  return LABEL_CHECKS.map(([crossingIndicator]) =>
    LABEL_CHECKS.map(([indicator, operand]) =>
      buildCondition(indicator, indicator === crossingIndicator ? crosses : holds, operand),
    ),
  );
}

export const PRESETS: readonly Preset[] = [
  {
    id: 'oversold',
    name: 'Oversold',
    description: 'RSI is below 30',
    direction: 'long',
    groups: [[buildCondition('rsi', 'lt', 30)]],
  },
  {
    id: 'overbought',
    name: 'Overbought',
    description: 'RSI is above 70',
    direction: 'short',
    groups: [[buildCondition('rsi', 'gt', 70)]],
  },
  {
    id: 'turnedBullish',
    name: 'Just turned bullish',
    description: "Bullish at the last close, and wasn't at the one before",
    direction: 'long',
    groups: buildLabelChangeGroups('crossesAbove', 'gt'),
  },
  {
    id: 'turnedBearish',
    name: 'Just turned bearish',
    description: "Bearish at the last close, and wasn't at the one before",
    direction: 'short',
    groups: buildLabelChangeGroups('crossesBelow', 'lt'),
  },
  {
    id: 'volumeSpike',
    name: 'Volume spike',
    description: 'Volume is over twice its 20-candle average',
    direction: 'long',
    groups: [[buildCondition('relativeVolume', 'gt', 2)]],
  },
  {
    id: 'strongTrend',
    name: 'Strong trend',
    description: 'ADX is above 25, with the close above EMA 20 and EMA 20 above EMA 50',
    direction: 'long',
    groups: [
      [
        buildCondition('adx', 'gt', 25),
        buildCondition('close', 'gt', 'ema20'),
        buildCondition('ema20', 'gt', 'ema50'),
      ],
    ],
  },
];

export function buildPresetRules(preset: Preset, timeframe: Timeframe): Rules {
  const entryGroups: ConditionGroup[] = preset.groups.map((conditions) => ({
    conditions: conditions.map((condition) => ({ ...condition, timeframe })),
  }));
  return { direction: preset.direction, entryGroups, filters: NO_FILTERS, exits: DRAFT_EXITS };
}

export function buildPresetTemplate(
  preset: Preset,
  timeframe: Timeframe,
  symbol: string,
): StrategyTemplate {
  const name = `${getBaseAsset(symbol)} ${preset.name.toLowerCase()} ${timeframe}`;
  return { name, symbol, ...buildPresetRules(preset, timeframe) };
}

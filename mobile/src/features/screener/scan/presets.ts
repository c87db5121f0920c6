import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type {
  Comparator,
  ConditionGroup,
  Direction,
  Indicator,
  Timeframe,
} from '@/api/generated/types.gen';
import type { IconComponent } from '@/components';
import { getBaseAsset } from '@/features/market/symbols';
import { createCondition, NO_FILTERS, type Rules } from '@/features/rules';
import type { StrategyTemplate } from '@/navigation/routes';

type PresetCondition = [Indicator, Comparator, Indicator | number];

/** Entry rules without a timeframe: a preset follows the Screener's timeframe switch. */
export interface Preset {
  id: string;
  icon: IconComponent;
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

/** A label has just appeared when all three of its checks hold and one of them has just crossed. */
function buildLabelChangeGroups(crosses: Comparator, holds: Comparator): PresetCondition[][] {
  return LABEL_CHECKS.map(([crossingIndicator]) =>
    LABEL_CHECKS.map(([indicator, operand]) => [
      indicator,
      indicator === crossingIndicator ? crosses : holds,
      operand,
    ]),
  );
}

export const PRESETS: readonly Preset[] = [
  {
    id: 'oversold',
    icon: ArrowDownToLine,
    name: 'Oversold',
    description: 'RSI is below 30',
    direction: 'long',
    groups: [[['rsi', 'lt', 30]]],
  },
  {
    id: 'overbought',
    icon: ArrowUpToLine,
    name: 'Overbought',
    description: 'RSI is above 70',
    direction: 'short',
    groups: [[['rsi', 'gt', 70]]],
  },
  {
    id: 'turnedBullish',
    icon: TrendingUp,
    name: 'Just turned bullish',
    description: "Wasn't bullish one candle ago",
    direction: 'long',
    groups: buildLabelChangeGroups('crossesAbove', 'gt'),
  },
  {
    id: 'turnedBearish',
    icon: TrendingDown,
    name: 'Just turned bearish',
    description: "Wasn't bearish one candle ago",
    direction: 'short',
    groups: buildLabelChangeGroups('crossesBelow', 'lt'),
  },
  {
    id: 'volumeSpike',
    icon: ChartNoAxesColumnIncreasing,
    name: 'Volume spike',
    description: 'Over twice the 20-candle average',
    direction: 'long',
    groups: [[['relativeVolume', 'gt', 2]]],
  },
  {
    id: 'strongTrend',
    icon: ChevronsUp,
    name: 'Strong trend',
    description: 'ADX > 25, close > EMA 20 > EMA 50',
    direction: 'long',
    groups: [
      [
        ['adx', 'gt', 25],
        ['close', 'gt', 'ema20'],
        ['ema20', 'gt', 'ema50'],
      ],
    ],
  },
];

export function buildPresetRules(preset: Preset, timeframe: Timeframe): Rules {
  const entryGroups: ConditionGroup[] = preset.groups.map((conditions) => ({
    conditions: conditions.map((condition) => createCondition(timeframe, ...condition)),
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

"""A strategy's rules and their limits: the JSON that the API accepts and the engine evaluates."""

from enum import StrEnum
from typing import Annotated, Self

from pydantic import (
    ConfigDict,
    Field,
    StrictBool,
    ValidationInfo,
    WrapValidator,
    field_validator,
    model_validator,
)

from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel

MAX_GROUP_COUNT = 5
MAX_CONDITIONS_PER_GROUP = 5
MAX_OPERAND_MAGNITUDE = 1e18
MIN_EXIT_PCT = 0.1
MAX_TAKE_PROFIT_PCT = 1000
MAX_STOP_PCT = 99
MAX_BAR_COUNT = 5000


class Unit(StrEnum):
    PRICE = "price"
    OSCILLATOR = "oscillator"
    MACD = "macd"
    VOLUME = "volume"
    RATIO = "ratio"


class Indicator(StrEnum):
    CLOSE = "close"
    RSI = "rsi"
    MACD = "macd"
    MACD_SIGNAL = "macdSignal"
    MACD_HIST = "macdHist"
    EMA20 = "ema20"
    EMA50 = "ema50"
    EMA200 = "ema200"
    BB_UPPER = "bbUpper"
    BB_MID = "bbMid"
    BB_LOWER = "bbLower"
    STOCH_K = "stochK"
    STOCH_D = "stochD"
    VWAP = "vwap"
    ADX = "adx"
    VOLUME = "volume"
    RELATIVE_VOLUME = "relativeVolume"

    @property
    def unit(self) -> Unit:
        return INDICATOR_UNITS[self]


INDICATOR_UNITS = {
    Indicator.CLOSE: Unit.PRICE,
    Indicator.RSI: Unit.OSCILLATOR,
    Indicator.MACD: Unit.MACD,
    Indicator.MACD_SIGNAL: Unit.MACD,
    Indicator.MACD_HIST: Unit.MACD,
    Indicator.EMA20: Unit.PRICE,
    Indicator.EMA50: Unit.PRICE,
    Indicator.EMA200: Unit.PRICE,
    Indicator.BB_UPPER: Unit.PRICE,
    Indicator.BB_MID: Unit.PRICE,
    Indicator.BB_LOWER: Unit.PRICE,
    Indicator.STOCH_K: Unit.OSCILLATOR,
    Indicator.STOCH_D: Unit.OSCILLATOR,
    Indicator.VWAP: Unit.PRICE,
    Indicator.ADX: Unit.OSCILLATOR,
    Indicator.VOLUME: Unit.VOLUME,
    Indicator.RELATIVE_VOLUME: Unit.RATIO,
}


class Comparator(StrEnum):
    GT = "gt"
    LT = "lt"
    CROSSES_ABOVE = "crossesAbove"
    CROSSES_BELOW = "crossesBelow"


class Direction(StrEnum):
    LONG = "long"
    SHORT = "short"


class SentimentFilter(StrEnum):
    ANY = "any"
    FEAR = "fear"
    GREED = "greed"


class RuleModel(ApiModel):
    """Rejects unknown keys, because a misspelled exit would otherwise be dropped silently."""

    model_config = ConfigDict(extra="forbid")


class ValueOperand(RuleModel):
    value: Annotated[float, Field(strict=True, ge=-MAX_OPERAND_MAGNITUDE, le=MAX_OPERAND_MAGNITUDE)]


class IndicatorOperand(RuleModel):
    indicator: Indicator


def parse_operand(operand: object) -> ValueOperand | IndicatorOperand:
    """Select the union member by key, so that an error is located at `operand.<key>`."""
    if isinstance(operand, dict):
        model = IndicatorOperand if "indicator" in operand else ValueOperand
        return model.model_validate(operand)
    if isinstance(operand, IndicatorOperand):
        return operand
    return ValueOperand.model_validate(operand)


# The wrapped union validator is skipped: it would try both members again.
Operand = Annotated[
    ValueOperand | IndicatorOperand, WrapValidator(lambda operand, _: parse_operand(operand))
]


class Condition(RuleModel):
    indicator: Indicator
    timeframe: Timeframe
    comparator: Comparator
    operand: Operand

    @field_validator("operand")
    @classmethod
    def require_same_unit(cls, operand: Operand, info: ValidationInfo) -> Operand:
        indicator: Indicator | None = info.data.get("indicator")
        if (
            indicator is not None
            and isinstance(operand, IndicatorOperand)
            and operand.indicator.unit is not indicator.unit
        ):
            raise ValueError(
                f"{indicator} ({indicator.unit}) cannot be compared with "
                f"{operand.indicator} ({operand.indicator.unit})"
            )
        return operand


class ConditionGroup(RuleModel):
    """Conditions joined by AND. A list of groups is joined by OR."""

    conditions: Annotated[list[Condition], Field(min_length=1, max_length=MAX_CONDITIONS_PER_GROUP)]


EntryGroups = Annotated[list[ConditionGroup], Field(min_length=1, max_length=MAX_GROUP_COUNT)]


class MarketFilters(RuleModel):
    btc_agree: StrictBool
    sentiment: SentimentFilter
    breadth: StrictBool

    @property
    def is_active(self) -> bool:
        return self.btc_agree or self.breadth or self.sentiment is not SentimentFilter.ANY


NO_FILTERS = MarketFilters(btc_agree=False, sentiment=SentimentFilter.ANY, breadth=False)

TakeProfitPct = Annotated[float, Field(strict=True, ge=MIN_EXIT_PCT, le=MAX_TAKE_PROFIT_PCT)]
StopPct = Annotated[float, Field(strict=True, ge=MIN_EXIT_PCT, le=MAX_STOP_PCT)]
BarCount = Annotated[int, Field(strict=True, ge=1, le=MAX_BAR_COUNT)]


class Exits(RuleModel):
    conditions: Annotated[list[ConditionGroup], Field(max_length=MAX_GROUP_COUNT)]
    take_profit_pct: TakeProfitPct | None = None
    stop_loss_pct: StopPct | None = None
    trailing_pct: StopPct | None = None
    max_bars: BarCount | None = None

    @model_validator(mode="after")
    def require_an_exit(self) -> Self:
        limits = (self.take_profit_pct, self.stop_loss_pct, self.trailing_pct, self.max_bars)
        if not self.conditions and all(limit is None for limit in limits):
            raise ValueError(
                "at least one of conditions, takeProfitPct, stopLossPct, trailingPct "
                "and maxBars is required"
            )
        return self


class StrategyRules(ApiModel):
    """Everything that determines a strategy's trades on a given coin."""

    direction: Direction
    entry_groups: EntryGroups
    filters: MarketFilters
    exits: Exits

    @property
    def conditions(self) -> list[Condition]:
        """Every entry and exit condition."""
        return list_conditions([*self.entry_groups, *self.exits.conditions])

    @property
    def timeframe(self) -> Timeframe:
        """The timeframe whose bars the strategy is simulated on."""
        return get_shortest_timeframe(self.conditions)

    @property
    def timeframes(self) -> set[Timeframe]:
        return {condition.timeframe for condition in self.conditions}


def list_conditions(groups: list[ConditionGroup]) -> list[Condition]:
    return [condition for group in groups for condition in group.conditions]


def get_shortest_timeframe(conditions: list[Condition]) -> Timeframe:
    return min(conditions, key=lambda condition: condition.timeframe.duration_ms).timeframe

from typing import Annotated

from pydantic import BeforeValidator, Field

from wickline.engine.labels import Label, Trend
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel, FixedDecimal

# A candle has no label while its indicators warm up, which users see as neutral.
DisplayLabel = Annotated[Label, BeforeValidator(lambda label: label or Label.NEUTRAL)]


class CoinSummary(ApiModel):
    symbol: str
    base: str
    rank: int | None
    active: bool
    last_price: FixedDecimal | None
    # The alias generator would capitalize the letter after the digits.
    change_24h_pct: float | None = Field(alias="change24hPct")
    history_ready: bool
    backfill_progress: float
    last_close_time: int | None


class IndicatorValues(ApiModel):
    """The computed indicators of one candle. An undefined value is null."""

    rsi: float | None
    macd: float | None
    macd_signal: float | None
    macd_hist: float | None
    ema20: float | None
    ema50: float | None
    ema200: float | None
    bb_upper: float | None
    bb_mid: float | None
    bb_lower: float | None
    stoch_k: float | None
    stoch_d: float | None
    vwap: float | None
    adx: float | None
    relative_volume: float | None
    label: DisplayLabel


class IndicatorSnapshot(IndicatorValues):
    """A coin's indicators on the candle that opened at `time`."""

    symbol: str
    timeframe: Timeframe
    time: int
    close: float
    volume: float


class ChartCandle(IndicatorValues):
    symbol: str
    timeframe: Timeframe
    open_time: int
    open: FixedDecimal
    high: FixedDecimal
    low: FixedDecimal
    close: FixedDecimal
    volume: FixedDecimal


class CoinDetail(ApiModel):
    coin: CoinSummary
    snapshots: list[IndicatorSnapshot]


class TimeframeReading(ApiModel):
    timeframe: Timeframe
    close_time: int
    label: DisplayLabel
    rsi: float | None


class ScreenerRow(ApiModel):
    coin: CoinSummary
    readings: list[TimeframeReading]
    sparkline: list[int] = Field(description="Recent hourly closes, scaled from 0 to 100.")


class MarketStateSummary(ApiModel):
    """The Bitcoin trend and the breadth at the 4h close at `time`."""

    time: int
    btc_trend: Trend
    breadth_up_pct: float | None
    breadth_down_pct: float | None


class SentimentSummary(ApiModel):
    time: int
    fear_greed: int
    credit: str | None


class MarketOverview(ApiModel):
    market_time: int
    is_sample: bool
    history_ready: bool
    backfill_progress: float
    last_close_time: int | None
    state: MarketStateSummary | None
    sentiment: SentimentSummary | None

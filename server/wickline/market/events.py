"""The events that the ingest process publishes to every connected app."""

from typing import Literal

from pydantic import Field

from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel, FixedDecimal


class CoinPrice(ApiModel):
    symbol: str
    last_price: FixedDecimal
    # The alias generator would capitalize the letter after the digits.
    change_24h_pct: float | None = Field(alias="change24hPct")


class PricesEvent(ApiModel):
    type: Literal["prices"]
    market_time: int
    prices: list[CoinPrice]


class CandlesClosedEvent(ApiModel):
    """New candles and snapshots of `timeframes` are stored, up to `close_time`."""

    type: Literal["candlesClosed"]
    close_time: int
    timeframes: list[Timeframe]


class MarketChangedEvent(ApiModel):
    """The ranking, the market state, the sentiment or the state of the backfill changed."""

    type: Literal["marketChanged"]

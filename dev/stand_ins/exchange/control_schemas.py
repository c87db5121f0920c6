from typing import Annotated, Self

from pydantic import Field, model_validator

from dev.stand_ins.exchange.faults import FaultKind
from wickline.schema import ApiModel, Symbol

MAX_CANDLE_COUNT = 1000

Price = Annotated[float, Field(ge=1e-8, le=1e9)]


class CloseRequest(ApiModel):
    count: int = Field(default=1, ge=0, le=MAX_CANDLE_COUNT, description="0 only waits")
    wait: bool = Field(default=True, description="Whether to wait for ingestion after each close")


class PriceRequest(ApiModel):
    symbol: Symbol
    price: Price | None = None
    change_pct: float | None = Field(default=None, gt=-100, le=100_000)

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        if (self.price is None) == (self.change_pct is None):
            raise ValueError("give exactly one of price and changePct")
        return self


class ScriptedCandle(ApiModel):
    open: Price
    high: Price
    low: Price
    close: Price
    volume: float | None = Field(default=None, ge=0, le=1e15)

    @model_validator(mode="after")
    def require_possible_range(self) -> Self:
        if self.low > min(self.open, self.close) or self.high < max(self.open, self.close):
            raise ValueError("open and close must lie between low and high")
        return self


class CandlesRequest(ApiModel):
    symbol: Symbol
    candles: list[ScriptedCandle] = Field(min_length=1, max_length=MAX_CANDLE_COUNT)


class GapRequest(ApiModel):
    symbol: Symbol
    count: int = Field(ge=1, le=MAX_CANDLE_COUNT)


class StallRequest(ApiModel):
    stalled: bool


class ListingRequest(ApiModel):
    symbol: Symbol
    listed: bool


class MarketSummary(ApiModel):
    market: str
    market_time: int
    utc: str
    stalled: bool
    delisted: list[str]
    fault: FaultKind | None

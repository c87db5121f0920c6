"""What the exchange adapter returns and raises. Importing this module does not load ccxt."""

from decimal import Decimal
from typing import NamedTuple


class ExchangeCandle(NamedTuple):
    open_time: int
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    volume: Decimal


class Listing(NamedTuple):
    symbol: str
    base: str
    is_active: bool
    is_leveraged: bool


class Ticker(NamedTuple):
    last_price: Decimal
    change_24h_pct: float | None
    quote_volume: float


class FeedError(Exception):
    """A request to the exchange or the sentiment source failed, and can be retried."""


class UnknownSymbolError(FeedError):
    pass


class RateLimitedError(FeedError):
    pass


class BlockedRegionError(FeedError):
    pass

"""Validates the candle rows and tickers that ccxt returns as strings."""

import math
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any

from wickline.adapters.exchange_types import ExchangeCandle, Ticker
from wickline.engine.timeframes import BASE_TIMEFRAME

# Epoch times in seconds fall below this range, and those in microseconds above it.
MILLISECOND_TIMES = range(10**12, 10**13)
# Keeps every product and sum of prices and volumes finite in double precision.
MAX_MAGNITUDE = Decimal("1e30")


class InvalidRowError(ValueError):
    pass


def parse_candle(row: Sequence[Any]) -> ExchangeCandle:
    """Return the candle in an OHLCV `row`, or raise an error that names the invalid field."""
    open_time = row[0]
    if not isinstance(open_time, int) or open_time not in MILLISECOND_TIMES:
        raise InvalidRowError(f"open_time={open_time} is not an epoch time in milliseconds")
    if open_time % BASE_TIMEFRAME.duration_ms:
        raise InvalidRowError(f"open_time={open_time} is not aligned to {BASE_TIMEFRAME}")

    open_price = _parse_price("open", row[1])
    high = _parse_price("high", row[2])
    low = _parse_price("low", row[3])
    close = _parse_price("close", row[4])
    volume = _parse_number("volume", row[5])
    if high < open_price or high < close:
        raise InvalidRowError(f"high={high} is below open={open_price} or close={close}")
    if low > open_price or low > close:
        raise InvalidRowError(f"low={low} is above open={open_price} or close={close}")
    if volume < 0:
        raise InvalidRowError(f"volume={volume} is negative")
    return ExchangeCandle(open_time, open_price, high, low, close, volume)


def parse_ticker(ticker: Mapping[str, Any]) -> Ticker:
    change_pct = float(ticker["percentage"] or math.nan)
    return Ticker(
        last_price=_parse_price("last", ticker["last"]),
        change_24h_pct=change_pct if math.isfinite(change_pct) else None,
        quote_volume=float(_parse_number("quoteVolume", ticker["quoteVolume"])),
    )


def _parse_price(field: str, text: str) -> Decimal:
    price = _parse_number(field, text)
    if price <= 0:
        raise InvalidRowError(f"{field}={text} is not above 0")
    return price


def _parse_number(field: str, text: str) -> Decimal:
    try:
        number = Decimal(text)
        # An ordering comparison raises for NaN.
        is_in_range = abs(number) < MAX_MAGNITUDE
    except (ArithmeticError, TypeError):
        raise InvalidRowError(f"{field}={text} is not a number") from None
    if not is_in_range:
        raise InvalidRowError(f"{field}={text} is out of range")
    return number

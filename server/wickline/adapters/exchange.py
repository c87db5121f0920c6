"""Public spot market data through ccxt. Only the ingest process imports this module."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable, Mapping, Sequence
from http import HTTPStatus
from typing import Any

import ccxt.async_support as ccxt

from wickline.adapters.exchange_rows import parse_candle, parse_ticker
from wickline.adapters.exchange_types import (
    BlockedRegionError,
    ExchangeCandle,
    FeedError,
    Listing,
    RateLimitedError,
    Ticker,
    UnknownSymbolError,
)
from wickline.engine.timeframes import BASE_TIMEFRAME

logger = logging.getLogger(__name__)

EXCHANGE_IDS = frozenset(ccxt.exchanges)
# 418 is the ban that follows an ignored 429.
RATE_LIMIT_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.IM_A_TEAPOT)
DEFAULT_RETRY_AFTER_SECONDS = 60
# Also the most requests that can follow a rate limit reply before the pause takes effect.
MAX_CONCURRENT_REQUESTS = 16
MAX_TICKER_SYMBOLS = 100
MAX_ERROR_LENGTH = 300


class Exchange:
    """One exchange's pairs in `quote_currency`. A symbol is base and quote joined: ETHUSDT."""

    def __init__(
        self,
        *,
        exchange_id: str,
        api_url: str,
        quote_currency: str,
        rate_limit_ms: int,
        timeout_seconds: float,
        page_size: int,
    ) -> None:
        self.page_size = page_size
        self._quote_currency = quote_currency
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._resume_time = 0.0
        self._markets_lock = asyncio.Lock()
        self._client = getattr(ccxt, exchange_id)(
            {
                "enableRateLimit": rate_limit_ms > 0,
                "rateLimit": max(rate_limit_ms, 1),
                "timeout": timeout_seconds * 1000,
                "options": {"fetchMarkets": {"types": ["spot"]}},
            }
        )
        self._client.number = str
        # Replacing every address ensures that no request reaches one of ccxt's defaults.
        self._client.urls["api"] = dict.fromkeys(self._client.urls["api"], api_url.rstrip("/"))
        self._client.on_rest_response = self._inspect_response

    async def aclose(self) -> None:
        await self._client.close()

    async def fetch_time(self) -> int:
        server_time = await self._request(self._client.fetch_time)
        if not isinstance(server_time, int):
            raise FeedError(f"The exchange returned serverTime={server_time!r}")
        return server_time

    async def fetch_listings(self) -> list[Listing]:
        markets = [
            market
            for market in await self._request(self._client.fetch_markets)
            if market["spot"] and market["quote"] == self._quote_currency
        ]
        # ccxt keeps several copies of each market that it is given, and most have another quote.
        self._client.set_markets(markets)
        return [
            Listing(
                symbol=market["base"] + market["quote"],
                base=market["base"],
                is_active=market["active"] is not False,
                is_leveraged=_is_leveraged(market["info"]),
            )
            for market in markets
        ]

    async def fetch_all_tickers(self) -> dict[str, Ticker]:
        await self._ensure_markets()
        return self._parse_tickers(await self._request(self._client.fetch_tickers))

    async def fetch_tickers(self, symbols: Sequence[str]) -> dict[str, Ticker]:
        """Return the valid tickers of `symbols`, and possibly others."""
        await self._ensure_markets()
        pairs = [self._format_pair(symbol) for symbol in symbols]
        tickers = {}
        try:
            for index in range(0, len(pairs), MAX_TICKER_SYMBOLS):
                batch = pairs[index : index + MAX_TICKER_SYMBOLS]
                tickers.update(await self._request(self._client.fetch_tickers, batch))
        except UnknownSymbolError:
            # One removed pair fails its whole batch until the next listing check.
            return await self.fetch_all_tickers()
        return self._parse_tickers(tickers)

    async def fetch_candles(self, symbol: str, start_time: int) -> list[ExchangeCandle]:
        """Return one page of valid 30m candles from `start_time`; the last may still be open."""
        await self._ensure_markets()
        rows = await self._request(
            self._client.fetch_ohlcv,
            self._format_pair(symbol),
            BASE_TIMEFRAME.value,
            since=start_time,
            limit=self.page_size,
        )
        candles: dict[int, ExchangeCandle] = {}
        for row in rows:
            try:
                candle = parse_candle(row)
            except ValueError as error:
                logger.warning("Rejected the %s candle at %s: %s", symbol, row[0], error)
            else:
                candles.setdefault(candle.open_time, candle)
        return list(candles.values())

    async def _ensure_markets(self) -> None:
        """Without markets, ccxt would load those of every quote currency."""
        async with self._markets_lock:
            if not self._client.markets:
                await self.fetch_listings()

    async def _request(
        self, method: Callable[..., Awaitable[Any]], *arguments: object, **options: object
    ) -> Any:
        async with self._request_slots:
            while (pause_seconds := self._resume_time - time.monotonic()) > 0:
                await asyncio.sleep(pause_seconds)
            try:
                return await method(*arguments, **options)
            except ccxt.BadSymbol as error:
                raise UnknownSymbolError(str(error)) from error
            except ccxt.BaseError as error:
                raise FeedError(f"{type(error).__name__}: {error}"[:MAX_ERROR_LENGTH]) from error

    def _inspect_response(
        self,
        status: int,
        _reason: str,
        _url: str,
        _method: str,
        headers: Mapping[str, str],
        body: str,
        *_request: object,
    ) -> str:
        """ccxt's response hook. Its own exceptions carry neither the status nor the headers."""
        if status == HTTPStatus.UNAVAILABLE_FOR_LEGAL_REASONS:
            raise BlockedRegionError(
                "The exchange refuses this server's region (HTTP 451). Set EXCHANGE_ID and "
                "EXCHANGE_API_URL to an exchange that serves it."
            )
        if status in RATE_LIMIT_STATUSES:
            pause_seconds = _parse_retry_after(headers)
            self._resume_time = max(self._resume_time, time.monotonic() + pause_seconds)
            raise RateLimitedError(f"HTTP {status}; pausing all requests for {pause_seconds} s")
        return body.strip()

    def _format_pair(self, symbol: str) -> str:
        return f"{symbol.removesuffix(self._quote_currency)}/{self._quote_currency}"

    def _parse_tickers(self, raw_tickers: Mapping[str, Mapping[str, Any]]) -> dict[str, Ticker]:
        tickers = {}
        for pair, raw_ticker in raw_tickers.items():
            if pair.endswith(f"/{self._quote_currency}"):
                try:
                    tickers[pair.replace("/", "")] = parse_ticker(raw_ticker)
                except ValueError as error:
                    # Every delisted pair has a ticker without a price.
                    logger.debug("Rejected the %s ticker: %s", pair, error)
        return tickers


def _is_leveraged(info: Mapping[str, Any]) -> bool:
    permission_sets = [info.get("permissions") or [], *(info.get("permissionSets") or [])]
    return any("LEVERAGED" in permissions for permissions in permission_sets)


def _parse_retry_after(headers: Mapping[str, str]) -> int:
    value = next((text for name, text in headers.items() if name.lower() == "retry-after"), "")
    return int(value) if value.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS

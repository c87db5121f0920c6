"""The exchange's spot REST format, as far as ccxt reads it, and the sentiment index's format."""

import asyncio
import json
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import JSONResponse

from dev.stand_ins.exchange.candles import CANDLE_MS, CANDLES_PER_DAY, Candle
from dev.stand_ins.exchange.coin import SimulatedCoin
from dev.stand_ins.exchange.environment import API_PATH, SENTIMENT_PATH
from dev.stand_ins.exchange.faults import (
    ERROR_STATUS_CODES,
    PAGE_FAULTS,
    REQUEST_FAULTS,
    FaultKind,
    corrupt_page,
)
from dev.stand_ins.exchange.market import SimulatedMarket

MAX_PAGE_SIZE = 1000
RETRY_AFTER_SECONDS = 2
DISCONNECT_POLL_SECONDS = 0.1


def create_rest_router(market: SimulatedMarket) -> APIRouter:
    router = APIRouter()

    @router.get(f"{API_PATH}/time")
    async def get_time(request: Request) -> Response:
        return await _inject_fault(market, request) or JSONResponse(
            {"serverTime": market.get_time()}
        )

    @router.get(f"{API_PATH}/exchangeInfo")
    async def get_exchange_info(request: Request) -> Response:
        symbols = [_format_listing(coin) for coin in market.coins.values()]
        return await _inject_fault(market, request) or JSONResponse(
            {"timezone": "UTC", "symbols": symbols}
        )

    @router.get(f"{API_PATH}/ticker/24hr")
    async def list_tickers(request: Request, symbols: str | None = None) -> Response:
        if failure := await _inject_fault(market, request):
            return failure
        requested_symbols = json.loads(symbols) if symbols else list(market.coins)
        if not market.coins.keys() >= set(requested_symbols):
            return _create_invalid_symbol_response()
        return JSONResponse(
            [_format_ticker(market, market.coins[key]) for key in requested_symbols]
        )

    @router.get(f"{API_PATH}/klines")
    async def list_klines(
        request: Request,
        symbol: str,
        interval: Literal["30m"],
        limit: Annotated[int, Query(ge=1)] = 500,
        start_time: Annotated[int | None, Query(alias="startTime")] = None,
        end_time: Annotated[int | None, Query(alias="endTime")] = None,
    ) -> Response:
        if failure := await _inject_fault(market, request, symbol):
            return failure
        if symbol not in market.coins:
            return _create_invalid_symbol_response()
        candles = market.list_candles(
            market.coins[symbol],
            start_time=start_time,
            end_time=end_time,
            limit=min(limit, MAX_PAGE_SIZE),
        )
        rows = [_format_kline(candle) for candle in candles]
        if fault_kind := market.faults.consume_fault(PAGE_FAULTS, symbol):
            rows = corrupt_page(rows, fault_kind)
        return JSONResponse(rows)

    @router.get(SENTIMENT_PATH)
    async def get_sentiment(limit: Annotated[int, Query(ge=0)] = 1) -> Response:
        readings = sorted(market.get_sentiment().items(), reverse=True)[: limit or None]
        rows = [{"value": str(value), "timestamp": str(time // 1000)} for time, value in readings]
        return JSONResponse(
            {"name": "Fear and Greed Index", "data": rows, "metadata": {"error": None}}
        )

    return router


async def _inject_fault(
    market: SimulatedMarket, request: Request, symbol: str | None = None
) -> Response | None:
    kind = market.faults.consume_fault(REQUEST_FAULTS, symbol)
    if kind is None:
        return None
    if kind is FaultKind.TIMEOUT:
        while not await request.is_disconnected():
            await asyncio.sleep(DISCONNECT_POLL_SECONDS)
        return Response(status_code=504)
    return JSONResponse(
        {"code": -1003, "msg": f"Injected fault: {kind}"},
        status_code=ERROR_STATUS_CODES[kind],
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )


def _create_invalid_symbol_response() -> Response:
    return JSONResponse({"code": -1121, "msg": "Invalid symbol."}, status_code=400)


def _format_listing(coin: SimulatedCoin) -> dict[str, object]:
    return {
        "symbol": coin.symbol,
        "status": "TRADING" if coin.state.delisted_time is None else "BREAK",
        "baseAsset": coin.base,
        "quoteAsset": "USDT",
        "filters": [{"filterType": "PRICE_FILTER", "tickSize": "0.00000001"}],
        "permissions": [],
        "permissionSets": [["SPOT"]],
    }


def _format_ticker(market: SimulatedMarket, coin: SimulatedCoin) -> dict[str, object]:
    candles = market.list_candles(coin, limit=CANDLES_PER_DAY + 1)
    last_price = candles[-1].close
    return {
        "symbol": coin.symbol,
        "priceChangePercent": f"{100 * (last_price / candles[0].open - 1):.3f}",
        "priceChange": f"{last_price - candles[0].open:.8f}",
        "openPrice": f"{candles[0].open:.8f}",
        "lastPrice": f"{last_price:.8f}",
        "bidQty": "1.00000000",
        "quoteVolume": f"{sum(candle.close * candle.volume for candle in candles):.8f}",
        "closeTime": market.get_time(),
    }


def _format_kline(candle: Candle) -> list[int | str]:
    return [
        candle.open_time,
        f"{candle.open:.8f}",
        f"{candle.high:.8f}",
        f"{candle.low:.8f}",
        f"{candle.close:.8f}",
        # Eight fixed decimals would show binary rounding error in a volume of billions.
        repr(candle.volume),
        candle.open_time + CANDLE_MS - 1,
    ]

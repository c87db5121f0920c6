"""The routes with which the control page and tests change the stand-in market."""

import asyncio
from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter, HTTPException

from dev.stand_ins.exchange.coin import SimulatedCoin
from dev.stand_ins.exchange.control_schemas import (
    CandlesRequest,
    CloseRequest,
    GapRequest,
    ListingRequest,
    MarketSummary,
    PriceRequest,
    StallRequest,
)
from dev.stand_ins.exchange.faults import Fault
from dev.stand_ins.exchange.generated import round_price
from dev.stand_ins.exchange.ingestion import wait_for_ingestion
from dev.stand_ins.exchange.market import SimulatedMarket


class MarketControl:
    def __init__(self, market: SimulatedMarket) -> None:
        self._market = market
        self._close_lock = asyncio.Lock()

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix="/control/market")
        router.get("/state")(self.get_summary)
        router.post("/close")(self.close_candles)
        router.post("/price")(self.move_price)
        router.post("/candles")(self.script_candles)
        router.post("/gap")(self.omit_candles)
        router.post("/stall")(self.set_stalled)
        router.post("/listing")(self.set_listed)
        router.post("/fault")(self.set_fault)
        return router

    async def get_summary(self) -> MarketSummary:
        market = self._market
        return MarketSummary(
            market=market.state.market_name,
            market_time=market.get_time(),
            utc=f"{datetime.fromtimestamp(market.get_time() / 1000, UTC):%Y-%m-%d %H:%M}",
            stalled=market.state.stalled_time is not None,
            delisted=[key for key, coin in market.coins.items() if coin.state.delisted_time],
            fault=market.faults.fault.kind,
        )

    async def close_candles(self, request: CloseRequest) -> MarketSummary:
        async with self._close_lock:
            for _ in range(request.count):
                self._market.close_candle()
                if request.wait and self._market.state.stalled_time is None:
                    await self._wait_for_ingestion()
            if request.wait:
                await self._wait_for_ingestion()
            return await self.get_summary()

    async def move_price(self, request: PriceRequest) -> dict[str, float]:
        coin = self._require_coin(request.symbol)
        open_price = coin.get_open_price(self._market.get_time())
        price = request.price or round_price(open_price * (1 + (request.change_pct or 0) / 100))
        self._market.move_price(coin, price)
        return {"open": open_price, "close": price}

    async def script_candles(self, request: CandlesRequest) -> None:
        coin = self._require_coin(request.symbol)
        rows = []
        for candle in request.candles:
            volume = coin.get_mean_volume() if candle.volume is None else candle.volume
            rows.append((candle.open, candle.high, candle.low, candle.close, volume))
        self._market.script_candles(coin, rows)

    async def omit_candles(self, request: GapRequest) -> None:
        self._market.omit_candles(self._require_coin(request.symbol), request.count)

    async def set_stalled(self, request: StallRequest) -> None:
        self._market.set_stalled(request.stalled)

    async def set_listed(self, request: ListingRequest) -> None:
        self._market.set_listed(self._require_coin(request.symbol), request.listed)

    async def set_fault(self, fault: Fault) -> None:
        if fault.symbol is not None:
            self._require_coin(fault.symbol)
        self._market.faults.fault = fault

    def _require_coin(self, symbol: str) -> SimulatedCoin:
        if coin := self._market.coins.get(symbol):
            return coin
        raise HTTPException(HTTPStatus.NOT_FOUND, f"The market has no symbol {symbol}")

    async def _wait_for_ingestion(self) -> None:
        try:
            await wait_for_ingestion(self._market)
        except TimeoutError:
            message = "The close was not ingested in time. Is the ingest process running?"
            raise HTTPException(HTTPStatus.GATEWAY_TIMEOUT, message) from None

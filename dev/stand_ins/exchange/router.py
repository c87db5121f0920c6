import os

from fastapi import APIRouter

from dev.stand_ins.exchange.control import MarketControl
from dev.stand_ins.exchange.market import SimulatedMarket
from dev.stand_ins.exchange.rest_api import create_rest_router
from dev.stand_ins.exchange.settings import read_market_settings


def create_router() -> APIRouter:
    return create_market_router(SimulatedMarket(read_market_settings(os.environ)))


def create_market_router(market: SimulatedMarket) -> APIRouter:
    """Every route is a coroutine, so that only the event loop's thread uses `market`."""
    router = APIRouter()
    router.include_router(create_rest_router(market))
    router.include_router(MarketControl(market).create_router())
    return router

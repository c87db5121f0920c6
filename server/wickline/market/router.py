from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from wickline.accounts.dependencies import BearerClaims, CurrentUser
from wickline.core.clock import get_wall_time
from wickline.core.dependencies import DatabaseSession
from wickline.core.errors import InvalidFieldError
from wickline.engine.timeframes import Timeframe
from wickline.market.chart import CandlePage, list_chart_candles
from wickline.market.coins import get_coin, list_ranked_coins
from wickline.market.latest_snapshots import list_coin_snapshots, list_ranked_snapshots
from wickline.market.response_cache import create_cached_response
from wickline.market.schemas import (
    ChartCandle,
    CoinDetail,
    CoinSummary,
    IndicatorSnapshot,
    MarketOverview,
    ScreenerRow,
)
from wickline.market.screener import build_market_overview, build_screener_rows
from wickline.market.versions import (
    SELECT_COINS_VERSION,
    SELECT_MARKET_VERSION,
    SELECT_SERIES_VERSION,
    SELECT_SNAPSHOTS_VERSION,
    authenticate_with_version,
)
from wickline.plans.limits import PLAN_LIMITS, require_timeframes
from wickline.schema import Symbol

DEFAULT_CANDLE_COUNT = 300
MAX_CANDLE_COUNT = 1000
MAX_TIME_MS = 10**14

TimeQuery = Annotated[int | None, Query(ge=0, le=MAX_TIME_MS)]

router = APIRouter(tags=["market"])


@router.get("/market", response_model=MarketOverview)
async def get_market_overview(request: Request, claims: BearerClaims) -> Response:
    """The state of the market and the feed. `marketTime` is accurate to a second."""
    _, version = await authenticate_with_version(request, claims, SELECT_MARKET_VERSION)
    return await create_cached_response(
        request,
        (int(get_wall_time().timestamp()), version),
        build_market_overview,
    )


@router.get("/screener", response_model=list[ScreenerRow])
async def list_screener_rows(request: Request, claims: BearerClaims) -> Response:
    """Each ranked coin with its label and RSI on every timeframe of the user's plan."""
    plan, version = await authenticate_with_version(request, claims, SELECT_COINS_VERSION)
    timeframes = tuple(PLAN_LIMITS[plan].timeframes)
    return await create_cached_response(
        request,
        (timeframes, version),
        lambda session: build_screener_rows(session, timeframes),
    )


@router.get("/coins", response_model=list[CoinSummary])
async def list_coins(request: Request, claims: BearerClaims) -> Response:
    """The ranked coins, by rank."""
    _, version = await authenticate_with_version(request, claims, SELECT_COINS_VERSION)
    return await create_cached_response(
        request,
        version,
        lambda session: [CoinSummary.model_validate(coin) for coin in list_ranked_coins(session)],
    )


@router.get("/coins/{symbol}")
def get_coin_detail(symbol: Symbol, session: DatabaseSession, user: CurrentUser) -> CoinDetail:
    """A coin, ranked or not, with its newest snapshot on every timeframe of the user's plan."""
    coin = get_coin(session, symbol)
    snapshots = list_coin_snapshots(session, symbol, user.limits.timeframes)
    return CoinDetail.model_validate({"coin": coin, "snapshots": snapshots})


@router.get("/snapshots", response_model=list[IndicatorSnapshot])
async def list_indicator_snapshots(
    tf: Timeframe, request: Request, claims: BearerClaims
) -> Response:
    """The newest snapshot of each ranked coin, by rank."""
    plan, version = await authenticate_with_version(request, claims, SELECT_SNAPSHOTS_VERSION)
    require_timeframes(plan, [tf])
    return await create_cached_response(
        request,
        (tf, version),
        lambda session: [
            IndicatorSnapshot.model_validate(row) for row in list_ranked_snapshots(session, tf)
        ],
    )


@router.get("/candles", response_model=list[ChartCandle])
async def list_candles(
    symbol: Symbol,
    tf: Timeframe,
    request: Request,
    claims: BearerClaims,
    limit: Annotated[int, Query(ge=1, le=MAX_CANDLE_COUNT)] = DEFAULT_CANDLE_COUNT,
    before: TimeQuery = None,
    around: TimeQuery = None,
) -> Response:
    """Closed candles with their indicators, oldest first.

    The page holds the newest candles, those that open before `before`, or those around `around`.
    A page of fewer than `limit` candles begins at the start of the coin's series.
    """
    plan, version = await authenticate_with_version(
        request, claims, SELECT_SERIES_VERSION, symbol=symbol
    )
    require_timeframes(plan, [tf])
    if before is not None and around is not None:
        raise InvalidFieldError("around", "cannot be combined with before")
    page = CandlePage(limit, before, around)
    return await create_cached_response(
        request,
        (symbol, tf, page, version),
        lambda session: list_chart_candles(session, symbol, tf, page),
    )

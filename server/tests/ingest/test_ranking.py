import asyncio
from decimal import Decimal

import pytest
from sqlalchemy import delete

from tests.factories.market import DEFAULT_END_TIME, create_coin, set_feed_state
from tests.factories.strategies import create_live_strategy
from wickline.adapters.exchange_types import FeedError, Listing, Ticker
from wickline.engine.timeframes import DAY_MS
from wickline.ingest.ranking import refresh_listings
from wickline.ingest.tracking import list_tracked_symbols
from wickline.market.coins import list_ranked_coins
from wickline.market.models import Candle, Coin
from wickline.market.series import load_series
from wickline.strategies.models import PauseReason, StrategyStatus

HUNDRED_LARGER_COINS = {f"C{index}": 1000 + index for index in range(100)}


class ListingExchange:
    def __init__(self, volumes, market_time, inactive, leveraged):
        self.market_time = market_time
        self.listings = [
            Listing(f"{base}USDT", base, base not in inactive, base in leveraged)
            for base in volumes
        ]
        self.tickers = {
            f"{base}USDT": Ticker(Decimal(5), 1.5, volume)
            for base, volume in volumes.items()
            if volume is not None
        }

    async def fetch_time(self):
        return self.market_time

    async def fetch_listings(self):
        return self.listings

    async def fetch_all_tickers(self):
        return self.tickers


@pytest.fixture
def refresh(session):
    """Return a function that applies the given 24h quote volumes, and returns the ranked bases."""
    set_feed_state(session)

    def refresh_ranking(volumes, *, elapsed_ms=0, inactive=(), leveraged=()):
        exchange = ListingExchange(volumes, DEFAULT_END_TIME + elapsed_ms, inactive, leveraged)
        asyncio.run(refresh_listings(exchange, excluded_assets=["USDC"]))
        session.expire_all()
        return [coin.base for coin in list_ranked_coins(session)]

    return refresh_ranking


def test_coins_are_ranked_by_quote_volume(refresh):
    assert refresh({"ETH": 9, "BTC": 100, "SOL": 20}) == ["BTC", "SOL", "ETH"]


def test_stablecoins_leveraged_tokens_and_inactive_pairs_are_not_ranked(refresh):
    volumes = {"BTC": 1, "USDC": 9, "BTCUP": 9, "OLD": 9}

    assert refresh(volumes, leveraged={"BTCUP"}, inactive={"OLD"}) == ["BTC"]


def test_ranking_holds_for_the_rest_of_the_day(refresh):
    refresh({"BTC": 2, "ETH": 1})

    assert refresh({"BTC": 2, "ETH": 3}, elapsed_ms=DAY_MS - 1) == ["BTC", "ETH"]


def test_late_listing_enters_the_next_ranking(refresh):
    refresh({"BTC": 2})

    assert refresh({"BTC": 2, "NEW": 3}, elapsed_ms=DAY_MS) == ["NEW", "BTC"]


def test_bitcoin_is_ingested_whatever_its_rank(session, refresh):
    create_coin(session, "BTCUSDT")

    assert "BTC" not in refresh({"BTC": 1, **HUNDRED_LARGER_COINS})
    assert "BTCUSDT" in list_tracked_symbols(session)


def test_unranked_coin_is_ingested_only_for_a_live_strategy(session, user, refresh):
    create_coin(session, "ETHUSDT")
    create_coin(session, "SOLUSDT")
    create_live_strategy(session, user, symbol="ETHUSDT")

    refresh({"BTC": 1, "ETH": 1, "SOL": 1, **HUNDRED_LARGER_COINS})

    assert {"ETHUSDT", "SOLUSDT"} & set(list_tracked_symbols(session)) == {"ETHUSDT"}


def test_coin_that_leaves_the_ranking_leaves_the_series_cache(session, refresh):
    create_coin(session, "ETHUSDT", candles=[1])
    load_series(session, "ETHUSDT")
    session.execute(delete(Candle))
    session.commit()

    refresh({"BTC": 1, "ETH": 1, **HUNDRED_LARGER_COINS})

    assert len(load_series(session, "ETHUSDT")) == 0


@pytest.mark.parametrize(
    "volumes", [{"BTC": 2, "ETH": 1}, {"BTC": 2}], ids=["listed as halted", "removed"]
)
def test_delisting_deactivates_the_coin_and_pauses_its_strategies(session, user, refresh, volumes):
    refresh({"BTC": 2, "ETH": 1})
    strategy = create_live_strategy(session, user, symbol="ETHUSDT")

    assert refresh(volumes, inactive={"ETH"}) == ["BTC"]
    assert not session.get(Coin, "ETHUSDT").active
    assert (strategy.status, strategy.pause_reason) == (StrategyStatus.PAUSED, PauseReason.DELISTED)


def test_coin_that_trades_again_is_ranked_again(refresh):
    refresh({"BTC": 2, "ETH": 1})
    refresh({"BTC": 2, "ETH": 1}, inactive={"ETH"})

    assert refresh({"BTC": 2, "ETH": 1}) == ["BTC", "ETH"]


def test_exchange_wide_halt_delists_nothing(session, refresh):
    refresh({"BTC": 2, "ETH": 1})

    with pytest.raises(FeedError):
        refresh({"BTC": 2, "ETH": 1}, inactive={"BTC", "ETH"})

    assert len(list_ranked_coins(session)) == 2


def test_empty_tickers_keep_the_previous_ranking(session, refresh):
    refresh({"BTC": 2, "ETH": 1})

    with pytest.raises(FeedError):
        refresh({"BTC": None, "ETH": None}, elapsed_ms=DAY_MS)

    assert len(list_ranked_coins(session)) == 2

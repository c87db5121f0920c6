"""Follows the exchange's listings, and ranks the coins by quote volume once a day."""

import logging
from collections.abc import Collection, Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.adapters.exchange import Exchange
from wickline.adapters.exchange_types import FeedError, Listing, Ticker
from wickline.core.events import publish_after_commit
from wickline.engine.timeframes import DAY_MS
from wickline.ingest.feed_state import get_feed_state
from wickline.ingest.prices import apply_ticker
from wickline.ingest.scheduling import run_transaction
from wickline.ingest.tracking import lock_all_coins
from wickline.market.coins import BTC_SYMBOL
from wickline.market.events import MarketChangedEvent
from wickline.market.models import Coin
from wickline.market.series import discard_cached_series
from wickline.strategies.activation import pause_strategies
from wickline.strategies.models import PauseReason, Strategy

logger = logging.getLogger(__name__)

RANKED_COIN_COUNT = 100


async def refresh_listings(exchange: Exchange, excluded_assets: Collection[str]) -> None:
    """Apply delistings, and rank again after one or on a new UTC day."""
    listings = [listing for listing in await exchange.fetch_listings() if listing.is_active]
    active_symbols = {listing.symbol for listing in listings}
    if BTC_SYMBOL not in active_symbols:
        raise FeedError(f"{BTC_SYMBOL} is not trading: an exchange-wide halt, not a delisting")
    market_time = await exchange.fetch_time()
    if not await run_transaction(_is_ranking_due, active_symbols, market_time):
        return

    tickers = await exchange.fetch_all_tickers()
    if BTC_SYMBOL not in tickers:
        raise FeedError(f"The tickers lack {BTC_SYMBOL}, so they are too incomplete to rank")
    ranking = rank_listings(listings, tickers, excluded_assets)
    await run_transaction(store_ranking, listings, ranking, tickers, market_time)


def rank_listings(
    listings: Sequence[Listing], tickers: Mapping[str, Ticker], excluded_assets: Collection[str]
) -> list[str]:
    """Return the symbols of the eligible pairs with the highest 24h quote volume, highest first."""
    symbols = [
        listing.symbol
        for listing in listings
        if listing.is_active
        and not listing.is_leveraged
        and listing.base not in excluded_assets
        and listing.symbol in tickers
    ]
    symbols.sort(key=lambda symbol: tickers[symbol].quote_volume, reverse=True)
    return symbols[:RANKED_COIN_COUNT]


def store_ranking(
    session: Session,
    active_listings: Sequence[Listing],
    ranking: Sequence[str],
    tickers: Mapping[str, Ticker],
    market_time: int,
) -> None:
    bases = {listing.symbol: listing.base for listing in active_listings}
    ranks = {symbol: rank for rank, symbol in enumerate(ranking, start=1)}
    coins = list(lock_all_coins(session))
    new_symbols = {*ranking, BTC_SYMBOL} - {coin.symbol for coin in coins}
    coins += [Coin(symbol=symbol, base=bases[symbol], active=True) for symbol in new_symbols]
    session.add_all(coins)

    delisted_symbols = [coin.symbol for coin in coins if coin.active and coin.symbol not in bases]
    for coin in coins:
        coin.active = coin.symbol in bases
        coin.rank = ranks.get(coin.symbol)
        if coin.rank is None:
            discard_cached_series(coin.series_id)
        if coin.active and coin.symbol in tickers:
            apply_ticker(coin, tickers[coin.symbol])
    if delisted_symbols:
        logger.warning("Delisted: %s", ", ".join(delisted_symbols))
        pause_strategies(session, PauseReason.DELISTED, Strategy.symbol.in_(delisted_symbols))

    get_feed_state(session).ranked_time = market_time
    publish_after_commit(session, MarketChangedEvent(type="marketChanged"), user_id=None)
    logger.info("Ranked %d coins, %d of them new", len(ranking), len(new_symbols))


def _is_ranking_due(session: Session, active_symbols: Collection[str], market_time: int) -> bool:
    is_new_day = market_time // DAY_MS > get_feed_state(session).ranked_time // DAY_MS
    activity = session.execute(select(Coin.symbol, Coin.active))
    return is_new_day or any(active != (symbol in active_symbols) for symbol, active in activity)

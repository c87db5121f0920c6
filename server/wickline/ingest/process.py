"""Composes the ingest process from its jobs."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from functools import partial
from typing import NamedTuple, NoReturn

import httpx2

from wickline.adapters.exchange import Exchange
from wickline.ingest.backfill import Backfiller
from wickline.ingest.closes import CloseCollector
from wickline.ingest.feed_state import register_feed
from wickline.ingest.leadership import hold_ingest_lock, monitor_ingest_lock
from wickline.ingest.market_state import MarketStateRecorder
from wickline.ingest.prices import refresh_prices
from wickline.ingest.pruning import prune_snapshots
from wickline.ingest.ranking import refresh_listings
from wickline.ingest.scheduling import (
    DATABASE_ERRORS,
    Backoff,
    CoinTasks,
    run_periodically,
    run_transaction,
)
from wickline.ingest.sentiment import refresh_sentiment
from wickline.ingest.settings import IngestSettings
from wickline.market.series import warm_series_cache
from wickline.schema import QUOTE_CURRENCY

logger = logging.getLogger(__name__)

DATABASE_RETRY_SECONDS = 1
PRUNING_INTERVAL_SECONDS = 3600


class Job(NamedTuple):
    name: str
    run: Callable[[], Awaitable[None]]
    interval_seconds: float


async def run_ingestion(settings: IngestSettings) -> NoReturn:
    """Ingest until cancelled. Raises `FeedMismatchError` if the database holds another feed."""
    async with aclosing(create_exchange(settings)) as exchange:
        while True:
            try:
                await run_transaction(
                    register_feed,
                    feed_id=settings.feed_identity,
                    is_sample=settings.feed_is_sample,
                    sentiment_credit=settings.sentiment_credit,
                )
                await _run_jobs(settings, exchange)
            except* DATABASE_ERRORS as errors:
                logger.warning("PostgreSQL is unavailable; retrying: %s", errors.exceptions[0])
            await asyncio.sleep(DATABASE_RETRY_SECONDS)


def create_exchange(settings: IngestSettings) -> Exchange:
    return Exchange(
        exchange_id=settings.exchange_id,
        api_url=str(settings.exchange_api_url),
        quote_currency=QUOTE_CURRENCY,
        rate_limit_ms=settings.exchange_rate_limit_ms,
        timeout_seconds=settings.exchange_timeout_seconds,
        page_size=settings.exchange_page_size,
    )


async def _run_jobs(settings: IngestSettings, exchange: Exchange) -> None:
    """Run every job for as long as this process holds the ingest lock."""
    poll_seconds = settings.feed_poll_interval_seconds
    backoff = Backoff(poll_seconds, settings.feed_max_retry_delay_seconds)
    with httpx2.Client(follow_redirects=True) as http_client:
        async with hold_ingest_lock(poll_seconds) as connection, asyncio.TaskGroup() as group:
            logger.info("Ingesting the feed %s", settings.feed_identity)
            for job in _create_jobs(settings, exchange, http_client, group, backoff):
                group.create_task(run_periodically(*job, backoff))
            # Makes the first close after a restart as fast as the others.
            group.create_task(asyncio.to_thread(warm_series_cache))
            await monitor_ingest_lock(connection, DATABASE_RETRY_SECONDS)


def _create_jobs(
    settings: IngestSettings,
    exchange: Exchange,
    http_client: httpx2.Client,
    group: asyncio.TaskGroup,
    backoff: Backoff,
) -> list[Job]:
    poll_seconds = settings.feed_poll_interval_seconds
    close_tasks = CoinTasks("the candles", group, backoff)
    collector = CloseCollector(exchange, close_tasks, settings.feed_history_months)
    backfiller = Backfiller(exchange, CoinTasks("the backfill", group, backoff))
    check_listings = partial(refresh_listings, exchange, settings.feed_excluded_assets)
    store_states = partial(run_transaction, MarketStateRecorder().store_due_states)
    jobs = [
        Job("the closes", collector.collect_closes, poll_seconds),
        Job("the listings", check_listings, settings.feed_listing_interval_seconds),
        Job("the backfill", backfiller.continue_backfill, poll_seconds),
        Job("the market state", store_states, poll_seconds),
        Job("the prices", partial(refresh_prices, exchange), settings.feed_price_interval_seconds),
        Job("the pruning", partial(run_transaction, prune_snapshots), PRUNING_INTERVAL_SECONDS),
    ]
    if settings.sentiment_url:
        check_sentiment = partial(refresh_sentiment, http_client, str(settings.sentiment_url))
        jobs.append(Job("the sentiment", check_sentiment, settings.feed_sentiment_interval_seconds))
    return jobs

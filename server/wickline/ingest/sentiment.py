import asyncio
from collections.abc import Mapping

import httpx2
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.adapters.sentiment import fetch_sentiment
from wickline.core.events import publish_after_commit
from wickline.ingest.scheduling import run_transaction
from wickline.market.events import MarketChangedEvent
from wickline.market.models import SentimentReading


async def refresh_sentiment(client: httpx2.Client, url: str) -> None:
    await run_transaction(store_sentiment, await asyncio.to_thread(fetch_sentiment, client, url))


def store_sentiment(session: Session, values: Mapping[int, int]) -> None:
    """Store the new `values`. A stored reading never changes, so that backtests repeat."""
    new_times = values.keys() - set(session.scalars(select(SentimentReading.time)))
    if new_times:
        session.execute(
            insert(SentimentReading).on_conflict_do_nothing(),
            [{"time": time, "value": values[time]} for time in new_times],
        )
        publish_after_commit(session, MarketChangedEvent(type="marketChanged"), user_id=None)

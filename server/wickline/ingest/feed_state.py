"""Maintains the row that records the database's feed and that feed's clock."""

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.ingest.feed_identity import require_same_feed
from wickline.market.models import FEED_STATE_ID, FeedState

# Smaller differences are network jitter.
CLOCK_TOLERANCE_MS = 500


def get_feed_state(session: Session) -> FeedState:
    return session.get_one(FeedState, FEED_STATE_ID)


def register_feed(
    session: Session, *, feed_id: str, is_sample: bool, sentiment_credit: str | None
) -> None:
    """Record the feed in an empty database, and refuse a database that another feed filled."""
    session.execute(
        insert(FeedState).values(feed_id=feed_id, is_sample=is_sample).on_conflict_do_nothing()
    )
    require_same_feed(session, feed_id=feed_id, is_sample=is_sample)
    feed = get_feed_state(session)
    feed.feed_id = feed_id
    feed.is_sample = is_sample
    feed.sentiment_credit = sentiment_credit


def store_clock_offset(session: Session, clock_offset_ms: int) -> None:
    session.execute(
        update(FeedState)
        .where(func.abs(FeedState.clock_offset_ms - clock_offset_ms) > CLOCK_TOLERANCE_MS)
        .values(clock_offset_ms=clock_offset_ms),
        execution_options={"synchronize_session": False},
    )

"""Maintains the row that records the database's feed and that feed's clock."""

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.market.models import FEED_STATE_ID, FeedState

# Smaller differences are network jitter.
CLOCK_TOLERANCE_MS = 500


class FeedMismatchError(Exception):
    pass


def get_feed_state(session: Session) -> FeedState:
    return session.get_one(FeedState, FEED_STATE_ID)


def register_feed(
    session: Session, *, feed_id: str, is_sample: bool, sentiment_credit: str | None
) -> None:
    """Record the feed in an empty database, and refuse a database that another feed filled."""
    session.execute(
        insert(FeedState).values(feed_id=feed_id, is_sample=is_sample).on_conflict_do_nothing()
    )
    feed = get_feed_state(session)
    # A feed that never ranked a coin has stored no prices, as after a mistyped first setting.
    if feed.ranked_time and (feed.feed_id, feed.is_sample) != (feed_id, is_sample):
        raise FeedMismatchError(
            f"This database holds prices from the feed {feed.feed_id!r} "
            f"(sample={feed.is_sample}), but the settings name {feed_id!r} (sample={is_sample}). "
            "Restore the feed's settings, or use an empty database."
        )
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

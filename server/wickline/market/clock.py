"""Market time: the wall clock plus the stored offset to the exchange's clock."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.core.clock import get_wall_time
from wickline.engine.timeframes import Timeframe, floor_time
from wickline.market.models import FeedState

STALE_AFTER_BAR_COUNT = 2
SELECT_CLOCK_OFFSET = select(FeedState.clock_offset_ms)


def get_wall_time_ms() -> int:
    return round(get_wall_time().timestamp() * 1000)


def get_market_time(session: Session) -> int:
    clock_offset_ms = session.scalar(SELECT_CLOCK_OFFSET)
    return get_wall_time_ms() + (clock_offset_ms or 0)


def is_stale(last_close_time: int, timeframe: Timeframe, market_time: int) -> bool:
    """Return whether the last `timeframe` close by `last_close_time` is over 2 bars old."""
    age_ms = market_time - floor_time(last_close_time, timeframe)
    return age_ms > STALE_AFTER_BAR_COUNT * timeframe.duration_ms

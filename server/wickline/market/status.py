"""The feed's readiness, backfill progress and staleness."""

from dataclasses import dataclass
from statistics import fmean

from sqlalchemy.orm import Session

from wickline.engine.timeframes import BASE_TIMEFRAME
from wickline.market.clock import get_market_time, is_stale
from wickline.market.coins import HistoryLoadingError, list_ranked_coins
from wickline.market.models import FEED_STATE_ID, FeedState


@dataclass(frozen=True)
class FeedStatus:
    market_time: int
    is_sample: bool
    history_ready: bool
    backfill_progress: float
    coin_count: int
    ready_coin_count: int
    last_close_time: int | None
    is_stale: bool
    sentiment_credit: str | None


def get_feed_status(session: Session) -> FeedStatus:
    """Summarize the ranked coins. The feed is stale when even its newest 30m close is."""
    feed = session.get(FeedState, FEED_STATE_ID) or FeedState(is_sample=False, history_ready=False)
    coins = list_ranked_coins(session)
    market_time = get_market_time(session)
    last_close_time = max(filter(None, (coin.last_close_time for coin in coins)), default=None)
    return FeedStatus(
        market_time=market_time,
        is_sample=feed.is_sample,
        history_ready=feed.history_ready,
        backfill_progress=fmean(coin.backfill_progress for coin in coins) if coins else 0.0,
        coin_count=len(coins),
        ready_coin_count=sum(coin.history_ready for coin in coins),
        last_close_time=last_close_time,
        is_stale=(
            last_close_time is not None and is_stale(last_close_time, BASE_TIMEFRAME, market_time)
        ),
        sentiment_credit=feed.sentiment_credit,
    )


def require_market_history(session: Session) -> None:
    """Raise unless the market filters' history exists, which needs the whole backfill."""
    status = get_feed_status(session)
    if not status.history_ready:
        raise HistoryLoadingError("Market", status.backfill_progress)

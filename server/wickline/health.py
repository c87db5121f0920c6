"""Routes without authentication for operators and load balancers."""

import logging
from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from wickline.core.database import open_transaction
from wickline.core.dependencies import DatabaseSession
from wickline.core.redis import get_redis
from wickline.market.status import FeedStatus, get_feed_status
from wickline.schema import ApiModel

logger = logging.getLogger(__name__)

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    database: bool
    redis: bool
    history_ready: bool
    backfill_progress: float
    coin_count: int
    ready_coin_count: int
    last_close_time: int | None
    is_stale: bool


class Readiness(ApiModel):
    status: Literal["ready"]


def read_feed_status() -> FeedStatus | None:
    """Return the feed's status, or None when PostgreSQL is unreachable."""
    try:
        with open_transaction() as session:
            return get_feed_status(session)
    except OperationalError as error:
        logger.warning("PostgreSQL is unreachable: %s", error)
        return None


def is_redis_reachable() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError as error:
        logger.warning("Redis is unreachable: %s", error)
        return False


@router.get("/health")
def get_health() -> Health:
    """The state of the storage and the feed. The status code is 200 while the process runs."""
    feed = read_feed_status()
    has_redis = is_redis_reachable()
    return Health(
        status="ok" if feed and has_redis and not feed.is_stale else "degraded",
        database=feed is not None,
        redis=has_redis,
        history_ready=feed.history_ready if feed else False,
        backfill_progress=feed.backfill_progress if feed else 0,
        coin_count=feed.coin_count if feed else 0,
        ready_coin_count=feed.ready_coin_count if feed else 0,
        last_close_time=feed.last_close_time if feed else None,
        is_stale=feed.is_stale if feed else False,
    )


@router.get("/health/ready")
def get_readiness(session: DatabaseSession) -> Readiness:
    """200 when PostgreSQL and Redis answer, and 503 otherwise. The backfill need not be done."""
    session.execute(select(1))
    get_redis().ping()
    return Readiness(status="ready")

"""Request counters in Redis, shared by all API processes."""

import hashlib
import math
import time
from functools import cache
from uuid import UUID

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from wickline.core.errors import RateLimitError
from wickline.core.redis import build_redis_key, get_redis
from wickline.core.settings import get_settings

ACCOUNT_ATTEMPT_LIMIT = RateLimitItemPerMinute(10, 15)


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    storage = RedisStorage(
        "redis://",
        connection_pool=get_redis().connection_pool,
        key_prefix=build_redis_key("limits"),
    )
    return MovingWindowRateLimiter(storage)


def hash_subject(subject: str) -> str:
    """Keep email and network addresses out of Redis."""
    return hashlib.sha256(subject.encode()).hexdigest()


def enforce_rate_limit(limit: RateLimitItem, action: str, subject: str) -> None:
    """Count one `action` by `subject`, and raise RateLimitError when that exceeds `limit`."""
    limiter = get_rate_limiter()
    identifiers = (action, hash_subject(subject))
    if not limiter.hit(limit, *identifiers):
        reset_time = limiter.get_window_stats(limit, *identifiers).reset_time
        raise RateLimitError(max(1, math.ceil(reset_time - time.time())))


def enforce_account_limit(action: str, account: str) -> None:
    enforce_rate_limit(ACCOUNT_ATTEMPT_LIMIT, action, account)


def clear_account_limit(action: str, account: str) -> None:
    get_rate_limiter().clear(ACCOUNT_ATTEMPT_LIMIT, action, hash_subject(account))


def enforce_address_limit(action: str, address: str) -> None:
    limit = RateLimitItemPerMinute(get_settings().address_requests_per_minute)
    enforce_rate_limit(limit, action, address)


def enforce_submission_limit(action: str, user_id: UUID) -> None:
    limit = RateLimitItemPerMinute(get_settings().job_submissions_per_minute)
    enforce_rate_limit(limit, action, str(user_id))

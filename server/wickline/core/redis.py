import threading

from cachetools import cached
from redis import Redis

from wickline.core.settings import get_settings

SOCKET_TIMEOUT_SECONDS = 5


# Without the condition, two threads could each create a client, and the collection of the
# discarded one would close a connection that is in use.
@cached({}, condition=threading.Condition())
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url.get_secret_value(),
        socket_timeout=SOCKET_TIMEOUT_SECONDS,
        socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
    )


def build_redis_key(*parts: str) -> str:
    """Return a key or channel name inside this deployment's REDIS_NAMESPACE."""
    return ":".join([get_settings().redis_namespace, *parts])

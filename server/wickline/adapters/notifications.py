"""What the push gateway and chat bridge adapters share."""

import threading
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache
from uuid import UUID

import httpx2

from wickline.adapters.http_requests import get_ssl_context

REQUEST_TIMEOUT_SECONDS = 5.0
# Below the 5 s after which many servers close an idle connection, which would fail a request.
CONNECTION_LIMITS = httpx2.Limits(keepalive_expiry=2)


@dataclass(frozen=True, slots=True)
class Notification:
    """Plain text for a user. `id` is the same on every retry, so a receiver can drop a repeat."""

    id: UUID
    strategy_id: UUID | None
    title: str
    body: str


class SendResult(Enum):
    ACCEPTED = auto()
    FAILED = auto()
    DESTINATION_GONE = auto()


@cache
def get_http_client(thread_id: int) -> httpx2.Client:
    """Return the client of one thread. A shared pool scans all its connections on each request."""
    return httpx2.Client(verify=get_ssl_context(), limits=CONNECTION_LIMITS)


def post_json(url: str, content: bytes, headers: dict[str, str]) -> httpx2.Response:
    """Return the 2xx response, or raise `httpx2.HTTPError`."""
    response = get_http_client(threading.get_ident()).post(
        url,
        content=content,
        headers={"Content-Type": "application/json"} | headers,
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
    return response.raise_for_status()

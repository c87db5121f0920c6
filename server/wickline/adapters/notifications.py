"""What the push gateway and chat bridge adapters share."""

from dataclasses import dataclass
from enum import Enum, auto
from functools import cache
from uuid import UUID

import httpx2

REQUEST_TIMEOUT_SECONDS = 5.0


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
def get_http_client() -> httpx2.Client:
    # The callers' thread count bounds the connections; waiting for one would count as a timeout.
    return httpx2.Client(limits=httpx2.Limits(max_connections=None))


def post_json(url: str, content: bytes, headers: dict[str, str]) -> httpx2.Response:
    """Return the 2xx response, or raise `httpx2.HTTPError`."""
    return (
        get_http_client()
        .post(
            url,
            content=content,
            headers={"Content-Type": "application/json"} | headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        .raise_for_status()
    )


def describe_request_error(error: Exception) -> str:
    """Omit the exception's message: it holds the URL, which may contain credentials."""
    if isinstance(error, httpx2.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    return type(error).__name__

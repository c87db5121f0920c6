"""What the adapters that use HTTP share."""

import ssl
from functools import cache

import httpx2


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Return one context for every client, because creating one loads all trusted certificates."""
    return httpx2.create_ssl_context()


def describe_request_error(error: Exception) -> str:
    """Omit the exception's message: it holds the URL, which may contain credentials."""
    if isinstance(error, httpx2.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    return type(error).__name__

"""Serializes and compresses a response once, for all the clients that request the same data."""

import gzip
import threading
from collections.abc import Callable, Hashable

from cachetools import LRUCache, cached
from fastapi import Request, Response
from pydantic_core import to_json

MAX_CACHED_BYTES = 32 * 1024 * 1024
COMPRESSION_LEVEL = 1


# The condition makes concurrent requests for one key wait for a single computation.
@cached(
    LRUCache(MAX_CACHED_BYTES, getsizeof=len),
    key=lambda cache_key, _: cache_key,
    condition=threading.Condition(),
)
def _get_compressed_body(cache_key: Hashable, load_content: Callable[[], object]) -> bytes:
    return gzip.compress(to_json(load_content()), COMPRESSION_LEVEL)


def create_cached_response(
    request: Request, cache_key: Hashable, load_content: Callable[[], object]
) -> Response:
    """Return `load_content()` as JSON. `cache_key` must change whenever that content does."""
    body = _get_compressed_body((request.scope["path"], cache_key), load_content)
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(body), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(body, headers=headers, media_type="application/json")

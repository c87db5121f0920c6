"""Serializes and compresses a response once, for all the clients that request the same data."""

import gzip
import threading
from collections.abc import Callable, Hashable
from functools import partial

from cachetools import LRUCache, cached
from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy.orm import Session

from wickline.core.async_database import run_transaction

MAX_CACHED_BYTES = 32 * 1024 * 1024
COMPRESSION_LEVEL = 1

ContentLoader = Callable[[Session], object]

_bodies: LRUCache[Hashable, bytes] = LRUCache(MAX_CACHED_BYTES, getsizeof=len)
# Guards `_bodies`, and makes concurrent requests for one key wait for a single computation.
_condition = threading.Condition()


@cached(_bodies, key=lambda key, *_: key, condition=_condition)
def _build_body(key: Hashable, load_content: ContentLoader, session: Session) -> bytes:
    return gzip.compress(to_json(load_content(session)), COMPRESSION_LEVEL)


async def create_cached_response(
    request: Request, cache_key: Hashable, load_content: ContentLoader
) -> Response:
    """Return `load_content`'s result as JSON. `cache_key` must change whenever that result does."""
    key = (request.scope["path"], cache_key)
    with _condition:
        body = _bodies.get(key)
    if body is None:
        body = await run_transaction(request, partial(_build_body, key, load_content))
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(body), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(body, headers=headers, media_type="application/json")

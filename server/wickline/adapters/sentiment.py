"""Reads the daily fear and greed index from the configured URL."""

import logging
from typing import Any

import httpx2
from pydantic import BaseModel, Field, ValidationError

from wickline.adapters.exchange_types import FeedError
from wickline.adapters.http_requests import describe_request_error

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10
WHOLE_HISTORY_PARAMETERS = {"limit": 0}


class IndexRow(BaseModel):
    value: int = Field(ge=0, le=100)
    timestamp: int = Field(ge=10**9, lt=10**10, description="Epoch seconds")


class IndexResponse(BaseModel):
    data: list[Any] = Field(min_length=1)


def fetch_sentiment(client: httpx2.Client, url: str) -> dict[int, int]:
    """Return every valid index value, keyed by its timestamp in epoch milliseconds."""
    try:
        response = client.get(
            httpx2.URL(url).copy_merge_params(WHOLE_HISTORY_PARAMETERS),
            timeout=REQUEST_TIMEOUT_SECONDS,
        ).raise_for_status()
    except httpx2.HTTPError as error:
        reason = describe_request_error(error)
        raise FeedError(f"The request to SENTIMENT_URL failed: {reason}") from error
    return _parse_values(response.content)


def _parse_values(content: bytes) -> dict[int, int]:
    try:
        raw_rows = IndexResponse.model_validate_json(content).data
    except ValidationError as error:
        raise FeedError("SENTIMENT_URL returned no `data` array of index values") from error
    values = {}
    for raw_row in raw_rows:
        try:
            row = IndexRow.model_validate(raw_row)
        except ValidationError as error:
            problem = error.errors()[0]
            logger.warning("Rejected a sentiment row: %s %s", problem["loc"], problem["msg"])
        else:
            values[row.timestamp * 1000] = row.value
    return values

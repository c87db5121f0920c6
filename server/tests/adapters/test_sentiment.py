import json

import httpx2
import pytest

from wickline.adapters.exchange_types import FeedError
from wickline.adapters.sentiment import fetch_sentiment

URL = "http://sentiment.test/fng/?format=json"
VALID_ROW = {"value": "26", "timestamp": "1783728000"}


def fetch_with_handler(handle_request):
    with httpx2.Client(transport=httpx2.MockTransport(handle_request)) as client:
        return fetch_sentiment(client, URL)


def fetch_with_reply(status=200, **content):
    return fetch_with_handler(lambda _: httpx2.Response(status, **content))


def test_whole_history_is_requested_with_the_configured_parameters():
    queries = []

    def handle_request(request):
        queries.append(dict(request.url.params))
        return httpx2.Response(200, json={"data": [VALID_ROW]})

    fetch_with_handler(handle_request)

    assert queries == [{"format": "json", "limit": "0"}]


def test_recorded_reply_gives_values_by_millisecond_time(market_data_directory):
    path = market_data_directory / "responses" / "alternative_me_fng_limit2_2026-07-11.json"

    values = fetch_with_reply(content=path.read_bytes())

    assert values == {1_783_728_000_000: 26, 1_783_641_600_000: 23}


def test_every_row_of_the_recorded_history_is_valid(market_data_directory):
    path = market_data_directory / "responses" / "alternative_me_fng_data_array_2026-06-06.json"
    rows = json.loads(path.read_bytes())

    assert len(fetch_with_reply(json={"data": rows})) == len(rows)


@pytest.mark.parametrize(
    "row",
    [
        {"value": "101", "timestamp": "1783641600"},
        {"value": "fear", "timestamp": "1783641600"},
        {"value": "23", "timestamp": "1783641600000"},
        None,
    ],
)
def test_malformed_row_is_skipped(row):
    assert fetch_with_reply(json={"data": [row, VALID_ROW]}) == {1_783_728_000_000: 26}


@pytest.mark.parametrize(
    "reply", [{"status": 503}, {"text": "<html>"}, {"json": {"data": []}}], ids=str
)
def test_unusable_reply_is_a_retryable_error(reply):
    with pytest.raises(FeedError, match="SENTIMENT_URL"):
        fetch_with_reply(**reply)


def test_timeout_is_a_retryable_error():
    def time_out(_):
        raise httpx2.ReadTimeout("")

    with pytest.raises(FeedError, match="ReadTimeout"):
        fetch_with_handler(time_out)

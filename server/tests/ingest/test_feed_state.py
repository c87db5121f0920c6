import pytest

from tests.factories.market import DEFAULT_END_TIME, set_feed_state
from wickline.core.settings import load_settings
from wickline.ingest.feed_identity import FeedMismatchError
from wickline.ingest.feed_state import get_feed_state, register_feed
from wickline.ingest.sentiment import store_sentiment
from wickline.ingest.settings import IngestSettings
from wickline.market.models import SentimentReading

REQUIRED_SETTINGS = {"EXCHANGE_ID": "binance", "EXCHANGE_API_URL": "http://exchange.test/api/v3"}


def load_ingest_settings(monkeypatch, **values):
    for name, value in (REQUIRED_SETTINGS | values).items():
        monkeypatch.setenv(name, value)
    return load_settings(IngestSettings)


@pytest.mark.parametrize(("feed_id", "is_sample"), [("real", True), ("sample", False)])
def test_database_of_another_feed_is_refused(session, feed_id, is_sample):
    set_feed_state(session, feed_id="sample", is_sample=True, ranked_time=DEFAULT_END_TIME)

    with pytest.raises(FeedMismatchError, match="'sample'"):
        register_feed(session, feed_id=feed_id, is_sample=is_sample, sentiment_credit=None)


def test_feed_that_stored_no_prices_can_be_replaced(session):
    register_feed(session, feed_id="mistyped", is_sample=False, sentiment_credit=None)

    register_feed(session, feed_id="corrected", is_sample=False, sentiment_credit=None)

    assert get_feed_state(session).feed_id == "corrected"


def test_stored_sentiment_reading_never_changes(session):
    store_sentiment(session, {DEFAULT_END_TIME: 20})

    store_sentiment(session, {DEFAULT_END_TIME: 80})

    assert session.get(SentimentReading, DEFAULT_END_TIME).value == 20


def test_feed_is_identified_by_exchange_and_host(monkeypatch):
    settings = load_ingest_settings(monkeypatch, EXCHANGE_ID=" Binance ")

    assert settings.feed_identity == "binance@exchange.test"


def test_excluded_assets_ignore_case_and_spaces(monkeypatch):
    settings = load_ingest_settings(monkeypatch, FEED_EXCLUDED_ASSETS="usdc, Dai")

    assert settings.feed_excluded_assets == ["USDC", "DAI"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("EXCHANGE_ID", ""),
        ("EXCHANGE_ID", "unknown"),
        ("EXCHANGE_API_URL", ""),
        ("EXCHANGE_API_URL", "exchange.test"),
        ("SENTIMENT_URL", "http://sentiment.test/without-credit"),
    ],
)
def test_invalid_setting_stops_start_up_with_its_name(monkeypatch, name, value):
    with pytest.raises(SystemExit, match=name):
        load_ingest_settings(monkeypatch, **{name: value})

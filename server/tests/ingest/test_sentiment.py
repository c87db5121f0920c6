from tests.factories.market import DEFAULT_END_TIME
from wickline.ingest.sentiment import store_sentiment
from wickline.market.models import SentimentReading


def test_stored_sentiment_reading_never_changes(session):
    store_sentiment(session, {DEFAULT_END_TIME: 20})

    store_sentiment(session, {DEFAULT_END_TIME: 80})

    assert session.get(SentimentReading, DEFAULT_END_TIME).value == 20

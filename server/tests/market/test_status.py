import pytest

from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    create_coin,
    create_sentiment_reading,
    set_feed_state,
    set_market_time,
)
from wickline.core.errors import ApiError
from wickline.engine.timeframes import HOUR_MS, Timeframe
from wickline.market.clock import is_stale
from wickline.market.coins import require_ready_coin
from wickline.market.market_state import get_current_sentiment
from wickline.market.status import get_feed_status, require_market_history


@pytest.mark.parametrize("timeframe", list(Timeframe))
def test_timeframe_is_stale_after_more_than_two_bars(timeframe):
    limit_time = DEFAULT_END_TIME + 2 * timeframe.duration_ms

    assert not is_stale(DEFAULT_END_TIME, timeframe, limit_time)
    assert is_stale(DEFAULT_END_TIME, timeframe, limit_time + 1)


def test_empty_database_is_loading_and_not_stale(session):
    status = get_feed_status(session)

    assert (status.history_ready, status.backfill_progress, status.is_stale) == (False, 0, False)


def test_progress_is_the_mean_over_the_ranked_coins(session):
    create_coin(session, "BTCUSDT")
    create_coin(session, "ETHUSDT", history_ready=False)
    create_coin(session, "SOLUSDT", history_ready=False, rank=None)

    assert get_feed_status(session).backfill_progress == 0.75


def test_feed_is_stale_by_market_time(session):
    create_coin(session)
    assert not get_feed_status(session).is_stale

    set_market_time(session, DEFAULT_END_TIME + 3 * CANDLE_MS)

    assert get_feed_status(session).is_stale


@pytest.mark.parametrize(
    ("values", "status", "code"),
    [
        ({"symbol": "BTCUSDT"}, 404, "unknown_coin"),
        ({"active": False}, 409, "coin_delisted"),
        ({"history_ready": False}, 409, "history_loading"),
    ],
)
def test_coin_that_is_not_ready_is_refused_with_the_cause(session, values, status, code):
    create_coin(session, **values)

    with pytest.raises(ApiError) as error:
        require_ready_coin(session, "ETHUSDT")

    assert (error.value.status, error.value.body.code) == (status, code)


def test_loading_market_history_is_refused_with_its_progress(session):
    create_coin(session, history_ready=False)
    set_feed_state(session, history_ready=False)

    with pytest.raises(ApiError, match="50%"):
        require_market_history(session)


@pytest.mark.parametrize(
    ("age_ms", "applies"),
    [(HOUR_MS - 1, False), (HOUR_MS, True), (73 * HOUR_MS - 1, True), (73 * HOUR_MS, False)],
)
def test_sentiment_applies_for_72_hours_from_one_hour_after_its_time(session, age_ms, applies):
    reading = create_sentiment_reading(session)

    assert (get_current_sentiment(session, reading.time + age_ms) is reading) == applies

import pytest
from sqlalchemy import select

from tests.factories.market import (
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
    set_feed_state,
)
from tests.support.queue import take_queued_tasks
from wickline.core.database import open_transaction
from wickline.core.queue import Queue
from wickline.engine.labels import Trend
from wickline.ingest.market_history import store_market_history
from wickline.ingest.market_state import (
    MISSING_COINS_TIMEOUT_SECONDS,
    STATE_INTERVAL_MS,
    MarketStateRecorder,
)
from wickline.market.market_state import compute_market_state
from wickline.market.models import MarketState
from wickline.market.status import get_feed_status

NEXT_CLOSE_TIME = DEFAULT_END_TIME + STATE_INTERVAL_MS
# Accelerating moves, which the label calls bullish and bearish.
RISING_PRICES = [100 + (index / 100) ** 3 for index in range(488)]
FALLING_PRICES = [400 - price for price in RISING_PRICES]
PRICES = {"BTCUSDT": RISING_PRICES, "ETHUSDT": RISING_PRICES, "SOLUSDT": FALLING_PRICES}


@pytest.fixture
def store_states(session):
    """Return a function that runs the recorder at a monotonic time and returns the next state."""
    for symbol, prices in PRICES.items():
        create_coin(session, symbol, prices[:-8])
    create_market_state(session)
    clock = {"seconds": 0}
    recorder = MarketStateRecorder(lambda: clock["seconds"])

    def store_due_states(seconds=0):
        clock["seconds"] = seconds
        with open_transaction() as recorder_session:
            recorder.store_due_states(recorder_session)
            return recorder_session.get(MarketState, NEXT_CLOSE_TIME)

    return store_due_states


def close_four_hours(session, *symbols):
    for symbol in symbols:
        close_candles(session, symbol, PRICES[symbol][-8:])


def summarize_state(state):
    return state.btc_trend, round(state.breadth_up_pct), round(state.breadth_down_pct)


def test_state_is_stored_when_every_coin_has_closed(session, store_states):
    close_four_hours(session, *PRICES)

    assert summarize_state(store_states()) == (Trend.UP, 67, 33)


def test_stored_state_enqueues_the_waiting_strategies(session, store_states):
    close_four_hours(session, *PRICES)

    store_states()

    assert take_queued_tasks(Queue.LIVE) == [("live.enqueue_due_coins", [])]


def test_state_waits_30_seconds_for_a_missing_coin(session, store_states):
    close_four_hours(session, "BTCUSDT", "ETHUSDT")

    assert store_states(0) is None
    assert store_states(MISSING_COINS_TIMEOUT_SECONDS - 1) is None
    assert summarize_state(store_states(MISSING_COINS_TIMEOUT_SECONDS)) == (Trend.UP, 100, 0)


def test_missing_bitcoin_gives_no_trend(session, store_states):
    close_four_hours(session, "ETHUSDT", "SOLUSDT")
    store_states(0)

    assert store_states(MISSING_COINS_TIMEOUT_SECONDS).btc_trend is Trend.FLAT


def test_late_coin_does_not_rewrite_the_state(session, store_states):
    close_four_hours(session, "BTCUSDT", "ETHUSDT")
    store_states(0)
    store_states(30)

    close_four_hours(session, "SOLUSDT")

    assert summarize_state(store_states(31)) == (Trend.UP, 100, 0)


def test_stalled_feed_stores_no_state(store_states):
    store_states(0)

    assert store_states(3600) is None


def test_breadth_ignores_unranked_loading_and_unlabeled_coins(session, store_states):
    values = {"end_time": NEXT_CLOSE_TIME}
    create_coin(session, "AUSDT", FALLING_PRICES, rank=None, **values)
    create_coin(session, "BUSDT", FALLING_PRICES, history_ready=False, **values)
    create_coin(session, "CUSDT", FALLING_PRICES[-16:], **values)
    close_four_hours(session, *PRICES)

    assert summarize_state(store_states()) == (Trend.UP, 67, 33)


def create_random_market(session):
    for seed, symbol in enumerate(PRICES):
        create_coin(session, symbol, candle_count=1200, seed=seed)


def test_history_agrees_with_the_states_computed_from_snapshots(session):
    create_random_market(session)

    store_market_history(session)

    states = session.scalars(select(MarketState).order_by(MarketState.time)).all()[-25:]
    expected = [summarize_state(compute_market_state(session, state.time)) for state in states]
    assert len(set(expected)) > 1
    assert [summarize_state(state) for state in states] == expected


def test_history_is_computed_only_once(session):
    create_random_market(session)
    create_market_state(session)

    store_market_history(session)

    assert session.scalars(select(MarketState.time)).all() == [DEFAULT_END_TIME]


def test_feed_is_ready_once_the_states_reach_the_last_close(session):
    create_random_market(session)
    set_feed_state(session, history_ready=False)
    store_market_history(session)
    assert not get_feed_status(session).history_ready

    MarketStateRecorder().store_due_states(session)

    assert get_feed_status(session).history_ready
    assert session.get(MarketState, DEFAULT_END_TIME)

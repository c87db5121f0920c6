import pytest
from redis import Redis
from sqlalchemy import create_engine

from dev.environment import LOOPBACK_HOST, find_free_port
from tests.factories.market import DEFAULT_END_TIME, create_coin, set_feed_state, set_market_time
from wickline.engine.timeframes import DAY_MS


@pytest.fixture
def stopped_redis(client):
    with pytest.MonkeyPatch.context() as patch:
        redis = Redis.from_url(f"redis://{LOOPBACK_HOST}:{find_free_port()}")
        patch.setattr("wickline.health.get_redis", lambda: redis)
        yield


@pytest.fixture
def stopped_database(client):
    with pytest.MonkeyPatch.context() as patch:
        engine = create_engine(f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/wickline")
        patch.setattr("wickline.core.database.get_engine", lambda: engine)
        yield


def test_history_is_not_ready_on_an_empty_database(client):
    health = client.get("/health").json()

    assert (health["status"], health["historyReady"], health["coinCount"]) == ("ok", False, 0)


def test_backfill_progress_is_reported(session, client):
    create_coin(session, "BTCUSDT")
    create_coin(session, "ETHUSDT", history_ready=False)
    set_feed_state(session, history_ready=False)

    health = client.get("/health").json()

    assert (health["backfillProgress"], health["readyCoinCount"]) == (0.75, 1)
    assert client.get("/health/ready").status_code == 200


def test_history_is_ready_after_the_backfill(session, client):
    create_coin(session)

    assert client.get("/health").json()["historyReady"] is True


def test_stalled_feed_is_degraded(session, client):
    create_coin(session)
    set_market_time(session, DEFAULT_END_TIME + DAY_MS)

    health = client.get("/health").json()

    assert (health["status"], health["isStale"]) == ("degraded", True)


@pytest.mark.parametrize("dependency", ["redis", "database"])
def test_stopped_dependency_is_named_and_fails_readiness(client, request, dependency):
    request.getfixturevalue(f"stopped_{dependency}")

    health = client.get("/health").json()

    assert (health["status"], health[dependency]) == ("degraded", False)
    assert client.get("/health/ready").status_code == 503

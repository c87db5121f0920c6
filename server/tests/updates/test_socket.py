from contextlib import contextmanager
from decimal import Decimal

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from pydantic import SecretStr
from redis import Redis

from dev.private_servers import start_private_redis
from tests.factories.accounts import create_user
from wickline.accounts.schemas import AccountChangedEvent, SessionsRevokedEvent
from wickline.accounts.tokens import TOKEN_LIFETIME, issue_token
from wickline.api import create_app
from wickline.core.clock import get_wall_time
from wickline.core.events import build_event_channel, publish_event
from wickline.core.redis import get_redis
from wickline.engine.timeframes import Timeframe
from wickline.market.events import CandlesClosedEvent, CoinPrice, MarketChangedEvent, PricesEvent
from wickline.plans.limits import Plan
from wickline.updates.broker import MAX_PENDING_EVENT_COUNT, Delivery, Subscription

MARKET_CHANGED = MarketChangedEvent(type="marketChanged")
ACCOUNT_CHANGED = AccountChangedEvent(type="accountChanged")


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "authenticate", "accessToken": issue_token(user)})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def publish_close(*timeframes):
    event = CandlesClosedEvent(type="candlesClosed", close_time=1, timeframes=list(timeframes))
    publish_event(event, user_id=None)


def test_prices_reach_every_connected_user(session, client, user):
    price = CoinPrice(symbol="PEPEUSDT", last_price=Decimal("2.71E-6"), change_24h_pct=-1.5)
    expected = {
        "type": "prices",
        "marketTime": 5,
        "prices": [{"symbol": "PEPEUSDT", "lastPrice": "0.00000271", "change24hPct": -1.5}],
    }
    with open_socket(client, user) as first, open_socket(client, create_user(session)) as second:
        publish_event(PricesEvent(type="prices", market_time=5, prices=[price]), user_id=None)

        assert first.receive_json() == second.receive_json() == expected


def test_event_of_another_user_is_not_delivered(session, client, user):
    other_user = create_user(session)
    with open_socket(client, user) as socket, open_socket(client, other_user) as other_socket:
        publish_event(ACCOUNT_CHANGED, user_id=other_user.id)
        publish_event(MARKET_CHANGED, user_id=None)

        assert other_socket.receive_json()["type"] == "accountChanged"
        assert socket.receive_json()["type"] == "marketChanged"


@pytest.mark.parametrize(
    "message",
    ["not json", "{}", '{"type": "authenticate", "accessToken": "not a token"}'],
)
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_binary_first_message_closes_the_socket(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close_code(socket) == 1008


def test_silent_client_receives_nothing_and_is_closed(client, monkeypatch):
    monkeypatch.setattr("wickline.updates.connection.AUTHENTICATION_TIMEOUT_SECONDS", 0.2)
    with client.websocket_connect("/ws") as socket:
        publish_event(MARKET_CHANGED, user_id=None)

        assert receive_close_code(socket) == 1013


def test_socket_closes_when_its_token_expires(client, user, monkeypatch):
    monkeypatch.setattr(
        "wickline.updates.connection.get_wall_time", lambda: get_wall_time() + TOKEN_LIFETIME
    )
    with open_socket(client, user) as socket:
        assert receive_close_code(socket) == 1008


def test_socket_closes_when_its_token_is_revoked(session, client, user):
    with open_socket(client, user) as socket:
        user.token_version += 1
        session.commit()
        publish_event(SessionsRevokedEvent(type="sessionsRevoked"), user_id=user.id)

        assert receive_close_code(socket) == 1008


def test_socket_closes_when_the_account_is_deleted(client, user, headers):
    with open_socket(client, user) as socket:
        client.delete("/me", headers=headers).raise_for_status()

        assert receive_close_code(socket) == 1008


def test_30m_closes_are_withheld_below_platinum(client, user):
    with open_socket(client, user) as socket:
        publish_close(Timeframe.THIRTY_MINUTES)
        publish_close(Timeframe.THIRTY_MINUTES, Timeframe.ONE_HOUR)

        assert socket.receive_json()["timeframes"] == ["1h"]


def test_30m_closes_stop_after_a_downgrade(session, client):
    user = create_user(session, plan=Plan.PLATINUM)
    with open_socket(client, user) as socket:
        publish_close(*Timeframe)
        assert socket.receive_json()["timeframes"] == ["30m", "1h", "4h"]

        user.plan = Plan.PRO
        session.commit()
        publish_event(ACCOUNT_CHANGED, user_id=user.id)
        publish_close(*Timeframe)

        assert socket.receive_json()["type"] == "accountChanged"
        assert socket.receive_json()["timeframes"] == ["1h", "4h"]


def test_unknown_event_is_dropped_without_ending_the_subscription(client, user):
    with open_socket(client, user) as socket:
        get_redis().publish(build_event_channel(None), '{"type": "fromANewerVersion"}')
        publish_event(MARKET_CHANGED, user_id=None)

        assert socket.receive_json()["type"] == "marketChanged"


def test_subscription_of_a_slow_client_is_interrupted_and_stops_growing():
    subscription = Subscription()

    for _ in range(2 * MAX_PENDING_EVENT_COUNT):
        subscription.enqueue_delivery(Delivery(MARKET_CHANGED, "{}"))

    assert subscription.is_interrupted
    assert subscription.queue.qsize() == MAX_PENDING_EVENT_COUNT + 1


@pytest.fixture
def private_redis(session, override_settings):
    # The process-wide client must be created before the address is overridden.
    get_redis()
    with start_private_redis() as redis:
        override_settings(redis_url=SecretStr(redis.url))
        yield redis


def test_connections_share_one_redis_subscription(user, private_redis):
    with (
        TestClient(create_app()) as client,
        open_socket(client, user),
        open_socket(client, user),
        Redis.from_url(private_redis.url) as redis,
    ):
        assert len(redis.client_list("pubsub")) == 1


def test_events_resume_after_a_redis_restart(user, private_redis):
    with TestClient(create_app()) as client:
        with open_socket(client, user) as socket:
            private_redis.stop()
            private_redis.start()
            assert receive_close_code(socket) == 1012

        with open_socket(client, user) as socket, Redis.from_url(private_redis.url) as redis:
            redis.publish(build_event_channel(None), MARKET_CHANGED.model_dump_json())

            assert socket.receive_json()["type"] == "marketChanged"


def test_plain_http_request_is_told_to_upgrade(client, headers):
    assert client.get("/ws", headers=headers).status_code == 426

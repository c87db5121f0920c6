from uuid import uuid4

import pytest
from fastapi import APIRouter

from tests.support.servers import serve_router
from wickline.adapters.notifications import Notification, SendResult
from wickline.adapters.push_gateway import Push, build_push_payload, send_pushes

NOTIFICATION = Notification(uuid4(), uuid4(), "ETH long entry", "Dip: price 100.")
ALERT_ID = str(NOTIFICATION.id)


def test_an_ios_push_has_the_topic_and_collapses_by_alert(channels):
    payload = build_push_payload("token", "ios", NOTIFICATION)

    assert (payload["platform"], payload["topic"]) == (1, "app.wickline")
    assert payload["collapse_id"] == ALERT_ID


def test_an_android_push_has_no_topic_and_is_tagged_by_alert(channels):
    payload = build_push_payload("token", "android", NOTIFICATION)

    assert "topic" not in payload
    assert payload["android"] == {"notification": {"channel_id": "alerts", "tag": ALERT_ID}}


def test_a_push_carries_the_ids_where_expo_notifications_reads_them(channels):
    data = build_push_payload("token", "android", NOTIFICATION)["data"]

    assert data["body"] == {"alertId": ALERT_ID, "strategyId": str(NOTIFICATION.strategy_id)}


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"counts": 0, "logs": []}, id="platform disabled"),
        pytest.param(
            {"counts": 1, "logs": [{"notif_id": f"{ALERT_ID}/0", "error": "BadDeviceToken"}]},
            id="wrong environment",
        ),
        pytest.param({"counts": 1, "logs": [{"error": "Unregistered"}]}, id="error without an id"),
        pytest.param({"status": "ok"}, id="not a gateway"),
    ],
)
def test_a_refusal_with_status_200_is_a_failure_that_keeps_the_token(override_settings, response):
    router = APIRouter()
    router.post("/api/push")(lambda: response)
    with serve_router(router) as url:
        override_settings(push_gateway_url=url)

        assert send_pushes("android", [Push("token", NOTIFICATION)]) == [SendResult.FAILED]


def test_each_push_of_a_request_gets_its_own_result(channels):
    tokens = [uuid4().hex for _ in range(3)]
    channels.set_push_behavior(tokens[0], outcome="unregistered")
    channels.set_push_behavior(tokens[2], outcome="fail")

    results = send_pushes("ios", [Push(token, NOTIFICATION) for token in tokens])

    assert results == [SendResult.DESTINATION_GONE, SendResult.ACCEPTED, SendResult.FAILED]

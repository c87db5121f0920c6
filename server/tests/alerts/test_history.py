from decimal import Decimal

import pytest

from tests.factories.accounts import create_user
from tests.factories.alerts import create_alerts, create_device
from tests.support.deliveries import run_deliveries


def get_page(client, headers, **params):
    return client.get("/alerts", params=params, headers=headers).raise_for_status().json()


def test_an_alert_shows_its_values_and_delivery(session, client, user, headers, channels):
    create_device(session, user)
    exit_values = {"kind": "exit", "exit_reason": "sl", "round_trip_pct": -5.19}
    create_alerts(session, user, price=Decimal("2.71E-6"), **exit_values)
    run_deliveries()

    [alert] = get_page(client, headers)["items"]

    expected = {
        "strategyName": "Oversold dip",
        "symbol": "ETHUSDT",
        "kind": "exit",
        "direction": "long",
        "price": "0.00000271",
        "exitReason": "sl",
        "roundTripPct": -5.19,
        "channels": ["push"],
        "deliveries": [{"channel": "push", "status": "sent"}],
    }
    assert {name: alert[name] for name in expected} == expected


def test_pages_are_newest_first_and_stable_when_an_alert_arrives(session, client, user, headers):
    alert_ids = create_alerts(session, user, count=4)
    first_page = get_page(client, headers, limit=2)
    create_alerts(session, user)

    last_page = get_page(client, headers, limit=2, before=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == alert_ids[::-1]
    assert last_page["nextCursor"] is None


def test_a_page_above_the_limit_is_refused_with_the_limit(client, headers):
    response = client.get("/alerts?limit=101", headers=headers)

    assert response.status_code == 422
    assert "100" in response.json()["message"]


def test_marking_read_leaves_newer_alerts_unread(session, client, user, headers):
    alert_ids = create_alerts(session, user, count=3)
    assert client.get("/alerts/unread", headers=headers).json() == {"count": 3}

    response = client.post("/alerts/read", json={"throughId": alert_ids[1]}, headers=headers)

    assert response.json() == {"count": 1}
    assert [item["isRead"] for item in get_page(client, headers)["items"]] == [False, True, True]


def test_an_alert_outlives_its_strategy(session, client, user, headers):
    create_alerts(session, user)
    strategy_id = get_page(client, headers)["items"][0]["strategyId"]

    client.delete(f"/strategies/{strategy_id}", headers=headers).raise_for_status()

    [alert] = get_page(client, headers)["items"]
    assert (alert["strategyId"], alert["strategyName"]) == (None, "Oversold dip")


def test_another_users_alerts_are_not_listed_or_counted(session, client, headers):
    create_alerts(session, create_user(session))

    assert get_page(client, headers)["items"] == []
    assert client.get("/alerts/unread", headers=headers).json() == {"count": 0}


@pytest.mark.parametrize(("method", "path"), [("GET", "/alerts"), ("POST", "/alerts/read")])
def test_another_users_alert_is_not_found(session, client, headers, method, path):
    [alert_id] = create_alerts(session, create_user(session))

    response = client.request(
        method, path, params={"before": alert_id}, json={"throughId": alert_id}, headers=headers
    )

    assert response.status_code == 404

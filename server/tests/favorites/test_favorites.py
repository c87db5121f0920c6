import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.market import create_coin


@pytest.fixture(autouse=True)
def coin(session):
    return create_coin(session, "ETHUSDT", candle_count=2)


def list_favorites(client, headers):
    return client.get("/me/favorites", headers=headers).json()


def test_favorite_added_twice_is_listed_once(client, headers):
    for symbol in ("ETHUSDT", "ethusdt"):
        assert client.put(f"/me/favorites/{symbol}", headers=headers).status_code == 204

    assert list_favorites(client, headers) == ["ETHUSDT"]


def test_favorite_can_be_removed_twice(client, headers):
    client.put("/me/favorites/ETHUSDT", headers=headers)

    for _ in range(2):
        assert client.delete("/me/favorites/ETHUSDT", headers=headers).status_code == 204

    assert list_favorites(client, headers) == []


def test_unknown_coin_cannot_be_a_favorite(client, headers):
    assert client.put("/me/favorites/NOPEUSDT", headers=headers).status_code == 404


def test_another_user_neither_sees_nor_removes_a_favorite(session, client, headers):
    other_headers = build_auth_headers(create_user(session))
    client.put("/me/favorites/ETHUSDT", headers=headers)

    assert list_favorites(client, other_headers) == []
    client.delete("/me/favorites/ETHUSDT", headers=other_headers)

    assert list_favorites(client, headers) == ["ETHUSDT"]

import re
from uuid import uuid4

import pytest

from tests.factories.rules import build_condition, build_groups
from wickline.api import create_routed_app

PUBLIC_OPERATIONS = {
    "GET /features",
    "GET /health",
    "GET /health/ready",
    "GET /plans",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/code",
    "POST /auth/register",
    "POST /auth/social",
    "POST /auth/social/nonce",
    "POST /chat-bridge/link-codes",
    "POST /push-tokens/revocations",
}
OPERATIONS = {
    f"{method.upper()} {path}"
    for path, methods in create_routed_app().openapi()["paths"].items()
    for method in methods
}
# The market and scan routes read the account after they have validated the request.
MARKET_QUERY = {"symbol": "ETHUSDT", "tf": "1h"}
SCAN_BODY = {"entryGroups": build_groups([build_condition()]), "direction": "long"}


def send_operation(client, operation, headers):
    method, path = operation.split()
    url = re.sub(r"\{\w+\}", str(uuid4()), path)
    return client.request(method, url, params=MARKET_QUERY, json=SCAN_BODY, headers=headers)


@pytest.mark.parametrize("operation", sorted(OPERATIONS - PUBLIC_OPERATIONS))
def test_an_anonymous_caller_gets_401(client, operation):
    response = send_operation(client, operation, headers={})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("operation", sorted(OPERATIONS - PUBLIC_OPERATIONS))
def test_a_revoked_token_gets_401(session, client, user, headers, operation):
    user.token_version += 1
    session.commit()

    response = send_operation(client, operation, headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_a_body_above_64_kb_gets_413(client):
    assert client.post("/auth/login", json={"email": "x" * 65_536}).status_code == 413


@pytest.mark.parametrize("content", [b"{", b"\xff", b'{"email": NaN, "password": "\\ud800"}'])
def test_a_malformed_body_gets_the_error_shape(client, content):
    response = client.post(
        "/auth/login", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error
    assert response.json().keys() == {"code", "message", "fields", "limit"}


def test_an_unknown_path_gets_the_error_shape(client):
    assert client.get("/control/store/subscriptions").json()["code"] == "not_found"


def test_an_unlisted_origin_is_not_allowed(client):
    response = client.get("/plans", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_optional_services_are_reported_as_absent_by_default(client):
    features = client.get("/features").json()

    assert features == {"socialLogin": None, "passwordReset": False, "store": False}


def test_responses_forbid_http_caching(client, headers):
    assert client.get("/me", headers=headers).headers["Cache-Control"] == "no-store"

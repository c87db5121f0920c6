import time
from base64 import urlsafe_b64encode

import pytest
from fastapi import APIRouter, Request
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dev.environment import LOOPBACK_HOST, find_free_port
from tests.factories.accounts import create_user
from tests.support.servers import serve_router
from wickline.accounts.social_login import get_identity_provider

CLIENT_ID = "wickline"
PROVIDER_KEY = RSAKey.generate_key(parameters={"kid": "key-1"})
FOREIGN_KEY = RSAKey.generate_key(parameters={"kid": "key-1"})


@pytest.fixture(scope="module")
def issuer():
    router = APIRouter()

    @router.get("/.well-known/openid-configuration")
    def get_configuration(request: Request):
        return {"jwks_uri": f"{request.base_url}keys"}

    @router.get("/keys")
    def get_keys():
        return KeySet([PROVIDER_KEY]).as_dict(private=False)

    with serve_router(router) as url:
        yield url


@pytest.fixture(autouse=True)
def configure_provider(issuer, override_settings):
    override_settings(oidc_issuer=issuer, oidc_client_id=CLIENT_ID, oidc_provider_name="Test ID")
    yield
    get_identity_provider.cache_clear()


@pytest.fixture
def create_id_token(client, issuer):
    def sign_claims(key=PROVIDER_KEY, **overrides):
        claims = {
            "iss": issuer,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": client.post("/auth/social/nonce").json()["nonce"],
            "email": "social@example.com",
            "email_verified": True,
        }
        return jwt.encode({"alg": "RS256", "kid": key.kid}, claims | overrides, key)

    return sign_claims


def log_in(client, id_token):
    return client.post("/auth/social", json={"idToken": id_token})


def fetch_account_id(client, id_token):
    token = log_in(client, id_token).json()["accessToken"]
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["id"]


def test_the_same_subject_returns_to_the_same_account(client, create_id_token):
    first_id = fetch_account_id(client, create_id_token())

    assert fetch_account_id(client, create_id_token(email="changed@example.com")) == first_id


def test_an_identity_is_not_merged_into_an_account_with_its_email(client, session, create_id_token):
    password_user = create_user(session, email="social@example.com", password_hash="hash")

    assert fetch_account_id(client, create_id_token()) != str(password_user.id)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exp": 1_000}, id="expired"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"aud": "another-app", "azp": CLIENT_ID}, id="wrong audience with our azp"),
        pytest.param({"key": FOREIGN_KEY}, id="wrong signature"),
        pytest.param({"nonce": "never-issued"}, id="unknown nonce"),
        pytest.param({"nonce": ""}, id="empty nonce"),
        pytest.param({"email_verified": False}, id="unverified email"),
    ],
)
def test_an_invalid_id_token_is_refused(client, create_id_token, overrides):
    assert log_in(client, create_id_token(**overrides)).json()["code"] == "invalid_identity"


def test_a_replayed_id_token_is_refused(client, create_id_token):
    id_token = create_id_token()

    assert [log_in(client, id_token).status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "é.é.é"])
def test_a_malformed_id_token_is_refused(client, id_token):
    assert log_in(client, id_token).status_code == 401


@pytest.mark.parametrize(
    "header",
    ["[]", "1", '{"alg": []}', '{"alg": "RS256", "kid": []}', '{"alg": "RS256", "crit": 1}'],
)
def test_an_id_token_with_a_malformed_header_is_refused(client, header):
    encoded_header = urlsafe_b64encode(header.encode()).decode().rstrip("=")

    assert log_in(client, f"{encoded_header}.e30.e30").status_code == 401


def test_an_unreachable_provider_is_reported(client, create_id_token, override_settings):
    override_settings(oidc_issuer=f"http://{LOOPBACK_HOST}:{find_free_port()}")

    assert log_in(client, create_id_token()).json()["code"] == "provider_unavailable"

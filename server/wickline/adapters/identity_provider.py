"""Verifies OpenID Connect ID tokens against the configured issuer."""

import time
from dataclasses import dataclass

import httpx2
from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

SIGNATURE_ALGORITHMS = ["RS256", "PS256", "ES256"]
CLOCK_LEEWAY_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 5
MIN_KEY_REFRESH_SECONDS = 60
MAX_KEY_AGE_SECONDS = 3600


class InvalidIdTokenError(Exception):
    pass


class IdentityProviderUnavailableError(Exception):
    pass


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    email: str
    nonce: str


class IdentityProvider:
    def __init__(self, issuer: str, client_id: str) -> None:
        self.issuer = issuer
        self.client_id = client_id
        self._key_set: KeySet | None = None
        self._fetch_time = 0.0

    def verify_id_token(self, id_token: str) -> Identity:
        """Check the signature and claims. The caller must consume the returned nonce."""
        required_claims: dict[str, ClaimsOption] = {
            "iss": {"essential": True, "values": [self.issuer]},
            "aud": {"essential": True, "values": [self.client_id]},
            "nonce": {"essential": True},
            "email": {"essential": True},
        }
        try:
            token = self._decode_token(id_token)
            claims = CodeIDToken(
                token.claims, token.header, required_claims, {"client_id": self.client_id}
            )
            claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        # joserfc raises TypeError for a header parameter of the wrong JSON type.
        except (JoseError, TypeError, ValueError) as error:
            raise InvalidIdTokenError(type(error).__name__) from None
        if claims.get("email_verified") is not True:
            raise InvalidIdTokenError("email_verified is not true")
        return Identity(self.issuer, claims["sub"], claims["email"].lower(), claims["nonce"])

    def _decode_token(self, id_token: str) -> jwt.Token:
        try:
            key_set = self._get_key_set(MAX_KEY_AGE_SECONDS)
            return jwt.decode(id_token, key_set, SIGNATURE_ALGORITHMS)
        except InvalidKeyIdError:
            rotated_key_set = self._get_key_set(MIN_KEY_REFRESH_SECONDS)
            return jwt.decode(id_token, rotated_key_set, SIGNATURE_ALGORITHMS)

    def _get_key_set(self, max_age_seconds: float) -> KeySet:
        if self._key_set is None or time.monotonic() - self._fetch_time > max_age_seconds:
            self._key_set = self._fetch_key_set()
            self._fetch_time = time.monotonic()
        return self._key_set

    def _fetch_key_set(self) -> KeySet:
        discovery_url = f"{self.issuer.rstrip('/')}/.well-known/openid-configuration"
        try:
            with httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                keys_url = client.get(discovery_url).raise_for_status().json()["jwks_uri"]
                return KeySet.import_key_set(client.get(keys_url).raise_for_status().json())
        except (httpx2.HTTPError, KeyError, ValueError) as error:
            raise IdentityProviderUnavailableError(f"{discovery_url}: {error}") from error

import logging
import secrets
from datetime import timedelta
from functools import cache

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.adapters.identity_provider import (
    Identity,
    IdentityProvider,
    IdentityProviderUnavailableError,
    InvalidIdTokenError,
)
from wickline.core.errors import UnauthorizedError, UnavailableError
from wickline.core.redis import build_redis_key, get_redis
from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

NONCE_LIFETIME = timedelta(minutes=30)


@cache
def get_identity_provider() -> IdentityProvider:
    settings = get_settings()
    if settings.oidc_issuer is None or settings.oidc_client_id is None:
        raise UnavailableError("not_configured", "Social login isn't available on this server.")
    return IdentityProvider(settings.oidc_issuer, settings.oidc_client_id)


def issue_nonce() -> str:
    nonce = secrets.token_urlsafe()
    get_redis().set(build_redis_key("nonce", nonce), 1, ex=NONCE_LIFETIME)
    return nonce


def consume_nonce(nonce: str) -> None:
    if not get_redis().delete(build_redis_key("nonce", nonce)):
        raise InvalidIdTokenError("nonce is unknown, expired or already used")


def verify_identity(id_token: str) -> Identity:
    try:
        identity = get_identity_provider().verify_id_token(id_token)
        consume_nonce(identity.nonce)
    except InvalidIdTokenError as error:
        logger.info("Refused an ID token: %s", error)
        raise UnauthorizedError(
            "invalid_identity", "That sign-in couldn't be verified. Try again."
        ) from None
    except IdentityProviderUnavailableError as error:
        logger.error("Could not fetch the identity provider's keys from %s", error)
        raise UnavailableError(
            "provider_unavailable", "The sign-in provider isn't answering. Try again later."
        ) from None
    return identity


def authenticate_id_token(session: Session, id_token: str) -> User:
    """Return the account of the token's (issuer, subject), creating it on first use."""
    identity = verify_identity(id_token)
    return session.scalars(
        insert(User)
        .values(
            email=identity.email, identity_issuer=identity.issuer, identity_subject=identity.subject
        )
        .on_conflict_do_update(
            index_elements=[User.identity_issuer, User.identity_subject],
            set_={"email": identity.email},
        )
        .returning(User)
    ).one()

"""Issues and verifies the JWTs that the app sends as Bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import Row, Select, bindparam, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.core.clock import get_wall_time
from wickline.core.errors import UnauthorizedError
from wickline.core.settings import get_settings

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Your session has ended. Sign in again.")
        self.headers["WWW-Authenticate"] = "Bearer"


@dataclass(frozen=True)
class TokenClaims:
    """The contents of a token whose signature and expiry are valid."""

    user_id: UUID
    token_version: int
    expires_at: datetime


@cache
def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(user: User) -> str:
    claims = {
        "sub": str(user.id),
        "version": user.token_version,
        "plan": user.plan,
        "exp": get_wall_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "version", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidSessionError from None
    return TokenClaims(
        UUID(claims["sub"]), claims["version"], datetime.fromtimestamp(claims["exp"], UTC)
    )


def select_token_user(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Return a query for `authenticate_claims` that reads `columns` if the token is still valid."""
    return select(*columns).where(
        User.id == bindparam("user_id"), User.token_version == bindparam("token_version")
    )


def authenticate_claims(
    session: Session, claims: TokenClaims, query: Select[*tuple[Any, ...]], **parameters: object
) -> Row[*tuple[Any, ...]]:
    """Return the row of `query`, or raise if the account was deleted or the token revoked."""
    token_parameters = {"user_id": claims.user_id, "token_version": claims.token_version}
    row = session.execute(query, parameters | token_parameters).one_or_none()
    if row is None:
        raise InvalidSessionError
    return row


SELECT_USER = select_token_user(User)


def authenticate_user(session: Session, claims: TokenClaims) -> User:
    user: User = authenticate_claims(session, claims, SELECT_USER)[0]
    return user

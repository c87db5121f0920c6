"""Issues and verifies the JWTs that the app sends as Bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.core.clock import get_wall_time
from wickline.core.errors import UnauthorizedError
from wickline.core.settings import get_settings

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"

# Matches no row once the account is deleted or the token is revoked.
IS_TOKEN_USER = (User.id == bindparam("user_id")) & (
    User.token_version == bindparam("token_version")
)
SELECT_TOKEN_USER = select(User).where(IS_TOKEN_USER)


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

    def to_parameters(self) -> dict[str, object]:
        """Return the parameters of `IS_TOKEN_USER`."""
        return {"user_id": self.user_id, "token_version": self.token_version}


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


def authenticate_user(session: Session, claims: TokenClaims) -> User:
    user = session.scalar(SELECT_TOKEN_USER, claims.to_parameters())
    if user is None:
        raise InvalidSessionError
    return user

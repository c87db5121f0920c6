"""Issues and verifies the JWTs that the app sends as Bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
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
class Authentication:
    user: User
    expires_at: datetime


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


def authenticate_token(session: Session, token: str) -> Authentication:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "version", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidSessionError from None
    user = session.get(User, UUID(claims["sub"]))
    if user is None or user.token_version != claims["version"]:
        raise InvalidSessionError
    return Authentication(user, datetime.fromtimestamp(claims["exp"], UTC))

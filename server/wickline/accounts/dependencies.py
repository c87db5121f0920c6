from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wickline.accounts.models import User
from wickline.accounts.tokens import (
    InvalidSessionError,
    TokenClaims,
    authenticate_user,
    decode_token,
)
from wickline.core.dependencies import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_token_claims(credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise InvalidSessionError
    return decode_token(credentials.credentials)


# The token may have been revoked: a route must check these against the account's row.
BearerClaims = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(claims: BearerClaims, session: DatabaseSession) -> User:
    return authenticate_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wickline.accounts.models import User
from wickline.accounts.tokens import InvalidSessionError, authenticate_token
from wickline.core.dependencies import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(session: DatabaseSession, credentials: BearerCredentials) -> User:
    if credentials is None:
        raise InvalidSessionError
    return authenticate_token(session, credentials.credentials).user


CurrentUser = Annotated[User, Depends(get_current_user)]

from uuid import uuid4

from wickline.accounts.models import User
from wickline.accounts.tokens import issue_token


def create_user(session, **values):
    user = User(**{"email": f"{uuid4().hex}@example.com"} | values)
    session.add(user)
    session.commit()
    return user


def build_auth_headers(user):
    return {"Authorization": f"Bearer {issue_token(user)}"}

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.passwords import hash_password, verify_password
from wickline.accounts.schemas import SessionsRevokedEvent
from wickline.accounts.tokens import InvalidSessionError
from wickline.core.clock import get_wall_time
from wickline.core.errors import ConflictError, UnauthorizedError
from wickline.core.events import publish_after_commit


def select_password_user(email: str) -> Select[User]:
    return select(User).where(User.email == email, User.password_hash.is_not(None))


def find_password_user(session: Session, email: str) -> User | None:
    return session.scalar(select_password_user(email))


def register_user(session: Session, *, email: str, password: str) -> User:
    user = session.scalar(
        insert(User)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "This email already has an account. Sign in instead.")
    return user


def authenticate_password(session: Session, *, email: str, password: str) -> User:
    user = find_password_user(session, email)
    is_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("invalid_credentials", "The email or password is wrong.")
    return user


def lock_user(session: Session, user: User) -> None:
    """Reload `user` and hold its row until commit. Call it before locking any row of that user.

    This serializes the user's writes: checks of the plan's limits, and deletions that cascade.
    """
    session.flush()
    token_version = user.token_version
    # FOR NO KEY UPDATE doesn't block inserts of rows that reference the user.
    locked = session.get(User, user.id, with_for_update={"key_share": True}, populate_existing=True)
    # A request that waited for a password reset must not restore what the reset revoked.
    if locked is None or locked.token_version != token_version:
        raise InvalidSessionError


def accept_disclaimer(session: Session, user: User) -> None:
    lock_user(session, user)
    user.disclaimer_accepted_at = user.disclaimer_accepted_at or get_wall_time()


def disconnect_sockets(session: Session, user: User) -> None:
    publish_after_commit(session, SessionsRevokedEvent(type="sessionsRevoked"), user_id=user.id)


def delete_user(session: Session, user: User) -> None:
    """Delete `user` and, by cascade, every row of theirs. Queued tasks then find nothing to do."""
    lock_user(session, user)
    session.delete(user)
    disconnect_sockets(session, user)

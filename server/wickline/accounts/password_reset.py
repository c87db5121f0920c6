from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.accounts.codes import generate_code, hash_code
from wickline.accounts.models import PasswordReset, PushToken, User
from wickline.accounts.passwords import hash_password
from wickline.accounts.service import disconnect_sockets, select_password_user
from wickline.adapters.mail import send_mail
from wickline.core.clock import get_wall_time
from wickline.core.errors import InvalidFieldError, UnavailableError
from wickline.core.settings import get_settings

CODE_LIFETIME_MINUTES = 15


def lock_password_user(session: Session, email: str) -> User | None:
    return session.scalar(select_password_user(email).with_for_update(key_share=True))


def create_reset_code(session: Session, email: str) -> str | None:
    """Replace the account's reset code. Return None when `email` has no password account."""
    if get_settings().smtp_host is None:
        raise UnavailableError("not_configured", "Password reset isn't available on this server.")
    user = lock_password_user(session, email)
    if user is None:
        return None
    code = generate_code()
    values = {
        "code_hash": hash_code(code),
        "expires_at": get_wall_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    return code


async def send_reset_code(email: str, code: str) -> None:
    await send_mail(
        recipient=email,
        subject="Reset your Wickline password",
        body=(
            f"Your reset code is {code}\n\n"
            f"Enter it in Wickline. It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, ignore this message: your password stays the same.\n"
        ),
    )


def consume_reset_code(session: Session, user: User, code: str) -> bool:
    consumed_user_id = session.scalar(
        delete(PasswordReset)
        .where(
            PasswordReset.user_id == user.id,
            PasswordReset.code_hash == hash_code(code),
            PasswordReset.expires_at > get_wall_time(),
        )
        .returning(PasswordReset.user_id)
    )
    return consumed_user_id is not None


def revoke_access(session: Session, user: User) -> None:
    """End every JWT, socket, push token and chat link of `user`."""
    user.token_version += 1
    user.clear_chat_link()
    session.execute(delete(PushToken).where(PushToken.user_id == user.id))
    disconnect_sockets(session, user)


def reset_password(session: Session, *, email: str, code: str, password: str) -> User:
    user = lock_password_user(session, email)
    if user is None or not consume_reset_code(session, user, code):
        raise InvalidFieldError("code", "This code is wrong or has expired.")
    user.password_hash = hash_password(password)
    revoke_access(session, user)
    return user

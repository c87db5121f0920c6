"""Links a chat to an account with a one-time code that the user sends through the bridge."""

from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from wickline.accounts.codes import generate_code, hash_code
from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.adapters.chat_bridge import SIGNATURE_TOLERANCE_SECONDS, is_signature_valid
from wickline.alerts.destinations import is_channel_available
from wickline.alerts.events import publish_channels_changed
from wickline.alerts.models import AlertChannel
from wickline.alerts.schemas import ChatLinkCode, ChatLinkResult
from wickline.core.clock import get_wall_time
from wickline.core.errors import ConflictError, UnauthorizedError
from wickline.core.redis import build_redis_key, get_redis
from wickline.core.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)

LINKED_RESULT = ChatLinkResult(is_linked=True, reply="Linked. Wickline alerts will arrive here.")
INVALID_CODE_RESULT = ChatLinkResult(
    is_linked=False,
    reply="That code is wrong, used or expired. Get a new one in Wickline's Settings.",
)


def issue_link_code(session: Session, user: User) -> ChatLinkCode:
    if not is_channel_available(AlertChannel.CHAT):
        raise ConflictError("chat_unavailable", "Chat alerts aren't set up on this server.")
    lock_user(session, user)
    link_code = ChatLinkCode(code=generate_code(), expires_at=get_wall_time() + CODE_LIFETIME)
    user.chat_link_code_hash = hash_code(link_code.code)
    user.chat_link_expires_at = link_code.expires_at
    return link_code


def redeem_link_code(session: Session, *, chat_id: str, code: str) -> ChatLinkResult:
    user_id = session.scalar(
        update(User)
        .where(
            User.chat_link_code_hash == hash_code(code),
            User.chat_link_expires_at > get_wall_time(),
        )
        .values(chat_id=chat_id, chat_link_code_hash=None, chat_link_expires_at=None)
        .returning(User.id)
    )
    if user_id is None:
        return INVALID_CODE_RESULT
    publish_channels_changed(session, user_id)
    return LINKED_RESULT


def unlink_chat(session: Session, user: User) -> None:
    lock_user(session, user)
    user.clear_chat_link()
    publish_channels_changed(session, user.id)


def require_bridge_signature(body: bytes, signature: str) -> None:
    secret = get_settings().chat_bridge_secret
    if secret is None or not is_signature_valid(secret.get_secret_value(), body, signature):
        raise UnauthorizedError("invalid_signature", "The signature is missing, wrong or expired.")


def consume_request_id(request_id: str) -> None:
    """Refuse a repeat of `request_id` for as long as its signature could be valid."""
    key = build_redis_key("chat-bridge-requests", request_id)
    if not get_redis().set(key, 1, nx=True, ex=2 * SIGNATURE_TOLERANCE_SECONDS):
        raise ConflictError("replayed_request", "A request with this id was already received.")

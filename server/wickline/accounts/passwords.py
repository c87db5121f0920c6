import unicodedata
from functools import cache

from passlib.context import CryptContext

from wickline.core.settings import get_settings


@cache
def get_crypt_context() -> CryptContext:
    # Plain bcrypt refuses NUL bytes and more than 72 bytes.
    return CryptContext(
        schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().password_hash_rounds
    )


def normalize_password(password: str) -> str:
    """Keyboards encode accented letters differently; the same letters must give the same hash."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return get_crypt_context().hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash` this takes equally long, so timing doesn't reveal an account."""
    return get_crypt_context().verify(normalize_password(password), password_hash)

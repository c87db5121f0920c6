"""One-time codes that people read and type, such as `7KQ4-M2XD`."""

import hmac
import re
import secrets
from typing import Annotated

from wickline.core.settings import get_settings
from wickline.schema import PRINTABLE, create_text_constraints

# Without 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_LENGTH = 4

OneTimeCode = Annotated[str, create_text_constraints(32), PRINTABLE]


def generate_code() -> str:
    groups = (
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH)) for _ in range(2)
    )
    return "-".join(groups)


def hash_code(code: str) -> str:
    """Return the keyed hash under which `code` is stored, ignoring case, spaces and dashes."""
    normalized = re.sub(r"\W", "", code).upper()
    key = get_settings().jwt_secret.get_secret_value()
    return hmac.new(key.encode(), normalized.encode(), "sha256").hexdigest()

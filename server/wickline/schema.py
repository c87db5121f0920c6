"""The base class and constrained types of every JSON document that the server reads or writes."""

import re
import unicodedata
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

QUOTE_CURRENCY = "USDT"
QUOTE_SUFFIX_PATTERN = re.compile(rf"[\s/_-]*{QUOTE_CURRENCY}$")


class ApiModel(BaseModel):
    """A camelCase JSON object, readable from an object's attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in text):
        raise ValueError("must not contain control characters")
    return text


def normalize_symbol(text: str) -> str:
    """Return `ETHUSDT` for `ethusdt`, `ETH/USDT`, `eth-usdt` and `eth`."""
    return QUOTE_SUFFIX_PATTERN.sub("", text.upper()) + QUOTE_CURRENCY


def format_decimal(value: Decimal) -> str:
    """Return fixed-point notation without trailing zeros; `str` would give `1E-8`."""
    return format(value.normalize(), "f")


def create_text_constraints(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


# Apply after `create_text_constraints` to any text that a client supplies.
PRINTABLE = AfterValidator(reject_control_characters)

Symbol = Annotated[str, create_text_constraints(40), PRINTABLE, AfterValidator(normalize_symbol)]

FixedDecimal = Annotated[
    Decimal,
    PlainSerializer(format_decimal, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]

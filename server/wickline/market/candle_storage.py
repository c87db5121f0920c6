from collections.abc import Iterable
from typing import cast

import psycopg
from sqlalchemy.orm import Session

from wickline.adapters.exchange_types import ExchangeCandle

COPY_CANDLES = "COPY candles (symbol, open_time, open, high, low, close, volume) FROM STDIN"


def copy_candles(session: Session, symbol: str, candles: Iterable[ExchangeCandle]) -> None:
    """Insert candles that are not stored yet, in the session's transaction."""
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_CANDLES) as copy:
        for candle in candles:
            copy.write_row((symbol, *candle))

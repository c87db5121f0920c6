from collections.abc import Iterable
from typing import cast

import numpy as np
import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wickline.adapters.exchange_types import ExchangeCandle
from wickline.engine.arrays import IntArray
from wickline.market.models import Candle

COPY_CANDLES = "COPY candles (symbol, open_time, open, high, low, close, volume) FROM STDIN"


def copy_candles(session: Session, symbol: str, candles: Iterable[ExchangeCandle]) -> None:
    """Insert candles that are not stored yet, in the session's transaction."""
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_CANDLES) as copy:
        for candle in candles:
            copy.write_row((symbol, *candle))


def read_open_times(session: Session, symbol: str) -> IntArray:
    """Return the open times of all stored candles of a coin that has some, in ascending order."""
    open_times = session.scalars(
        select(func.array_agg(Candle.open_time)).where(Candle.symbol == symbol)
    ).one()
    return np.sort(np.array(open_times, np.int64))

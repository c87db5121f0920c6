"""A page of one coin's candles, with the indicators of its whole series."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from wickline.engine.arrays import IntArray, convert_to_decimal
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import Timeframe
from wickline.market.schemas import ChartCandle
from wickline.market.series import load_series
from wickline.market.snapshots import compute_indicator_columns

DECIMAL_COLUMNS = ("open", "high", "low", "close", "volume")


@dataclass(frozen=True)
class CandlePage:
    """At most `limit` candles: those just before `before`, those around `around`, or the newest."""

    limit: int
    before: int | None
    around: int | None

    def find_range(self, open_time: IntArray) -> slice:
        stop = len(open_time)
        if self.before is not None:
            stop = int(open_time.searchsorted(self.before))
        elif self.around is not None:
            following_index = int(open_time.searchsorted(self.around, side="right"))
            stop = min(stop, max(self.limit, following_index + self.limit // 2))
        return slice(max(0, stop - self.limit), stop)


def list_chart_candles(
    session: Session, symbol: str, timeframe: Timeframe, page: CandlePage
) -> list[ChartCandle]:
    series = CoinSeries(load_series(session, symbol))
    selection = page.find_range(series.get_candles(timeframe).open_time)
    candles = series.get_candles(timeframe)[selection]
    if not candles:
        return []

    columns = compute_indicator_columns(series.get_indicators(timeframe), selection)
    columns["open_time"] = candles.open_time.tolist()
    for name in DECIMAL_COLUMNS:
        columns[name] = [convert_to_decimal(value) for value in getattr(candles, name).tolist()]
    return [
        ChartCandle(symbol=symbol, timeframe=timeframe, **dict(zip(columns, row, strict=True)))
        for row in zip(*columns.values(), strict=True)
    ]

import asyncio

from tests.factories.market import CANDLE_MS, DEFAULT_END_TIME, build_candle
from wickline.ingest.paging import CLOSE_GRACE_MS, fetch_closed_candles

START_TIME = DEFAULT_END_TIME


class PagedExchange:
    """Serves the candles at `indexes`, counted from START_TIME, in pages of up to 4."""

    page_size = 4

    def __init__(self, indexes, *, has_fixed_window=False, row_limit=4, empty_request_numbers=()):
        self.candles = [build_candle(START_TIME + index * CANDLE_MS, 100) for index in indexes]
        self.has_fixed_window = has_fixed_window
        self.row_limit = row_limit
        self.empty_request_numbers = empty_request_numbers
        self.request_count = 0

    async def fetch_candles(self, _symbol, start_time):
        self.request_count += 1
        if self.request_count in self.empty_request_numbers:
            return []
        page = [candle for candle in self.candles if candle.open_time >= start_time]
        if self.has_fixed_window:
            end_time = start_time + self.page_size * CANDLE_MS
            page = [candle for candle in page if candle.open_time < end_time]
        return page[: self.row_limit]


def fetch_indexes(exchange, *, open_index, elapsed_ms=CLOSE_GRACE_MS):
    market_time = START_TIME + open_index * CANDLE_MS + elapsed_ms
    candles = asyncio.run(fetch_closed_candles(exchange, "ETHUSDT", START_TIME, market_time))
    return [(candle.open_time - START_TIME) // CANDLE_MS for candle in candles]


def test_open_candle_is_left_out():
    assert fetch_indexes(PagedExchange([0, 1, 2]), open_index=2) == [0, 1]


def test_candle_with_a_successor_is_closed_at_once():
    assert fetch_indexes(PagedExchange([0, 1, 2]), open_index=2, elapsed_ms=0) == [0, 1]


def test_candle_without_a_successor_waits_for_the_grace_period():
    exchange = PagedExchange([0, 1])

    assert fetch_indexes(exchange, open_index=2, elapsed_ms=CLOSE_GRACE_MS - 1) == [0]
    assert fetch_indexes(exchange, open_index=2, elapsed_ms=CLOSE_GRACE_MS) == [0, 1]


def test_candles_beyond_the_known_market_time_are_left_out():
    assert fetch_indexes(PagedExchange([0, 1, 2, 3]), open_index=1) == [0]


def test_short_page_is_not_the_end():
    assert fetch_indexes(PagedExchange(range(10), row_limit=2), open_index=9) == list(range(9))


def test_empty_windows_before_a_listing_are_skipped():
    exchange = PagedExchange([13, 14, 15], has_fixed_window=True)

    assert fetch_indexes(exchange, open_index=15) == [13, 14]


def test_faulty_empty_page_leaves_no_gap():
    exchange = PagedExchange(range(20), empty_request_numbers={2, 3})

    assert fetch_indexes(exchange, open_index=19) == list(range(19))


def test_paging_stops_where_the_pages_stay_empty():
    exchange = PagedExchange(range(20), empty_request_numbers=range(2, 100))

    assert fetch_indexes(exchange, open_index=19) == [0, 1, 2, 3]

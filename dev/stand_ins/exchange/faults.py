"""Faults that the stand-in exchange injects into its replies."""

from enum import StrEnum

from pydantic import Field

from wickline.schema import ApiModel, Symbol

SHORT_PAGE_SIZE = 300


class FaultKind(StrEnum):
    RATE_LIMIT = "rateLimit"
    BAN = "ban"
    BLOCKED_REGION = "blockedRegion"
    SERVER_ERROR = "serverError"
    TIMEOUT = "timeout"
    EMPTY_PAGE = "emptyPage"
    SHORT_PAGE = "shortPage"
    ZERO_PRICE = "zeroPrice"
    MICROSECOND_TIME = "microsecondTime"
    DUPLICATE_ROW = "duplicateRow"
    TRUNCATED_ROW = "truncatedRow"


ERROR_STATUS_CODES = {
    FaultKind.RATE_LIMIT: 429,
    FaultKind.BAN: 418,
    FaultKind.BLOCKED_REGION: 451,
    FaultKind.SERVER_ERROR: 503,
}
# These fail any request. The other kinds alter the rows of a candle page.
REQUEST_FAULTS = {*ERROR_STATUS_CODES, FaultKind.TIMEOUT}
PAGE_FAULTS = set(FaultKind) - REQUEST_FAULTS


class Fault(ApiModel):
    kind: FaultKind | None = Field(default=None, description="null clears the fault")
    symbol: Symbol | None = Field(default=None, description="Limits it to one coin's candles")
    count: int | None = Field(default=None, ge=1, description="Limits it to so many requests")


class FaultInjector:
    def __init__(self) -> None:
        self.fault = Fault()

    def affects_symbol(self, symbol: str | None) -> bool:
        return self.fault.kind is not None and self.fault.symbol in (None, symbol)

    def consume_fault(self, kinds: set[FaultKind], symbol: str | None) -> FaultKind | None:
        """Return the fault to apply to one request, and count that request."""
        kind = self.fault.kind
        if kind not in kinds or not self.affects_symbol(symbol):
            return None
        if self.fault.count is not None:
            self.fault.count -= 1
            if self.fault.count == 0:
                self.fault = Fault()
        return kind


def corrupt_page(rows: list[list[int | str]], kind: FaultKind) -> list[list[int | str]]:
    """Apply a page fault. A row fault hits the last closed candle, just before the open one."""
    if kind is FaultKind.EMPTY_PAGE:
        return []
    if kind is FaultKind.SHORT_PAGE:
        return rows[:SHORT_PAGE_SIZE]
    if len(rows) < 2:
        return rows
    *earlier, row, last = rows
    replacements: dict[FaultKind, list[list[int | str]]] = {
        FaultKind.ZERO_PRICE: [[*row[:3], "0.00000000", "0.00000000", *row[5:]]],
        FaultKind.MICROSECOND_TIME: [[int(row[0]) * 1000, *row[1:]]],
        FaultKind.DUPLICATE_ROW: [row, row],
        FaultKind.TRUNCATED_ROW: [row[:3]],
    }
    return [*earlier, *replacements[kind], last]

import time
from collections.abc import Callable
from typing import TypeVar

ResultT = TypeVar("ResultT")


def wait_until(
    get_result: Callable[[], ResultT | None],
    description: str,
    *,
    timeout_seconds: float = 60,
    interval_seconds: float = 0.05,
) -> ResultT:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(interval_seconds)
    return result

"""Keeps a stack in the foreground until a signal arrives or one of its processes exits."""

import signal
import time
from collections.abc import Iterator
from contextlib import contextmanager
from types import FrameType

from dev.stack import ProcessExitedError, Stack

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def interrupt_once(_signal_number: int, _frame: FrameType | None) -> None:
    # The terminal and npm each forward Ctrl-C; a repeat must not interrupt the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


@contextmanager
def handle_stop_signals() -> Iterator[None]:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, interrupt_once)
    try:
        yield
    except KeyboardInterrupt:
        print("Stopped.")
    except ProcessExitedError as error:
        raise SystemExit(f"{error} Its output is above.") from None


def supervise_stack(stack: Stack) -> None:
    while True:
        stack.require_running_processes()
        time.sleep(0.5)

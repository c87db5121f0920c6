"""`python -m wickline ingest`: runs until SIGINT or SIGTERM."""

import asyncio
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from wickline.core.logs import configure_logging
from wickline.core.settings import load_settings
from wickline.ingest.feed_identity import FeedMismatchError
from wickline.ingest.process import run_ingestion
from wickline.ingest.settings import IngestSettings

# More threads only contend for the interpreter, and each one's allocator retains memory.
DATABASE_THREAD_COUNT = 3


async def run_until_signal(settings: IngestSettings) -> None:
    """Cancel the jobs on a signal. Transactions that have begun run to their end."""
    loop = asyncio.get_running_loop()
    loop.set_default_executor(ThreadPoolExecutor(DATABASE_THREAD_COUNT))
    ingestion = asyncio.create_task(run_ingestion(settings))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        loop.add_signal_handler(signal_number, ingestion.cancel)
    with suppress(asyncio.CancelledError):
        await ingestion


def run_ingest_process() -> None:
    settings = load_settings(IngestSettings)
    configure_logging()
    try:
        asyncio.run(run_until_signal(settings))
    except FeedMismatchError as error:
        raise SystemExit(str(error)) from None

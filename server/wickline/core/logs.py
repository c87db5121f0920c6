import logging

from pythonjsonlogger.json import JsonFormatter

from wickline.core.settings import get_settings

# At INFO or DEBUG these log request URLs, socket frames or a line per task.
VERBOSE_LOGGERS = (
    "ccxt",
    "celery.app.trace",
    "celery.beat",
    "celery.worker.strategy",
    "httpcore2",
    "httpx2",
    "numba",
    "uvicorn.error",
)


def configure_logging() -> None:
    """Write one JSON object per log record to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(
        JsonFormatter(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )
    )
    logging.basicConfig(level=get_settings().log_level, handlers=[handler], force=True)
    logging.captureWarnings(capture=True)
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)

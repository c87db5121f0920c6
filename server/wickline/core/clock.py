from datetime import UTC, datetime


def get_wall_time() -> datetime:
    """Return the time that tokens, codes and quotas go by. Candles go by market time instead."""
    return datetime.now(UTC)

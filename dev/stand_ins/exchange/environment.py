from collections.abc import Mapping

from dev.stand_ins.exchange.settings import read_market_settings
from dev.stand_ins.exchange.state import load_state

API_PATH = "/exchange/api/v3"
SENTIMENT_PATH = "/sentiment"


def build_feed_environment(stand_ins_url: str, environment: Mapping[str, str]) -> dict[str, str]:
    """Return the ingest process's settings for the market that `environment` selects."""
    state = load_state(read_market_settings(environment))
    return {
        "EXCHANGE_ID": "binance",
        "EXCHANGE_API_URL": f"{stand_ins_url}{API_PATH}",
        "EXCHANGE_RATE_LIMIT_MS": "0",
        "SENTIMENT_URL": f"{stand_ins_url}{SENTIMENT_PATH}",
        "SENTIMENT_CREDIT": "Sample index",
        # A market generated at another time has other prices, so it is another feed.
        "FEED_ID": f"stand-in-{state.market_name}-{state.history_end_time}",
        "FEED_IS_SAMPLE": "true",
        "FEED_POLL_INTERVAL_SECONDS": "0.25",
        "FEED_PRICE_INTERVAL_SECONDS": "2",
        "FEED_LISTING_INTERVAL_SECONDS": "3",
        "FEED_SENTIMENT_INTERVAL_SECONDS": "3",
        "FEED_MAX_RETRY_DELAY_SECONDS": "3",
    }

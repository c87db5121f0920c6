from typing import Self

from pydantic import Field, HttpUrl, field_validator, model_validator

from wickline.adapters.exchange import EXCHANGE_IDS
from wickline.core.settings import CommaSeparated
from wickline.ingest.feed_identity import FeedSettings

STABLECOINS = "USDC FDUSD TUSD USDP DAI BUSD USD1 USDE USDS RLUSD BFUSD XUSD PYUSD USDD EURI AEUR"
FIAT_AND_GOLD = "EUR GBP AUD PAXG XAUT"
WRAPPED_TOKENS = "WBTC WBETH BETH BNSOL"
DEFAULT_EXCLUDED_ASSETS = f"{STABLECOINS} {FIAT_AND_GOLD} {WRAPPED_TOKENS}".split()


class IngestSettings(FeedSettings):
    exchange_rate_limit_ms: int = Field(default=100, ge=0)
    exchange_timeout_seconds: float = Field(default=10, gt=0)
    exchange_page_size: int = Field(default=1000, ge=2)

    sentiment_url: HttpUrl | None = None
    sentiment_credit: str | None = None

    feed_excluded_assets: CommaSeparated = DEFAULT_EXCLUDED_ASSETS
    feed_history_months: int = Field(default=30, ge=1)

    feed_poll_interval_seconds: float = Field(default=1, gt=0)
    feed_price_interval_seconds: float = Field(default=5, gt=0)
    feed_listing_interval_seconds: float = Field(default=900, gt=0)
    feed_sentiment_interval_seconds: float = Field(default=600, gt=0)
    feed_max_retry_delay_seconds: float = Field(default=30, gt=0)

    @field_validator("exchange_id")
    @classmethod
    def require_known_exchange(cls, exchange_id: str) -> str:
        if exchange_id not in EXCHANGE_IDS:
            raise ValueError(f"{exchange_id!r} is not a ccxt exchange id")
        return exchange_id

    @field_validator("feed_excluded_assets")
    @classmethod
    def normalize_assets(cls, assets: list[str]) -> list[str]:
        return [asset.upper() for asset in assets]

    @model_validator(mode="after")
    def require_sentiment_credit(self) -> Self:
        if (self.sentiment_url is None) != (self.sentiment_credit is None):
            raise ValueError("set both or neither of SENTIMENT_URL and SENTIMENT_CREDIT")
        return self

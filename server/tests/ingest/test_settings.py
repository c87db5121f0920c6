import pytest

from wickline.core.settings import load_settings
from wickline.ingest.settings import IngestSettings

REQUIRED_SETTINGS = {"EXCHANGE_ID": "binance", "EXCHANGE_API_URL": "http://exchange.test/api/v3"}


def load_ingest_settings(monkeypatch, **values):
    for name, value in (REQUIRED_SETTINGS | values).items():
        monkeypatch.setenv(name, value)
    return load_settings(IngestSettings)


def test_feed_is_identified_by_exchange_and_host(monkeypatch):
    settings = load_ingest_settings(monkeypatch, EXCHANGE_ID=" Binance ")

    assert settings.feed_identity == "binance@exchange.test"


def test_excluded_assets_ignore_case_and_spaces(monkeypatch):
    settings = load_ingest_settings(monkeypatch, FEED_EXCLUDED_ASSETS="usdc, Dai")

    assert settings.feed_excluded_assets == ["USDC", "DAI"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("EXCHANGE_ID", ""),
        ("EXCHANGE_ID", "unknown"),
        ("EXCHANGE_API_URL", ""),
        ("EXCHANGE_API_URL", "exchange.test"),
        ("SENTIMENT_URL", "http://sentiment.test/without-credit"),
    ],
)
def test_invalid_setting_stops_start_up_with_its_name(monkeypatch, name, value):
    with pytest.raises(SystemExit, match=name):
        load_ingest_settings(monkeypatch, **{name: value})

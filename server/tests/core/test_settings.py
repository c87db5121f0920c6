import pytest

from wickline.core.settings import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET"])
def test_a_missing_required_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize("secret", ["short-but-varied", "a" * 64])
def test_a_weak_jwt_secret_stops_start_up_without_printing_it(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match="JWT_SECRET") as error:
        load_settings(Settings)

    assert secret not in str(error.value)


def test_a_wildcard_origin_stops_start_up(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://app.example, *")

    with pytest.raises(SystemExit, match="CORS_ORIGINS"):
        load_settings(Settings)


def test_a_partly_configured_service_stops_start_up_with_the_missing_name(monkeypatch):
    monkeypatch.setenv("STORE_ENTITLEMENTS_URL", "https://store.example")

    with pytest.raises(SystemExit, match="STORE_API_KEY is missing"):
        load_settings(Settings)


def test_an_unknown_log_level_stops_start_up_with_its_name(monkeypatch):
    monkeypatch.setenv("LOG_LEVEL", "verbose")

    with pytest.raises(SystemExit, match="LOG_LEVEL"):
        load_settings(Settings)


def test_the_log_level_may_be_in_lower_case(monkeypatch):
    monkeypatch.setenv("LOG_LEVEL", "debug")

    assert load_settings(Settings).log_level == "DEBUG"

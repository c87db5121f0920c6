"""Operator configuration, read from environment variables of the same name in upper case."""

from functools import cache
from typing import Annotated, Literal, Self, TypeVar

from pydantic import BeforeValidator, Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

# An optional service is configured by all of its settings or by none.
OPTIONAL_SERVICE_SETTINGS = (
    ("push_gateway_url", "push_ios_topic"),
    ("chat_bridge_url", "chat_bridge_secret", "chat_name"),
    ("store_entitlements_url", "store_api_key"),
    ("oidc_issuer", "oidc_client_id", "oidc_provider_name"),
    ("smtp_host", "mail_sender"),
)


def split_comma_separated(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
LogLevel = Annotated[
    Literal["DEBUG", "INFO", "WARNING", "ERROR", "CRITICAL"], BeforeValidator(str.upper)
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: SecretStr
    database_pool_size: int = Field(default=8, ge=1)
    redis_url: SecretStr
    redis_namespace: str = "wickline"
    log_level: LogLevel = "INFO"

    jwt_secret: SecretStr
    cors_origins: CommaSeparated = Field(default_factory=list)
    password_hash_rounds: int = Field(default=12, ge=4)
    address_requests_per_minute: int = Field(default=60, ge=1)
    job_submissions_per_minute: int = Field(default=30, ge=1)

    push_gateway_url: str | None = None
    push_ios_topic: str | None = None

    chat_bridge_url: str | None = None
    chat_bridge_secret: SecretStr | None = Field(default=None, min_length=MIN_SECRET_LENGTH)
    chat_name: str | None = None

    store_entitlements_url: str | None = None
    store_api_key: SecretStr | None = None

    oidc_issuer: str | None = None
    oidc_client_id: str | None = None
    oidc_provider_name: str | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_start_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str | None = None

    @model_validator(mode="after")
    def require_strong_jwt_secret(self) -> Self:
        secret = self.jwt_secret.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return self

    @model_validator(mode="after")
    def require_explicit_cors_origins(self) -> Self:
        if "*" in self.cors_origins:
            raise ValueError("CORS_ORIGINS must list each origin; `*` is not allowed")
        return self

    @model_validator(mode="after")
    def require_complete_optional_services(self) -> Self:
        for names in OPTIONAL_SERVICE_SETTINGS:
            missing = [name.upper() for name in names if getattr(self, name) is None]
            if 0 < len(missing) < len(names):
                group = ", ".join(name.upper() for name in names)
                raise ValueError(f"{', '.join(missing)} is missing; set all or none of {group}")
        return self


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with the name of each invalid setting."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (
            " ".join([*(f"{name}:".upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        )
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


@cache
def get_settings() -> Settings:
    return load_settings(Settings)

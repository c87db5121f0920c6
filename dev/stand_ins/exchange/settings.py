from collections.abc import Mapping
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, ValidationError, field_validator

from dev.paths import ROOT_DIRECTORY


class MarketSettings(BaseModel):
    """The environment variables that select the stand-in's market."""

    model_config = ConfigDict(frozen=True, validate_by_name=True)

    state_directory: Path = Field(alias="DEV_STATE_DIR")
    data_directory: Path | None = Field(default=None, alias="DEV_MARKET_DATA_DIR")
    profile: Literal["full", "compact"] = Field(default="full", alias="DEV_MARKET_PROFILE")
    coin_count: int | None = Field(default=None, ge=1, alias="DEV_MARKET_COIN_COUNT")

    @property
    def market_name(self) -> str:
        return "recorded" if self.data_directory else f"generated-{self.profile}"

    @field_validator("data_directory")
    @classmethod
    def resolve_data_directory(cls, value: Path | None) -> Path | None:
        directory = value and ROOT_DIRECTORY / value
        if directory and not (directory / "candles").is_dir():
            raise ValueError(f"{directory} has no candles directory")
        return directory


def read_market_settings(environment: Mapping[str, str]) -> MarketSettings:
    """An empty variable counts as unset."""
    values = {
        name: value for name, value in environment.items() if value and name.startswith("DEV_")
    }
    try:
        return MarketSettings.model_validate(values)
    except ValidationError as error:
        problem = error.errors()[0]
        raise SystemExit(f"Invalid configuration. {problem['loc'][0]}: {problem['msg']}") from None

from alembic import context
from pydantic import SecretStr
from sqlalchemy import NullPool, create_engine

from wickline.core.settings import EnvironmentSettings, load_settings
from wickline.models import metadata


class MigrationSettings(EnvironmentSettings):
    database_url: SecretStr


def get_database_url() -> str:
    """Return the URL that a calling program passed, or else DATABASE_URL."""
    passed_url: str | None = context.config.attributes.get("database_url")
    return passed_url or load_settings(MigrationSettings).database_url.get_secret_value()


with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()

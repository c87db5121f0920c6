"""`npm run check:migrations`: runs `alembic check` on a newly migrated database."""

from alembic import command

from dev.databases import build_alembic_config, build_temporary_storage, provision_storage

if __name__ == "__main__":
    with provision_storage(build_temporary_storage()) as storage:
        command.check(build_alembic_config(storage.database_url))

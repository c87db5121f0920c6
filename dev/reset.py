"""`npm run dev:reset`: empties the development database and the stand-ins' state."""

import shutil

from dev.databases import drop_storage, get_database_name, get_development_storage
from dev.environment import DEVELOPMENT_PORTS
from dev.paths import get_state_directory
from dev.prerequisites import require_free_ports, require_storage


def reset_development() -> None:
    storage = get_development_storage()
    require_free_ports([DEVELOPMENT_PORTS.api])
    require_storage(storage)
    drop_storage(storage)
    shutil.rmtree(get_state_directory(storage.redis_namespace), ignore_errors=True)
    print(f"Emptied the database {get_database_name(storage.database_url)}.")


if __name__ == "__main__":
    reset_development()

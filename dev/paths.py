from pathlib import Path

DEV_DIRECTORY = Path(__file__).parent
ROOT_DIRECTORY = DEV_DIRECTORY.parent
SERVER_DIRECTORY = ROOT_DIRECTORY / "server"


def get_state_directory(namespace: str) -> Path:
    """Return where the stand-ins keep the clock, purchases and secrets of one database."""
    return DEV_DIRECTORY / ".state" / namespace

import os
from pathlib import Path

from pydantic import SecretStr

from tillbook.database import parse_database_url
from tillbook.settings import Settings

# No host means the local Unix socket, where PostgreSQL knows the operating system's user.
DEFAULT_DATABASE_URL = "postgresql:///tillbook_dev"
DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
RELAXED_RATE_LIMIT = 10_000


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_development_settings(database_url: str) -> Settings:
    """Return defaults that need no configuration. An environment variable overrides each."""
    url = parse_database_url(database_url)
    defaults = {
        "secret_key": SecretStr("development-only-secret-key-0123456789"),
        "broker_url": f"sqla+{url.render_as_string(hide_password=False)}",
        "public_url": f"http://127.0.0.1:{os.environ.get('PORT', '8000')}",
        "files_directory": DATA_DIRECTORY / str(url.database),
        "hourly_codes_per_address": RELAXED_RATE_LIMIT,
        "hourly_codes_per_client": RELAXED_RATE_LIMIT,
        "hourly_orders_per_client": RELAXED_RATE_LIMIT,
    }
    values = {name: os.environ.get(name.upper()) or value for name, value in defaults.items()}
    return Settings.model_validate({**values, "database_url": database_url})

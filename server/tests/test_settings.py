import pytest
from pydantic import ValidationError

from tillbook.settings import Settings

REQUIRED_VALUES = {
    "database_url": "postgresql:///tillbook",
    "broker_url": "memory://",
    "public_url": "https://example.com",
    "files_directory": "files",
}


@pytest.mark.parametrize("secret_key", [None, "short", "change-me" + "0" * 40])
def test_missing_or_placeholder_secret_is_refused(secret_key: str | None) -> None:
    with pytest.raises(ValidationError, match=r"1 validation error for Settings\nsecret_key"):
        Settings.model_validate(REQUIRED_VALUES | {"secret_key": secret_key})

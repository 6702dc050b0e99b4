"""Page text: `translations/<language>.json` in each package, with i18next's plural suffixes."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

Messages = dict[str, str]


def load_messages(package_directory: Path, language: str) -> Messages:
    """Return the messages by dotted key, such as `errors.notFound.title`."""
    path = package_directory / "translations" / f"{language}.json"
    return dict(flatten_messages(json.loads(path.read_text(encoding="utf-8"))))


def flatten_messages(tree: dict[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in tree.items():
        if isinstance(value, dict):
            yield from flatten_messages(value, f"{prefix}{name}.")
        else:
            yield f"{prefix}{name}", value

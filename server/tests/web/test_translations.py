"""Finds every package with pages, so that a new one is covered without an edit."""

import re
from pathlib import Path
from string import Formatter

import pytest

from tillbook.web.messages import Messages, load_messages
from tillbook.web.rendering import WEB_DIRECTORY

PACKAGE_DIRECTORIES = sorted(path.parent for path in WEB_DIRECTORY.parent.glob("*/translations"))
LITERAL_KEY_PATTERN = re.compile(r"""\bt\(['"]([\w.]+)['"][,)]""")

for_each_package = pytest.mark.parametrize(
    "directory", PACKAGE_DIRECTORIES, ids=lambda directory: directory.name
)


def get_field_names_by_key(messages: Messages) -> dict[str, set[str]]:
    """Chinese has only the `_other` plural form, so that form stands for the message."""
    return {
        key.removesuffix("_other"): {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in messages.items()
        if not key.endswith("_one")
    }


@for_each_package
@pytest.mark.parametrize("language", ["es", "zh"])
def test_translation_has_the_english_keys_and_fields(directory: Path, language: str) -> None:
    expected = get_field_names_by_key(load_messages(directory, "en"))

    assert get_field_names_by_key(load_messages(directory, language)) == expected


@for_each_package
def test_spanish_has_every_english_plural_form(directory: Path) -> None:
    assert load_messages(directory, "es").keys() == load_messages(directory, "en").keys()


@for_each_package
def test_templates_use_only_existing_keys(directory: Path) -> None:
    messages = load_messages(WEB_DIRECTORY, "en") | load_messages(directory, "en")
    templates = [path.read_text() for path in (directory / "templates").rglob("*.html")]

    used_keys = {key for template in templates for key in LITERAL_KEY_PATTERN.findall(template)}

    assert used_keys - get_field_names_by_key(messages).keys() == set()

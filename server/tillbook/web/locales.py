"""Chooses a visitor's locale from the Accept-Language header."""

import re
from functools import lru_cache
from typing import get_args

from babel import Locale, UnknownLocaleError

from tillbook.messaging.templates import DEFAULT_LANGUAGE, Language

LANGUAGES: tuple[Language, ...] = get_args(Language)
LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<language>[a-z]{2,3})(?:-[a-z]{4})?(?:-(?P<region>[a-z]{2}|[0-9]{3}))?(?:-[a-z0-9-]+)?"
    r"(?:;q=(?P<quality>[01](?:\.[0-9]{0,3})?))?"
)


@lru_cache(maxsize=256)
def negotiate_locale(accept_language: str) -> Locale:
    """Return the most preferred translated language, with its region where CLDR knows it."""
    ranges = accept_language.lower().replace(" ", "").split(",")
    matches = [
        match
        for match in map(LANGUAGE_RANGE_PATTERN.fullmatch, ranges)
        if match and match["language"] in LANGUAGES and get_quality(match) > 0
    ]
    if not matches:
        return Locale(DEFAULT_LANGUAGE)
    best_match = max(matches, key=get_quality)
    try:
        return Locale(best_match["language"], (best_match["region"] or "").upper() or None)
    except UnknownLocaleError:
        return Locale(best_match["language"])


def get_quality(match: re.Match[str]) -> float:
    return float(match["quality"] or 1)

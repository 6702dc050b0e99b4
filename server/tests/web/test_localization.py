from datetime import datetime, timedelta, timezone

import pytest
from babel import Locale

from tillbook.web.locales import negotiate_locale
from tillbook.web.localizer import Localizer
from tillbook.web.messages import load_messages
from tillbook.web.rendering import WEB_DIRECTORY


def create_localizer(identifier: str, **messages: str) -> Localizer:
    locale = Locale.parse(identifier)
    return Localizer(locale, load_messages(WEB_DIRECTORY, locale.language) | messages)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("", "en"),
        ("es-MX,es;q=0.9,en;q=0.8", "es_MX"),
        ("fr-FR, zh-Hans-CN;q=0.7, en;q=0.5", "zh"),
        ("en;q=0.2, es-419;q=0.9", "es_419"),
        ("es;q=0", "en"),
        ("es-ZZ", "es"),
        ("../../etc;q=x", "en"),
    ],
)
def test_locale_follows_accept_language(header: str, expected: str) -> None:
    assert str(negotiate_locale(header)) == expected


@pytest.mark.parametrize(
    ("identifier", "amount", "currency", "expected"),
    [
        ("en", 999_999_999_999, "USD", "$9,999,999,999.99"),
        ("es", 1_234_550, "EUR", "12.345,50\u00a0€"),
        ("zh", 1250, "CNY", "¥12.50"),
        ("en", 50_000, "JPY", "¥500"),
        ("en", 50_050, "JPY", "¥500.50"),
    ],
)
def test_money_is_formatted(identifier: str, amount: int, currency: str, expected: str) -> None:
    assert create_localizer(identifier).format_money(amount, currency) == expected


def test_quantity_keeps_three_decimals() -> None:
    assert create_localizer("en").format_quantity(1_234_567) == "1,234.567"


def test_built_in_unit_is_translated_and_pluralized() -> None:
    assert create_localizer("es").format_unit("box", 2000) == "cajas"


def test_typed_unit_is_unchanged() -> None:
    assert create_localizer("es").format_unit("{tray}", 2000) == "{tray}"


def test_count_selects_the_plural_form() -> None:
    localizer = create_localizer("en", items_one="{count} item", items_other="{count} items")

    texts = [localizer.translate("items", count=count) for count in (1, 1200)]

    assert texts == ["1 item", "1,200 items"]


def test_time_is_shown_in_its_own_zone() -> None:
    moment = datetime(2025, 3, 14, 19, 30, tzinfo=timezone(timedelta(hours=-6)))

    assert create_localizer("en_GB").format_datetime(moment) == "14 Mar 2025 · 19:30"

"""Converts between a price field's text and hundredths. Nothing is rounded."""

import re
import unicodedata
from decimal import Decimal

from tillbook.errors import InvalidInputError
from tillbook.schemas import MAX_AMOUNT

# A price has two decimals at most, so three digits after a separator make it a group separator.
PRICE_PATTERN = re.compile(
    r"(?P<integer>[0-9]*|[1-9][0-9]{0,2}(?P<group>[., '])(?:[0-9]{2,3}(?P=group))*[0-9]{3})"
    r"(?:(?P<point>[.,])(?P<fraction>[0-9]*))?"
)


def to_decimal(amount: int) -> Decimal:
    return Decimal(amount).scaleb(-2)


def format_price(amount: int | None, decimal_symbol: str) -> str:
    return "" if amount is None else str(to_decimal(amount)).replace(".", decimal_symbol)


def parse_price(text: str, decimal_symbol: str) -> int | None:
    """Return None for a blank price, or raise InvalidInputError.

    A point or a comma may precede the decimals. `decimal_symbol` decides only a form like `1,500`.
    """
    normalized_text = unicodedata.normalize("NFKC", text).replace("\u3002", ".").strip()
    if not normalized_text:
        return None
    match = PRICE_PATTERN.fullmatch(normalized_text)
    if match is None or not re.search("[0-9]", normalized_text):
        raise InvalidInputError("invalidPrice", "text is not a number of zero or more.")
    integer, point, fraction = match["integer"], match["point"], match["fraction"] or ""
    if match["group"] and match["group"] == point:
        raise InvalidInputError("invalidPrice", "text uses one symbol for groups and decimals.")
    is_ambiguous = re.fullmatch("[1-9][0-9]{0,2}[.,][0-9]{3}", normalized_text)
    if is_ambiguous and point != decimal_symbol:
        integer, fraction = integer + fraction, ""
    if fraction[2:].strip("0"):
        raise InvalidInputError("tooManyDecimals", "text has more than 2 decimals.")
    amount = Decimal(re.sub("[^0-9]", "", integer) + fraction[:2].ljust(2, "0"))
    if amount > MAX_AMOUNT:
        raise InvalidInputError("priceTooLarge", f"text exceeds {MAX_AMOUNT} hundredths.")
    return int(amount)

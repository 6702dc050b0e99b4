"""The cart lives in a cookie, so browsing stores nothing on the server. No price in it is used."""

import re
import secrets
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

# 60 lines of at most 51 characters fit the 4,096 bytes that a browser keeps of a cookie.
MAX_CART_LINE_COUNT = 60
MAX_UNIT_COUNT = 9999

CART_ID_PATTERN = re.compile(r"[0-9a-f]{32}")
LINE_PATTERN = re.compile(r"([0-9a-f]{32})\.([1-9][0-9]{0,3})\.([0-9]{1,12})")


class CartLine(NamedTuple):
    unit_count: int
    # What the customer saw when choosing, kept only to point out a change.
    seen_price: int


@dataclass
class Cart:
    id: str = field(default_factory=lambda: secrets.token_hex(16))
    lines_by_product_id: dict[UUID, CartLine] = field(default_factory=dict)


def decode_cart(cookie: str) -> Cart:
    """Skip whatever is malformed."""
    cart_id, *encoded_lines = cookie.split("_")
    if not CART_ID_PATTERN.fullmatch(cart_id):
        return Cart()
    matches = map(LINE_PATTERN.fullmatch, encoded_lines[:MAX_CART_LINE_COUNT])
    lines = {UUID(match[1]): CartLine(int(match[2]), int(match[3])) for match in matches if match}
    return Cart(cart_id, lines)


def encode_cart(cart: Cart) -> str:
    encoded_lines = [
        f"{product_id.hex}.{line.unit_count}.{line.seen_price}"
        for product_id, line in cart.lines_by_product_id.items()
    ]
    return "_".join([cart.id, *encoded_lines])

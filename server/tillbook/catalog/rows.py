"""Turns one row of the operator's CSV file into a catalogue product."""

import re
from collections.abc import Mapping
from decimal import Decimal
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from tillbook.catalog.barcodes import get_barcode_key
from tillbook.files.images import DECODING_ERRORS
from tillbook.schemas import MAX_AMOUNT, MAX_NAME_LENGTH

IMAGE_SIDE = 512
JPEG_QUALITY = 85
# Three decimals never match, since 1.234 and 1,234 are ambiguous.
PRICE_PATTERN = re.compile(r"[0-9]+([.,][0-9]{1,2})?")
BARCODE_PATTERN = re.compile(r"[!-~]{1,64}")
SPREADSHEET_NUMBER_PATTERN = re.compile(
    r"[0-9]+[.,][0-9]+(E\+?[0-9]+)?|[0-9]E\+[0-9]+|=.*|'.*", re.I
)


class CatalogFileError(Exception):
    """The file cannot be loaded as it is. The message says what to change."""


def parse_row(cells: Mapping[str, str], image_directory: Path) -> dict[str, object]:
    """Return the column values of a CatalogProduct. `cells` holds trimmed text by header."""
    price = parse_price(cells.get("price", ""))
    image_name = cells.get("image", "")
    return {
        "barcode_key": parse_barcode(cells["barcode"]),
        "name": parse_name(cells["name"]),
        "price": price,
        "currency": None if price is None else parse_currency(cells.get("currency", "")),
        "image_jpeg": create_thumbnail(image_directory / image_name) if image_name else None,
    }


def parse_barcode(text: str) -> str:
    if SPREADSHEET_NUMBER_PATTERN.fullmatch(text):
        raise CatalogFileError(
            f"barcode {text!r} was altered by a spreadsheet; export the column as plain text"
        )
    if not BARCODE_PATTERN.fullmatch(text):
        raise CatalogFileError(f"barcode {text!r} must be 1 to 64 ASCII characters without spaces")
    return get_barcode_key(text)


def parse_name(text: str) -> str:
    name = " ".join(text.split())
    if not name or "\0" in name:
        raise CatalogFileError("name must not be empty or contain NUL")
    # The app's product form accepts no more than this.
    return name[:MAX_NAME_LENGTH].rstrip()


def parse_price(text: str) -> int | None:
    if not text:
        return None
    if not PRICE_PATTERN.fullmatch(text):
        raise CatalogFileError(
            f"price {text!r} must look like 1234.50, with no symbol or thousands separator"
        )
    price = int(Decimal(text.replace(",", ".")) * 100)
    if price > MAX_AMOUNT:
        raise CatalogFileError(f"price {text!r} exceeds {MAX_AMOUNT / 100:.2f}")
    return price


def parse_currency(text: str) -> str:
    if not re.fullmatch(r"[A-Za-z]{3}", text):
        raise CatalogFileError(f"currency {text!r} must be an ISO 4217 code, such as USD")
    return text.upper()


def create_thumbnail(path: Path) -> bytes:
    """Return a square JPEG, the form in which the app keeps a product's picture."""
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as source:
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except DECODING_ERRORS:
        raise CatalogFileError(f"image {path} is not a readable JPEG, PNG or WebP file") from None
    opaque_image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image)
    side = min(IMAGE_SIDE, max(image.size))
    output = BytesIO()
    square_image = ImageOps.pad(opaque_image.convert("RGB"), (side, side), color="white")
    square_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

"""The product table's form. Each field is submitted with the text that it was first shown with.

A field counts as edited when it differs from that original, not from the stored record, so saving
never reverts what a phone has changed since the page was opened.
"""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass

from tillbook.admin.prices import format_price, parse_price
from tillbook.errors import InvalidInputError
from tillbook.schemas import MAX_NAME_LENGTH
from tillbook.sync.fields import UUID_PATTERN
from tillbook.sync.record_schemas import ProductRecord

PRICE_FIELD_NAMES = ("retailPrice", "wholesalePrice", "purchasePrice")
FIELD_NAMES = ("name", *PRICE_FIELD_NAMES)
NAME_INPUT_PATTERN = re.compile(rf"name\.({UUID_PATTERN})")

FieldValue = str | int | None


@dataclass(frozen=True)
class FormField:
    text: str
    original_text: str
    error_code: str | None = None


@dataclass(frozen=True)
class FormRow:
    """Both dictionaries are keyed by the field's name in sync."""

    fields: dict[str, FormField]
    changes: dict[str, FieldValue]

    @property
    def error_count(self) -> int:
        return sum(field.error_code is not None for field in self.fields.values())


def build_form_row(product: ProductRecord, decimal_symbol: str) -> FormRow:
    values = product.model_dump(by_alias=True)
    texts = {"name": clean_name(product.name)}
    texts |= {name: format_price(values[name], decimal_symbol) for name in PRICE_FIELD_NAMES}
    return FormRow({name: FormField(text, text) for name, text in texts.items()}, changes={})


def read_form_rows(form: Mapping[str, str], decimal_symbol: str) -> dict[str, FormRow]:
    """Return the rows by product id, in the order of the form."""
    product_ids = [match[1] for match in map(NAME_INPUT_PATTERN.fullmatch, form) if match]
    return {
        product_id: read_form_row(form, product_id, decimal_symbol) for product_id in product_ids
    }


def read_form_row(form: Mapping[str, str], product_id: str, decimal_symbol: str) -> FormRow:
    row = FormRow(fields={}, changes={})
    for name in FIELD_NAMES:
        text = form.get(f"{name}.{product_id}", "")
        original_text = form.get(f"original.{name}.{product_id}", "")
        error_code = None
        if text != original_text:
            try:
                value, canonical_text = parse_field(name, text, decimal_symbol)
                if canonical_text != original_text:
                    row.changes[name] = value
            except InvalidInputError as error:
                error_code = error.code
        row.fields[name] = FormField(text, original_text, error_code)
    return row


def parse_field(name: str, text: str, decimal_symbol: str) -> tuple[FieldValue, str]:
    """Return the value, and the text that the table would show for it."""
    if name == "name":
        product_name = parse_name(text)
        return product_name, product_name
    amount = parse_price(text, decimal_symbol)
    return amount, format_price(amount, decimal_symbol)


def parse_name(text: str) -> str:
    name = clean_name(text)
    if not name:
        raise InvalidInputError("nameRequired", "text is blank.")
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidInputError("nameTooLong", f"text exceeds {MAX_NAME_LENGTH} characters.")
    return name


def clean_name(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))

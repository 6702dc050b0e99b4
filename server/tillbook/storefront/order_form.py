import re
import unicodedata

from pydantic import BaseModel, field_validator

from tillbook.schemas import MAX_NAME_LENGTH

MAX_PHONE_LENGTH = 30
MAX_NOTE_LENGTH = 500
MIN_PHONE_DIGIT_COUNT = 5
PHONE_PATTERN = re.compile(r"\+?[0-9 ().-]+")
# Every control character but the line feed, and those that reverse the direction of text.
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


class OrderForm(BaseModel):
    """Accepts any text, so that a refused form can be shown again as it was filled in."""

    cart_id: str = ""
    quote_digest: str = ""
    name: str = ""
    phone: str = ""
    note: str = ""

    @field_validator("name")
    @classmethod
    def clean_name(cls, name: str) -> str:
        return " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", name).split())

    @field_validator("phone")
    @classmethod
    def clean_phone(cls, phone: str) -> str:
        # A Chinese keyboard types full-width digits.
        return cls.clean_name(unicodedata.normalize("NFKC", phone))

    @field_validator("note")
    @classmethod
    def clean_note(cls, note: str) -> str:
        return CONTROL_CHARACTER_PATTERN.sub(" ", note.replace("\r\n", "\n")).strip()

    def find_invalid_fields(self) -> list[str]:
        is_valid_by_field = {
            "name": 1 <= len(self.name) <= MAX_NAME_LENGTH,
            "phone": is_phone_number(self.phone),
            "note": len(self.note) <= MAX_NOTE_LENGTH,
        }
        return [name for name, is_valid in is_valid_by_field.items() if not is_valid]


def is_phone_number(text: str) -> bool:
    """Check the shape only: a local number has no country by which to check it further."""
    if len(text) > MAX_PHONE_LENGTH or not PHONE_PATTERN.fullmatch(text):
        return False
    return sum(character.isdigit() for character in text) >= MIN_PHONE_DIGIT_COUNT

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from tillbook.errors import InvalidInputError


def is_email_address(address: str) -> bool:
    return "@" in address


def normalize_address(address: str, region: str | None = None) -> str:
    """Return a lower-case e-mail address or an E.164 phone number."""
    if is_email_address(address):
        return normalize_email(address)
    return normalize_phone(address, region)


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise InvalidInputError("invalid_address", "The e-mail address is malformed.") from None


def normalize_phone(phone: str, region: str | None) -> str:
    error = InvalidInputError("invalid_address", "The phone number is malformed or incomplete.")
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException:
        raise error from None
    # Length only: a check against assigned ranges would refuse numbers newer than the library.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

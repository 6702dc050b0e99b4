"""A device code is a printer's only credential: 16 random characters and 4 that sign them."""

import hmac
import re
import secrets

from tillbook.hashing import hash_secret
from tillbook.printing.schemas import IssuedDeviceCode
from tillbook.settings import Settings

# Crockford's Base32, which has no letters that look like digits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
RANDOM_LENGTH = 16
SIGNATURE_LENGTH = 4
LOOKALIKE_TRANSLATION = str.maketrans("OIL", "011")


def issue_device_code(settings: Settings) -> IssuedDeviceCode:
    random_part = "".join(secrets.choice(ALPHABET) for _ in range(RANDOM_LENGTH))
    code = "-".join(re.findall(".{4}", random_part + sign_code(settings, random_part)))
    server_url = f"{settings.public_url.rstrip('/')}/cloudprnt/{code}"
    return IssuedDeviceCode(device_code=code, server_url=server_url)


def sign_code(settings: Settings, random_part: str) -> str:
    return hash_secret(settings, f"device-code-signature:{random_part}")[:SIGNATURE_LENGTH].upper()


def normalize_code(device_code: str) -> str:
    return re.sub("[^0-9A-Z]", "", device_code.upper()).translate(LOOKALIKE_TRANSLATION)


def is_issued_code(settings: Settings, device_code: str) -> bool:
    """The signature catches typing mistakes and keeps users from choosing a guessable code."""
    code = normalize_code(device_code)
    return hmac.compare_digest(code[RANDOM_LENGTH:], sign_code(settings, code[:RANDOM_LENGTH]))


def hash_device_code(settings: Settings, device_code: str) -> str:
    return hash_secret(settings, f"device-code:{normalize_code(device_code)}")

import re

GTIN_LENGTH = 14


def get_barcode_key(barcode: str) -> str:
    """Return the form in which barcodes are compared, as src/domain/barcode.ts does."""
    code = barcode.strip()
    return code.zfill(GTIN_LENGTH) if re.fullmatch(r"[0-9]{12,13}", code) else code

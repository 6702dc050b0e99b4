import re
import unicodedata

# Letters whose stroke or ligature has no Unicode decomposition, as in src/domain/text.ts.
LETTER_FOLDS = str.maketrans({"đ": "d", "ø": "o", "ł": "l", "\u0131": "i"})
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")


def normalize_text(text: str) -> str:
    """Return the form in which names are searched: no case, accents or repeated spaces."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return " ".join(unaccented_text.casefold().translate(LETTER_FOLDS).split())

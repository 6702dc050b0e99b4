import hashlib
import hmac

from tillbook.settings import Settings


def hash_secret(settings: Settings, value: str) -> str:
    """Return an HMAC of `value`, so that a copy of the database does not reveal it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()

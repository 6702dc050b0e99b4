from collections.abc import Mapping
from urllib.parse import urlencode

ROOT_PATH = "/admin"
SIGN_IN_PATH = f"{ROOT_PATH}/sign-in"
DOCUMENTS_PATH = f"{ROOT_PATH}/documents"
PRODUCTS_PATH = f"{ROOT_PATH}/products"


def build_url(path: str, parameters: Mapping[str, object]) -> str:
    """Leave out the parameters whose value is None or empty."""
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{path}?{query}" if query else path

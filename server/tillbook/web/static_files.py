"""Serves the `assets` directory of every package at /assets/<package>/<file name>."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from fastapi import APIRouter, Response

from tillbook.errors import NotFoundError

ROOT_DIRECTORY = Path(__file__).parent.parent
MEDIA_TYPES_BY_SUFFIX = {
    ".css": "text/css",
    ".js": "text/javascript",
    ".svg": "image/svg+xml",
    ".txt": "text/plain",
    ".woff2": "font/woff2",
}
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"


@dataclass(frozen=True)
class Asset:
    content: bytes
    media_type: str
    digest: str


def load_asset(path: Path) -> Asset:
    content = path.read_bytes()
    digest = hashlib.sha256(content).hexdigest()[:12]
    return Asset(content, MEDIA_TYPES_BY_SUFFIX[path.suffix], digest)


ASSETS_BY_NAME = {
    f"{path.parent.parent.name}/{path.name}": load_asset(path)
    for path in ROOT_DIRECTORY.glob("*/assets/*")
    if path.suffix in MEDIA_TYPES_BY_SUFFIX
}

router = APIRouter(include_in_schema=False)


def get_asset_url(name: str) -> str:
    """The URL changes with the content, so browsers may cache it without limit."""
    return f"/assets/{name}?v={ASSETS_BY_NAME[name].digest}"


@router.get("/assets/{name:path}")
async def download_asset(name: str) -> Response:
    asset = ASSETS_BY_NAME.get(name)
    if asset is None:
        raise NotFoundError("The asset does not exist.")
    headers = {"Cache-Control": IMMUTABLE_CACHE_CONTROL, "X-Content-Type-Options": "nosniff"}
    return Response(asset.content, media_type=asset.media_type, headers=headers)

"""Tells a request that one of our pages made from a request that another site made."""

from urllib.parse import urlsplit

from fastapi.requests import HTTPConnection

from tillbook.settings import Settings


def is_same_origin(connection: HTTPConnection, settings: Settings) -> bool:
    """PUBLIC_URL counts too, since a proxy may rewrite the Host header."""
    public_url = urlsplit(settings.public_url)
    hosts = (public_url.netloc, connection.headers.get("host"))
    return connection.headers.get("origin") in [f"{public_url.scheme}://{host}" for host in hosts]


def has_foreign_origin(connection: HTTPConnection, settings: Settings) -> bool:
    """False without an Origin header, which a browser omits on a GET and sends on every POST."""
    return "origin" in connection.headers and not is_same_origin(connection, settings)

"""Renders a package's `templates` with its `translations`, on top of this package's own."""

from pathlib import Path

from fastapi.requests import HTTPConnection
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from tillbook.web.locales import LANGUAGES, negotiate_locale
from tillbook.web.localizer import Localizer
from tillbook.web.messages import load_messages
from tillbook.web.static_files import get_asset_url

WEB_DIRECTORY = Path(__file__).parent

# No inline script, style or handler runs, and nothing loads from another origin.
CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "img-src 'self'",
        "font-src 'self'",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
    # The URL of an order's page is its secret.
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}


class PageRenderer:
    def __init__(self, package_directory: Path) -> None:
        self._environment = Environment(
            loader=FileSystemLoader([package_directory / "templates", WEB_DIRECTORY / "templates"]),
            autoescape=True,
            undefined=StrictUndefined,
            auto_reload=False,
            trim_blocks=True,
            lstrip_blocks=True,
        )
        self._environment.globals["get_asset_url"] = get_asset_url
        self._messages_by_language: dict[str, dict[str, str]] = {
            language: load_messages(WEB_DIRECTORY, language)
            | load_messages(package_directory, language)
            for language in LANGUAGES
        }

    def create_localizer(self, request: HTTPConnection) -> Localizer:
        locale = negotiate_locale(request.headers.get("accept-language", ""))
        return Localizer(locale, self._messages_by_language[locale.language])

    def render_page(
        self, request: HTTPConnection, template_name: str, status_code: int = 200, **values: object
    ) -> HTMLResponse:
        localizer = self.create_localizer(request)
        html = self._environment.get_template(template_name).render(
            language=localizer.locale.language,
            t=localizer.translate,
            format_money=localizer.format_money,
            format_quantity=localizer.format_quantity,
            format_unit=localizer.format_unit,
            format_date=localizer.format_date,
            format_datetime=localizer.format_datetime,
            **values,
        )
        return HTMLResponse(html, status_code, PAGE_HEADERS)

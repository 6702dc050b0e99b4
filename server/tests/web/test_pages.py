from fastapi import FastAPI
from fastapi.testclient import TestClient

from tests.support.server import Server, get_error
from tillbook.web.error_pages import ErrorPageMiddleware
from tillbook.web.static_files import get_asset_url

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


def test_browser_gets_an_error_page_in_its_language(server: Server) -> None:
    response = server.http.get("/missing", headers=BROWSER_HEADERS | {"Accept-Language": "es"})

    assert response.status_code == 404
    assert "Página no encontrada" in response.text


def test_app_still_gets_an_error_in_json(server: Server) -> None:
    assert get_error(server.http.get("/missing")) == (404, "not_found")


def test_unexpected_failure_gets_an_error_page() -> None:
    app = FastAPI()
    app.add_middleware(ErrorPageMiddleware)

    @app.get("/")
    def raise_error() -> None:
        raise RuntimeError

    response = TestClient(app, raise_server_exceptions=False).get("/", headers=BROWSER_HEADERS)

    assert response.status_code == 500
    assert "Something went wrong" in response.text


def test_page_forbids_inline_and_foreign_content(server: Server) -> None:
    response = server.http.get("/missing", headers=BROWSER_HEADERS)

    assert response.headers["Content-Security-Policy"] == (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    )


def test_asset_is_served_for_caching(server: Server) -> None:
    response = server.http.get(get_asset_url("web/base.css"))

    assert response.headers["Content-Type"] == "text/css; charset=utf-8"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_file_outside_an_assets_directory_is_not_served(server: Server) -> None:
    assert server.http.get("/assets/web/%2E%2E/rendering.py").status_code == 404

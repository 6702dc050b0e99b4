from base64 import b64decode
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from dev.api_client import ApiClient
from tests.support.images import create_image
from tests.support.server import Server, get_error
from tillbook.catalog.loading import BATCH_SIZE, load_catalog
from tillbook.catalog.rows import CatalogFileError

HEADER = "barcode,name,price,currency,image\n"
HONEY = {"name": "Honey", "price": {"amount": 649, "currency": "USD"}, "imageJpegBase64": None}


def load_text(server: Server, directory: Path, text: str, encoding: str = "utf-8") -> int:
    csv_path = directory / "catalog.csv"
    csv_path.write_bytes(text.encode(encoding))
    with server.session_factory.begin() as session:
        return load_catalog(session, csv_path)


@pytest.mark.parametrize("barcode", ["036000291452", "0036000291452", "00036000291452"])
def test_lookup_finds_every_form_of_a_barcode(
    server: Server, owner: ApiClient, tmp_path: Path, barcode: str
) -> None:
    load_text(server, tmp_path, HEADER + "036000291452,Honey,6.49,USD,")

    assert owner.get(f"/lookup/barcode/{barcode}").json() == HONEY


def test_lookup_miss_is_not_found(owner: ApiClient) -> None:
    assert get_error(owner.get("/lookup/barcode/6901234567890")) == (404, "not_found")


def test_lookup_accepts_a_slash_in_the_barcode(
    server: Server, owner: ApiClient, tmp_path: Path
) -> None:
    load_text(server, tmp_path, "barcode,name\nAB/12,Hinge")

    assert owner.get("/lookup/barcode/AB%2F12").json()["name"] == "Hinge"


def test_picture_becomes_a_square_jpeg(server: Server, owner: ApiClient, tmp_path: Path) -> None:
    (tmp_path / "honey.png").write_bytes(create_image("PNG", (900, 600)))
    load_text(server, tmp_path, HEADER + "1,Honey,,,honey.png")

    content = b64decode(owner.get("/lookup/barcode/1").json()["imageJpegBase64"])

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (512, 512))


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffbarcode,name,price,currency\r\n1,Honey,6.49,USD\r\n",
        "Barcode;Name;Price;Currency\n1;Honey;6,49;usd\n",
        "Catalogue for March\n\nname\tbrand\tcurrency\tprice\tbarcode\nHoney\tX\tUSD\t6.49\t1\n",
        'barcode, name, price, currency\n,,,\n 1, "Honey", 6.49, USD,\n',
    ],
)
def test_spreadsheet_forms_load_alike(
    server: Server, owner: ApiClient, tmp_path: Path, text: str
) -> None:
    assert load_text(server, tmp_path, text) == 1
    assert owner.get("/lookup/barcode/1").json() == HONEY


def test_later_row_replaces_an_earlier_one(
    server: Server, owner: ApiClient, tmp_path: Path
) -> None:
    load_text(server, tmp_path, HEADER + "1,Old,1,EUR,")

    load_text(server, tmp_path, HEADER + "1,Older,,,\n1,Honey,6.49,USD,")

    assert owner.get("/lookup/barcode/1").json() == HONEY


def test_long_name_is_cut_to_the_apps_limit(
    server: Server, owner: ApiClient, tmp_path: Path
) -> None:
    load_text(server, tmp_path, f"barcode,name\n1,{'蜜' * 61}")

    assert owner.get("/lookup/barcode/1").json()["name"] == "蜜" * 60


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("6.90123E+12,Honey,,,", "line 2: barcode '6.90123E\\+12' was altered"),
        (",Honey,,,", "line 2: barcode '' must be"),
        ("1,,,,", "line 2: name must not be empty"),
        ('1,Honey,"1,234",USD,', "line 2: price '1,234' must look like"),
        ("1,Honey,6.49,,", "line 2: currency '' must be"),
        ("1,Honey,,,missing.png", "line 2: image .*missing.png is not a readable"),
        ("1,Honey,,,,raw", "line 2: a cell that contains ',' must be in quotes"),
        ('1,"Honey', "line 2: unexpected end of data"),
    ],
)
def test_invalid_row_is_named(
    server: Server, tmp_path: Path, row: str, expected_message: str
) -> None:
    with pytest.raises(CatalogFileError, match=expected_message):
        load_text(server, tmp_path, HEADER + row)


def test_wrong_encoding_is_named(server: Server, tmp_path: Path) -> None:
    with pytest.raises(CatalogFileError, match="pass --encoding"):
        load_text(server, tmp_path, "barcode,name\n1,Café", encoding="cp1252")


def test_late_invalid_row_loads_nothing(server: Server, owner: ApiClient, tmp_path: Path) -> None:
    valid_rows = "".join(f"{index},Honey,,,\n" for index in range(BATCH_SIZE + 1))

    with pytest.raises(CatalogFileError):
        load_text(server, tmp_path, HEADER + valid_rows + "x,,,,")

    assert owner.get("/lookup/barcode/1").status_code == 404

import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import create_id
from tests.support.images import create_image, upload_image
from tests.support.server import Server, get_error

FILE_NAME = f"{create_id()}.jpg"
INVALID_CONTENTS = {
    "SVG": b"<svg xmlns='http://www.w3.org/2000/svg'/>",
    "GIF": create_image("GIF"),
    "empty": b"",
    "truncated": create_image(size=(400, 400))[:-200],
    "too wide": create_image("PNG", (4097, 1)),
}


@pytest.mark.parametrize(
    ("image_format", "media_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png")]
)
def test_image_is_downloaded_as_uploaded(
    owner: ApiClient, image_format: str, media_type: str
) -> None:
    content = create_image(image_format)
    assert upload_image(owner, FILE_NAME, content).status_code == 204

    response = owner.get(f"/images/{FILE_NAME}")

    assert (response.content, response.headers["content-type"]) == (content, media_type)


def test_image_is_never_overwritten(owner: ApiClient) -> None:
    upload_image(owner, FILE_NAME, create_image())

    assert upload_image(owner, FILE_NAME, create_image("PNG")).status_code == 204
    assert owner.get(f"/images/{FILE_NAME}").content == create_image()


@pytest.mark.parametrize("content", INVALID_CONTENTS.values(), ids=INVALID_CONTENTS)
def test_invalid_image_is_refused_and_not_stored(owner: ApiClient, content: bytes) -> None:
    assert get_error(upload_image(owner, FILE_NAME, content)) == (422, "invalid_image")
    assert owner.get(f"/images/{FILE_NAME}").status_code == 404


def test_image_above_two_mebibytes_is_refused(owner: ApiClient) -> None:
    assert upload_image(owner, FILE_NAME, create_image() + bytes(2**21)).status_code == 413


@pytest.mark.parametrize("file_name", ["photo.jpg", f"{create_id()}.html", f"{FILE_NAME}%0A"])
def test_file_name_must_be_an_id_with_an_image_extension(owner: ApiClient, file_name: str) -> None:
    assert get_error(upload_image(owner, file_name, create_image())) == (422, "validation_failed")


def test_image_count_is_limited(server: Server, owner: ApiClient) -> None:
    server.settings.max_images_per_shop = 1
    upload_image(owner, FILE_NAME, create_image())

    response = upload_image(owner, f"{create_id()}.jpg", create_image())

    assert get_error(response) == (409, "image_limit_reached")


def test_another_shop_cannot_read_an_image(owner: ApiClient, other_owner: ApiClient) -> None:
    upload_image(owner, FILE_NAME, create_image())

    assert other_owner.get(f"/images/{FILE_NAME}").status_code == 404


def test_another_shop_cannot_block_a_file_name(owner: ApiClient, other_owner: ApiClient) -> None:
    upload_image(other_owner, FILE_NAME, create_image("PNG"))

    upload_image(owner, FILE_NAME, create_image())

    assert owner.get(f"/images/{FILE_NAME}").content == create_image()

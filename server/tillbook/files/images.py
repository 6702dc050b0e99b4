from io import BytesIO
from pathlib import Path
from uuid import UUID

from fastapi import Response
from fastapi.concurrency import run_in_threadpool
from PIL import Image
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.errors import ConflictError, InvalidInputError, NotFoundError
from tillbook.files.models import ShopImage
from tillbook.files.storage import get_shop_directory, read_file, write_file
from tillbook.settings import Settings

MAX_IMAGE_SIDE = 4096
MEDIA_TYPES_BY_FORMAT = {"JPEG": "image/jpeg", "PNG": "image/png"}
PNG_SIGNATURE = b"\x89PNG"
# What Pillow raises for a file that it cannot decode.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)


def get_image_path(settings: Settings, shop_id: UUID, file_name: str) -> Path:
    """`file_name` must match IMAGE_FILE_NAME_PATTERN."""
    return get_shop_directory(settings, shop_id) / "images" / file_name


async def save_image(
    session: Session, settings: Settings, shop_id: UUID, file_name: str, content: bytes
) -> None:
    """Store a new image. A name that exists keeps its first content."""
    await run_in_threadpool(check_image, content)
    if await run_in_threadpool(reserve_file_name, session, settings, shop_id, file_name):
        await write_file(get_image_path(settings, shop_id, file_name), content)


async def create_image_response(
    session: Session, settings: Settings, shop_id: UUID, file_name: str, cache_control: str
) -> Response:
    if await run_in_threadpool(session.get, ShopImage, (shop_id, file_name)) is None:
        raise NotFoundError(f"Image {file_name} does not exist.")
    content = await read_file(get_image_path(settings, shop_id, file_name))
    # A picker can save a PNG under a .jpg name, so the content decides the type.
    image_format = "PNG" if content.startswith(PNG_SIGNATURE) else "JPEG"
    return Response(
        content,
        media_type=MEDIA_TYPES_BY_FORMAT[image_format],
        headers={"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"},
    )


def check_image(content: bytes) -> None:
    try:
        with Image.open(BytesIO(content), formats=list(MEDIA_TYPES_BY_FORMAT)) as image:
            if max(image.size) > MAX_IMAGE_SIDE:
                message = f"The image has a side of more than {MAX_IMAGE_SIDE} pixels."
                raise InvalidInputError("invalid_image", message)
            image.load()
    except DECODING_ERRORS:
        raise InvalidInputError("invalid_image", "The file is not a JPEG or PNG image.") from None


def reserve_file_name(session: Session, settings: Settings, shop_id: UUID, file_name: str) -> bool:
    """Return False if the name exists. A concurrent upload of it waits for this transaction."""
    inserted_name = session.scalar(
        insert(ShopImage)
        .values(shop_id=shop_id, file_name=file_name)
        .on_conflict_do_nothing()
        .returning(ShopImage.file_name)
    )
    if inserted_name is None:
        return False
    image_count = session.scalars(select(func.count()).where(ShopImage.shop_id == shop_id)).one()
    if image_count > settings.max_images_per_shop:
        message = f"The shop has reached its limit of {settings.max_images_per_shop} images."
        raise ConflictError("image_limit_reached", message)
    return True

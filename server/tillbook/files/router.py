from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile, status

from tillbook.auth.dependencies import CurrentActor
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.files import images
from tillbook.sync.fields import IMAGE_FILE_NAME_PATTERN

MAX_UPLOAD_BYTES = 2 * 1024 * 1024

FileName = Annotated[str, Path(pattern=IMAGE_FILE_NAME_PATTERN)]

# Open to every plan, since the storefront's listing has pictures too.
router = APIRouter(prefix="/images", tags=["images"])


@router.put("/{file_name}", status_code=status.HTTP_204_NO_CONTENT, max_body_size=MAX_UPLOAD_BYTES)
async def upload_image(
    file_name: FileName,
    file: UploadFile,
    actor: CurrentActor,
    session: DatabaseSession,
    settings: AppSettings,
) -> None:
    """Store a JPEG or PNG of up to 2 MiB. Errors: `invalid_image`, `image_limit_reached`."""
    await images.save_image(session, settings, actor.shop.id, file_name, await file.read())


@router.get(
    "/{file_name}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def download_image(
    file_name: FileName, actor: CurrentActor, session: DatabaseSession, settings: AppSettings
) -> Response:
    # The app keeps its own copy, and an HTTP cache would outlive the deletion of the account.
    return await images.create_image_response(
        session, settings, actor.shop.id, file_name, cache_control="no-store"
    )

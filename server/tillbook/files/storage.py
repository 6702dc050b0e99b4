import os
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from tillbook.settings import Settings


def get_shop_directory(settings: Settings, shop_id: UUID) -> Path:
    """Every file of a shop belongs under this directory, which account deletion removes."""
    return settings.files_directory / "shops" / str(shop_id)


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())


async def read_file(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()

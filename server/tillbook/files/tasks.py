import shutil
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.files.models import OrphanedDirectory
from tillbook.files.storage import get_shop_directory
from tillbook.worker_context import WorkerContext

DELETE_SHOP_FILES_TASK = "files.delete_shop_files"


def delete_shop_files(context: WorkerContext, shop_id: str) -> None:
    with context.session_factory.begin() as session:
        orphan = session.get(OrphanedDirectory, UUID(shop_id), with_for_update=True)
        if orphan is None:
            return
        directory = get_shop_directory(context.settings, orphan.deleted_shop_id)
        if directory.exists():
            shutil.rmtree(directory)
        session.delete(orphan)


def list_orphaned_directories(session: Session) -> list[UUID]:
    return list(session.scalars(select(OrphanedDirectory.deleted_shop_id)))

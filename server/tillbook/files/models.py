from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tillbook.database import Model, ShopIdPrimaryKey


class ShopImage(Model):
    """Committed only once its file is complete on disk."""

    __tablename__ = "shop_images"

    shop_id: Mapped[ShopIdPrimaryKey]
    file_name: Mapped[str] = mapped_column(primary_key=True)


class OrphanedDirectory(Model):
    """A deleted shop whose files the worker has yet to remove."""

    __tablename__ = "orphaned_directories"

    deleted_shop_id: Mapped[UUID] = mapped_column(primary_key=True)

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tillbook.database import Model


class CatalogProduct(Model):
    """The operator's catalogue, shared by all shops. No shop's data is ever added to it."""

    __tablename__ = "catalog_products"

    barcode_key: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    price: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    image_jpeg: Mapped[bytes | None]

from tillbook.schemas import Schema


class CatalogPrice(Schema):
    """`amount` is in hundredths of `currency`, which may not be the shop's currency."""

    amount: int
    currency: str


class LookupResult(Schema):
    name: str
    price: CatalogPrice | None
    image_jpeg_base64: str | None

from base64 import b64encode

from sqlalchemy.orm import Session

from tillbook.catalog.barcodes import get_barcode_key
from tillbook.catalog.models import CatalogProduct
from tillbook.catalog.schemas import CatalogPrice, LookupResult
from tillbook.errors import NotFoundError


def look_up_barcode(session: Session, barcode: str) -> LookupResult:
    product = session.get(CatalogProduct, get_barcode_key(barcode))
    if product is None:
        raise NotFoundError("The catalogue has no product with this barcode.")
    price = None
    if product.price is not None and product.currency is not None:
        price = CatalogPrice(amount=product.price, currency=product.currency)
    image = b64encode(product.image_jpeg).decode() if product.image_jpeg else None
    return LookupResult(name=product.name, price=price, image_jpeg_base64=image)

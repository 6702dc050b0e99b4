from fastapi import APIRouter

from tillbook.auth.dependencies import CurrentActor
from tillbook.catalog import service
from tillbook.catalog.schemas import LookupResult
from tillbook.dependencies import DatabaseSession
from tillbook.schemas import Barcode

router = APIRouter(prefix="/lookup", tags=["catalog"])


# A Code 128 barcode can contain a slash.
@router.get("/barcode/{code:path}")
def look_up_barcode(code: Barcode, _actor: CurrentActor, session: DatabaseSession) -> LookupResult:
    """Find a product in the server's catalogue, on any plan. A miss is 404."""
    return service.look_up_barcode(session, code)

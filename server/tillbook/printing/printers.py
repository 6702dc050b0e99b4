from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time
from tillbook.errors import ConflictError, InvalidInputError, NotFoundError
from tillbook.printing.device_codes import hash_device_code, is_issued_code
from tillbook.printing.models import CloudPrinter, PrinterFault
from tillbook.printing.schemas import CloudPrinterRequest, CloudPrinterSummary
from tillbook.settings import Settings

MAX_PRINTER_COUNT = 20
OFFLINE_TIMEOUT = timedelta(seconds=60)


def get_printer_fault(printer: CloudPrinter) -> PrinterFault | None:
    if printer.last_seen_at is None or printer.last_seen_at < get_current_time() - OFFLINE_TIMEOUT:
        return "offline"
    return printer.reported_fault


def summarize_printer(printer: CloudPrinter) -> CloudPrinterSummary:
    return CloudPrinterSummary(
        id=printer.id,
        name=printer.name,
        dot_count=printer.dot_count,
        fault=get_printer_fault(printer),
    )


def list_printers(session: Session, shop_id: UUID) -> list[CloudPrinterSummary]:
    query = select(CloudPrinter).filter_by(shop_id=shop_id).order_by(CloudPrinter.created_at)
    return [summarize_printer(printer) for printer in session.scalars(query)]


def add_printer(
    session: Session, settings: Settings, shop_id: UUID, request: CloudPrinterRequest
) -> CloudPrinter:
    """Adding a code that the shop already has updates that printer."""
    if not is_issued_code(settings, request.device_code):
        raise InvalidInputError("invalid_device_code", "This server did not issue deviceCode.")
    fields = {"name": request.name, "dot_count": request.dot_count}
    code_hash = hash_device_code(settings, request.device_code)
    printer = session.scalar(
        insert(CloudPrinter)
        .values(id=uuid4(), shop_id=shop_id, device_code_hash=code_hash, **fields)
        .on_conflict_do_update(
            index_elements=[CloudPrinter.device_code_hash],
            set_=fields,
            where=CloudPrinter.shop_id == shop_id,
        )
        .returning(CloudPrinter)
    )
    if printer is None:
        raise ConflictError("device_code_in_use", "deviceCode belongs to another shop.")
    printer_count = session.scalars(select(func.count()).where(CloudPrinter.shop_id == shop_id))
    if printer_count.one() > MAX_PRINTER_COUNT:
        message = f"The shop has reached its limit of {MAX_PRINTER_COUNT} printers."
        raise ConflictError("printer_limit_reached", message)
    return printer


def lock_printer(session: Session, shop_id: UUID, printer_id: UUID) -> CloudPrinter:
    printer = session.scalar(
        select(CloudPrinter).filter_by(shop_id=shop_id, id=printer_id).with_for_update()
    )
    if printer is None:
        raise NotFoundError(f"Printer {printer_id} does not exist.")
    return printer


def lock_printer_by_code(session: Session, settings: Settings, device_code: str) -> CloudPrinter:
    code_hash = hash_device_code(settings, device_code)
    printer = session.scalar(
        select(CloudPrinter).filter_by(device_code_hash=code_hash).with_for_update()
    )
    if printer is None:
        raise NotFoundError("No printer has this device code.")
    return printer

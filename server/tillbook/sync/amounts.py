from typing import get_args

from tillbook.sync.document_schemas import LedgerDocument, MoneyDocumentType
from tillbook.sync.rejection import ChangeRejectedError

MONEY_DOCUMENT_TYPES = frozenset(get_args(MoneyDocumentType))


def check_amounts(document: LedgerDocument) -> None:
    """Check that the stored amounts add up.

    Only sums are checked. Rounding is the app's rule, and the amounts on a return's lines are
    fractions of the original's, not quantity times price.
    """
    if document.type in MONEY_DOCUMENT_TYPES:
        check_money_document(document)
    else:
        check_line_sums(document)

    added_tax = 0 if document.is_tax_inclusive else document.tax
    if document.total != document.subtotal - document.discount + added_tax:
        raise create_mismatch("total must be subtotal less discount, plus exclusive tax")

    amounts = [payment.amount for payment in document.payments]
    if document.paid != sum(amounts):
        raise create_mismatch("paid must be the sum of the payments")
    is_signed = document.type == "cashCount"
    if not is_signed and (document.paid > document.total or min(amounts, default=0) < 0):
        raise create_mismatch("payments must be positive, and at most total together")


def check_money_document(document: LedgerDocument) -> None:
    if document.lines or len(document.payments) != 1:
        raise create_mismatch(f"a {document.type} must have one payment and no lines")
    if document.tax or not document.subtotal == document.total == document.paid:
        raise create_mismatch(f"subtotal, total and paid of a {document.type} must be equal")


def check_line_sums(document: LedgerDocument) -> None:
    if not document.lines:
        raise create_mismatch(f"a {document.type} must have lines")
    subtotal = discount = tax = 0
    for line in document.lines:
        subtotal += line.line_total
        discount += line.discount_share
        tax += line.tax_amount
    if (document.subtotal, document.discount, document.tax) != (subtotal, discount, tax):
        raise create_mismatch("subtotal, discount and tax must be the sums over the lines")


def create_mismatch(message: str) -> ChangeRejectedError:
    return ChangeRejectedError("amounts_mismatch", message)

"""What a member may push and pull. The app applies the same rules before it writes."""

from collections.abc import Set
from typing import Any

from tillbook.shops.models import Membership, Permission
from tillbook.sync.document_schemas import DocumentEvent, LedgerDocument
from tillbook.sync.record_schemas import (
    CASH_ACCOUNT_ID,
    DEFAULT_STORE_ID,
    RETAIL_LEVEL_ID,
    SHOP_SETTINGS_ID,
    WHOLESALE_LEVEL_ID,
    TableName,
)
from tillbook.sync.rejection import ChangeRejectedError
from tillbook.sync.schemas import RecordChange

FUNDS_DOCUMENT_TYPES = ("expense", "income", "transfer", "cashCount")
# Sales are absent: a sale has already happened, and is never rejected over a permission.
OWN_STORE_DOCUMENT_TYPES = ("purchase", "stocktake", "writeOff", "stockTransfer")
# Editing these fields of a product, pack or party needs the settings permission.
SETTINGS_FIELDS = frozenset(
    {"retailPrice", "wholesalePrice", "purchasePrice", "isPublishedOnline"}
    | {"creditLimit", "openingBalance", "openingDate"}
)
# So does creating a record with other values than these.
INITIAL_VALUES = {"isPublishedOnline": False, "creditLimit": None, "openingBalance": 0}
# What replaces these fields of a fund account for a member without the funds permission.
WITHHELD_ACCOUNT_FIELDS: dict[str, Any] = {"openingBalance": 0}

PERMISSIONS_BY_TABLE: dict[TableName, Permission] = {
    "shopSettings": "settings",
    "stores": "settings",
    "priceLevels": "settings",
    "productPrices": "settings",
    "fundAccounts": "funds",
}
DEFAULT_RECORD_KEYS = frozenset(
    {
        ("shopSettings", SHOP_SETTINGS_ID),
        ("stores", DEFAULT_STORE_ID),
        ("fundAccounts", CASH_ACCOUNT_ID),
        ("priceLevels", RETAIL_LEVEL_ID),
        ("priceLevels", WHOLESALE_LEVEL_ID),
    }
)


def check_record_permission(
    membership: Membership, change: RecordChange, changed_fields: Set[str], *, is_creation: bool
) -> None:
    # Every device creates the default records, whoever signs in on it.
    if change.edited_at == 0 and (change.table, change.record_id) in DEFAULT_RECORD_KEYS:
        return
    if change.table in PERMISSIONS_BY_TABLE:
        require_permission(membership, PERMISSIONS_BY_TABLE[change.table])
    elif is_creation:
        if any(change.fields.get(name, value) != value for name, value in INITIAL_VALUES.items()):
            require_permission(membership, "settings")
    elif changed_fields & SETTINGS_FIELDS:
        require_permission(membership, "settings")


def check_document_permission(membership: Membership, document: LedgerDocument) -> None:
    if document.type in FUNDS_DOCUMENT_TYPES:
        require_permission(membership, "funds")
    # A correction stays in the store of its original.
    is_store_bound = document.type in OWN_STORE_DOCUMENT_TYPES and not document.replaced_document_id
    if (
        is_store_bound
        and membership.role == "staff"
        and document.store_id != str(membership.store_id)
    ):
        raise ChangeRejectedError("permission_denied", "storeId is not the member's store")


def check_event_permission(membership: Membership, event: DocumentEvent) -> None:
    if event.type == "void":
        require_permission(membership, "void")


def require_permission(membership: Membership, permission: Permission) -> None:
    if not membership.has_permission(permission):
        raise ChangeRejectedError("permission_denied", f"the {permission} permission is required")


def get_access_key(membership: Membership) -> str:
    return ",".join([membership.role, *sorted(membership.permissions)])

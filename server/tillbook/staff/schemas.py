from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tillbook.messaging.templates import Language
from tillbook.schemas import Name, Phone, RegionCode, Schema, ServerTimestamp
from tillbook.shops.models import Permission, Role


class StaffAccess(Schema):
    """An owner has every permission and every store. Staff need a `storeId`."""

    role: Role
    store_id: UUID | None
    permissions: Annotated[list[Permission], Field(max_length=4)]

    @model_validator(mode="after")
    def check_store(self) -> Self:
        if self.role == "staff" and self.store_id is None:
            raise ValueError("storeId is required for the staff role")
        return self


class InvitationRequest(StaffAccess):
    phone: Phone
    region: RegionCode | None = None
    display_name: Name
    language: Language | None = None


class StaffInvitation(StaffAccess):
    id: UUID
    phone: str
    display_name: str
    created_at: ServerTimestamp


class StaffMember(StaffAccess):
    user_id: UUID
    display_name: str
    phone: str | None
    email: str | None
    is_primary_owner: bool
    # The latest sync among the member's devices.
    last_synced_at: ServerTimestamp | None


class StaffList(Schema):
    members: list[StaffMember]
    invitations: list[StaffInvitation]

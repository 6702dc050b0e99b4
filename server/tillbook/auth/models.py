from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillbook.database import CreationTime, Model, UuidPrimaryKey


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    created_at: Mapped[CreationTime]


class SignInCode(Model):
    """The latest code for an address, and the failures across all of its recent codes."""

    __tablename__ = "sign_in_codes"

    address: Mapped[str] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(unique=True)
    language: Mapped[str]
    requested_at: Mapped[datetime]
    # None until the worker has generated and sent the code.
    code_hash: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_failed_at: Mapped[datetime | None]


class AuthSession(Model):
    """One user's sign-in on one installation of the app."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Set once, when the user has a shop. A token therefore never moves to another shop.
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    installation_id: Mapped[UUID]
    device_name: Mapped[str]
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tillbook.messaging.templates import Language
from tillbook.schemas import Name, RegionCode, Schema, constrain_text
from tillbook.shops.schemas import Account

SignInAddress = Annotated[str, constrain_text(254, min_length=1)]


class CodeRequest(Schema):
    """`address` is an e-mail address or a phone number; `region` completes a national number."""

    address: SignInAddress
    region: RegionCode | None = None
    language: Language | None = None


class CodeResponse(Schema):
    address: str
    resend_after_seconds: int


class VerificationRequest(Schema):
    """`address` is the normalized one from CodeResponse."""

    address: SignInAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    installation_id: UUID
    device_name: Name


class RefreshRequest(Schema):
    refresh_token: Annotated[str, constrain_text(128, min_length=1)]


class Tokens(Schema):
    access_token: str
    refresh_token: str


class SignInResponse(Schema):
    tokens: Tokens
    account: Account

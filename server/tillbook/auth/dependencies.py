"""A route states who may call it by the type of its `actor` or `identity` parameter."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tillbook.auth.identity import Actor, Identity, load_identity
from tillbook.auth.tokens import read_auth_session_id
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.errors import PermissionDeniedError, PlanRequiredError, UnauthenticatedError
from tillbook.staff.limits import check_limit_for_member

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_identity(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> Identity:
    if credentials is None:
        raise UnauthenticatedError("invalid_token", "The Authorization header is missing.")
    return load_identity(session, read_auth_session_id(settings, credentials.credentials))


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_actor(identity: CurrentIdentity) -> Actor:
    return identity.require_actor()


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_owner(actor: CurrentActor) -> Actor:
    if actor.membership.role != "owner":
        raise PermissionDeniedError("The owner role is required.")
    return actor


async def get_settings_actor(actor: CurrentActor) -> Actor:
    if not actor.membership.has_permission("settings"):
        raise PermissionDeniedError("The settings permission is required.")
    return actor


def require_paid_plan(actor: CurrentActor, session: DatabaseSession) -> None:
    if actor.shop.plan.tier == "free":
        raise PlanRequiredError("A paid plan is required.")
    check_limit_for_member(session, actor.shop, actor.membership)


OwnerActor = Annotated[Actor, Depends(get_owner)]
SettingsActor = Annotated[Actor, Depends(get_settings_actor)]

# For the `dependencies` argument of a route or router.
PAID_PLAN = Depends(require_paid_plan)

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tillbook.dependencies import DatabaseSession
from tillbook.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return Health(status="ok")

from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Engine, ForeignKey, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from tillbook.clock import get_current_time

# libpq options. With keepalives, a connection to a host that vanished fails within a minute.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}

SessionFactory = sessionmaker[Session]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

# Every shop-owned table declares `shop_id` with one of these, so deleting a shop deletes its rows.
ShopId = Annotated[UUID, mapped_column(ForeignKey("shops.id", ondelete="CASCADE"), index=True)]
ShopIdPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True)
]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    """Accept any PostgreSQL URL, such as `postgres://…`, and select the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def to_libpq_url(database_url: str) -> str:
    """Return the form of `database_url` that psycopg accepts without SQLAlchemy."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Bound parameters hold personal data, and exception messages reach the log.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)

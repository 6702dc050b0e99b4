import os

from alembic import context

from tillbook.database import Model, create_database_engine
from tillbook.main import ROUTERS  # noqa: F401 - Importing the routes registers every model.


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery creates when PostgreSQL is its broker."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Model.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()

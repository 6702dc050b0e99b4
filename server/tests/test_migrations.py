from alembic import command

from dev.databases import create_temporary_database
from tillbook.migrating import create_alembic_config


def test_migrations_match_the_models(database_url: str) -> None:
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_applied_again() -> None:
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

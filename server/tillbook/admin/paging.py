"""Keyset paging: a page starts after or ends before a row, so its cost ignores its depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from tillbook.admin.paths import build_url
from tillbook.schemas import constrain_text
from tillbook.sync.fields import Id
from tillbook.text import normalize_text

PAGE_SIZE = 50
MAX_QUERY_LENGTH = 100

# A form submits an untouched field as an empty string.
BLANK_AS_NONE = BeforeValidator(lambda value: value or None)


class PageParameters(BaseModel):
    """The query string of a list. `after` and `before` are ids of rows."""

    query: Annotated[str, constrain_text(MAX_QUERY_LENGTH)] = ""
    after: Id | None = None
    before: Id | None = None

    def get_filters(self) -> dict[str, Any]:
        return self.model_dump(exclude={"after", "before"})

    @property
    def search_terms(self) -> list[str]:
        """A row must contain all of them, in any order."""
        return normalize_text(self.query).split()

    @property
    def is_filtered(self) -> bool:
        return any(self.get_filters().values())


@dataclass(frozen=True)
class Page:
    ids: list[str]
    has_previous: bool
    has_next: bool


@dataclass(frozen=True)
class PageLinks:
    previous_url: str | None
    next_url: str | None


@dataclass(frozen=True)
class Keyset:
    """`scope` selects the ids of a shop's rows. `columns` order them, and end with the id."""

    scope: Select[str]
    columns: Sequence[InstrumentedAttribute[Any]]
    is_descending: bool

    def load_page(
        self, session: Session, query: Select[str], parameters: PageParameters, page_size: int
    ) -> Page:
        """`query` is `scope` with the filters. An unknown cursor gives the first page."""
        cursor_key = self._find_key(session, parameters.before or parameters.after)
        if cursor_key is not None and parameters.before:
            ids = self._list_ids(session, query, cursor_key, not self.is_descending, page_size + 1)
            if len(ids) > page_size:
                return Page(ids[:page_size][::-1], has_previous=True, has_next=True)
            # The start is within reach, and the first page should be a full one.
            cursor_key = None
        ids = self._list_ids(session, query, cursor_key, self.is_descending, page_size + 1)
        return Page(ids[:page_size], cursor_key is not None, has_next=len(ids) > page_size)

    def _find_key(self, session: Session, row_id: str | None) -> tuple[Any, ...] | None:
        if row_id is None:
            return None
        query = self.scope.with_only_columns(*self.columns).where(self.columns[-1] == row_id)
        row = session.execute(query).one_or_none()
        return tuple(row) if row else None

    def _list_ids(
        self,
        session: Session,
        query: Select[str],
        cursor_key: tuple[Any, ...] | None,
        is_descending: bool,
        limit: int,
    ) -> list[str]:
        if cursor_key is not None:
            key = tuple_(*self.columns)
            query = query.where(key < cursor_key if is_descending else key > cursor_key)
        order = [column.desc() if is_descending else column.asc() for column in self.columns]
        return list(session.scalars(query.order_by(*order).limit(limit)))


def build_page_links(path: str, parameters: PageParameters, page: Page) -> PageLinks:
    filters = parameters.get_filters()
    first_id = page.ids[0] if page.ids else None
    return PageLinks(
        previous_url=build_url(path, filters | {"before": first_id}) if page.has_previous else None,
        next_url=build_url(path, filters | {"after": page.ids[-1]}) if page.has_next else None,
    )

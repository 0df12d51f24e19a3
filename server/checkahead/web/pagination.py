"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Label, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from checkahead.database import db
from checkahead.errors import InvalidInputError
from checkahead.web.schemas import ApiModel, Instant, ResponseModel, Text

Item = TypeVar("Item")
RowValues = dict[str, Any]
SortColumn = InstrumentedAttribute[Any] | Label[Any]

CURSOR_FIELD_TYPES: dict[type, Any] = {str: Text, datetime: Instant}


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=4000)] | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseModel, Generic[Item]):
    """Subclass it once per item type, so that the OpenAPI schema has a readable name."""

    items: list[Item]
    next_cursor: str | None


@cache
def build_cursor_adapter(python_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    field_types = tuple(CURSOR_FIELD_TYPES.get(type_, type_) for type_ in python_types)
    cursor_type: Any = GenericAlias(tuple, field_types)
    return TypeAdapter(cursor_type)


class Paginator:
    """Pages a column `statement` that selects its `sort_columns`, which together must be unique.

    Build it at import time, with `bindparam` for the values, to skip statement construction on
    each request.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *sort_columns: SortColumn,
        descending: bool = False,
    ) -> None:
        self.sort_keys = [str(column.key) for column in sort_columns]
        python_types: tuple[type, ...] = tuple(column.type.python_type for column in sort_columns)
        self.cursor_adapter = build_cursor_adapter(python_types)
        ordering = [column.desc() if descending else column.asc() for column in sort_columns]
        self.first_page = statement.order_by(*ordering).limit(bindparam("row_limit"))

        row_key = tuple_(*sort_columns)
        cursor_key = tuple_(
            *(bindparam(f"cursor_{column.key}", type_=column.type) for column in sort_columns)
        )
        is_after_cursor = row_key < cursor_key if descending else row_key > cursor_key
        self.next_page = self.first_page.where(is_after_cursor)

    def fetch_page(self, page: PageQuery, **parameters: Any) -> tuple[list[RowValues], str | None]:
        """Return the page's rows, keyed by column name, and the next cursor."""
        statement = self.first_page
        if page.cursor:
            statement = self.next_page
            parameters |= self.decode_cursor(page.cursor)
        parameters["row_limit"] = page.limit + 1
        result = db.session.connection().execute(statement, parameters)
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        if len(rows) <= page.limit:
            return rows, None
        return rows[: page.limit], self.encode_cursor(rows[page.limit - 1])

    def encode_cursor(self, row: RowValues) -> str:
        values = tuple(row[key] for key in self.sort_keys)
        return urlsafe_b64encode(self.cursor_adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = self.cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidInputError(
                {"cursor": "This page is not valid. Reload the list."}
            ) from None
        return {f"cursor_{key}": value for key, value in zip(self.sort_keys, values, strict=True)}

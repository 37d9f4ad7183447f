"""The declarative base, the session, and the columns and constraints of every synced table."""

import enum
from collections.abc import Callable, Iterable
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, ClassVar, Self
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BigInteger,
    BindParameter,
    ColumnDefault,
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    literal,
    literal_column,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

JsonObject = dict[str, Any]
MinorUnits = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric,
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


@cache
def get_column_names(table_name: str) -> frozenset[str]:
    return frozenset(Base.metadata.tables[table_name].c.keys())


@cache
def _get_column_defaults(table_name: str) -> dict[str, ColumnDefault]:
    columns = Base.metadata.tables[table_name].c
    return {c.name: c.default for c in columns if isinstance(c.default, ColumnDefault)}


class SyncedRow(Base):
    """A row that devices replicate. `seq` is its position in the organisation's change feed."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    org_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    seq: Mapped[int] = mapped_column(BigInteger, sort_order=-1)

    def __init__(self, **values: Any) -> None:
        """Set every column now, defaults included: later entries of a push read it unflushed."""
        column_names = get_column_names(self.__tablename__)
        if unknown_names := values.keys() - column_names:
            raise TypeError(f"Table {self.__tablename__} has no columns {unknown_names}.")
        # A new row needs no change tracking, so the instrumented setters are bypassed.
        vars(self).update(dict.fromkeys(column_names), **values)
        for name, default in _get_column_defaults(self.__tablename__).items():
            if values.get(name) is None:
                vars(self)[name] = default.arg(None) if default.is_callable else default.arg

    @classmethod
    def select_in_organisation(cls, org_id: UUID) -> Select[Self]:
        """Select this table's rows of `org_id`, with the feed index available to the planner."""
        return select(cls).where(cls.org_id == org_id, cls.seq > literal_column("0"))


def build_feed_index(table_name: str) -> Index:
    """Index the change feed.

    The index is partial so that only queries that repeat its predicate can use it. Otherwise the
    planner prefers it to the primary key for an organisation that is absent from the statistics.
    """
    return Index(f"ix_{table_name}_feed", "org_id", "seq", postgresql_where=text("seq > 0"))


def build_reference(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Reference a row of the same organisation. Deferred, so flush order does not matter."""
    return ForeignKeyConstraint(
        [column_name, "org_id"],
        [f"{table_name}.id", f"{table_name}.org_id"],
        deferrable=True,
        initially="DEFERRED",
    )


class _UuidArrayLiteral(UserDefinedType[list[UUID]]):
    """Binds ids as the text of an array, which is ten times faster than the driver's adapter."""

    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Any], str]:
        return lambda ids: "{" + ",".join([row_id.hex for row_id in ids]) + "}"


# For statements that are built once, because building one costs more than running it.
ORG_ID: BindParameter[UUID] = bindparam("org_id", type_=Uuid)
ROW_IDS: BindParameter[list[UUID]] = bindparam("row_ids", type_=_UuidArrayLiteral())


def is_in_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """`column = ANY(ids)`: one parameter and one statement text for any number of ids."""
    return column == any_(literal(list(ids), _UuidArrayLiteral()))

"""Applies a partial update to an entity."""

from collections.abc import Set

from pydantic import BaseModel

from sadyba.core.db.database import Base


def apply_changes(entity: Base, changes: BaseModel, exclude: Set[str] = frozenset()) -> None:
    """Copy each field that the caller sent to the column of the same name.

    A null clears a nullable column and leaves any other column unchanged.
    """
    for name in changes.model_fields_set - exclude:
        value = getattr(changes, name)
        if value is not None or entity.__table__.columns[name].nullable:
            setattr(entity, name, value)

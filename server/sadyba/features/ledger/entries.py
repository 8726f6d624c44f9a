"""What every new charge, payment and adjustment has in common."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sadyba.core.db.bulk import list_existing_ids
from sadyba.core.db.database import Record
from sadyba.features.towns.models import House


@dataclass(frozen=True, kw_only=True)
class NewEntry:
    # Loaded after `lock_ledger`, so that a sale cannot have changed its household since.
    house: House
    # In kopecks.
    amount: int
    id: UUID = field(default_factory=uuid4)
    # Names a closed account of `house`. By default the entry goes to its present household.
    household_id: UUID | None = None

    def get_household_id(self) -> UUID:
        return self.household_id or self.house.household_id

    def build_row(self, created_at: datetime) -> dict[str, Any]:
        return {
            "id": self.id,
            "town_id": self.house.town_id,
            "house_id": self.house.id,
            "household_id": self.get_household_id(),
            "amount": self.amount,
            "created_at": created_at,
        }


EntryT = TypeVar("EntryT", bound=NewEntry)


def exclude_recorded(model: type[Record], entries: Sequence[EntryT]) -> list[EntryT]:
    """Keep one entry for each id that `model` does not have yet."""
    entries_by_id = {entry.id: entry for entry in entries}
    recorded_ids = list_existing_ids(model, entries_by_id)
    return [entry for entry in entries_by_id.values() if entry.id not in recorded_ids]

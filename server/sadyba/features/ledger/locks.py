from uuid import UUID

from sadyba.core.db.database import acquire_lock


def lock_ledger(town_id: UUID) -> None:
    """Serialize the town's writes to money.

    Call it before loading the houses and records that the write depends on, and before locking
    any of them.
    """
    acquire_lock(f"ledger:{town_id}")

"""A per-process cache in which concurrent misses of one key share one load."""

from collections import defaultdict
from collections.abc import Callable
from datetime import datetime, timedelta
from threading import Lock
from typing import Generic, TypeVar

from sadyba.core.time.clock import get_now

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


class ExpiringCache(Generic[KeyT, ValueT]):
    """Entries are replaced but never evicted, so the set of keys must be small."""

    def __init__(self, load_value: Callable[[KeyT], ValueT], max_age: timedelta) -> None:
        self.load_value = load_value
        self.max_age = max_age
        self.entries: dict[KeyT, tuple[ValueT, datetime]] = {}
        self.locks: defaultdict[KeyT, Lock] = defaultdict(Lock)

    def get_value(self, key: KeyT) -> ValueT:
        with self.locks[key]:
            if key in self.entries:
                value, loaded_at = self.entries[key]
                if loaded_at <= get_now() < loaded_at + self.max_age:
                    return value
            value = self.load_value(key)
            self.entries[key] = (value, get_now())
            return value

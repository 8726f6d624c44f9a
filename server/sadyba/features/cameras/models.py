from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from sadyba.core.db.database import TownRecord


class CameraZone(StrEnum):
    ENTRANCE = "entrance"
    PERIMETER = "perimeter"
    PUBLIC = "public"


class Camera(TownRecord):
    __tablename__ = "cameras"
    __table_args__ = (Index(None, "town_id", "zone", "created_at", "id"),)

    zone: Mapped[CameraZone]
    name: Mapped[str]
    # The stream's path on the town's camera gateway.
    stream_name: Mapped[str]

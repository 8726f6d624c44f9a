from uuid import UUID

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.cameras.models import Camera
from sadyba.features.cameras.schemas import CameraCreate, CameraUpdate


def load_camera(actor: Actor, camera_id: UUID, *, lock: bool = False) -> Camera:
    return load_record(Camera, Camera.id == camera_id, Camera.town_id == actor.town_id, lock=lock)


def publish_camera_change(actor: Actor, camera_id: UUID) -> None:
    publish_event("camera:changed", [get_town_room(actor.town_id)], cameraId=camera_id)


def create_camera(actor: Actor, fields: CameraCreate) -> UUID:
    claim = claim_record_id(Camera, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    camera = Camera(
        id=claim.record_id,
        town_id=actor.town_id,
        zone=fields.zone,
        name=fields.name,
        stream_name=fields.stream_name,
    )
    db.session.add(camera)
    publish_camera_change(actor, camera.id)
    return camera.id


def update_camera(actor: Actor, camera_id: UUID, changes: CameraUpdate) -> None:
    apply_changes(load_camera(actor, camera_id, lock=True), changes)
    publish_camera_change(actor, camera_id)


def delete_camera(actor: Actor, camera_id: UUID) -> None:
    db.session.delete(load_camera(actor, camera_id, lock=True))
    publish_camera_change(actor, camera_id)

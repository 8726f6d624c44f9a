from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from sadyba.config import get_settings
from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import ACTOR_TOWN_ID, RECORD_ID, fetch_one, fetch_rows, require_row
from sadyba.features.cameras.models import Camera, CameraZone
from sadyba.features.cameras.schemas import CameraResponse, CameraRow
from sadyba.features.cameras.tokens import StreamGrant, encode_stream_token, get_next_expiry
from sadyba.features.towns.models import Town
from sadyba.integrations.camera_gateway import INDEX_FILE_NAME

IS_IN_TOWN = Camera.town_id == ACTOR_TOWN_ID

CAMERA_ROWS = select(Camera.id, Camera.zone, Camera.name, Camera.stream_name).where(IS_IN_TOWN)
CAMERA_DETAIL = CAMERA_ROWS.where(Camera.id == RECORD_ID)
CAMERAS = Paginator(
    Page[CameraRow], CAMERA_ROWS, [Camera.zone, Camera.created_at, Camera.id], descending=False
)

SOURCE_ROWS = (
    select(Camera.zone, (Town.camera_gateway_url + "/" + Camera.stream_name).label("stream_url"))
    .join_from(Camera, Town)
    .where(IS_IN_TOWN)
)
SOURCE_DETAIL = SOURCE_ROWS.where(Camera.id == RECORD_ID)


class CameraSource(NamedTuple):
    zone: CameraZone
    # None while the town has no camera gateway.
    stream_url: str | None


def build_camera_response(actor: Actor, camera: CameraRow) -> CameraResponse:
    public_url = get_settings().public_url
    grant = StreamGrant(actor.session_id, camera.id, get_next_expiry())
    return CameraResponse(
        id=camera.id,
        zone=camera.zone,
        name=camera.name,
        stream_name=camera.stream_name if actor.is_manager else None,
        stream_ref=f"{public_url}/streams/{encode_stream_token(grant)}/{INDEX_FILE_NAME}",
        stream_ref_expires_at=grant.expires_at,
        snapshot_url=f"{public_url}/cameras/{camera.id}/snapshot",
    )


def list_cameras(actor: Actor, query: PageQuery) -> Page[CameraResponse]:
    page = CAMERAS.fetch_page(actor, query)
    items = [build_camera_response(actor, camera) for camera in page.items]
    return Page[CameraResponse](items=items, next_cursor=page.next_cursor)


def get_camera(actor: Actor, camera_id: UUID) -> CameraResponse:
    camera = fetch_one(CameraRow, CAMERA_DETAIL, actor, record_id=camera_id)
    return build_camera_response(actor, camera)


def list_sources(actor: Actor) -> list[CameraSource]:
    return [CameraSource(**row) for row in fetch_rows(SOURCE_ROWS, actor)]


def get_source(actor: Actor, camera_id: UUID) -> CameraSource:
    return CameraSource(**require_row(SOURCE_DETAIL, actor, record_id=camera_id))

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from sadyba.config import get_settings
from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
    fetch_rows,
    require_row,
)
from sadyba.features.cameras.models import Camera, CameraZone
from sadyba.features.cameras.schemas import CameraResponse, CameraRow
from sadyba.features.cameras.tokens import StreamGrant, encode_stream_token, get_next_expiry
from sadyba.features.towns.models import Town
from sadyba.integrations.camera_gateway import INDEX_FILE_NAME, Stream


class CameraSource(NamedTuple):
    zone: CameraZone
    # None while the town has no camera gateway.
    stream_url: str | None
    secret: str | None

    @property
    def stream(self) -> Stream | None:
        return Stream(self.stream_url, self.secret) if self.stream_url else None


def build_camera_response(actor: Actor, camera: CameraRow) -> CameraResponse:
    public_url = get_settings().public_url
    grant = StreamGrant(actor.session_id, actor.id, camera.id, get_next_expiry())
    return CameraResponse(
        id=camera.id,
        zone=camera.zone,
        name=camera.name,
        stream_name=camera.stream_name if actor.is_manager else None,
        stream_ref=f"{public_url}/streams/{encode_stream_token(grant)}/{INDEX_FILE_NAME}",
        stream_ref_expires_at=grant.expires_at,
        snapshot_url=f"{public_url}/cameras/{camera.id}/snapshot",
    )


def select_cameras(actor: Actor) -> AnySelect:
    statement = select(Camera.id, Camera.zone, Camera.name, Camera.stream_name)
    return statement.where(Camera.town_id == actor.town_id)


def list_cameras(actor: Actor, query: PageQuery) -> Page[CameraResponse]:
    sort_keys: SortKeys = [Camera.zone, Camera.created_at, Camera.id]
    page = fetch_page(Page[CameraRow], select_cameras(actor), sort_keys, query, descending=False)
    items = [build_camera_response(actor, camera) for camera in page.items]
    return Page[CameraResponse](items=items, next_cursor=page.next_cursor)


def get_camera(actor: Actor, camera_id: UUID) -> CameraResponse:
    camera = fetch_one(CameraRow, select_cameras(actor).where(Camera.id == camera_id))
    return build_camera_response(actor, camera)


def select_sources(actor: Actor) -> AnySelect:
    stream_url = Town.camera_gateway_url + "/" + Camera.stream_name
    return (
        select(
            Camera.zone, stream_url.label("stream_url"), Town.camera_gateway_secret.label("secret")
        )
        .join_from(Camera, Town)
        .where(Camera.town_id == actor.town_id)
    )


def list_sources(actor: Actor) -> list[CameraSource]:
    return [CameraSource(**row) for row in fetch_rows(select_sources(actor))]


def get_source(actor: Actor, camera_id: UUID) -> CameraSource:
    return CameraSource(**require_row(select_sources(actor).where(Camera.id == camera_id)))

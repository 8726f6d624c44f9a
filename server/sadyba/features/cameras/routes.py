from uuid import UUID

from flask import Response

from sadyba.core.access import COMMUNITY, GUARDS, MANAGERS, Actor, Anonymous
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.cameras import operations, queries, streams
from sadyba.features.cameras.schemas import (
    CameraAvailabilityResponse,
    CameraCreate,
    CameraResponse,
    CameraUpdate,
)
from sadyba.integrations.camera_gateway import get_mime_type

MEDIA_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

READERS = COMMUNITY | GUARDS

routes = Router("cameras")


@routes.get("/cameras", access=READERS)
def list_cameras(actor: Actor, query: PageQuery) -> Page[CameraResponse]:
    """Entrance, perimeter, then public cameras, each in the order of creation."""
    return queries.list_cameras(actor, query)


@routes.post("/cameras", access=MANAGERS, status=201)
def create_camera(actor: Actor, json: CameraCreate) -> CameraResponse:
    return queries.get_camera(actor, operations.create_camera(actor, json))


@routes.get("/cameras/availability", access=READERS)
def get_camera_availability(actor: Actor) -> CameraAvailabilityResponse:
    """Asks the gateway which streams are live, which can take 10 s while it is down."""
    return streams.check_availability(actor)


@routes.get("/cameras/<uuid:camera_id>", access=READERS)
def get_camera(actor: Actor, camera_id: UUID) -> CameraResponse:
    return queries.get_camera(actor, camera_id)


@routes.patch("/cameras/<uuid:camera_id>", access=MANAGERS, scope=operations.load_camera)
def update_camera(actor: Actor, camera_id: UUID, json: CameraUpdate) -> CameraResponse:
    operations.update_camera(actor, camera_id, json)
    return queries.get_camera(actor, camera_id)


@routes.delete("/cameras/<uuid:camera_id>", access=MANAGERS, scope=operations.load_camera)
def delete_camera(actor: Actor, camera_id: UUID) -> None:
    operations.delete_camera(actor, camera_id)


@routes.get("/cameras/<uuid:camera_id>/snapshot", access=READERS)
def get_camera_snapshot(actor: Actor, camera_id: UUID) -> Response:
    """A JPEG that is cached for 10 s, or 502 while the camera is unavailable."""
    snapshot = streams.fetch_snapshot(actor, camera_id)
    return Response(snapshot, mimetype="image/jpeg", headers=MEDIA_HEADERS)


@routes.get("/streams/<token>/<file_name>", access=Anonymous.SIGNED)
def get_stream_file(token: str, file_name: str) -> Response:
    content = streams.fetch_stream_file(token, file_name)
    return Response(content, mimetype=get_mime_type(file_name), headers=MEDIA_HEADERS)

from tests.features.cameras.factories import CameraFactory, serve_stream_file
from tests.support.access import MEMBERS_AND_GUARD, AccessCase
from tests.support.shared_stubs import start_shared_stub


def create_camera(community):
    community.town.camera_gateway_url = start_shared_stub(serve_stream_file)
    return CameraFactory(town=community.town)


def build_fields(_camera):
    return {"json": {"zone": "public", "name": "Lake", "streamName": "lake"}}


CASES = [
    AccessCase("listCameras", MEMBERS_AND_GUARD, create_camera),
    AccessCase("createCamera", ("manager",), build_request=build_fields),
    AccessCase("getCameraAvailability", MEMBERS_AND_GUARD),
    AccessCase("getCamera", MEMBERS_AND_GUARD, create_camera),
    AccessCase("updateCamera", ("manager",), create_camera, build_request=build_fields),
    AccessCase("deleteCamera", ("manager",), create_camera),
    AccessCase("getCameraSnapshot", MEMBERS_AND_GUARD, create_camera),
]

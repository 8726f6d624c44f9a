import pytest
from werkzeug import Response
from werkzeug.utils import redirect

from sadyba.core.db.database import db
from tests.features.cameras.factories import CameraFactory, build_stream_files, serve_stream_file

CDN_SECRET = "cdn-secret"


@pytest.fixture
def gateway(town, http_stub):
    """A camera gateway that serves its `files` under every stream name, as MediaMTX 1.18 does."""

    def serve_request(request):
        if request.headers.get("Authorization") == f"Bearer {CDN_SECRET}":
            return serve_stream_file(request, http_stub.files)
        if request.path.endswith("/index.m3u8") and "cookieCheck" not in request.args:
            return redirect(f"{request.path}?cookieCheck=1")
        return Response(status=401)

    town.camera_gateway_secret = CDN_SECRET
    town.camera_gateway_url = http_stub.url
    db.session.commit()
    http_stub.files = build_stream_files()
    http_stub.handler = serve_request
    return http_stub


@pytest.fixture
def camera(town):
    return CameraFactory(town=town)

from functools import partial

import pytest

from sadyba.core.db.database import db
from tests.features.cameras.factories import CameraFactory, build_stream_files, serve_stream_file


@pytest.fixture
def gateway(town, http_stub):
    """A camera gateway that serves its `files` under every stream name."""
    town.camera_gateway_url = http_stub.url
    db.session.commit()
    http_stub.files = build_stream_files()
    http_stub.handler = partial(serve_stream_file, files=http_stub.files)
    return http_stub


@pytest.fixture
def camera(town):
    return CameraFactory(town=town)

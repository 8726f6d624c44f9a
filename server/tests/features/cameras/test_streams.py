from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from werkzeug.utils import redirect

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.cameras.factories import CameraFactory, serve_stream_file


def get_stream_path(client, camera):
    stream_ref = client.get(f"/cameras/{camera.id}").json["streamRef"]
    return urlsplit(stream_ref).path.removesuffix("/index.m3u8")


@pytest.fixture
def stream_path(gateway, camera, owner):
    return get_stream_path(owner, camera)


@pytest.mark.parametrize(
    ("file_name", "mime_type"),
    [("index.m3u8", "application/vnd.apple.mpegurl"), ("latest.mp4", "video/mp4")],
)
def test_token_covers_playlists_and_segments(
    stream_path, gateway, camera, anonymous, file_name, mime_type
):
    response = anonymous.get(f"{stream_path}/{file_name}")

    assert (response.data, response.mimetype) == (gateway.files[file_name], mime_type)
    assert gateway.requests[0].path == f"/{camera.stream_name}/{file_name}"


@pytest.mark.parametrize(("minutes", "status_code"), [(59, 200), (120, 401)])
def test_token_expires_after_one_to_two_hours(
    stream_path, anonymous, time_machine, minutes, status_code
):
    time_machine.move_to(get_now() + timedelta(minutes=minutes))

    assert anonymous.get(f"{stream_path}/index.m3u8").status_code == status_code


def test_refetch_within_the_hour_keeps_the_url(camera, owner, time_machine):
    time_machine.move_to(get_now().replace(minute=1) + timedelta(hours=1))
    first_path = get_stream_path(owner, camera)

    time_machine.shift(timedelta(minutes=50))

    assert get_stream_path(owner, camera) == first_path


def test_token_is_refused_after_sign_out(stream_path, owner, anonymous):
    owner.post("/auth/sign-out")

    assert anonymous.get(f"{stream_path}/latest.mp4").status_code == 401


def test_token_cannot_be_changed_to_another_camera(stream_path, town, camera, anonymous):
    altered_path = stream_path.replace(camera.id.hex, CameraFactory(town=town).id.hex)

    assert anonymous.get(f"{altered_path}/index.m3u8").status_code == 401


def test_deleted_camera_stops_streaming(stream_path, camera, manager, anonymous):
    manager.delete(f"/cameras/{camera.id}")

    assert anonymous.get(f"{stream_path}/index.m3u8").status_code == 404


@pytest.mark.parametrize("file_name", ["..", "..%2Fother%2Findex.m3u8", "a%3Fb.mp4", "page.html"])
def test_only_hls_files_of_the_stream_are_requested(stream_path, gateway, anonymous, file_name):
    assert anonymous.get(f"{stream_path}/{file_name}").status_code == 404
    assert gateway.requests == []


@pytest.mark.parametrize("line", ["{url}/a.mp4", '#EXT-X-MAP:URI="{url}/init.mp4"'])
def test_playlist_that_names_the_gateway_is_not_relayed(stream_path, gateway, anonymous, line):
    gateway.files["index.m3u8"] = f"#EXTM3U\n{line.format(url=gateway.url)}\n".encode()

    assert anonymous.get(f"{stream_path}/index.m3u8").status_code == 502


def test_redirect_is_not_relayed(stream_path, gateway, anonymous):
    gateway.handler = lambda _request: redirect(f"{gateway.url}/elsewhere")

    response = anonymous.get(f"{stream_path}/index.m3u8")

    assert (response.status_code, response.location) == (502, None)


def test_town_without_a_gateway_returns_502(camera, owner, anonymous):
    response = anonymous.get(f"{get_stream_path(owner, camera)}/index.m3u8")

    assert response.json["code"] == "camera_unavailable"


def test_no_database_connection_is_held_during_the_wait(stream_path, gateway, anonymous):
    pool, connection_counts = db.engine.pool, []

    def count_connections(request):
        connection_counts.append(pool.checkedout())
        return serve_stream_file(request)

    gateway.handler = count_connections
    anonymous.get(f"{stream_path}/index.m3u8")

    assert connection_counts == [0]

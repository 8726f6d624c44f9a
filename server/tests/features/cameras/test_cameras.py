from datetime import timedelta

import pytest
from werkzeug import Response

from sadyba.core.time.clock import get_now
from sadyba.features.cameras.models import CameraZone
from tests.features.cameras.factories import CameraFactory, serve_stream_file

FIELDS = {"zone": "public", "name": "Озеро", "streamName": "lake/north"}


def test_cameras_are_paged_by_zone(town, owner):
    for zone in (CameraZone.PUBLIC, CameraZone.ENTRANCE, CameraZone.PERIMETER):
        CameraFactory(town=town, zone=zone)

    first_page = owner.get("/cameras?limit=1").json
    items = first_page["items"] + owner.list_items("/cameras", cursor=first_page["nextCursor"])

    assert [item["zone"] for item in items] == ["entrance", "perimeter", "public"]


def test_retried_create_adds_one_camera(manager):
    for _index in range(2):
        manager.post("/cameras", {**FIELDS, "clientId": "form-1"})

    assert len(manager.list_items("/cameras")) == 1


@pytest.mark.parametrize("stream_name", ["", "../gate", "a/../b", "/gate", "a?b", "http://a/b"])
def test_stream_name_that_is_not_a_plain_path_returns_422(manager, stream_name):
    response = manager.post("/cameras", {**FIELDS, "streamName": stream_name})

    assert list(response.json["fields"]) == ["streamName"]


@pytest.mark.parametrize("field", ["name", "streamName"])
@pytest.mark.parametrize(("length", "status_code"), [(200, 201), (201, 422)])
def test_text_length_is_limited(manager, field, length, status_code):
    assert manager.post("/cameras", {**FIELDS, field: "a" * length}).status_code == status_code


def test_update_changes_only_the_given_fields(camera, manager):
    updated_camera = manager.patch(f"/cameras/{camera.id}", {"name": "Gate 2"}).json

    assert (updated_camera["name"], updated_camera["streamName"]) == ("Gate 2", camera.stream_name)


def test_resident_gets_no_part_of_the_upstream_address(gateway, camera, owner):
    body = owner.get("/cameras").text

    assert gateway.url not in body
    assert camera.stream_name not in body


def test_availability_counts_the_streams_that_answer(gateway, town, camera, owner):
    CameraFactory(town=town, zone=CameraZone.PUBLIC, stream_name="broken")
    gateway.handler = lambda request: (
        Response(status=404) if "broken" in request.path else serve_stream_file(request)
    )

    assert owner.get("/cameras/availability").json == {
        "cameraCount": 2,
        "onlineCount": 1,
        "zones": ["entrance", "public"],
    }


@pytest.mark.parametrize(("seconds", "online_count"), [(29, 1), (30, 0)])
def test_stream_is_offline_after_30_seconds_without_a_new_segment(
    gateway, camera, owner, time_machine, seconds, online_count
):
    time_machine.move_to(get_now(), tick=False)
    owner.get("/cameras/availability")
    time_machine.shift(timedelta(seconds=seconds))

    assert owner.get("/cameras/availability").json["onlineCount"] == online_count


def test_stream_with_a_new_segment_stays_online(gateway, camera, owner, time_machine):
    owner.get("/cameras/availability")
    gateway.files["video.m3u8"] += b"#EXTINF:1,\nnext.mp4\n"
    time_machine.move_to(get_now() + timedelta(seconds=30))

    assert owner.get("/cameras/availability").json["onlineCount"] == 1

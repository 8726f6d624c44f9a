from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.cameras.factories import encode_video
from tests.support.client import run_concurrently


@pytest.fixture
def snapshot_path(gateway, camera):
    return f"/cameras/{camera.id}/snapshot"


def count_captures(gateway):
    return sum(request.path.endswith("/index.m3u8") for request in gateway.requests)


def test_snapshot_is_a_reduced_jpeg_of_the_latest_segment(snapshot_path, owner):
    image = Image.open(BytesIO(owner.get(snapshot_path).data))

    assert (image.format, image.size) == ("JPEG", (960, 540))


def test_mpeg_ts_stream_has_a_snapshot(snapshot_path, gateway, owner):
    gateway.files["index.m3u8"] = b"#EXTM3U\n#EXTINF:1,\nlatest.ts\n"
    gateway.files["latest.ts"] = encode_video("mpegts")

    assert owner.get(snapshot_path).mimetype == "image/jpeg"


@pytest.mark.parametrize(("seconds", "capture_count"), [(9, 1), (10, 2)])
def test_snapshot_is_cached_for_10_seconds(
    snapshot_path, gateway, owner, time_machine, seconds, capture_count
):
    time_machine.move_to(get_now(), tick=False)
    owner.get(snapshot_path)
    time_machine.shift(timedelta(seconds=seconds))

    owner.get(snapshot_path)

    assert count_captures(gateway) == capture_count


def test_concurrent_viewers_share_one_capture(snapshot_path, gateway, owner, time_machine):
    time_machine.move_to(get_now(), tick=False)

    run_concurrently([lambda: owner.get(snapshot_path)] * 8)

    assert count_captures(gateway) == 1


def test_expired_snapshot_is_not_shown_for_a_failed_camera(
    snapshot_path, gateway, owner, time_machine
):
    owner.get(snapshot_path)
    del gateway.files["index.m3u8"]
    time_machine.move_to(get_now() + timedelta(seconds=10))

    assert owner.get(snapshot_path).status_code == 502


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("index.m3u8", b"<html>"),
        ("video.m3u8", b"#EXTM3U\n"),
        ("init.mp4", b"not a video"),
        ("latest.mp4", b""),
    ],
)
def test_unusable_stream_returns_502(snapshot_path, gateway, owner, file_name, content):
    gateway.files[file_name] = content

    assert owner.get(snapshot_path).json["code"] == "camera_unavailable"


def test_frozen_stream_has_no_snapshot(snapshot_path, owner, time_machine):
    owner.get(snapshot_path)
    time_machine.move_to(get_now() + timedelta(seconds=30))

    assert owner.get(snapshot_path).status_code == 502


def test_stream_with_a_new_segment_is_not_frozen(snapshot_path, gateway, owner, time_machine):
    owner.get(snapshot_path)
    gateway.files["index.m3u8"] = b"#EXTM3U\n#EXTINF:1,\nlatest.ts\n"
    gateway.files["latest.ts"] = encode_video("mpegts")
    time_machine.move_to(get_now() + timedelta(seconds=30))

    assert owner.get(snapshot_path).status_code == 200


def test_missing_gateway_secret_is_named_in_the_log(gateway, town, camera, owner, caplog):
    town.camera_gateway_secret = None
    db.session.commit()

    assert owner.get(f"/cameras/{camera.id}/snapshot").status_code == 502
    assert "--camera-gateway-secret" in caplog.text

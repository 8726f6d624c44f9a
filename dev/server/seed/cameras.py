from dev.server.sample_town import SampleTown, add_record
from sadyba.features.cameras.models import Camera, CameraZone

# Zone, stream name, Ukrainian name, English name.
CAMERAS = [
    (CameraZone.ENTRANCE, "main-gate", "Головні ворота", "Main gate"),
    (CameraZone.ENTRANCE, "service-gate", "Господарський в’їзд", "Service gate"),
    (CameraZone.PERIMETER, "north-fence", "Північна огорожа", "North fence"),
    (CameraZone.PERIMETER, "forest-fence", "Огорожа біля лісу", "Forest fence"),
    (CameraZone.PUBLIC, "lake", "Озеро", "Lake"),
    (CameraZone.PUBLIC, "meadow", "Центральна галявина", "Central meadow"),
]


def seed_feature(sample: SampleTown) -> None:
    for zone, stream_name, *names in CAMERAS:
        name = sample.choose_text(*names)
        add_record(Camera(town_id=sample.town.id, zone=zone, name=name, stream_name=stream_name))

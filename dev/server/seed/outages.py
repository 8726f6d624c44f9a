from dev.server.sample_town import SampleTown, add_record, get_local_instant
from sadyba.features.outages.models import Outage, OutageKind


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    add_record(
        Outage(
            town_id=sample.town.id,
            kind=OutageKind.WATER,
            description=choose_text(
                "Міняємо насос на свердловині. Наберіть води заздалегідь.",
                "We are replacing the well pump. Store some water beforehand.",
            ),
            starts_at=get_local_instant(1, 10),
            expected_end_at=get_local_instant(1, 14),
        )
    )
    add_record(
        Outage(
            town_id=sample.town.id,
            kind=OutageKind.POWER,
            description=choose_text("Ремонт на підстанції.", "Repairs at the substation."),
            starts_at=get_local_instant(-5, 9),
            expected_end_at=get_local_instant(-5, 13),
            ended_at=get_local_instant(-5, 12, 20),
        )
    )

from dev.server.sample_town import SampleTown, add_record
from sadyba.features.cars.models import Car


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    for login, plate, description in (
        ("owner", "КА 7015 ОМ", choose_text("Сіра Skoda Octavia", "Grey Skoda Octavia")),
        ("resident", "AI 3308 HX", choose_text("Білий Nissan Leaf", "White Nissan Leaf")),
        ("neighbour", "AA 5590 PE", choose_text("Чорна Toyota RAV4", "Black Toyota RAV4")),
        ("oksana", "KI 2264 CT", None),
    ):
        add_record(
            Car(
                **sample.get_household_columns(login),
                member_id=sample.users[login].id,
                plate=plate,
                description=description,
            )
        )

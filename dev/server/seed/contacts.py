from dev.server.sample_town import SampleTown, add_record
from sadyba.features.contacts.models import Contact

# The phone, then the name and the note in Ukrainian and in English.
CONTACTS = [
    (
        "+380 67 000 00 31",
        ("Сантехнік Василь", "Vasyl, plumber"),
        ("Щодня, 8:00–20:00", "Daily, 8:00–20:00"),
    ),
    ("+380 67 000 00 32", ("Електрик Тарас", "Taras, electrician"), ("У будні", "Weekdays")),
    ("104", ("Аварійна служба газу", "Gas emergency service"), ("Цілодобово", "Day and night")),
    ("+380 44 000 00 33", ("Амбулаторія", "Village clinic"), ("", "")),
    ("+380 67 000 00 34", ("Ветеринар", "Vet"), ("Виїжджає додому", "Makes house calls")),
]


def seed_feature(sample: SampleTown) -> None:
    for position, (phone, names, notes) in enumerate(CONTACTS):
        add_record(
            Contact(
                town_id=sample.town.id,
                position=position,
                name=sample.choose_text(*names),
                phone=phone,
                note=sample.choose_text(*notes),
            )
        )

from datetime import datetime, timedelta

from dev.server.sample_town import SampleTown, add_record, get_local_instant, get_past_instant
from sadyba.features.passes.models import Pass, PassEntry, PassRefusalReason, PassStatus, PassType
from sadyba.features.passes.operations import generate_token


def add_pass(
    sample: SampleTown,
    login: str,
    guest_name: str,
    code: str,
    hours_ago: float,
    *,
    pass_type: PassType = PassType.ONE_TIME,
    plate: str | None = None,
) -> Pass:
    created_at = get_past_instant(hours=hours_ago)
    return add_record(
        Pass(
            **sample.get_household_columns(login),
            created_by=sample.users[login].id,
            type=pass_type,
            guest_name=guest_name,
            plate=plate,
            code=code,
            token=generate_token(),
            valid_from=created_at,
            valid_to=created_at + timedelta(days=1) if pass_type is PassType.ONE_TIME else None,
            created_at=created_at,
        )
    )


def add_entry(sample: SampleTown, guest_pass: Pass, entered_at: datetime) -> PassEntry:
    if guest_pass.type is PassType.ONE_TIME and guest_pass.used_at is None:
        guest_pass.status, guest_pass.used_at = PassStatus.USED, entered_at
    is_inside = entered_at > get_past_instant(hours=3)
    return add_record(
        PassEntry(
            town_id=guest_pass.town_id,
            house_id=guest_pass.house_id,
            household_id=guest_pass.household_id,
            pass_id=guest_pass.id,
            pass_type=guest_pass.type,
            guard_id=sample.users["guard"].id,
            guest_name=guest_pass.guest_name,
            plate=guest_pass.plate,
            entered_at=entered_at,
            is_inside=is_inside,
            exited_at=None if is_inside else entered_at + timedelta(minutes=50),
            created_at=entered_at,
        )
    )


def seed_owner_passes(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    add_pass(
        sample,
        "owner",
        choose_text("Тарас Мельник", "Taras Melnyk"),
        "482915",
        1,
        plate="KA 4821 BI",
    )

    nanny_name = choose_text("Надія Романюк, няня", "Nadiia Romaniuk, nanny")
    nanny = add_pass(sample, "owner", nanny_name, "730264", 700, pass_type=PassType.PERMANENT)
    nanny.schedule = {"weekdays": [1, 2, 3, 4, 5], "startTime": "08:00", "endTime": "19:00"}
    for hours_ago in (2, 26, 50):
        add_entry(sample, nanny, get_past_instant(hours=hours_ago))

    future_pass = add_pass(
        sample,
        "resident",
        choose_text("Іван Дорош", "Ivan Dorosh"),
        "159037",
        5,
        plate="ВС 1234 НІ",
    )
    future_pass.valid_from, future_pass.valid_to = get_local_instant(2, 10), get_local_instant(3, 0)

    delivery_name = choose_text("Доставка меблів", "Furniture delivery")
    delivery = add_pass(sample, "owner", delivery_name, "604118", 76, plate="AI 7702 EK")
    add_entry(sample, delivery, get_past_instant(hours=73))
    add_pass(sample, "owner", choose_text("Леся Гончар", "Lesia Honchar"), "918452", 150)

    taxi = add_pass(sample, "resident", choose_text("Таксі", "Taxi"), "275806", 100)
    taxi.status, taxi.revoked_at = PassStatus.REVOKED, get_past_instant(hours=99)


def seed_neighbour_passes(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    courier = add_pass(
        sample, "oksana", choose_text("Кур’єр", "Courier"), "341790", 3, plate="AA 0935 TX"
    )
    add_entry(sample, courier, get_past_instant(minutes=9))

    relative_name = choose_text("Галина Бондар", "Halyna Bondar")
    relative = add_pass(
        sample, "sofiia", relative_name, "867023", 900, pass_type=PassType.PERMANENT
    )
    add_entry(sample, relative, get_past_instant(minutes=44))

    add_pass(
        sample,
        "neighbour",
        choose_text("Остап Білик", "Ostap Bilyk"),
        "526341",
        2,
        plate="BX 6150 CE",
    )

    builder = add_pass(sample, "dmytro", choose_text("Покрівельники", "Roofers"), "093578", 32)
    add_entry(sample, builder, get_past_instant(hours=30))
    offline_entry = add_entry(sample, builder, get_past_instant(hours=28))
    offline_entry.is_offline, offline_entry.flag_reason = True, PassRefusalReason.USED


def seed_feature(sample: SampleTown) -> None:
    sample.town.address = sample.choose_text(
        "Київська обл., с. Лісники, вул. Соснова, 1", "1 Sosnova St, Lisnyky, Kyiv region"
    )
    sample.town.directions = sample.choose_text(
        "З траси поверніть праворуч після заправки. Ворота за 400 м.",
        "Turn right off the highway after the petrol station. The gate is 400 m on.",
    )
    seed_owner_passes(sample)
    seed_neighbour_passes(sample)

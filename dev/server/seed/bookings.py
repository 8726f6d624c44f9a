from datetime import timedelta

from dev.server.sample_town import SampleTown, add_record, get_local_instant, get_past_instant
from sadyba.features.bookings.models import Booking, BookingKind, Facility


def add_facility(
    sample: SampleTown, name: str, slot_minutes: int, open_from: str, open_to: str
) -> Facility:
    return add_record(
        Facility(
            town_id=sample.town.id,
            name=name,
            slot_minutes=slot_minutes,
            open_from=open_from,
            open_to=open_to,
        )
    )


def add_booking(
    sample: SampleTown, facility: Facility, login: str, day_offset: int, hour: int
) -> Booking:
    start = get_local_instant(day_offset, hour)
    return add_record(
        Booking(
            town_id=facility.town_id,
            facility_id=facility.id,
            user_id=sample.users[login].id,
            start=start,
            end=start + timedelta(minutes=facility.slot_minutes),
            created_at=min(start - timedelta(days=1), get_past_instant(hours=5)),
        )
    )


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    court = add_facility(sample, choose_text("Тенісний корт", "Tennis court"), 60, "08:00", "20:00")
    field = add_facility(
        sample, choose_text("Футбольне поле", "Football field"), 90, "09:00", "21:00"
    )
    gazebo = add_facility(sample, choose_text("Альтанка", "Gazebo"), 180, "09:00", "00:00")

    add_booking(sample, court, "owner", -4, 10)
    add_booking(sample, court, "oksana", 0, 11)
    add_booking(sample, court, "bohdan", 0, 19)
    add_booking(sample, court, "dmytro", 1, 9)
    add_booking(sample, court, "sofiia", 1, 17)
    add_booking(sample, court, "viktor", 1, 18)
    add_booking(sample, field, "dmytro", 1, 18)
    add_booking(sample, gazebo, "owner", 3, 15)

    block = add_booking(sample, field, "manager", 2, 9)
    block.kind = BookingKind.MAINTENANCE
    block.end = get_local_instant(2, 12)
    block.block_reason = choose_text("Оновлюємо розмітку", "Repainting the lines")

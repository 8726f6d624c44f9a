from datetime import datetime, timedelta

from dev.server.sample_town import SampleTown, add_record, get_local_instant
from sadyba.core.db.database import db
from sadyba.features.events.models import Attendance, Event, EventCategory
from sadyba.features.events.operations import schedule_reminder


def add_event(sample: SampleTown, starts_at: datetime, logins: list[str], event: Event) -> None:
    event.town_id = sample.town.id
    event.starts_at, event.ends_at = starts_at, starts_at + timedelta(hours=2)
    event.going_count = len(logins)
    schedule_reminder(event)
    add_record(event)
    db.session.add_all(
        Attendance(event_id=event.id, user_id=sample.users[login].id) for login in logins
    )


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    add_event(
        sample,
        get_local_instant(2, 12),
        ["owner", "neighbour", "dmytro", "sofiia", "bohdan", "oksana", "manager"],
        Event(
            title=choose_text("Ярмарок біля озера", "Fair by the lake"),
            description=choose_text(
                "Домашня випічка, мед і саджанці від сусідів. Столи даємо безкоштовно.",
                "Home baking, honey and seedlings from your neighbours. Tables are free.",
            ),
            category=EventCategory.HOLIDAY,
            place=choose_text("Галявина біля причалу", "The lawn by the pier"),
        ),
    )
    add_event(
        sample,
        get_local_instant(4, 17),
        ["resident", "dmytro", "bohdan", "viktor"],
        Event(
            title=choose_text("Футбол: батьки проти дітей", "Football: parents against children"),
            description=choose_text("Команди зберемо на місці.", "We pick teams on the day."),
            category=EventCategory.SPORT,
            place=choose_text("Футбольне поле", "Football field"),
        ),
    )
    add_event(
        sample,
        get_local_instant(6, 11),
        ["sofiia", "oksana"],
        Event(
            title=choose_text("Майструємо годівнички", "Bird feeder workshop"),
            description=choose_text(
                "Для дітей від 5 років. Матеріали наші.", "For ages 5 and up. Materials provided."
            ),
            category=EventCategory.KIDS,
            place=choose_text("Клуб", "Clubhouse"),
        ),
    )
    add_event(
        sample,
        get_local_instant(-9, 18),
        ["owner", "neighbour", "viktor", "manager"],
        Event(
            title=choose_text("Збори мешканців", "Residents’ meeting"),
            description=choose_text("Бюджет і плани на рік.", "The budget and plans for the year."),
            category=EventCategory.MEETUP,
            place=choose_text("Клуб", "Clubhouse"),
        ),
    )

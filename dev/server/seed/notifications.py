from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.features.notifications.models import InboxEntry, Notification
from sadyba.features.notifications.models import NotificationCategory as Category

# Hours ago, category, path, then the Ukrainian and the English title and body.
OWNER_NOTIFICATIONS = [
    (
        0.5,
        Category.REQUESTS,
        "/requests",
        ("Нове повідомлення у зверненні", "Електрик приїде сьогодні о 15:00."),
        ("New message in your request", "The electrician comes today at 15:00."),
    ),
    (
        3,
        Category.GUESTS,
        "/passes",
        ("Ваш гість прибув", "Галина Бондар"),
        ("Your guest has arrived", "Halyna Bondar"),
    ),
    (
        27,
        Category.POLLS,
        "/polls",
        ("Нове голосування", "Що збудувати біля озера цього літа?"),
        ("New poll", "What should we build by the lake this summer?"),
    ),
    (
        75,
        Category.BILLS,
        "/bills",
        ("Нові рахунки", "Світло, вода й утримання території."),
        ("New bills", "Power, water and maintenance."),
    ),
]


def seed_feature(sample: SampleTown) -> None:
    for hours_ago, category, path, ukrainian, english in OWNER_NOTIFICATIONS:
        created_at = get_past_instant(hours=hours_ago)
        notification = add_record(
            Notification(
                town_id=sample.town.id,
                category=category,
                path=path,
                title={"uk": ukrainian[0], "en": english[0]},
                body={"uk": ukrainian[1], "en": english[1]},
                created_at=created_at,
            )
        )
        add_record(
            InboxEntry(
                notification_id=notification.id,
                user_id=sample.users["owner"].id,
                created_at=created_at,
                read_at=created_at if hours_ago > 24 else None,
            )
        )

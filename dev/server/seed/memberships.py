"""The test logins that have several memberships, and a second town for one of them."""

from dev.server.sample_town import SampleTown, add_record, build_town, get_past_instant
from sadyba.core.access import Role
from sadyba.features.accounts.models import Account, User
from sadyba.features.notifications.models import InboxEntry, Notification, NotificationCategory
from sadyba.features.towns.models import House, Town

MEMBERSHIP_LOGINS = ("twohouses", "liveinguard", "twotowns")


def build_account(
    sample: SampleTown, login: str, ukrainian_name: str, english_name: str
) -> Account:
    email_domain = str(sample.users["owner"].email).partition("@")[2]
    return Account(
        email=f"{login}@{email_domain}",
        display_name=sample.choose_text(ukrainian_name, english_name),
        phone=f"+380 67 000 01 {MEMBERSHIP_LOGINS.index(login) + 10}",
        language=sample.language,
    )


def add_membership(account: Account, town: Town, role: Role, house: House | None = None) -> User:
    house_id = house.id if house else None
    return add_record(User(account=account, town_id=town.id, role=role, house_id=house_id))


def add_unread_notification(user: User) -> None:
    notification = add_record(
        Notification(
            town_id=user.town_id,
            category=NotificationCategory.GUESTS,
            path="/passes",
            title={"uk": "Ваш гість прибув", "en": "Your guest has arrived"},
            body={"uk": "Тарас Мельник", "en": "Taras Melnyk"},
        )
    )
    created_at = get_past_instant(hours=2)
    add_record(InboxEntry(notification_id=notification.id, user_id=user.id, created_at=created_at))


def seed_feature(sample: SampleTown) -> None:
    town, houses, users = sample.town, sample.houses, sample.users
    second_town = add_record(build_town(sample.choose_text("Лісове Озеро", "Lisove Ozero")))

    account = build_account(sample, "twohouses", "Наталія Бойко", "Nataliia Boiko")
    users["twohouses"] = add_membership(account, town, Role.OWNER, houses["17"])
    add_unread_notification(add_membership(account, town, Role.OWNER, houses["18"]))

    account = build_account(sample, "liveinguard", "Василь Руденко", "Vasyl Rudenko")
    users["liveinguard"] = add_membership(account, town, Role.OWNER, houses["19"])
    add_membership(account, town, Role.GUARD)

    account = build_account(sample, "twotowns", "Юлія Данилюк", "Yuliia Danyliuk")
    users["twotowns"] = add_membership(account, town, Role.MANAGER)
    add_membership(account, second_town, Role.MANAGER)
    for number in range(1, 9):
        add_record(House(town_id=second_town.id, number=str(number)))

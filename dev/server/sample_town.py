"""The sample town's houses and people, and the helpers that the feature seeds share."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from functools import cache
from typing import TypeVar
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dev.server.settings import get_dev_settings
from sadyba.core.access import Role
from sadyba.core.db.database import Base, db
from sadyba.core.text.i18n import Language
from sadyba.core.time.clock import get_now, get_today
from sadyba.features.accounts.models import Account, User
from sadyba.features.files.content import process_content
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.files.operations import store_file
from sadyba.features.towns.models import House, Town

TIMEZONE = ZoneInfo("Europe/Kyiv")
HOUSE_NUMBERS = [*map(str, range(1, 25)), "12А", "12/1", "31", "47"]
TEST_LOGINS = ("owner", "resident", "neighbour", "manager", "guard", "accountant", "technician")
# Login, role, house number, Ukrainian name, English name.
PEOPLE = [
    ("owner", Role.OWNER, "12", "Олена Коваль", "Olena Koval"),
    ("resident", Role.RESIDENT, "12", "Андрій Коваль", "Andrii Koval"),
    ("neighbour", Role.OWNER, "14", "Мар’яна Савчук", "Mariana Savchuk"),
    ("manager", Role.MANAGER, None, "Ірина Шевченко", "Iryna Shevchenko"),
    ("guard", Role.GUARD, None, "Петро Гнатюк", "Petro Hnatiuk"),
    ("dmytro", Role.OWNER, "3", "Дмитро Лисенко", "Dmytro Lysenko"),
    ("sofiia", Role.OWNER, "8", "Софія Ткаченко", "Sofiia Tkachenko"),
    ("bohdan", Role.OWNER, "21", "Богдан Кравець", "Bohdan Kravets"),
    ("oksana", Role.OWNER, "31", "Оксана Мороз", "Oksana Moroz"),
    ("viktor", Role.OWNER, "47", "Віктор Поліщук", "Viktor Polishchuk"),
    ("accountant", Role.ACCOUNTANT, None, "Людмила Бойко", "Liudmyla Boiko"),
    ("technician", Role.TECHNICIAN, None, "Василь Мельник", "Vasyl Melnyk"),
]

ModelT = TypeVar("ModelT", bound=Base)

process_cached_content = cache(process_content)


def add_record(record: ModelT) -> ModelT:
    db.session.add(record)
    db.session.flush()
    return record


def get_past_instant(**duration: float) -> datetime:
    return get_now() - timedelta(**duration)


def get_day(day_offset: int) -> date:
    return get_today(TIMEZONE) + timedelta(days=day_offset)


def get_local_instant(day_offset: int, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(get_day(day_offset), time(hour, minute), TIMEZONE).astimezone(UTC)


@dataclass
class SampleTown:
    language: Language
    town: Town = field(init=False)
    houses: dict[str, House] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)

    def choose_text(self, ukrainian: str, english: str) -> str:
        return ukrainian if self.language is Language.UK else english

    def get_household_columns(self, login: str) -> dict[str, UUID]:
        """Return the HouseholdRecord columns of the house in which `login` lives."""
        house = db.session.get_one(House, self.users[login].house_id)
        return {"town_id": house.town_id, "house_id": house.id, "household_id": house.household_id}

    def attach_file(
        self,
        login: str,
        target: AttachmentTarget,
        target_id: UUID,
        name: str,
        content: bytes,
        position: int = 0,
    ) -> None:
        file = File(
            id=uuid4(),
            town_id=self.town.id,
            uploader_id=self.users[login].id,
            name=name,
            uploaded_size=len(content),
            target=target,
            target_id=target_id,
            position=position,
        )
        store_file(file, process_cached_content(content))


def build_town(name: str) -> Town:
    settings = get_dev_settings()
    town_id = uuid4()
    return Town(
        id=town_id,
        name=name,
        timezone=TIMEZONE.key,
        office_phone="+380 44 000 00 01",
        guard_phone="+380 44 000 00 02",
        payment_url_template=(
            f"{settings.public_stand_in_url}/payment-page/{town_id}/{{paymentId}}?amount={{amount}}"
        ),
        hub_gateway_url=f"{settings.stand_in_url}/hub-gateway/{town_id}",
        camera_gateway_url=f"{settings.stand_in_url}/camera-gateway/{town_id}",
        camera_gateway_secret="development-camera-secret",
        security_company_url=f"{settings.stand_in_url}/security-company/{town_id}",
    )


def create_sample_town(language: Language, email_domain: str) -> SampleTown:
    sample = SampleTown(language)
    sample.town = add_record(build_town(sample.choose_text("Сосновий Бір", "Sosnovyi Bir")))
    for index, number in enumerate(HOUSE_NUMBERS):
        sample.houses[number] = House(
            town_id=sample.town.id,
            number=number,
            account_number=str(100_001 + index),
            plot_area=Decimal(800 + index % 6 * 100),
            floor_area=Decimal(120 + index % 5 * 25),
            resident_count=2 + index % 3,
            # The neighbour's house has no alarm hub.
            alarm_hub_id=None if number == "14" else f"hub-{index + 1}",
        )
    db.session.add_all(sample.houses.values())
    db.session.flush()
    for index, (login, role, house_number, *names) in enumerate(PEOPLE):
        sample.users[login] = add_record(
            User(
                town_id=sample.town.id,
                house_id=sample.houses[house_number].id if house_number else None,
                account=Account(
                    email=f"{login}@{email_domain}",
                    display_name=sample.choose_text(*names),
                    phone=f"+380 67 000 00 {index + 10}",
                    language=language,
                ),
                role=role,
                created_at=get_past_instant(days=300 - index),
            )
        )
    return sample

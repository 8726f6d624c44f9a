"""Factories of the records that every feature needs. A feature keeps its own beside its tests."""

from factory import LazyAttribute, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.text.i18n import Language
from sadyba.features.accounts.models import Account, User
from sadyba.features.towns.models import House, Town


class RecordFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class TownFactory(RecordFactory):
    class Meta:
        model = Town

    name = "Сосновий Бір"
    timezone = "Europe/Kyiv"


class HouseFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = House

    class Params:
        town = None

    town_id = LazyAttribute(lambda house: house.town.id)
    number = Sequence(lambda index: str(1000 + index))


class HouseholdRecordFactory(RecordFactory):
    """Takes `house`."""

    class Meta:
        abstract = True

    class Params:
        house = None

    town_id = LazyAttribute(lambda record: record.house.town_id)
    house_id = LazyAttribute(lambda record: record.house.id)
    household_id = LazyAttribute(lambda record: record.house.household_id)


class AccountFactory(RecordFactory):
    class Meta:
        model = Account
        sqlalchemy_session_persistence = "flush"


class UserFactory(RecordFactory):
    """Takes `house` for a household member, or `town` for staff.

    `account` adds a membership to an existing account. Otherwise the new account gets `email`,
    `display_name`, `phone` and `language`.
    """

    class Meta:
        model = User

    class Params:
        town = None
        house = None
        email = Sequence(lambda index: f"user{index}@sadyba.test")
        display_name = Sequence(lambda index: f"User {index}")
        phone = None
        language = Language.EN

    town_id = LazyAttribute(lambda user: user.house.town_id if user.house else user.town.id)
    house_id = LazyAttribute(lambda user: user.house and user.house.id)
    role = Role.RESIDENT
    account = SubFactory(
        AccountFactory,
        email=SelfAttribute("..email"),
        display_name=SelfAttribute("..display_name"),
        phone=SelfAttribute("..phone"),
        language=SelfAttribute("..language"),
    )

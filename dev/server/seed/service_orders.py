from datetime import datetime, timedelta

from dev.server.sample_town import SampleTown, add_record, get_local_instant, get_past_instant
from sadyba.features.service_orders.models import (
    ServiceIcon,
    ServiceItem,
    ServiceOrder,
    ServiceOrderStatus,
)

# Each pair is Ukrainian, then English.
GARDEN = ("Город і сад", "Garden")
HOUSE = ("Дім", "House")
YARD = ("Подвір’я", "Yard")
PER_HOUR = ("за годину", "per hour")
PER_100_SQUARE_METRES = ("за 100 м²", "per 100 m²")
# Icon, category, name, unit, price in kopecks.
CATALOGUE = [
    (ServiceIcon.LAWN, GARDEN, ("Покіс газону", "Lawn mowing"), PER_100_SQUARE_METRES, 18_000),
    (ServiceIcon.TREE, GARDEN, ("Обрізка дерев", "Tree pruning"), ("за дерево", "per tree"), None),
    (
        ServiceIcon.WATER,
        HOUSE,
        ("Доставка води", "Water delivery"),
        ("бутель 19 л", "19 l bottle"),
        12_000,
    ),
    (ServiceIcon.ELECTRICAL, HOUSE, ("Електрик", "Electrician"), PER_HOUR, 55_000),
    (ServiceIcon.PLUMBING, HOUSE, ("Сантехнік", "Plumber"), PER_HOUR, 50_000),
    (ServiceIcon.CLEANING, HOUSE, ("Прибирання", "Cleaning"), PER_HOUR, 35_000),
    (ServiceIcon.SNOW, YARD, ("Прибирання снігу", "Snow clearing"), PER_100_SQUARE_METRES, 25_000),
    (
        ServiceIcon.WASTE,
        YARD,
        ("Вивезення гілля", "Branch removal"),
        ("за причіп", "per trailer"),
        70_000,
    ),
]


def add_order(
    sample: SampleTown,
    service: ServiceItem,
    login: str,
    status: ServiceOrderStatus,
    slot_start: datetime,
    comment: str = "",
    quantity: int = 1,
) -> ServiceOrder:
    return add_record(
        ServiceOrder(
            **sample.get_household_columns(login),
            user_id=sample.users[login].id,
            service_id=service.id,
            service_name=service.name,
            price=service.price,
            unit=service.unit,
            quantity=quantity,
            total=service.price and service.price * quantity,
            assignee_id=None if status is ServiceOrderStatus.NEW else sample.users["technician"].id,
            status=status,
            slot_start=slot_start,
            comment=comment,
            created_at=min(slot_start - timedelta(days=2), get_past_instant(hours=2)),
        )
    )


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    services = {
        icon: add_record(
            ServiceItem(
                town_id=sample.town.id,
                icon=icon,
                category=choose_text(*category),
                name=choose_text(*name),
                unit=choose_text(*unit),
                price=price,
            )
        )
        for icon, category, name, unit, price in CATALOGUE
    }
    add_order(
        sample,
        services[ServiceIcon.WATER],
        "owner",
        ServiceOrderStatus.CONFIRMED,
        get_local_instant(1, 10),
        choose_text("Залиште біля хвіртки.", "Please leave them by the gate."),
        quantity=2,
    )
    add_order(
        sample,
        services[ServiceIcon.PLUMBING],
        "resident",
        ServiceOrderStatus.DONE,
        get_local_instant(-12, 14),
        choose_text("Протікає змішувач на кухні.", "The kitchen tap is leaking."),
    )
    add_order(
        sample,
        services[ServiceIcon.TREE],
        "neighbour",
        ServiceOrderStatus.NEW,
        get_local_instant(3, 9),
        choose_text("Три яблуні за будинком.", "Three apple trees behind the house."),
    )
    add_order(
        sample,
        services[ServiceIcon.ELECTRICAL],
        "bohdan",
        ServiceOrderStatus.NEW,
        get_local_instant(2, 16),
    )
    add_order(
        sample,
        services[ServiceIcon.LAWN],
        "dmytro",
        ServiceOrderStatus.CONFIRMED,
        get_local_instant(0, 19),
        quantity=6,
    )
    pruning = add_order(
        sample,
        services[ServiceIcon.TREE],
        "owner",
        ServiceOrderStatus.NEW,
        get_local_instant(5, 11),
        quantity=2,
    )
    pruning.proposed_total = 140_000

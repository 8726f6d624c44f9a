from datetime import datetime, timedelta

from dev.server.item_illustrations import draw_item
from dev.server.sample_town import SampleTown, add_record, get_local_instant, get_past_instant
from sadyba.core.time.clock import get_now
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.sharing.models import Borrow, BorrowStatus, SharedItem, SharedItemKind

# For each illustration, the item's name and rules, in Ukrainian and in English.
ITEMS = {
    "van": (
        ("Електрофургон", "Electric van"),
        (
            "Потрібне посвідчення категорії B. Ключі на посту охорони. Поверніть зарядженим.",
            "You need a category B licence. The keys are at the gatehouse. Return it charged.",
        ),
    ),
    "mower": (
        ("Газонокосарка", "Lawn mower"),
        (
            "Косіть з 9:00 до 20:00. Спорожніть травозбірник.",
            "Mow between 9:00 and 20:00. Empty the grass bag.",
        ),
    ),
    "drill": (
        ("Ударний дриль", "Hammer drill"),
        (
            "У кейсі два акумулятори й набір свердел.",
            "The case holds two batteries and a set of bits.",
        ),
    ),
    "pressure_washer": (
        ("Мийка високого тиску", "Pressure washer"),
        ("Злийте воду зі шланга перед поверненням.", "Drain the hose before you return it."),
    ),
    "chainsaw": (
        ("Ланцюгова пила", "Chainsaw"),
        (
            "Лише для дорослих. Окуляри й рукавиці видаємо разом із пилою.",
            "Adults only. Goggles and gloves come with the saw.",
        ),
    ),
    "ladder": (
        ("Драбина, 3 м", "Stepladder, 3 m"),
        (
            "Витримує до 150 кг. Ставте на рівну поверхню.",
            "Holds up to 150 kg. Use it on level ground.",
        ),
    ),
}


def add_item(sample: SampleTown, key: str) -> SharedItem:
    names, rules = ITEMS[key]
    item = add_record(
        SharedItem(
            town_id=sample.town.id,
            kind=SharedItemKind.CAR if key == "van" else SharedItemKind.TOOL,
            name=sample.choose_text(*names),
            rules=sample.choose_text(*rules),
        )
    )
    sample.attach_file(
        "manager", AttachmentTarget.SHARED_ITEM, item.id, f"{key}.jpg", draw_item(key)
    )
    return item


def add_borrow(
    sample: SampleTown,
    item: SharedItem,
    login: str,
    status: BorrowStatus,
    start: datetime,
    hours: int,
) -> Borrow:
    return add_record(
        Borrow(
            town_id=item.town_id,
            item_id=item.id,
            user_id=sample.users[login].id,
            status=status,
            start=start,
            end=start + timedelta(hours=hours),
            created_at=min(start - timedelta(days=1), get_past_instant(hours=3)),
        )
    )


def seed_feature(sample: SampleTown) -> None:
    items = {key: add_item(sample, key) for key in ITEMS}
    van, approved = items["van"], BorrowStatus.APPROVED
    add_borrow(sample, van, "sofiia", approved, get_local_instant(2, 9), 9)
    add_borrow(sample, van, "bohdan", approved, get_local_instant(5, 10), 32)
    add_borrow(sample, items["mower"], "dmytro", approved, get_local_instant(-1, 18), 48)
    add_borrow(sample, items["drill"], "owner", approved, get_local_instant(3, 10), 8)

    requested = add_borrow(
        sample, van, "neighbour", BorrowStatus.REQUESTED, get_local_instant(3, 11), 5
    )
    requested.comment = sample.choose_text(
        "Треба забрати саджанці з розсадника.", "To collect saplings from the nursery."
    )
    late = add_borrow(sample, items["chainsaw"], "viktor", approved, get_local_instant(-2, 10), 32)
    late.late_notified_at = get_now()
    returned = add_borrow(
        sample,
        items["pressure_washer"],
        "owner",
        BorrowStatus.RETURNED,
        get_local_instant(-9, 10),
        6,
    )
    returned.returned_at = returned.end

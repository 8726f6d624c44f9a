from functools import cache
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.server.illustrations import draw_landscape
from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.service_requests.deadlines import get_allowed_duration
from sadyba.features.service_requests.models import (
    RequestCategory,
    RequestMessage,
    RequestPriority,
    RequestRead,
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from sadyba.features.service_requests.operations import (
    allocate_request_number,
    build_title,
)
from sadyba.features.service_requests.statuses import REOPENING_PERIOD

FIRST_REQUEST_NUMBER = 145
# In English for both languages, because Pillow's built-in font has no Cyrillic.
WORK_ORDER_ROWS = {
    "Address": "House 12, by the gate",
    "Task": "Replace the street lamp and check its sensor",
    "Materials": "LED lamp, 40 W",
    "Time": "15:00",
    "Cost": "Covered by maintenance",
}


@cache
def draw_work_order(number: int) -> bytes:
    """Return a one-page A4 PDF."""
    page = Image.new("RGB", (1240, 1754), "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((120, 130), "Sosnovyi Bir Service", "#A8481F", font_size=32)
    canvas.text((120, 185), f"Work order {number}", "#1A1714", font_size=76)
    for index, (label, value) in enumerate(WORK_ORDER_ROWS.items()):
        top = 360 + index * 110
        canvas.line((120, top, 1120, top), "#E7E0D4", width=3)
        canvas.text((120, top + 36), label, "#6B645B", font_size=32)
        canvas.text((360, top + 36), value, "#1A1714", font_size=32)
    output = BytesIO()
    page.save(output, "PDF", resolution=150)
    return output.getvalue()


def record_answer(request: ServiceRequest) -> None:
    request.answered_message_count = request.household_message_count
    request.unanswered_since = None


def add_message(
    sample: SampleTown, request: ServiceRequest, login: str, hours_ago: float, text: str
) -> RequestMessage:
    request.updated_at = get_past_instant(hours=hours_ago)
    if login in ("manager", "technician"):
        request.manager_message_count += 1
        record_answer(request)
    else:
        request.household_message_count += 1
        request.unanswered_since = request.unanswered_since or request.updated_at
    position = request.manager_message_count + request.household_message_count
    return add_record(
        RequestMessage(
            id=request.id if position == 1 else uuid4(),
            town_id=request.town_id,
            request_id=request.id,
            position=position,
            author_id=sample.users[login].id,
            client_id=str(uuid4()),
            text=text,
            created_at=request.updated_at,
        )
    )


def add_status(
    sample: SampleTown, request: ServiceRequest, status: RequestStatus, hours_ago: float
) -> None:
    request.status = status
    request.updated_at = get_past_instant(hours=hours_ago)
    request.assignee_id = request.assignee_id or sample.users["manager"].id
    request.paused_at = request.updated_at if status is RequestStatus.WAITING_RESIDENT else None
    record_answer(request)
    if status is RequestStatus.RESOLVED:
        request.resolved_at = request.updated_at
        request.closes_at = request.updated_at + REOPENING_PERIOD
    add_record(
        RequestStatusChange(request_id=request.id, status=status, created_at=request.updated_at)
    )


def add_request(
    sample: SampleTown,
    login: str,
    hours_ago: float,
    category: RequestCategory,
    description: str,
    priority: RequestPriority = RequestPriority.NORMAL,
) -> ServiceRequest:
    created_at = get_past_instant(hours=hours_ago)
    request = add_record(
        ServiceRequest(
            **sample.get_household_columns(login),
            number=max(allocate_request_number(sample.town.id), FIRST_REQUEST_NUMBER),
            user_id=sample.users[login].id,
            category=category,
            title=build_title(description),
            description=description,
            search_text=normalize_search_text(description),
            priority=priority,
            due_at=created_at + get_allowed_duration(sample.town.id, priority),
            status=RequestStatus.NEW,
            created_at=created_at,
            updated_at=created_at,
        )
    )
    add_record(
        RequestStatusChange(request_id=request.id, status=request.status, created_at=created_at)
    )
    add_message(sample, request, login, hours_ago, description)
    return request


def mark_request_read(sample: SampleTown, request: ServiceRequest) -> None:
    for login in ("owner", "resident"):
        add_record(
            RequestRead(
                request_id=request.id,
                user_id=sample.users[login].id,
                reply_count=request.manager_message_count,
            )
        )


def add_closed_request(sample: SampleTown) -> None:
    description = sample.choose_text(
        "Яма на дорозі біля повороту\nПісля дощу її не видно, легко пробити колесо.",
        "Pothole by the turn\nYou can't see it after rain, and it could burst a tyre.",
    )
    request = add_request(sample, "resident", 20 * 24, RequestCategory.ROADS, description)
    add_status(sample, request, RequestStatus.IN_PROGRESS, 19 * 24)
    reply = sample.choose_text("Яму заасфальтували. Дякуємо!", "It has been filled. Thank you!")
    add_message(sample, request, "manager", 16 * 24, reply)
    add_status(sample, request, RequestStatus.RESOLVED, 16 * 24)
    request.status = RequestStatus.CLOSED
    request.rating_score = 4
    mark_request_read(sample, request)


def add_resolved_request(sample: SampleTown) -> None:
    description = sample.choose_text(
        "Слабкий тиск води\nВранці на другому поверсі ледве тече.",
        "Low water pressure\nIt barely runs upstairs in the morning.",
    )
    request = add_request(sample, "owner", 5 * 24, RequestCategory.PLUMBING, description)
    request.assignee_id = sample.users["technician"].id
    add_status(sample, request, RequestStatus.IN_PROGRESS, 5 * 24 - 2)
    reply = sample.choose_text(
        "Замінили фільтр на вводі, тиск у нормі.",
        "We replaced the inlet filter, and the pressure is back to normal.",
    )
    add_message(sample, request, "manager", 3 * 24, reply)
    add_status(sample, request, RequestStatus.RESOLVED, 3 * 24)
    mark_request_read(sample, request)


def add_waiting_request(sample: SampleTown) -> None:
    description = sample.choose_text(
        "Суха гілка над парканом\nСосна росте з боку вулиці.",
        "Dead branch over the fence\nThe pine stands on the street side.",
    )
    request = add_request(sample, "resident", 50, RequestCategory.LANDSCAPING, description)
    reply = sample.choose_text(
        "Потрібен доступ у двір. Коли вам зручно?",
        "We need to get into the yard. When suits you?",
    )
    add_message(sample, request, "manager", 26, reply)
    add_status(sample, request, RequestStatus.WAITING_RESIDENT, 26)
    mark_request_read(sample, request)


def add_request_with_files(sample: SampleTown) -> None:
    target = AttachmentTarget.REQUEST_MESSAGE
    description = sample.choose_text(
        "Не світить ліхтар\nЛіхтар біля наших воріт не працює вже кілька вечорів.",
        "Street light is out\nThe lamp by our gate has been out for a few evenings.",
    )
    request = add_request(sample, "owner", 40, RequestCategory.ELECTRICAL, description)
    request.assignee_id = sample.users["technician"].id
    photo_name = sample.choose_text("Ліхтар.jpg", "Street light.jpg")
    sample.attach_file("owner", target, request.id, photo_name, draw_landscape("evening", 2))
    add_status(sample, request, RequestStatus.IN_PROGRESS, 1)
    reply = sample.choose_text(
        "Електрик приїде о 15:00. Ось наряд.",
        "The electrician comes at 15:00. Here is the work order.",
    )
    message = add_message(sample, request, "manager", 1, reply)
    pdf_name = f"{sample.choose_text('Наряд', 'Work order')} {request.number}.pdf"
    sample.attach_file("manager", target, message.id, pdf_name, draw_work_order(request.number))


def add_new_requests(sample: SampleTown) -> None:
    noise = sample.choose_text(
        "Шум із будівництва після 22:00\nТретій вечір поспіль, діти не можуть заснути.",
        "Building noise after 22:00\nThe third evening in a row, and the children can't sleep.",
    )
    add_request(sample, "dmytro", 30, RequestCategory.COMPLAINT, noise)
    gate = sample.choose_text(
        "Хвіртка до озера не замикається\nСхоже, зламався доводчик.",
        "The lake gate doesn't lock\nThe door closer seems to be broken.",
    )
    add_request(sample, "neighbour", 3, RequestCategory.SECURITY, gate)


def add_shared_job(sample: SampleTown) -> None:
    """Add an urgent, late job that two houses reported, with a staff note."""
    description = sample.choose_text(
        "Прорвало трубу біля дороги\nВода тече з-під асфальту до наших воріт.",
        "Burst pipe by the road\nWater runs from under the asphalt to our gate.",
    )
    category, priority = RequestCategory.PLUMBING, RequestPriority.URGENT
    job = add_request(sample, "bohdan", 5, category, description, priority)
    job.assignee_id, job.is_late_notified = sample.users["technician"].id, True
    add_status(sample, job, RequestStatus.IN_PROGRESS, 4.5)
    reply = sample.choose_text("Воду перекрили, копаємо.", "The water is off and we're digging.")
    message = add_message(sample, job, "technician", 3, reply)
    job.internal_message_count = 1
    add_record(
        RequestMessage(
            town_id=job.town_id,
            request_id=job.id,
            position=message.position,
            internal_position=1,
            author_id=sample.users["manager"].id,
            client_id=str(uuid4()),
            text=sample.choose_text("Муфта 63 мм є на складі.", "The store has a 63 mm coupling."),
            created_at=get_past_instant(hours=2),
        )
    )
    duplicate = add_request(
        sample, "dmytro", 4.8, category, sample.choose_text("Немає води", "No water")
    )
    add_status(sample, duplicate, RequestStatus.IN_PROGRESS, 4.5)
    duplicate.parent_id, duplicate.assignee_id = job.id, None


def seed_feature(sample: SampleTown) -> None:
    add_closed_request(sample)
    add_resolved_request(sample)
    add_waiting_request(sample)
    add_request_with_files(sample)
    add_new_requests(sample)
    add_shared_job(sample)

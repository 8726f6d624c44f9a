"""Seeds no pending request, because its card would cover every screen of the household."""

from datetime import timedelta

from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.operations import record_entry


def add_request(
    sample: SampleTown, login: str, guest_name: str, hours_ago: float, status: EntryRequestStatus
) -> None:
    request = EntryRequest(
        **sample.get_household_columns(login),
        guard_id=sample.users["guard"].id,
        guest_name=guest_name,
        status=status,
        created_at=get_past_instant(hours=hours_ago),
    )
    if status is not EntryRequestStatus.EXPIRED:
        request.decided_by = sample.users[login].id
        request.decided_at = request.created_at + timedelta(seconds=25)
    if status is EntryRequestStatus.APPROVED:
        request.entry_id = record_entry(request)
    add_record(request)


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    requests = [
        (
            "owner",
            choose_text("Доставка квітів", "Flower delivery"),
            21,
            EntryRequestStatus.APPROVED,
        ),
        ("bohdan", choose_text("Торговий агент", "Sales agent"), 4, EntryRequestStatus.DECLINED),
        ("viktor", choose_text("Роман Кушнір", "Roman Kushnir"), 27, EntryRequestStatus.EXPIRED),
    ]
    for request in requests:
        add_request(sample, *request)

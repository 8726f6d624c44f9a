from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.features.entry_log.models import HandoverNote
from sadyba.features.passes.models import EntryReason, PassEntry


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    guard = sample.users["guard"]
    add_record(
        PassEntry(
            **sample.get_household_columns("sofiia"),
            reason=EntryReason.EMERGENCY,
            guard_id=guard.id,
            guest_name=choose_text("Швидка допомога", "Ambulance"),
            entered_at=get_past_instant(hours=9),
            exited_at=get_past_instant(hours=8),
            exit_guard_id=guard.id,
        )
    )
    add_record(
        PassEntry(
            town_id=guard.town_id,
            reason=EntryReason.STAFF,
            guard_id=guard.id,
            guest_name=choose_text("Бригада обленерго", "Power company crew"),
            plate="AI 9146 BM",
            entered_at=get_past_instant(hours=4),
            is_inside=True,
        )
    )
    text = choose_text(
        "Шлагбаум на виїзді заїдає, майстер буде опівдні. Ключ від хвіртки у шухляді.",
        "The exit barrier sticks; a fitter comes at noon. The wicket key is in the drawer.",
    )
    written_at = get_past_instant(hours=3)
    add_record(
        HandoverNote(town_id=guard.town_id, guard_id=guard.id, text=text, written_at=written_at)
    )

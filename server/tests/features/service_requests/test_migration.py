"""Requests and orders of release 0.2.0 get deadlines that notify nobody about old work."""

from sqlalchemy import text

from tests.support.migrations import run_migration_command

AGE_RECORDS = """
    UPDATE service_requests SET created_at = created_at - interval '5 years',
        updated_at = updated_at - interval '5 years', closes_at = closes_at - interval '5 years';
    UPDATE request_status_changes SET created_at = created_at - interval '5 years';
    UPDATE service_orders SET slot_start = slot_start - interval '5 years'
"""
# Each statement counts rows that the upgrade got wrong.
CHECKS = {
    "deadline": "service_requests WHERE due_at < created_at + interval '72 hours'",
    "pause": "service_requests WHERE (status = 'waiting_resident') <> (paused_at IS NOT NULL)",
    "resolution": "service_requests WHERE status = 'resolved' AND resolved_at IS NULL",
    "search": "service_requests WHERE search_text = ''",
    "late request": "service_requests WHERE is_open AND paused_at IS NULL AND NOT is_late_notified",
    "late order": "service_orders WHERE NOT is_late_notified",
    "total": "service_orders WHERE total IS DISTINCT FROM price OR bill_id IS NOT NULL",
    "internal": "request_messages WHERE internal_position <> 0",
    "unread": """service_requests AS requests JOIN users USING (house_id)
        LEFT JOIN request_reads ON request_id = requests.id AND request_reads.user_id = users.id
        WHERE status = 'closed' AND coalesce(reply_count, 0) < manager_message_count""",
}


def test_old_work_is_upgraded(legacy_database, settings):
    with legacy_database.begin() as connection:
        assert connection.scalar(text("SELECT count(*) FROM service_requests WHERE is_open"))
        connection.execute(text(AGE_RECORDS))

    assert run_migration_command(settings, "upgrade") == 0

    with legacy_database.connect() as connection:
        counts = {
            name: connection.scalar(text(f"SELECT count(*) FROM {rows}"))
            for name, rows in CHECKS.items()
        }
    assert counts == dict.fromkeys(CHECKS, 0)

from sqlalchemy import text

from tests.support.migrations import run_migration_command

READINGS = text(
    "SELECT id, meter_id, period, value, night_value, previous_value, previous_night_value,"
    " consumption, night_consumption, is_meter_replaced FROM meter_readings ORDER BY period, id"
)
INITIAL_VALUES = text("SELECT id, initial_value, initial_night_value FROM meters")


def test_released_readings_keep_their_values_and_give_the_initial_ones(legacy_database, settings):
    with legacy_database.connect() as connection:
        readings = connection.execute(READINGS).all()

    assert run_migration_command(settings, "upgrade") == 0

    expected_values = {
        row.meter_id: (row.meter_id, row.previous_value, row.previous_night_value)
        for row in reversed(readings)
    }
    with legacy_database.connect() as connection:
        assert connection.execute(READINGS).all() == readings
        assert set(connection.execute(INITIAL_VALUES)) >= set(expected_values.values()) != set()

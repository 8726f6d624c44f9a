from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from sadyba.core.text.formatting import format_instant, format_money
from sadyba.core.text.normalization import normalize_search_text
from sadyba.core.time.clock import get_day_start

KYIV = ZoneInfo("Europe/Kyiv")


@pytest.mark.parametrize("text", ["Мар’яна", "МАРʼЯНА", " мар`яна "])
def test_search_text_ignores_case_and_apostrophe_style(text):
    assert normalize_search_text(text) == "мар'яна"


@pytest.mark.parametrize(
    ("kopecks", "expected_text"), [(324_050, "3 240,50 ₴"), (5, "0,05 ₴"), (-100, "-1,00 ₴")]
)
def test_money_is_formatted_as_hryvnias(kopecks, expected_text):
    assert format_money(kopecks) == expected_text.replace(" ", "\u00a0")


def test_instant_is_formatted_in_the_towns_timezone():
    assert format_instant(datetime(2027, 5, 14, 22, 30, tzinfo=UTC), KYIV) == "15 травня, 01:30"


@pytest.mark.parametrize(
    ("day", "expected_hours"), [(date(2027, 3, 28), 23), (date(2027, 10, 31), 25)]
)
def test_day_length_follows_the_clock_change(day, expected_hours):
    day_length = get_day_start(day + timedelta(days=1), KYIV) - get_day_start(day, KYIV)

    assert day_length == timedelta(hours=expected_hours)

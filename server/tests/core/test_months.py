import pytest

from sadyba.core.time.months import count_months_between, shift_period


@pytest.mark.parametrize(
    ("period", "month_offset", "expected"),
    [("2027-01", -1, "2026-12"), ("2027-12", 1, "2028-01"), ("2027-04", -16, "2025-12")],
)
def test_shift_crosses_years(period, month_offset, expected):
    assert shift_period(period, month_offset) == expected


def test_month_count_crosses_years():
    assert count_months_between("2026-11", "2027-02") == 3

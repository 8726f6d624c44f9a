from datetime import date

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.spreadsheets.amounts import (
    AmbiguousAmountError,
    InvalidAmountError,
    has_kopeck_fraction,
    parse_hryvnias,
    round_to_kopecks,
)

KOPECKS = st.integers(0, MAX_AMOUNT_KOPECKS)
# The thousands separator and the decimal separator.
SEPARATORS = st.sampled_from(
    [("", ","), ("", "."), (" ", ","), ("\u00a0", ","), ("\u202f", "."), (",", "."), (".", ",")]
)
TEMPLATES = st.sampled_from(["{}", " {} ", "{} грн", "{}грн.", "{} ₴", "₴{}", "UAH {}"])


def parse_kopecks(cell):
    return round_to_kopecks(parse_hryvnias(cell))


def format_kopecks(kopecks, separators):
    thousands_separator, decimal_separator = separators
    hryvnias = f"{kopecks // 100:_}".replace("_", thousands_separator)
    return f"{hryvnias}{decimal_separator}{kopecks % 100:02}"


@seed(1)
@given(KOPECKS, SEPARATORS, TEMPLATES)
def test_formatted_amount_parses_to_the_same_kopecks(kopecks, separators, template):
    assert parse_kopecks(template.format(format_kopecks(kopecks, separators))) == kopecks


@seed(1)
@given(KOPECKS, SEPARATORS, st.sampled_from(["-{}", "−{} грн", "({})", "{}-", "-₴{}"]))
def test_negative_amount_keeps_its_sign(kopecks, separators, template):
    assert parse_kopecks(template.format(format_kopecks(kopecks, separators))) == -kopecks


@seed(1)
@given(st.integers(0, MAX_AMOUNT_KOPECKS // 2), st.integers(0, MAX_AMOUNT_KOPECKS // 2))
def test_floating_point_sum_loses_no_kopeck(first, second):
    hryvnias = parse_hryvnias(first / 100 + second / 100)

    assert round_to_kopecks(hryvnias) == first + second
    assert not has_kopeck_fraction(hryvnias)


@seed(1)
@given(st.text("0123456789 .,-()'₴e") | st.text() | st.floats())
def test_any_cell_is_a_finite_number_or_an_invalid_amount(cell):
    try:
        hryvnias = parse_hryvnias(cell)
    except InvalidAmountError:
        return
    assert hryvnias.is_finite()


@pytest.mark.parametrize("cell", ["", "-", "—", "- грн", "0", "0,00", 0.0])
def test_empty_zero_or_dash_is_zero(cell):
    assert parse_kopecks(cell) == 0


@pytest.mark.parametrize("cell", ["1,234", "1.234", "412.000 грн"])
def test_three_digits_after_a_single_separator_are_ambiguous(cell):
    with pytest.raises(AmbiguousAmountError):
        parse_hryvnias(cell)


def test_scientific_notation_with_its_kopecks_is_exact():
    assert parse_kopecks("1,38240E+03") == 1382_40


def test_scientific_notation_without_its_kopecks_is_ambiguous():
    with pytest.raises(AmbiguousAmountError):
        parse_hryvnias("1.38E+03")


@pytest.mark.parametrize(
    "cell", ["1.250,0.0", "12 34", "1,234,56", "412-00", "$5", "1e3", "#REF!", date(2027, 5, 1)]
)
def test_other_text_is_invalid(cell):
    with pytest.raises(InvalidAmountError):
        parse_hryvnias(cell)

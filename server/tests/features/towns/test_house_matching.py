import pytest

from sadyba.features.towns.house_matching import HouseMatcher
from sadyba.features.towns.models import House

MATCHER = HouseMatcher(
    House(number=number, street=street, account_number=account_number)
    for number, street, account_number in [
        ("12", "Липова", "100012"),
        ("12", "вул. Соснова", "200012"),
        ("12А", "Липова", "0077"),
        ("5", "1 Травня", None),
        ("3", "провулок Липовий", None),
        ("7", None, "2027"),
        ("Лісова 1", None, None),
    ]
)
BOTH_TWELVES = ["12, Липова", "12, вул. Соснова"]


def list_addresses(match):
    return [", ".join(filter(None, [house.number, house.street])) for house in match.candidates]


@pytest.mark.parametrize(
    ("fields", "expected_addresses"),
    [
        (("12", "вулиця Липова"), ["12, Липова"]),
        (("12, Липова",), ["12, Липова"]),
        (("вул. Липова, буд. № 12-а",), ["12А, Липова"]),
        (("12a",), ["12А, Липова"]),
        (("1 Травня, 5",), ["5, 1 Травня"]),
        (("3", "пров. Липовий"), ["3, провулок Липовий"]),
        (("1", "Лісова"), ["Лісова 1"]),
        (("7", "Озерна"), ["7"]),
        (("12",), BOTH_TWELVES),
        (("12", "", "200012"), ["12, вул. Соснова"]),
        (("", "", "77"), ["12А, Липова"]),
        (("12", "Озерна"), []),
        (("99", "", "100012"), []),
        (("",), []),
    ],
)
def test_fields_give_their_candidates(fields, expected_addresses):
    assert list_addresses(MATCHER.match_fields(*fields)) == expected_addresses


def test_ambiguous_number_gives_no_house():
    match = MATCHER.match_fields("12")

    assert (match.house, match.is_ambiguous, match.is_conflict) == (None, True, False)


def test_account_of_another_house_is_a_conflict():
    match = MATCHER.match_fields("12", "Липова", "200012")

    assert (match.house, match.is_conflict) == (None, True)

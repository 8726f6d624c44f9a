import pytest

from sadyba.features.bank_accounts.links import build_purpose
from sadyba.features.bank_statements.purposes import PurposeMatcher
from sadyba.features.towns.models import House


def build_house(number, street, account_number):
    address = f"{number}, {street}" if street else number
    return House(number=number, street=street, address=address, account_number=account_number)


HOUSES = [
    build_house("7", None, "10007"),
    build_house("14", None, "100014"),
    build_house("5", "Липова", None),
    build_house("12", "Липова", "100012"),
    build_house("12А", "Липова", "77"),
    build_house("12", "вул. Соснова", "200012"),
]
MATCHER = PurposeMatcher(HOUSES)


@pytest.mark.parametrize(
    ("purpose", "expected_address"),
    [
        ("буд. №7 за грудень", "7"),
        ("Котедж 7, охорона", "7"),
        ("ДIЛЯНКА 14, ОПЛАТА ЗГIДНО РАХУНКУ 77", "14"),
        ("буд. 7 за 12.2026, 14 грн", "7"),
        ("за грудень 2026 буд.12а", "12А, Липова"),
        ("За воду, вул.Липова, буд.12-А, без ПДВ", "12А, Липова"),
        ("буд. 12 по вулиці Соснова", "12, вул. Соснова"),
        ("буд. 12 о/р 200012", "12, вул. Соснова"),
        ("особовий рахунок №77", "12А, Липова"),
        ("o/p 10007", "7"),
        ("комунальні 200012", "12, вул. Соснова"),
    ],
)
def test_purpose_names_one_house(purpose, expected_address):
    match = MATCHER.match_purpose(purpose)

    assert match.is_certain
    assert [house.address for house in match.candidates] == [expected_address]


@pytest.mark.parametrize(
    "purpose",
    [
        "Комунальні за 12.2026",
        "Оплата за 7 місяців, 1000,14 грн",
        "згідно рахунку №77",
        "комунальні 10007",
        "внесок 100014 грн",
        "Соснова 12 за січень",
        "будинок 12",
        "буд. 7 та буд. 14",
        "буд. 7 та буд. 14, о/р 100014",
        "буд. 7 та буд. 99",
        "ділянки 7, 14",
        "буд. 7 і 14",
        "буд. 7 Б",
        "о/р 100012, буд. 14",
        "о/р 999999, буд. 14",
        "Липова 12, о/р 200012",
        "вул. Шевченка, буд. 5",
        "Соснова, буд. 5",
        "буд. 7, кв. 30",
    ],
)
def test_purpose_names_no_single_house(purpose):
    assert not MATCHER.match_purpose(purpose).is_certain


@pytest.mark.parametrize("house", HOUSES, ids=lambda house: house.address)
def test_purpose_from_the_app_names_its_house(house):
    match = MATCHER.match_purpose(build_purpose(house.address, house.account_number))

    assert (match.candidates, match.is_certain) == ([house], True)

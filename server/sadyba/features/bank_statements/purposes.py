"""Finds the house that the purpose of a transfer names.

Each number, account and street in the text is a reference to a set of houses. The purpose names a
house only if that house alone is in every set.
"""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sadyba.core.text.normalization import LOWERCASE_LATIN_TO_CYRILLIC, normalize_search_text
from sadyba.features.towns.house_matching import HouseIndex, HouseMatcher, collect_houses
from sadyba.features.towns.house_numbers import normalize_account_number, normalize_address
from sadyba.features.towns.models import House

# A date or an amount is one token, so that none of its parts is read as a number.
TOKEN = re.compile(r"\d+(?:[.,]\d+)+|\w+(?:[-/']\w+)*")
WORD = re.compile(r"[^\W\d]{3,}")
MAX_ADDRESS_TOKEN_COUNT = 6
HOUSE_LABEL = r"(?:будин(?:ок|ку|ки)|буд|дом|котедж[уі]?|ділянк[аиу]|діл|[бд]\.)"
NUMBER_SIGN = r"[.:\s]*(?:номер|nо?|#)?[.\s]*"
# Not followed by the rest of a date.
NUMBER = r"(\d[\w/-]*+)(?!\.\d)"
LABELLED_NUMBER = re.compile(rf"\b{HOUSE_LABEL}{NUMBER_SIGN}{NUMBER}(?: ([^\W\d])\b(?![/']))?")
# The `14` of `буд. 7, 14` or `буд. 7 та 14`.
NEXT_NUMBER = re.compile(rf"\s*(?:[,;+]|\b(?:та|і|й|и)\b)?{NUMBER_SIGN}{NUMBER}(?! ?грн)")
# A bare `рахунок` is an invoice.
LABELLED_ACCOUNT = re.compile(
    rf"\b(?:о ?[/\\.]? ?р|л/с|ос(?:об\w*)?[. /]*рах\w*|лицев\w+ сч[её]т\w*){NUMBER_SIGN}"
    r"([^\W\d]{0,3}-?\d[\w/-]*)"
)
# A shorter number without a label could be a year, an amount or a house number.
BARE_ACCOUNT = re.compile(r"(?<![\w/-])(?<!\d[.,])\d{6,}(?![\w/-]|[.,]\d| грн)")
STREET_LABEL = re.compile(r"\b(?:вул(?:иц[яі])?|ул|пров(?:улок)?|просп(?:ект)?)\b")
FLAT_NUMBER = re.compile(r"\bкв(?:артира)?[. ]*\d{1,3}\b")
# After a number, these are a house's letter and not a preposition.
HOUSE_LETTERS = ("а", "б", "г", "д")


def fold_text(text: str) -> str:
    """Banks write a Latin i for the Ukrainian one, and payers mix the keyboard layouts."""
    return normalize_search_text(text.replace("№", " ")).translate(LOWERCASE_LATIN_TO_CYRILLIC)


@dataclass(frozen=True)
class PurposeMatch:
    # In natural order.
    candidates: list[House]
    is_certain: bool


class PurposeMatcher:
    def __init__(self, houses: Sequence[House]) -> None:
        self.index = HouseMatcher(houses)
        self.houses_by_street: HouseIndex = defaultdict(set)
        for house in houses:
            if street := " ".join(WORD.findall(fold_text(house.normalized_street))):
                self.houses_by_street[street].add(house)
        self.address_words = {
            word for house in houses for word in WORD.findall(fold_text(house.address))
        }

    def find_by_number(self, number: str) -> set[House]:
        return collect_houses(self.index.houses_by_number, [normalize_address(number)])

    def find_by_account(self, number: str) -> set[House]:
        return collect_houses(self.index.houses_by_account, [normalize_account_number(number)])

    def iterate_number_references(self, text: str) -> Iterator[set[House]]:
        for match in LABELLED_NUMBER.finditer(text):
            number, letter = match.groups()
            # `буд. 12 в …` may mean 12 or 12В.
            lettered_houses = self.find_by_number(number + letter) if letter else set()
            yield self.find_by_number(number) | lettered_houses
            if letter in HOUSE_LETTERS:
                yield lettered_houses
            next_match = NEXT_NUMBER.match(text, match.end())
            if next_match and (houses := self.find_by_number(next_match[1])):
                yield houses

    def list_account_references(self, text: str) -> list[set[House]]:
        """An unknown labelled account is an empty reference; an unknown bare number is none."""
        return [
            *map(self.find_by_account, LABELLED_ACCOUNT.findall(text)),
            *filter(None, map(self.find_by_account, BARE_ACCOUNT.findall(text))),
        ]

    def iterate_address_references(self, text: str) -> Iterator[set[House]]:
        """Yield the houses of each `Липова 12` or `12, вул. Липова`."""
        tokens = TOKEN.findall(text)
        for start in range(len(tokens)):
            for end in range(start + 1, min(start + MAX_ADDRESS_TOKEN_COUNT, len(tokens))):
                edges = (tokens[start], tokens[end])
                has_number = any(token[0].isdigit() for token in edges)
                if has_number and self.address_words.intersection(WORD.findall(" ".join(edges))):
                    key = normalize_address(" ".join(tokens[start : end + 1]))
                    if WORD.search(key) and key in self.index.houses_by_address:
                        yield self.index.houses_by_address[key]

    def find_by_street(self, text: str) -> set[House]:
        words = f" {' '.join(WORD.findall(text))} "
        streets = (street for street in self.houses_by_street if f" {street} " in words)
        return collect_houses(self.houses_by_street, streets)

    def is_address_consistent(self, text: str, house: House) -> bool:
        """Detect another street, or a flat, which a payer's address in the city has."""
        if FLAT_NUMBER.search(text):
            return False
        street_houses = self.find_by_street(text)
        is_street_named = bool(street_houses or STREET_LABEL.search(text))
        return not house.street or not is_street_named or house in street_houses

    def match_purpose(self, purpose: str) -> PurposeMatch:
        text = fold_text(purpose)
        by_account = self.list_account_references(text)
        by_number = list(self.iterate_number_references(text))
        references = [*by_account, *by_number, *self.iterate_address_references(text)]
        if not references:
            return PurposeMatch([], is_certain=False)
        common_houses = set.intersection(*references)
        if len(common_houses) > 1:
            common_houses = common_houses & self.find_by_street(text) or common_houses
        houses = sorted(common_houses or set.union(*references), key=lambda house: house.sort_key)
        is_certain = len(common_houses) == 1 and bool(
            by_account or (by_number and self.is_address_consistent(text, houses[0]))
        )
        return PurposeMatch(houses, is_certain)

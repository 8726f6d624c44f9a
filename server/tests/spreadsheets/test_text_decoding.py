import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from sadyba.spreadsheets.sheet_files import decode_text

SUFFIXES = st.lists(st.sampled_from(["", "", *"АБВГІЄЇаб"]), min_size=1, max_size=300)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1251"])
@pytest.mark.parametrize("header", ["House;Gas", "Будинок;Газ"])
@settings(derandomize=True, deadline=None, max_examples=40)
@given(suffixes=SUFFIXES)
@example(suffixes=["А"])
@example(suffixes=["", "", "Б"] * 100)
def test_house_letters_survive_decoding(encoding, header, suffixes):
    rows = [f"{number}{suffix};358,10" for number, suffix in enumerate(suffixes, start=1)]
    text = "\n".join([header, *rows])

    assert decode_text(text.encode(encoding)) == text

import pytest

from sadyba.core.text.normalization import normalize_input_text


@pytest.mark.parametrize("text", ["\u200e12А", "\u202a12А\u202c", "12\u200dА", "\ufeff12\u00adА"])
def test_invisible_characters_are_dropped(text):
    assert normalize_input_text(text) == "12А"


@pytest.mark.parametrize("emoji", ["👩\u200d👧", "❤\ufe0f\u200d🔥", "👩🏽\u200d💻"])
def test_joined_emoji_is_kept(emoji):
    assert normalize_input_text(emoji) == emoji


def test_decomposed_letter_is_composed():
    assert normalize_input_text("и\u0306") == "й"


def test_pasted_house_number_makes_no_twin(manager, house):
    assert manager.post("/houses", {"number": f"\u200e{house.number}"}).status_code == 409


def test_pasted_phone_is_accepted(owner):
    response = owner.patch("/me", {"phone": "\u202a+380 67 123 45 67\u202c"})

    assert response.json["phone"] == "+380 67 123 45 67"


def test_pasted_email_is_accepted(app):
    response = app.test_client().post("/auth/request", json={"email": "\u200eolena@example.com"})

    assert response.status_code < 300

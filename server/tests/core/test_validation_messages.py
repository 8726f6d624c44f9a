import pytest

MONTH = "Enter a month, such as 2027-05."
INSTANT = "Enter a date and time with a UTC offset, such as 2027-05-20T18:00:00Z."
STREAM_NAME = "Use only Latin letters, digits and - _ . /, such as gate/main."


@pytest.mark.parametrize(
    ("path", "field", "value", "expected_message"),
    [
        ("/bills", "amount", "much", "Enter a whole number."),
        ("/bills", "amount", None, "Fill in this field."),
        ("/bills", "period", "May", MONTH),
        ("/bills", "dueDate", "20.05.2027", "Enter a date, such as 2027-05-20."),
        ("/bills", "dueDate", "2100-01-01", "Must be less than 2100-01-01."),
        ("/bills", "houseId", "12", "Use the id of a record, which is a UUID."),
        ("/events", "startsAt", "2027-05-20T18:00:00", INSTANT),
        ("/events", "title", 7, "Enter text."),
        ("/events", "title", "A\x00B", "Remove the hidden characters, or type it again."),
        ("/cameras", "streamName", "main gate", STREAM_NAME),
        ("/facilities", "openFrom", "8am", "Enter a time, such as 08:30."),
        ("/polls", "perHouse", "perhaps", "Use true or false."),
        ("/polls", "options", "yes", "Send a list."),
    ],
)
def test_field_error_names_its_cause(manager, path, field, value, expected_message):
    assert manager.post(path, {field: value}).json["fields"][field] == expected_message


def test_phone_error_shows_an_example(owner):
    response = owner.patch("/me", {"phone": "call me"})

    assert response.json["fields"] == {"phone": "Enter a phone number, such as +380 67 123 4567."}


def test_enum_error_lists_the_options(owner):
    response = owner.patch("/me", {"language": "de"})

    assert response.json["fields"] == {"language": "Choose one of: 'uk', 'en'."}

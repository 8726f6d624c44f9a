import pytest

MAX_FILE_BYTES = 15 * 2**20


def preview_csv(manager, text):
    return manager.upload_file(text.encode(), "houses.csv", "/houses/import", dryRun="true")


@pytest.mark.parametrize(
    ("field", "limit"), [("number", 60), ("accountNumber", 100), ("alarmHubId", 100)]
)
@pytest.mark.parametrize(("excess_length", "expected_status"), [(0, 201), (1, 422)])
def test_house_text_length_limit(manager, field, limit, excess_length, expected_status):
    body = {"number": "7", field: "1" * (limit + excess_length)}

    assert manager.post("/houses", body).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_search_length_limit(manager, length, expected_status):
    response = manager.get("/houses", query_string={"search": "я" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("row_count", "expected_status"), [(50_000, 200), (50_001, 422)])
def test_import_row_count_limit(manager, row_count, expected_status):
    text = "House,Account\n" + "".join(f"{number},{number}\n" for number in range(row_count))

    assert preview_csv(manager, text).status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_import_file_size_limit(manager, excess_bytes, expected_status):
    text = "House,Notes\n" + "".join(f"{number},{'x' * 10_000}\n" for number in range(1500))
    padding_row = " " * 10_000 + "\n"
    padded_text = (text + padding_row * 100)[: MAX_FILE_BYTES + excess_bytes]

    assert preview_csv(manager, padded_text).status_code == expected_status

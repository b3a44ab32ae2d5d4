import io
import json
from datetime import date
from pathlib import Path

import pytest
from openpyxl import Workbook

from tallyday.imports.service import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.owner import sign_in_owner

CASES_DIRECTORY = Path(__file__).parents[3] / "cases" / "client-import"
EXPECTED_CLIENTS = [
    {**client, "birthday": None, "telegram_username": None, "note": ""}
    for client in json.loads((CASES_DIRECTORY / "expected.json").read_bytes())["clients"]
]


def upload_file(owner, content, **fields):
    data = content.encode() if isinstance(content, str) else content
    return owner.http_client.post(
        "/imports/clients", data={"file": (io.BytesIO(data), "clients"), **fields}
    )


def read_clients(owner, content, **fields):
    response = upload_file(owner, content, **fields)
    assert response.status_code == 200, response.json
    return response.json["clients"]


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("path", sorted(CASES_DIRECTORY.glob("*.csv")), ids=lambda path: path.name)
def test_each_case_file_gives_the_same_clients(owner, path):
    assert read_clients(owner, path.read_bytes()) == EXPECTED_CLIENTS


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_delimiter_is_detected(owner, delimiter):
    text = (CASES_DIRECTORY / "plain.csv").read_text("utf-8").replace(",", delimiter)

    assert read_clients(owner, text) == EXPECTED_CLIENTS


@pytest.mark.parametrize("encoding", ["utf_8", "utf_16", "cp1251"])
def test_encoding_is_detected(owner, encoding):
    preview = upload_file(owner, "Имя;Телефон\nАнна Петрова;+79161234567".encode(encoding)).json

    assert (preview["encoding"], preview["clients"][0]["name"]) == (encoding, "Анна Петрова")


@pytest.mark.parametrize("name", ["Ян", "憨劲焊边憨劲焊边憨劲", "Zoë Müller"])
@pytest.mark.parametrize("ascii_row_count", [0, 2_000])
def test_valid_utf_8_is_read_as_utf_8(owner, name, ascii_row_count):
    ascii_rows = f"{'Ana ' * 40},\n" * ascii_row_count

    clients = read_clients(owner, f"Name,Phone\n{ascii_rows}{name},2025550101")

    assert clients[-1]["name"] == name


@pytest.mark.parametrize("fields", [{}, {"encoding": "utf_8"}])
def test_byte_order_mark_before_a_quoted_cell_is_ignored(owner, fields):
    [client] = read_clients(owner, '"Torres, Ana",202 555 0101'.encode("utf-8-sig"), **fields)

    assert client["name"] == "Torres, Ana"


def test_chosen_encoding_overrides_detection(owner):
    [client] = read_clients(owner, "Name\nЯн".encode("cp1251"), encoding="cp1252")

    assert client["name"] == "ßí"


def test_workbook_with_typed_cells_is_read_from_the_sheet_that_lists_clients(owner):
    rows = [["Clients"], [], ["Name", "Phone", "Birthday"], ["Ana", 442079460001, date(1990, 2, 1)]]

    [client] = read_clients(owner, build_workbook([["Read me"]], rows))

    assert (client["phones"], client["birthday"]) == (["+442079460001"], "1990-02-01")


def test_national_number_uses_the_region_of_the_profile(app):
    owner = sign_in_owner(app, "london@example.com", region="GB")

    assert read_clients(owner, "Name,Tel.\nAna,020 7946 0001")[0]["phones"] == ["+442079460001"]


@pytest.mark.parametrize("phone", ["ask her sister", "555-0101", "1.20256E+10"])
def test_unparsable_phone_goes_into_the_note(owner, phone):
    [client] = read_clients(owner, f"Name,Mobile\nAna,{phone}")

    assert (client["phones"], client["note"]) == ([], f"Mobile: {phone}")


def test_mobile_number_comes_first_in_any_column_order(owner):
    [client] = read_clients(owner, "Name,Home Phone,Mobile Phone\nAna,2025550102,2025550101")

    assert client["phones"] == ["+12025550101", "+12025550102"]


@pytest.mark.parametrize("header", ["Emergency contact", "Emergency phone", "Spouse mobile"])
def test_phone_of_another_person_is_not_the_clients(owner, header):
    [client] = read_clients(owner, f"Name,{header},Phone\nAna,2025550199,2025550101")

    assert client["phones"] == ["+12025550101"]


def test_phone_with_a_remark_is_kept_in_both_fields(owner):
    [client] = read_clients(owner, "Name,Phone\nAna,202 555 0101 (mother)")

    assert (client["phones"], client["note"]) == (["+12025550101"], "Phone: 202 555 0101 (mother)")


@pytest.mark.parametrize(
    "text",
    [
        "Name,Surname\nAna,Torres",
        "Name,Vorname\nTorres,Ana",
        "Last name,First name\nTorres,Ana",
        "Name,Given Name,Family Name\nAna Torres,Ana,Torres",
        "Who,Phone,Email\nAna Torres,,",
        "Clients\nAna Torres,202 555 0101",
        "Clients\nName\nAna Torres",
        "Name\n-----\nAna Torres",
        "First Name,Company\n,Ana Torres",
    ],
)
def test_name_is_found(owner, text):
    assert read_clients(owner, text)[0]["name"] == "Ana Torres"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1990-02-01", "1990-02-01"),
        ("--02-29", "--02-29"),
        ("1st February 1990", "1990-02-01"),
        ("Feb 1", "--02-01"),
        ("25.02.90", "1990-02-25"),
        ("32905", "1990-02-01"),
        ("0/0/00", None),
    ],
)
def test_birthday_is_parsed(owner, text, expected):
    [client] = read_clients(owner, f"Name,Birthday\nAna,{text}")

    assert (client["birthday"], client["note"]) == (expected, "")


def test_ambiguous_birthday_goes_into_the_note(owner):
    [client] = read_clients(owner, "Name,Birthday\nAna,01/02/1990")

    assert (client["birthday"], client["note"]) == (None, "Birthday: 01/02/1990")


def test_another_row_decides_the_order_of_day_and_month(owner):
    clients = read_clients(owner, "Name,Birthday\nAna,01/02/1990\nBen,25/03/1985")

    assert clients[0]["birthday"] == "1990-02-01"


def test_sheet_without_a_header_is_read_by_its_values(owner):
    [client] = read_clients(owner, "Ana Torres;202 555 0101;ana@example.com")

    assert (client["name"], client["phones"], client["email"]) == (
        "Ana Torres",
        ["+12025550101"],
        "ana@example.com",
    )


def test_row_without_a_name_is_listed_with_its_number(owner):
    preview = upload_file(owner, "Name,Phone\n\n,202 555 0101\nAna,").json

    assert preview["skipped_rows"] == [
        {"row_number": 3, "reason": "missing_name", "text": "202 555 0101"}
    ]


def test_name_that_sync_would_reject_is_skipped(owner):
    preview = upload_file(owner, f"Name\n{'a' * 201}").json

    assert preview["skipped_rows"][0]["reason"] == "name_too_long"


def test_unknown_column_with_values_is_reported(owner):
    preview = upload_file(owner, "Name,Referred by,Unused\nAna,Ben,").json

    assert preview["ignored_columns"] == ["Referred by"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", "missing_name_column", id="empty"),
        pytest.param("Item,Price\nShampoo,12", "missing_name_column", id="price list"),
        pytest.param("Phone,Notes\n2025550101,Shade 6N", "missing_name_column", id="no names"),
        pytest.param(bytes(range(256)) * 4, "unreadable_file", id="binary"),
        pytest.param(b"PK\x03\x04damaged", "unreadable_file", id="damaged workbook"),
        pytest.param(
            'Name,Note\nAna,"open quote\nBen,\nCleo,', "unreadable_file", id="unclosed quote"
        ),
        pytest.param("Name\n" + "Ana\n" * (MAX_ROW_COUNT + 1), "too_many_rows", id="rows"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "request_too_large", id="bytes"),
    ],
)
def test_unusable_file_is_refused(owner, content, expected_error):
    assert upload_file(owner, content).json["error"] == expected_error


def test_file_at_the_row_limit_and_above_the_general_request_limit_is_accepted(owner):
    text = "Name,Note\n" + f"Ana,{'a' * 150}\n" * MAX_ROW_COUNT

    assert len(read_clients(owner, text)) == MAX_ROW_COUNT


def test_request_without_a_file_is_refused(owner):
    assert owner.http_client.post("/imports/clients", data={}).status_code == 422


def test_preview_requires_a_token(http_client):
    assert http_client.post("/imports/clients").status_code == 401

"""Turns an uploaded CSV or XLSX file into rows of text."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import cast, get_args
from zipfile import ZipFile

import chardet
from openpyxl import load_workbook

from tallyday.errors import ApiError
from tallyday.imports.schemas import Encoding

DELIMITERS = ",;\t|:~^"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
MAX_WORKSHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 256
LETTER_OR_DIGIT = re.compile(r"[^\W_]")
# Control characters, zero-width spaces and direction marks.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")


@dataclass(frozen=True)
class SheetRow:
    number: int
    # The non-empty cells, by column index.
    cells: dict[int, str]


Sheet = Iterator[SheetRow]


def open_sheets(content: bytes, encoding: Encoding | None) -> tuple[list[Sheet], Encoding | None]:
    """Return each worksheet of an XLSX file, or one reading of a CSV file per delimiter."""
    if content.startswith(ZIP_SIGNATURE):
        return open_worksheets(content), None
    encoding = encoding or detect_encoding(content)
    text = content.decode(encoding, errors="replace").removeprefix("\N{BYTE ORDER MARK}")
    delimiters = [delimiter for delimiter in DELIMITERS if delimiter in text] or [","]
    return [read_rows(read_csv(text, delimiter)) for delimiter in delimiters], encoding


def detect_encoding(content: bytes) -> Encoding:
    codec_name = chardet.detect(
        content,
        max_bytes=len(content) or 1,
        include_encodings=get_args(Encoding),
        compat_names=False,
    )["encoding"]
    if codec_name is None:
        raise ApiError(
            422, "unreadable_file", "file is neither XLSX nor text in a supported encoding"
        )
    return cast(Encoding, codec_name.replace("-", "_"))


def read_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # The added blank line is an empty record, unless an unclosed quote has consumed it.
    lines = io.StringIO(f"{text}\n\n", newline=None)
    record: list[str] = []
    for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
        yield record
    if record:
        raise csv.Error("a quoted field has no closing quote")


@contextmanager
def refuse_damaged_file() -> Iterator[None]:
    try:
        yield
    # openpyxl has no base class for its errors, and passes on those of zipfile, zlib and XML.
    except Exception as error:
        raise ApiError(422, "unreadable_file", f"file is not valid CSV or XLSX: {error}") from error


def open_worksheets(content: bytes) -> list[Sheet]:
    with refuse_damaged_file():
        members = ZipFile(io.BytesIO(content)).infolist()
        if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_BYTES:
            raise ValueError(f"uncompressed size exceeds {MAX_UNCOMPRESSED_BYTES} bytes")
        worksheets = load_workbook(io.BytesIO(content), read_only=True, data_only=True).worksheets
    for worksheet in worksheets:
        # Some programs record wrong dimensions, which would truncate the rows.
        worksheet.reset_dimensions()
    return [
        read_rows(islice(worksheet.values, MAX_WORKSHEET_ROW_COUNT)) for worksheet in worksheets
    ]


def read_rows(records: Iterable[Sequence[object]]) -> Sheet:
    with refuse_damaged_file():
        for number, values in enumerate(records, start=1):
            if not any(values):
                continue
            cells = {
                index: text
                for index, value in enumerate(values[:MAX_COLUMN_COUNT])
                if value and (text := format_cell(value))
            }
            # A row of punctuation, such as a rule of dashes, counts as empty.
            if any(LETTER_OR_DIGIT.search(text) for text in cells.values()):
                yield SheetRow(number, cells)


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", str(value))).strip()

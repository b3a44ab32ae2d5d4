"""Finds the sheet, the header row and the meaning of each column."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, dropwhile, islice, takewhile

from openpyxl.utils import get_column_letter

from tallyday.errors import ApiError
from tallyday.imports.addresses import is_valid_phone, parse_emails
from tallyday.imports.headers import NAME_FIELDS, ClientField, is_ignored_header, match_header
from tallyday.imports.sheets import Sheet, SheetRow

SAMPLE_ROW_COUNT = 50


@dataclass(frozen=True)
class Column:
    index: int
    # The column's letter when the sheet has no header row.
    header: str
    field: ClientField | None


@dataclass(frozen=True)
class Layout:
    columns: list[Column]
    data_rows: Iterator[SheetRow]
    has_header: bool
    # Without a header: the rows above the first phone or email, which may or may not be clients.
    presumed_heading_rows: list[SheetRow]


def find_layout(sheets: list[Sheet], region: str) -> Layout:
    """Return the layout that yields the most client fields."""
    layouts = []
    refusal = ApiError(422, "missing_name_column", "no column has a header such as Name")
    for sheet in sheets:
        try:
            sample = list(islice(sheet, SAMPLE_ROW_COUNT))
        except ApiError as error:
            # A valid file can be malformed when it is read with the wrong delimiter.
            refusal = error
            continue
        header_row = find_header_row(sample)
        layout = (
            read_header_layout(header_row, sample, sheet, region)
            if header_row
            else infer_layout(sample, sheet, region)
        )
        if layout:
            layouts.append(layout)
    if not layouts:
        raise refusal
    return max(layouts, key=lambda layout: (count_fields(layout), layout.has_header))


def count_fields(layout: Layout) -> int:
    return len({column.field for column in layout.columns if column.field})


def count_header_fields(row: SheetRow) -> int:
    """A single match counts only when it is a name: a data row can hold a word such as "mobile"."""
    fields = {field for cell in row.cells.values() if (field := match_header(cell))}
    return len(fields) if len(fields) > 1 or fields & NAME_FIELDS else 0


def find_header_row(sample: list[SheetRow]) -> SheetRow | None:
    # Above a table of several columns, a single cell such as "Clients" is a title.
    min_cell_count = 2 if sum(len(row.cells) > 1 for row in sample) >= len(sample) / 2 else 1
    rows = [row for row in sample if len(row.cells) >= min_cell_count and count_header_fields(row)]
    return max(rows, key=count_header_fields, default=None)


def read_header_layout(
    header_row: SheetRow, sample: list[SheetRow], remaining_rows: Sheet, region: str
) -> Layout | None:
    rows_below = sample[sample.index(header_row) + 1 :]
    # A second header row, such as "Name" below "Clients", is not a client.
    sample_rows = list(
        dropwhile(lambda row: count_header_fields(row) == len(row.cells), rows_below)
    )

    fields = {index: match_header(header) for index, header in header_row.cells.items()}
    for index, header in header_row.cells.items():
        if fields[index] not in (None, ClientField.NAME) or is_ignored_header(header):
            continue
        # A header such as "Contact" can stand above names, phones or emails.
        fields[index] = infer_address_field(sample_rows, index, region) or fields[index]
        lacks_name = NAME_FIELDS.isdisjoint(fields.values())
        if lacks_name and not fields[index] and is_text_column(sample_rows, index):
            fields[index] = ClientField.NAME
    if NAME_FIELDS.isdisjoint(fields.values()):
        return None

    columns = [Column(index, header, fields[index]) for index, header in header_row.cells.items()]
    data_rows = (row for row in chain(sample_rows, remaining_rows) if row.cells != header_row.cells)
    return Layout(columns, data_rows, has_header=True, presumed_heading_rows=[])


def infer_address_field(rows: list[SheetRow], index: int, region: str) -> ClientField | None:
    values = [row.cells[index] for row in rows if index in row.cells]
    if sum(parse_emails(value) == [value.lower()] for value in values) > len(values) / 2:
        return ClientField.EMAIL
    if sum(is_valid_phone(value, region) for value in values) > len(values) / 2:
        return ClientField.PHONE
    return None


def infer_layout(sample: list[SheetRow], remaining_rows: Sheet, region: str) -> Layout | None:
    """Without a header, the first text column is the name, and the other ones are notes."""
    indexes = sorted({index for row in sample for index in row.cells})
    fields = {index: infer_address_field(sample, index, region) for index in indexes}
    address_indexes = {index for index in indexes if fields[index]}
    text_indexes = [
        index for index in indexes if not fields[index] and is_text_column(sample, index)
    ]
    if not (address_indexes and text_indexes):
        return None
    fields[text_indexes[0]] = ClientField.NAME

    def lacks_address(row: SheetRow) -> bool:
        return not any(infer_address_field([row], index, region) for index in address_indexes)

    heading_rows = list(takewhile(lacks_address, sample))
    columns = [
        Column(index, get_column_letter(index + 1), field or ClientField.NOTE)
        for index, field in fields.items()
    ]
    data_rows = chain(sample[len(heading_rows) :], remaining_rows)
    return Layout(columns, data_rows, has_header=False, presumed_heading_rows=heading_rows)


def is_text_column(rows: list[SheetRow], index: int) -> bool:
    return sum(row.cells.get(index, "")[:1].isalpha() for row in rows) > len(rows) / 2

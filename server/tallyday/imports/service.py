"""Reads a client list for a preview. Nothing is stored: the app saves what the owner accepts."""

from itertools import islice
from uuid import UUID

from tallyday.accounts.queries import load_profile
from tallyday.errors import ApiError
from tallyday.imports.layout import Layout, find_layout
from tallyday.imports.row_parser import RowParser, skip_row
from tallyday.imports.schemas import ClientImportResponse, Encoding, ImportedClient, SkippedRow
from tallyday.imports.sheets import SheetRow, open_sheets

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000


def preview_client_import(
    user_id: UUID, content: bytes, encoding: Encoding | None
) -> ClientImportResponse:
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "request_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    region = load_profile(user_id).region
    sheets, encoding = open_sheets(content, encoding)
    layout = find_layout(sheets, region)
    rows = list(islice(layout.data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise ApiError(422, "too_many_rows", f"file has more than {MAX_ROW_COUNT} rows")

    parser = RowParser(layout.columns, rows, region)
    results = [
        *(skip_row(row, "heading") for row in layout.presumed_heading_rows),
        *(parser.parse_row(row) for row in rows),
    ]
    return ClientImportResponse(
        clients=[result for result in results if isinstance(result, ImportedClient)],
        skipped_rows=[result for result in results if isinstance(result, SkippedRow)],
        ignored_columns=list_ignored_columns(layout, rows),
        encoding=encoding,
    )


def list_ignored_columns(layout: Layout, rows: list[SheetRow]) -> list[str]:
    filled_indexes = {index for row in rows for index in row.cells}
    return [
        column.header
        for column in layout.columns
        if column.field is None and column.index in filled_indexes
    ]

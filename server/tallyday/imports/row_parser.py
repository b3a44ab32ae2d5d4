"""Turns one row into a client. A value that fits no field goes into the note."""

from collections import defaultdict

from tallyday.imports.addresses import parse_emails, parse_phones, parse_telegram_username
from tallyday.imports.birthdays import OUTLOOK_EMPTY_DATE, detect_date_order, parse_birthday
from tallyday.imports.headers import ClientField, rank_header
from tallyday.imports.layout import Column
from tallyday.imports.schemas import ImportedClient, SkippedRow, SkipReason
from tallyday.imports.sheets import SheetRow

# The limits of ClientRow.
MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 10_000
MAX_PHONE_COUNT = 20

MAX_EXCERPT_LENGTH = 120


def skip_row(row: SheetRow, reason: SkipReason) -> SkippedRow:
    excerpt = ", ".join(row.cells.values())[:MAX_EXCERPT_LENGTH]
    return SkippedRow(row_number=row.number, reason=reason, text=excerpt)


class RowParser:
    def __init__(self, columns: list[Column], rows: list[SheetRow], region: str) -> None:
        self.columns_by_index = {column.index: column for column in columns}
        self.ranks_by_index = {column.index: rank_header(column.header) for column in columns}
        self.region = region
        birthday_indexes = {
            column.index for column in columns if column.field is ClientField.BIRTHDAY
        }
        self.date_order = detect_date_order(
            row.cells[index] for row in rows for index in birthday_indexes.intersection(row.cells)
        )

    def parse_row(self, row: SheetRow) -> ImportedClient | SkippedRow:
        name = self.build_name(row)
        if not name:
            return skip_row(row, "missing_name")
        if len(name) > MAX_NAME_LENGTH:
            return skip_row(row, "name_too_long")

        client = ImportedClient(
            name=name, phones=[], email=None, telegram_username=None, birthday=None, note=""
        )
        note_lines = []
        known_indexes = [index for index in row.cells if index in self.columns_by_index]
        for index in sorted(known_indexes, key=lambda index: self.ranks_by_index[index]):
            column, cell = self.columns_by_index[index], row.cells[index]
            if column.field is ClientField.NOTE:
                note_lines.append(cell)
            unused_texts = self.assign_cell(client, column.field, cell)
            note_lines += [f"{column.header}: {text}" for text in unused_texts]
        note_lines += [
            cell for index, cell in row.cells.items() if index not in self.columns_by_index
        ]
        client.note = "\n".join(note_lines)
        return client if len(client.note) <= MAX_NOTE_LENGTH else skip_row(row, "note_too_long")

    def build_name(self, row: SheetRow) -> str:
        words: defaultdict[ClientField | None, list[str]] = defaultdict(list)
        for index, cell in row.cells.items():
            if column := self.columns_by_index.get(index):
                words.setdefault(column.field, cell.split())
        name = words[ClientField.NAME]

        def list_missing_words(*fields: ClientField) -> list[str]:
            return [word for field in fields for word in words[field] if word not in name]

        # "Name" can be the full name, the first name beside "Surname", or the reverse.
        if not (words[ClientField.FIRST_NAME] and words[ClientField.LAST_NAME] and name):
            given_names = list_missing_words(ClientField.FIRST_NAME, ClientField.MIDDLE_NAME)
            name = [*given_names, *name, *list_missing_words(ClientField.LAST_NAME)]
        return " ".join(name or words[ClientField.COMPANY])

    def assign_cell(
        self, client: ImportedClient, field: ClientField | None, cell: str
    ) -> list[str]:
        """Store `cell` in `client`, and return the texts that did not fit `field`."""
        match field:
            case ClientField.PHONE:
                new_phones, unparsed_parts = parse_phones(cell, self.region)
                phones = list(dict.fromkeys(client.phones + new_phones))
                client.phones = phones[:MAX_PHONE_COUNT]
                return unparsed_parts + phones[MAX_PHONE_COUNT:]
            case ClientField.EMAIL:
                client.email = client.email or next(iter(parse_emails(cell)), None)
                return [] if cell.lower() == client.email else [cell]
            case ClientField.TELEGRAM:
                username = parse_telegram_username(cell)
                client.telegram_username = client.telegram_username or username
                return [] if username and username == client.telegram_username else [cell]
            case ClientField.BIRTHDAY if not OUTLOOK_EMPTY_DATE.fullmatch(cell):
                birthday = parse_birthday(cell, self.date_order)
                client.birthday = client.birthday or birthday
                return [] if birthday and birthday == client.birthday else [cell]
            case _:
                return []

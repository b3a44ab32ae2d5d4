"""The client field that a column header names."""

import re
import unicodedata
from enum import Enum, auto


class ClientField(Enum):
    NAME = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    PHONE = auto()
    EMAIL = auto()
    TELEGRAM = auto()
    BIRTHDAY = auto()
    NOTE = auto()


NAME_FIELDS = {ClientField.NAME, ClientField.FIRST_NAME, ClientField.LAST_NAME, ClientField.COMPANY}

PERSON = "(client|customer|contact|patient|student|pupil|person|guest|member)s?"

# Each pattern matches a whole header after normalize_header. The first match wins.
HEADER_PATTERNS = {
    ClientField.FIRST_NAME: f"({PERSON})?(first(name)?|givenname|forename)|vorname|prenom",
    ClientField.MIDDLE_NAME: "middle(name)?|additionalname|отчество",
    ClientField.LAST_NAME: (
        f"({PERSON})?(last(name)?|familyname|surname)|nachname|apellidos?|фамилия|прізвище"
    ),
    ClientField.NAME: (
        f"({PERSON})?(full|display)?names?|{PERSON}"
        "|nom|nome|nombre|cliente|kunde|имя|імя|фио|піб|клиент|клієнт"
    ),
    ClientField.COMPANY: "(company|organi[sz]ation)(name)?",
    ClientField.EMAIL: ".*email.*|mail|correo.*|courriel|.*почта|.*пошта",
    ClientField.TELEGRAM: "telegram(username)?",
    ClientField.PHONE: (
        ".*(phone|mobile|telefon|телефон).*|(tel|cell|mob|contact|whatsapp)(no|number)?"
        "|handy|mobil|movil|portable|тел"
    ),
    ClientField.BIRTHDAY: (
        "birthday|birthdate|dateofbirth|dob|born"
        "|geburts(tag|datum)|.*naissance|.*nacimiento|.*рождения|.*народження"
    ),
    ClientField.NOTE: "notes?|comments?|remarks?|notas?|notiz(en)?|заметк.|примечани.|комментари.",
}

MOBILE_HEADER_PATTERN = re.compile("mob|cell|handy|movil|portable|whatsapp|моб")

# Columns about an address, such as Google's "Phone 1 - Label", and other people's numbers.
IGNORED_HEADER_PATTERN = re.compile(
    "(label|type|emaildisplayname|consent|optin)$|phonetic|marketing|fax|pager"
    "|assistant|doctor|emergency|nextofkin|referr|spouse"
)


def normalize_header(header: str) -> str:
    """Keep only the letters outside parentheses, in lowercase and without accents."""
    text = unicodedata.normalize("NFKD", header.partition("(")[0].casefold())
    return "".join(filter(str.isalpha, text))


def is_ignored_header(header: str) -> bool:
    return IGNORED_HEADER_PATTERN.search(normalize_header(header)) is not None


def match_header(header: str) -> ClientField | None:
    # An address such as ana@email.example is a value, not a header.
    if "@" in header or is_ignored_header(header):
        return None
    text = normalize_header(header)
    matches = (field for field, pattern in HEADER_PATTERNS.items() if re.fullmatch(pattern, text))
    return next(matches, None)


def rank_header(header: str) -> tuple[bool, list[str]]:
    """Order mobile numbers first, then "Phone" before "Phone 2": messages go to the first one."""
    is_mobile = MOBILE_HEADER_PATTERN.search(normalize_header(header)) is not None
    return not is_mobile, re.findall(r"\d+", header)

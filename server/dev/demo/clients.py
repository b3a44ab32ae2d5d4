"""Fictional clients, with phone numbers from the range reserved for fiction."""

from datetime import timedelta

from dev.demo.business import DemoBusiness
from tallyday.models.clients import Client
from tallyday.sync.synced_table import Row

# fmt: off
CLIENT_NAMES = [
    "Ana Torres", "Ben Okafor", "Chloe Bennett", "Dana Ruiz", "Elise Moreau", "Farah Nasser",
    "Grace Kim", "Hugo Lindqvist", "Iris Novak", "Ivy Chen", "Jade Coleman", "Kai Nakamura",
    "Leo Park", "Marcus Lee", "Mia Rossi", "Nora Whitfield", "Omar Haddad", "Priya Raman",
    "Quinn Foster", "Rosa Delgado", "Ruth Adler", "Sofia Petrova", "Tess Ward", "Uma Desai",
    "Victor Almeida", "Wendy Brooks", "Xavier Dumont", "Yara Mansour", "Zoë Keller", "Hana Sato",
    "Isaac Boateng", "Julia Marek", "Kara Doyle", "Lena Fischer", "Miles Grant", "Nina Kovac",
    "Olive Hart", "Paolo Greco", "Rhea Kapoor", "Simon Blake", "Talia Stone", "Vera Lund",
]
# fmt: on

BIRTHDAY_CLIENT_NAME = "Dana Ruiz"

NOTES = {
    "Farah Nasser": "Shade 6N with 20 volume. Prefers afternoons.",
    "Nora Whitfield": "Sensitive scalp.",
}


def build_client(business: DemoBusiness, index: int, name: str) -> Row:
    birthday = business.now.date() - timedelta(days=business.random.randint(20 * 365, 65 * 365))
    if name == BIRTHDAY_CLIENT_NAME:
        # A multiple of four years, so that February 29 stays valid.
        birthday = business.now.date().replace(year=business.now.year - 32)
    return {
        "name": name,
        "phones": [f"+120255501{index + 10}"],
        "email": f"{name.split()[0].lower()}@example.com" if index % 3 == 2 else None,
        "birthday": birthday.isoformat() if index % 2 else None,
        "note": NOTES.get(name, ""),
        "created_at": business.now - timedelta(days=340),
    }


def create_clients(business: DemoBusiness) -> None:
    clients = [build_client(business, index, name) for index, name in enumerate(CLIENT_NAMES)]
    business.writer.insert_rows(Client, [*clients, {"name": "Walter Price", "archived": True}])

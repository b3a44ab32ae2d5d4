"""The contacts of one stand-in Google account, held in memory."""

from typing import Any, Self

Person = dict[str, Any]

SAMPLE_CONTACTS = [
    ("Ana", "Torres", "(202) 555-0110"),
    ("Bianca", "Ferrari", "(202) 555-0171"),
    ("Daniel", "Osei", "(202) 555-0172"),
    ("Maya", "Lindgren", "+44 20 7946 0173"),
]


class AddressBook:
    def __init__(self) -> None:
        self.people: dict[str, Person] = {}
        # Increases with each write. Etags and sync tokens are revisions.
        self.revision = 0
        self.min_sync_revision = 0

    @classmethod
    def create_sample(cls) -> Self:
        book = cls()
        for given_name, family_name, phone in SAMPLE_CONTACTS:
            names = [{"givenName": given_name, "familyName": family_name}]
            book.save_person({"names": names, "phoneNumbers": [{"value": phone}]})
        return book

    def save_person(self, person: Person) -> Person:
        self.revision += 1
        etag = str(self.revision)
        resource_name = person.get("resourceName", f"people/c{self.revision}")
        metadata = {**person.get("metadata", {}), "sources": [{"type": "CONTACT", "etag": etag}]}
        saved_person = {**person, "resourceName": resource_name, "etag": etag, "metadata": metadata}
        self.people[resource_name] = saved_person
        return saved_person

    def replace_people(self, people: list[Person]) -> None:
        self.people.clear()
        self.revision += 1
        self.min_sync_revision = self.revision
        for person in people:
            self.save_person(person)

    def list_people(self, since_revision: int | None) -> list[Person]:
        people = self.people.values()
        if since_revision is None:
            return [person for person in people if not person["metadata"].get("deleted")]
        return [person for person in people if int(person["etag"]) > since_revision]

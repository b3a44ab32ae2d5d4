"""The People API methods that the app calls, after Google's people.v1 discovery document."""

from collections import defaultdict
from typing import Any, NoReturn

from apiflask import APIBlueprint
from flask import abort, make_response, request

from dev.google.address_book import AddressBook, Person

MAX_PAGE_SIZE = 1000

blueprint = APIBlueprint(
    "dev_people", __name__, url_prefix="/dev/google/people", enable_openapi=False
)
address_books: defaultdict[str, AddressBook] = defaultdict(AddressBook.create_sample)


def refuse_request(code: int, status: str, message: str, **fields: Any) -> NoReturn:
    error = {"code": code, "status": status, "message": message, **fields}
    abort(make_response({"error": error}, code))


def get_address_book() -> AddressBook:
    if not (request.authorization and request.authorization.token):
        refuse_request(401, "UNAUTHENTICATED", "Request is missing a credential.")
    return address_books[request.authorization.token]


def get_field_mask(parameter: str) -> list[str]:
    if not request.args.get(parameter):
        refuse_request(400, "INVALID_ARGUMENT", f"{parameter} mask is required.")
    return request.args[parameter].split(",")


def apply_field_mask(person: Person) -> Person:
    fields = ["resourceName", "etag", *get_field_mask("personFields")]
    return {field: person[field] for field in fields if person.get(field)}


def get_stored_person(person_id: str) -> Person:
    person = get_address_book().people.get(f"people/{person_id}")
    if person is None or person["metadata"].get("deleted"):
        refuse_request(404, "NOT_FOUND", "Requested entity was not found.")
    return person


@blueprint.get("/v1/people/me/connections")
def list_connections() -> dict[str, Any]:
    book = get_address_book()
    since_revision = request.args.get("syncToken", type=int)
    if since_revision is not None and since_revision < book.min_sync_revision:
        details = [
            {"@type": "type.googleapis.com/google.rpc.ErrorInfo", "reason": "EXPIRED_SYNC_TOKEN"}
        ]
        refuse_request(400, "FAILED_PRECONDITION", "Sync token is expired.", details=details)
    page_size = request.args.get("pageSize", 100, type=int)
    if page_size > MAX_PAGE_SIZE:
        refuse_request(400, "INVALID_ARGUMENT", f"pageSize must be at most {MAX_PAGE_SIZE}.")

    people = book.list_people(since_revision)
    start = request.args.get("pageToken", 0, type=int)
    end = start + page_size
    page: dict[str, Any] = {}
    if people:
        page = {
            "connections": list(map(apply_field_mask, people[start:end])),
            "totalItems": len(people),
        }
    if end < len(people):
        page["nextPageToken"] = str(end)
    elif request.args.get("requestSyncToken") == "true":
        page["nextSyncToken"] = str(book.revision)
    return page


@blueprint.get("/v1/people/<person_id>")
def get_person(person_id: str) -> Person:
    return apply_field_mask(get_stored_person(person_id))


@blueprint.post("/v1/people:createContact")
def create_contact() -> Person:
    return apply_field_mask(get_address_book().save_person(request.get_json()))


@blueprint.patch("/v1/people/<person_id>:updateContact")
def update_contact(person_id: str) -> Person:
    person, body = get_stored_person(person_id), request.get_json()
    sources = body.get("metadata", {}).get("sources")
    if not sources:
        refuse_request(400, "INVALID_ARGUMENT", "person.metadata.sources is required.")
    if sources[0]["etag"] != person["etag"]:
        refuse_request(400, "FAILED_PRECONDITION", "The etag differs from the current one.")
    changes = {field: body.get(field, []) for field in get_field_mask("updatePersonFields")}
    if any(len(changes.get(field, [])) > 1 for field in ("names", "birthdays")):
        refuse_request(400, "INVALID_ARGUMENT", "names and birthdays are singletons.")
    return get_address_book().save_person({**person, **changes})


@blueprint.delete("/v1/people/<person_id>:deleteContact")
def delete_contact(person_id: str) -> dict[str, Any]:
    resource_name = get_stored_person(person_id)["resourceName"]
    get_address_book().save_person({"resourceName": resource_name, "metadata": {"deleted": True}})
    return {}


@blueprint.put("/address-book")
def replace_address_book() -> dict[str, Any]:
    """For tests; not part of Google's API. Also expires every sync token."""
    get_address_book().replace_people(request.get_json())
    return {}

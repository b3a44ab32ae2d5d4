from io import BytesIO

import pytest
from PIL import Image

from tallyday.booking.display import describe_time_zone
from tallyday.booking.logo import MAX_UPLOAD_BYTES
from tallyday.models.users import Profile
from tests.support.factories import build_service


def encode_png(size):
    output = BytesIO()
    Image.new("1", size).save(output, "PNG")
    return output.getvalue()


def upload_logo(owner, content):
    return owner.http_client.put("/booking/logo", data={"file": (BytesIO(content), "logo.png")})


def get_logo_path(owner):
    return f"/logos/{owner.pull_rows('booking_settings')[0]['logo_id']}.webp"


@pytest.mark.parametrize("path", ["/book/unknown", "/book/%00", "/manage/unknown", "/manage/%00"])
def test_unknown_link_gives_page_with_404(http_client, path):
    response = http_client.get(path)

    assert response.status_code == 404
    assert "This link doesn’t work" in response.text


def test_page_says_that_booking_is_off(page):
    page.update_settings(enabled=False)

    assert "Online booking is off" in page.visitor.get(page.path).text


def test_names_are_escaped(page):
    page.update_row(Profile, page.owner.id, business_name="<b>Studio</b>")
    page.add_row("services", build_service(name='"><b>Color</b>'))

    html = page.visitor.get(page.path).text

    assert "&lt;b&gt;Color" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    ("currency", "expected"), [("JPY", "¥2,500"), ("KWD", "KWD\N{NO-BREAK SPACE}2.500")]
)
def test_price_uses_iso_minor_units(page, currency, expected):
    page.add_row("services", build_service(currency=currency, price_minor=2500))

    assert expected in page.visitor.get(page.path).text


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("America/New_York", "Eastern Time (New York)"),
        ("UTC", "UTC"),
        ("GMT", "UTC"),
        ("Etc/GMT-3", "UTC+03:00"),
    ],
)
def test_time_zone_is_named(name, expected):
    assert describe_time_zone(name) == expected


def test_new_slug_replaces_old_link(page):
    page.owner.http_client.put("/booking/slug", json={"slug": "juniper"})

    assert page.visitor.get("/book/Juniper/").status_code == 200
    assert page.visitor.get(page.path).status_code == 404


def test_slug_of_other_account_is_refused(owner, other_owner):
    other_owner.http_client.put("/booking/slug", json={"slug": "juniper"})

    response = owner.http_client.put("/booking/slug", json={"slug": "juniper"})

    assert response.json["error"] == "slug_taken"


def test_logo_is_resized_and_reencoded(owner, http_client):
    upload_logo(owner, encode_png((1024, 512)))

    logo = Image.open(BytesIO(http_client.get(get_logo_path(owner)).data))
    assert (logo.format, logo.size) == ("WEBP", (256, 128))


def test_removed_logo_is_not_served(owner, http_client):
    upload_logo(owner, encode_png((64, 64)))
    path = get_logo_path(owner)

    owner.http_client.delete("/booking/logo")

    assert http_client.get(path).status_code == 404


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        (b"<svg></svg>", 422),
        (encode_png((512, 512))[:60], 422),
        (encode_png((6000, 6000)), 422),
        (bytes(MAX_UPLOAD_BYTES + 1), 413),
    ],
    ids=["svg", "truncated", "too many pixels", "too many bytes"],
)
def test_unusable_logo_is_refused(owner, content, expected_status):
    assert upload_logo(owner, content).status_code == expected_status

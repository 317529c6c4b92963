"""Input that Schemathesis does not generate."""

from random import Random
from uuid import uuid4

import pytest

from tests.support.chat import ChatClient
from tests.support.media import build_photo, build_video, put_media

UNSTORABLE_TEXTS = ["a\x00b", "a\ud83db"]
CORRUPTED_FILE_COUNT = 15

# The call, a function from a text to the body, and the text's maximum length.
TEXT_FIELDS = [
    ("PATCH /me", lambda text: {"address": text}, 200),
    ("PATCH /circles/{requester_circle}", lambda text: {"name": text}, 40),
    ("PATCH /runs/{requester_run}", lambda text: {"chainName": text}, 80),
    ("POST /runs/{run}/requests", lambda text: {"items": [{"id": uuid4(), "text": text}]}, 120),
    ("PATCH /items/{item}", lambda text: {"note": text}, 200),
    ("PATCH /list/{entry}", lambda text: {"text": text}, 120),
    ("PATCH /board/{pin}", lambda text: {"storeTag": text}, 80),
]
for_each_text_field = pytest.mark.parametrize(
    ("call", "build_body", "max_length"), TEXT_FIELDS, ids=[field[0] for field in TEXT_FIELDS]
)


def send_body(scenario, call, body):
    method, path = call.format(**scenario.ids).split()
    return scenario.clients["requester"].open(path, method=method, json=body)


@for_each_text_field
def test_emoji_at_the_length_limit_are_stored(scenario, call, build_body, max_length):
    response = send_body(scenario, call, build_body("🥑" * max_length))

    assert "🥑" * max_length in str(response.json)


@for_each_text_field
def test_rejection_of_long_text_names_the_limit(scenario, call, build_body, max_length):
    response = send_body(scenario, call, build_body("🥑" * (max_length + 1)))

    assert f"at most {max_length} characters" in response.json["message"]


@for_each_text_field
@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_text_returns_422(scenario, call, build_body, max_length, text):
    assert send_body(scenario, call, build_body(text)).status_code == 422


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_field_name_returns_422(owner_client, text):
    assert owner_client.patch("/me", json={text: 1}).status_code == 422


@pytest.mark.parametrize(
    "url",
    [
        "/stores?q=a%00b",
        "/stores?q=%ED%A0%BD",
        "/stores?lat=nan&lon=inf",
        "/invites/a%00b",
        "/invite/a%00b",
        "/assets/a%00b",
        "/receipts?before=0001-01-01T00:00:00%2B23:00",
    ],
)
def test_unusual_url_is_not_a_server_error(owner_client, url):
    assert owner_client.get(url).status_code < 500


@pytest.mark.parametrize(
    "body", [b"[" * 100_000, b"9" * 100_000, b"\xff\xfe\xfd"], ids=["nesting", "digits", "encoding"]
)
def test_unparsable_body_returns_400(owner_client, body):
    assert owner_client.patch("/me", data=body, content_type="application/json").status_code == 400


def test_rejection_of_large_body_names_the_limit(owner_client):
    response = owner_client.patch("/me", json={"address": "a" * 256 * 1024})

    assert response.json["message"] == "body must be at most 256 KB"


@pytest.mark.parametrize(
    ("call", "field_name"),
    [
        ("PATCH /items/{item}", "priceCents"),
        ("PATCH /runs/{run}", "taxCents"),
        ("POST /settlements", "totalOverrideCents"),
        ("POST /settlements", "tipCents"),
        ("POST /settlements", "giftCents"),
    ],
)
def test_rejection_of_large_amount_names_the_limit(scenario, call, field_name):
    message = send_body(scenario, call, {field_name: 1_000_001}).json["message"]

    assert f"{field_name}: Input should be less than or equal to 1000000" in message


@pytest.mark.parametrize("event_name", ["message", "join"])
@pytest.mark.parametrize(
    "payload", [None, 7, [], b"\x00", *UNSTORABLE_TEXTS, {"a\ud83db": 1}], ids=ascii
)
def test_malformed_socket_payload_is_acknowledged_with_422(owner, circle, event_name, payload):
    socket = ChatClient(owner, "circle", circle.id).socket

    assert socket.emit(event_name, payload, callback=True)["status"] == 422


@pytest.mark.parametrize("event_name", ["message", "join"])
@pytest.mark.parametrize("arguments", [(), (1, 2)], ids=len)
def test_wrong_argument_count_is_acknowledged_with_422(owner, circle, event_name, arguments):
    socket = ChatClient(owner, "circle", circle.id).socket

    assert socket.emit(event_name, *arguments, callback=True)["status"] == 422


def corrupt_bytes(content, seed):
    random = Random(seed)
    corrupted = bytearray(content)
    for index in random.sample(range(len(content)), 4):
        corrupted[index] = random.randrange(256)
    return bytes(corrupted)


@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "WEBP", "HEIF", "MOV"])
@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupted_upload_is_stored_or_rejected(owner_client, file_format):
    kind = "video" if file_format == "MOV" else "photo"
    content = build_video() if kind == "video" else build_photo(image_format=file_format)

    status_codes = {
        put_media(owner_client, uuid4(), kind, corrupt_bytes(content, seed)).status_code
        for seed in range(CORRUPTED_FILE_COUNT)
    }

    assert status_codes <= {204, 422}

"""An HTTP client that signs in with an emailed code, since production has no test login."""

import time
from collections.abc import Callable
from io import BytesIO
from typing import Any, TypeVar
from uuid import uuid4

import httpx
from PIL import Image

from dev.production.services import SmtpServer

TIMEOUT_SECONDS = 120

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result], interval_seconds: float = 0.05) -> Result:
    """Return the first truthy result, or raise TimeoutError."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} was falsy for {TIMEOUT_SECONDS} s")
        time.sleep(interval_seconds)
    return result


class Account:
    def __init__(self, api_url: str, smtp_server: SmtpServer) -> None:
        self.email = f"{uuid4().hex}@example.com"
        self.http = httpx.Client(base_url=api_url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.send_request("POST", "/auth/codes", email=self.email)
        (subject,) = wait_until(lambda: smtp_server.list_subjects(self.email))
        self.code = subject.split()[0]
        session = self.send_request("POST", "/auth/session", email=self.email, code=self.code)
        self.token: str = session["token"]
        self.http.headers["Authorization"] = f"Bearer {self.token}"

    def send_request(self, method: str, path: str, **body: object) -> Any:
        response = self.http.request(method, path, json=body or None).raise_for_status()
        return response.json() if response.content else None

    def create_entity(self, path: str, **fields: object) -> str:
        return str(self.send_request("POST", path, id=str(uuid4()), **fields)["id"])

    def create_circle(self, member: "Account") -> str:
        circle_id = self.create_entity("/circles", name="Maple Street")
        invite = self.send_request("POST", "/invites", circleId=circle_id)
        member.send_request("POST", f"/invites/{invite['token']}/accept")
        return circle_id

    def create_run(self, circle_id: str, **fields: object) -> str:
        fields |= {"chainName": "Corner Market", "circleIds": [circle_id], "etaMinutes": 30}
        return self.create_entity("/runs", **fields)

    def add_items(self, run_id: str, item_count: int) -> Any:
        items = [{"id": str(uuid4()), "text": "Eggs"} for _ in range(item_count)]
        return self.send_request("POST", f"/runs/{run_id}/requests", items=items)

    def upload_photo(self, media_id: str) -> httpx.Response:
        photo = BytesIO()
        Image.new("RGB", (60, 40)).save(photo, "JPEG")
        return self.http.put(f"/media/{media_id}/photo", files={"file": photo.getvalue()})

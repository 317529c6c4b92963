"""Work that needs the scheduler, the worker or a gateway, started while a fault is active."""

from datetime import UTC, datetime
from uuid import uuid4

from dev.production.clients import Account
from faults.deployment import Deployment


class BackgroundWork:
    def __init__(self, deployment: Deployment) -> None:
        self._deployment = deployment
        self._runner, member = self.sign_in_account(), self.sign_in_account()
        self._circle_id = self._runner.create_circle(member)
        member.send_request("PUT", "/me/device", platform="ios", token="device-token")

    def sign_in_account(self) -> Account:
        return Account(self._deployment.servers[1].url, self._deployment.smtp_server)

    def request_sign_in_code(self) -> tuple[str, int]:
        """Return the address that the code is for, and the response's status."""
        email = f"{uuid4().hex}@example.com"
        return email, self._runner.http.post("/auth/codes", json={"email": email}).status_code

    def upload_photo(self) -> int:
        return self._runner.upload_photo(str(uuid4())).status_code

    def schedule_run(self, due_timestamp: float) -> str:
        due_time = datetime.fromtimestamp(due_timestamp, UTC)
        return self._runner.create_run(self._circle_id, scheduledFor=due_time.isoformat())

    def count_run_pushes(self, run_id: str) -> int:
        """A run's only push is the one that says it has gone live."""
        notifications = self._deployment.relay.list_notifications()
        return sum(run_id in str(notification["data"]) for notification in notifications)

    def cancel_run(self, run_id: str) -> None:
        self._runner.send_request("PATCH", f"/runs/{run_id}", status="cancelled")

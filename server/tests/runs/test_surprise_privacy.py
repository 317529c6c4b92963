"""Runs one scenario with and without a surprise, and compares all that the recipient receives."""

import json
import re

import pytest

from tests.support.clients import connect_socket, create_client
from tests.support.factories import UserFactory, create_circle
from tests.support.run_api import patch_item, patch_request, patch_run, post_items, post_surprise
from tests.support.runs import create_run

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
TIMESTAMP_PATTERN = r"\d{4}-\d\d-\d\dT[\d:.]+"
EMAIL_PATTERN = r"user\d+@example\.com"
GENERATED_VALUES = re.compile(f"{UUID_PATTERN}|{TIMESTAMP_PATTERN}|{EMAIL_PATTERN}")


class SurpriseScenario:
    """A live run of the giver, with one item from the recipient."""

    def __init__(self):
        giver, self.recipient = UserFactory(display_name="Ana"), UserFactory(display_name="Rosa")
        self.giver_client = create_client(giver)
        self.recipient_client = create_client(self.recipient)
        self.circle = create_circle(giver, self.recipient)
        self.run = create_run(giver, self.circle)
        (self.item,) = post_items(self.recipient_client, self.run, "Eggs").json["items"]
        self.socket = connect_socket(self.recipient_client.token)

    def buy_surprise(self):
        surprise = post_surprise(self.giver_client, self.recipient, runId=self.run.id).json
        patch_item(self.giver_client, surprise, checked=True)

    def check_item(self):
        return patch_item(self.giver_client, self.item, checked=True, priceCents=500)

    def finish_run(self):
        self.check_item()
        return patch_run(self.giver_client, self.run, status="done", taxCents=90)

    def finish_run_without_checking(self):
        return patch_run(self.giver_client, self.run, status="done")

    def cancel_run(self):
        return patch_run(self.giver_client, self.run, status="cancelled")

    def decline_request(self):
        return patch_request(self.giver_client, self.item["requestId"], status="declined")

    def remove_recipient(self):
        return self.giver_client.delete(f"/circles/{self.circle.id}/members/{self.recipient.id}")

    def delete_giver(self):
        return self.giver_client.delete("/me")

    def serialize_recipient_data(self, push_gateway):
        """Versions are kept. The ETag needs no comparison: it is a hash of the `/sync` body."""
        data = {
            path: self.recipient_client.get(path).json
            for path in ("/sync", "/receipts", "/me/export")
        }
        data["events"] = self.socket.pop_events()
        data["pushes"] = [
            push for push in push_gateway.notifications if push["userId"] == str(self.recipient.id)
        ]
        return GENERATED_VALUES.sub("*", json.dumps(data, indent=1))


@pytest.mark.parametrize(
    "apply_change",
    [
        SurpriseScenario.check_item,
        SurpriseScenario.finish_run,
        SurpriseScenario.finish_run_without_checking,
        SurpriseScenario.cancel_run,
        SurpriseScenario.decline_request,
        SurpriseScenario.remove_recipient,
        SurpriseScenario.delete_giver,
    ],
)
def test_recipient_data_is_identical_with_and_without_surprise(gateways, apply_change):
    baseline, scenario = SurpriseScenario(), SurpriseScenario()
    apply_change(baseline)
    expected_data = baseline.serialize_recipient_data(gateways.push)
    scenario.buy_surprise()

    response = apply_change(scenario)

    assert response.status_code in (200, 204)
    assert scenario.serialize_recipient_data(gateways.push) == expected_data

"""Calls to the run endpoints, with a default for each required field."""

from uuid import uuid4


def post_run(client, *circles, headers=None, **fields):
    body = {
        "id": uuid4(),
        "chainName": "Corner Market",
        "circleIds": [circle.id for circle in circles],
        "etaMinutes": 30,
    }
    return client.post("/runs", json=body | fields, headers=headers)


def patch_run(client, run, headers=None, **changes):
    return client.patch(f"/runs/{run.id}", json=changes, headers=headers)


def post_items(client, run, *items, headers=None, **fields):
    """Each of `items` is a text, or a dict of ItemCreate fields."""
    bodies = [
        {"id": uuid4(), **({"text": item} if isinstance(item, str) else item)} for item in items
    ]
    return client.post(
        f"/runs/{run.id}/requests", json={"items": bodies, **fields}, headers=headers
    )


def patch_request(client, request_id, **changes):
    return client.patch(f"/requests/{request_id}", json=changes)


def patch_item(client, item, headers=None, **changes):
    return client.patch(f"/items/{item['id']}", json=changes, headers=headers)


def post_surprise(client, recipient, **fields):
    body = {"id": uuid4(), "recipientId": recipient.id, "text": "Oat latte"}
    return client.post("/surprises", json=body | fields)

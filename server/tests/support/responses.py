"""Reads the parts of a response that a test asserts on."""


def get_synced(client, collection_name):
    return client.get("/sync").json[collection_name]


def get_error(response):
    return response.status_code, response.json["code"]


def pick_fields(entity, *field_names):
    return tuple(entity[name] for name in field_names)

"""Prints the OpenAPI document. Needs neither PostgreSQL nor Redis."""

import json

from dev.app import create_app

if __name__ == "__main__":
    print(json.dumps(create_app().spec, indent=2, sort_keys=True))

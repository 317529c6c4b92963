"""Builds small branch files, and reads back what an import stored."""

import json

from sqlalchemy import select

from totealong.core.database import db
from totealong.stores.models import Store

USDA_HEADER = "Record_ID,Store_Name,Store_Street_Address,City,Store_Type,Latitude,Longitude"
COSTCO_ROW = "1,COSTCO WHOLESALE 410,12 ELM ST,SPRINGFIELD,Super Store,39.79,-89.64"
COSTCO_TAGS = {
    "brand": "Costco",
    "shop": "wholesale",
    "addr:housenumber": "12",
    "addr:street": "Elm Street",
}


def build_usda_csv(*rows):
    return "\n".join([USDA_HEADER, *rows])


def build_feature(tags, lat=39.79, lon=-89.64, **members):
    geometry = {"type": "Point", "coordinates": [lon, lat]}
    return {"type": "Feature", "id": "a1", "properties": tags, "geometry": geometry, **members}


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


def list_stored_values(*columns):
    return [tuple(row) for row in db.session.execute(select(*columns).order_by(Store.source_id))]


COSTCO_CSV = build_usda_csv(COSTCO_ROW)

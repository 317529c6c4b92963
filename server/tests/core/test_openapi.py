def test_every_schema_documents_its_properties(app):
    # APIFlask documents a bare object when it fails to generate a model's schema.
    schemas = app.spec["components"]["schemas"]

    assert [name for name, schema in schemas.items() if "properties" not in schema] == []

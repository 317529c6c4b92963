def test_health_reports_database_and_redis(anonymous_client):
    assert anonymous_client.get("/health").json == {"database": True, "redis": True}

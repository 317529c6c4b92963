import pytest


@pytest.mark.parametrize(
    "task_name",
    [
        "auth.tasks.delete_expired_codes",
        "auth.tasks.delete_expired_sessions",
        "auth.tasks.delete_expired_idempotency_keys",
        "circles.tasks.delete_expired_recipients",
        "media.tasks.delete_orphaned_media",
        "notifications.tasks.delete_expired_notifications",
        "runs.tasks.delete_unrestorable_items",
    ],
)
def test_cleanup_task_is_scheduled_hourly(app, task_name):
    schedule = app.extensions["celery"].conf.beat_schedule

    assert schedule[f"totealong.{task_name}"]["schedule"] == 3600

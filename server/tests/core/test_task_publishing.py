from unittest.mock import Mock

from totealong.core.tasks import publish_tasks


def test_equal_calls_in_a_batch_are_published_once():
    task = Mock()

    publish_tasks([(task, ("first",)), (task, ("second",)), (task, ("first",))])

    assert [call.args[0] for call in task.apply_async.call_args_list] == [("first",), ("second",)]

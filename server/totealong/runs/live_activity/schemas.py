from typing import Annotated

from pydantic import StringConstraints

from totealong.core.schemas import InputSchema
from totealong.notifications.schemas import PushToken


class LiveActivityRegistrationUpdate(InputSchema):
    start_token: PushToken | None
    update_token: PushToken | None
    buddy_uri: Annotated[
        str, StringConstraints(max_length=400, pattern=r"^(file://[A-Za-z0-9_./%-]+)?$")
    ]

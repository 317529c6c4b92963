"""Test logins and the messages that the fake gateways recorded."""

from typing import Any

from flask import current_app

from totealong.auth.sessions import create_session_token
from totealong.core.anonymous_access import allow_anonymous
from totealong.core.blueprint import Blueprint
from totealong.core.database import db
from totealong.core.schemas import InputSchema
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse
from totealong.users.service import find_user_by_email

blueprint = Blueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class DevelopmentLogin(InputSchema):
    email: str
    display_name: str = "Test User"


@blueprint.post("/sessions")
@blueprint.input(DevelopmentLogin)
@allow_anonymous
def create_test_session(json_data: DevelopmentLogin) -> dict[str, Any]:
    """Sign in as `email` without a code, creating the account if it is missing."""
    user = find_user_by_email(json_data.email)
    if user is None:
        user = User(email=json_data.email, display_name=json_data.display_name, tour_done=True)
        db.session.add(user)
        db.session.flush()
    profile = ProfileResponse.model_validate(user).model_dump(mode="json")
    return {"token": create_session_token(user), "user": profile}


@blueprint.get("/messages")
@allow_anonymous
def list_recorded_messages() -> dict[str, Any]:
    gateways = current_app.extensions["gateways"]
    return {
        "emails": gateways.mail.emails,
        "smsMessages": gateways.sms.messages,
        "pushNotifications": gateways.push.notifications,
        "liveActivityPushes": gateways.push.live_activity_pushes,
    }

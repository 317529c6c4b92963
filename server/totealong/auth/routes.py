from flask import g

from totealong.auth import service
from totealong.auth.codes import limit_code_attempts, limit_code_requests
from totealong.auth.revocation import revoke_session
from totealong.auth.schemas import (
    CodeSentResponse,
    SessionCreate,
    SessionResponse,
    SessionRevocation,
    SignInCodeCreate,
)
from totealong.auth.sessions import create_session_token
from totealong.core.anonymous_access import allow_anonymous
from totealong.core.blueprint import Blueprint

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/codes")
@limit_code_requests
@blueprint.input(SignInCodeCreate)
@blueprint.output(CodeSentResponse, status_code=202)
@allow_anonymous
def create_sign_in_code(json_data: SignInCodeCreate) -> CodeSentResponse:
    """Email a sign-in code, whether or not the account exists."""
    service.send_sign_in_code(json_data.email, json_data.language)
    return CodeSentResponse()


@blueprint.post("/auth/session")
@limit_code_attempts
@blueprint.input(SessionCreate)
@blueprint.output(SessionResponse)
@allow_anonymous
def create_session(json_data: SessionCreate) -> dict[str, object]:
    """Exchange an emailed code for a session token."""
    user = service.authenticate_code(json_data.email, json_data.code, json_data.language)
    return {"token": create_session_token(user), "user": user}


@blueprint.delete("/auth/session")
@blueprint.output({}, status_code=204)
def delete_session() -> None:
    """Revoke the caller's token and close its sockets."""
    revoke_session(g.session_id)


@blueprint.post("/auth/revocations")
@blueprint.input(SessionRevocation)
@blueprint.output({}, status_code=204)
@allow_anonymous
def create_revocation(json_data: SessionRevocation) -> None:
    """Revoke the session of a device that has signed out and discarded its token."""
    revoke_session(json_data.session_id)

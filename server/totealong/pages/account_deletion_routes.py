"""Account deletion without the app. An emailed code authorizes it, so no cookie is involved."""

from email_validator import EmailNotValidError
from flask import Response, redirect, request, url_for
from flask_limiter import RateLimitExceeded
from werkzeug import Response as BaseResponse

from totealong.auth.codes import limit_code_attempts, limit_code_requests
from totealong.core.anonymous_access import allow_anonymous
from totealong.core.blueprint import Blueprint
from totealong.core.errors import ApiError
from totealong.pages.rendering import get_page_language, render_page
from totealong.users.schemas import normalize_email
from totealong.workflows.account_deletion import delete_account_with_code, send_deletion_code

blueprint = Blueprint("account_deletion", __name__, enable_openapi=False)


def _render_step(step: str, status_code: int = 200, **context: object) -> Response:
    template_name = f"account-deletion-{step}.html"
    email = request.form.get("email", "")
    return render_page(template_name, "account_deletion", status_code, email=email, **context)


def _read_email() -> str:
    return normalize_email(request.form.get("email", "").strip())


@blueprint.get("/account-deletion")
@allow_anonymous
def show_form() -> Response:
    return _render_step("email")


@blueprint.post("/account-deletion")
@limit_code_requests
@allow_anonymous
def request_code() -> Response:
    send_deletion_code(_read_email(), get_page_language())
    return _render_step("code")


@blueprint.get("/account-deletion/confirmation")
@allow_anonymous
def restart_form() -> BaseResponse:
    """The footer's language link reloads the current path with GET."""
    return redirect(url_for(".show_form", lang=get_page_language()))


@blueprint.post("/account-deletion/confirmation")
@limit_code_attempts
@allow_anonymous
def confirm_deletion() -> Response:
    code = "".join(request.form.get("code", "").split())
    return _render_step("done", account_existed=delete_account_with_code(_read_email(), code))


@blueprint.errorhandler(EmailNotValidError)
def render_email_error(_error: EmailNotValidError) -> Response:
    return _render_step("email", 422, error_code="emailInvalid")


@blueprint.errorhandler(RateLimitExceeded)
def render_rate_limit_error(_error: RateLimitExceeded) -> Response:
    return _render_step("email", 429, error_code="rateLimited")


@blueprint.errorhandler(ApiError)
def render_code_error(error: ApiError) -> Response:
    step = "code" if error.body.code == "codeIncorrect" else "email"
    return _render_step(step, error.status_code, error_code=error.body.code)

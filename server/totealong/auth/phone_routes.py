from totealong.auth import phone_service
from totealong.auth.codes import limit_code_attempts, limit_code_requests
from totealong.auth.schemas import CodeSentResponse, PhoneCodeCreate, PhoneVerification
from totealong.core.blueprint import Blueprint
from totealong.core.rate_limits import limiter
from totealong.users.current_user import get_current_user, get_user_rate_limit_key
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse

blueprint = Blueprint("phone_verification", __name__)


@blueprint.post("/me/phone/codes")
@limit_code_requests
@limiter.limit("5 per hour; 10 per day", key_func=get_user_rate_limit_key)
@blueprint.input(PhoneCodeCreate)
@blueprint.output(CodeSentResponse, status_code=202)
def create_phone_code(json_data: PhoneCodeCreate) -> CodeSentResponse:
    """Send a verification code by SMS."""
    phone_service.send_phone_code(get_current_user(), json_data.phone_number)
    return CodeSentResponse()


@blueprint.put("/me/phone")
@limit_code_attempts
@blueprint.input(PhoneVerification)
@blueprint.output(ProfileResponse)
def verify_phone_number(json_data: PhoneVerification) -> User:
    """Set the caller's phone number, given the code that was sent to it."""
    user = get_current_user()
    return phone_service.verify_phone_number(user, json_data.phone_number, json_data.code)


@blueprint.delete("/me/phone")
@blueprint.output(ProfileResponse)
def delete_phone_number() -> User:
    """Remove the caller's phone number."""
    return phone_service.remove_phone_number(get_current_user())

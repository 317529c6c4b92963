from totealong.core.blueprint import Blueprint
from totealong.users import service
from totealong.users.current_user import get_current_user
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse, ProfileUpdate

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@blueprint.output(ProfileResponse)
def get_profile() -> User:
    """Return the caller's profile."""
    return get_current_user()


@blueprint.patch("/me")
@blueprint.input(ProfileUpdate)
@blueprint.output(ProfileResponse)
def update_profile(json_data: ProfileUpdate) -> User:
    """Update the caller's profile."""
    return service.update_profile(get_current_user(), json_data.get_changes())

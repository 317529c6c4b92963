from totealong.core.blueprint import Blueprint
from totealong.notifications import service  # noqa: F401

blueprint = Blueprint("notifications", __name__)

from totealong.core.blueprint import Blueprint
from totealong.media import service  # noqa: F401

blueprint = Blueprint("media", __name__)

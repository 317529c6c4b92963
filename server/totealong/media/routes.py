from totealong.core.blueprint import Blueprint

blueprint = Blueprint("media", __name__)

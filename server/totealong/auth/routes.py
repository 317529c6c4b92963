from totealong.core.blueprint import Blueprint

blueprint = Blueprint("auth", __name__)

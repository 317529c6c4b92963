from totealong.core.blueprint import Blueprint

blueprint = Blueprint("stores", __name__)

from totealong.core.blueprint import Blueprint

blueprint = Blueprint("requests", __name__)

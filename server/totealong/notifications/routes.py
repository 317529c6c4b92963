from totealong.core.blueprint import Blueprint

blueprint = Blueprint("notifications", __name__)

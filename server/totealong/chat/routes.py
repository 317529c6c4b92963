from totealong.core.blueprint import Blueprint

blueprint = Blueprint("chat", __name__)

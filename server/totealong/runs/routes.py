from totealong.core.blueprint import Blueprint

blueprint = Blueprint("runs", __name__)

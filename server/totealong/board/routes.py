from totealong.core.blueprint import Blueprint

blueprint = Blueprint("board", __name__)

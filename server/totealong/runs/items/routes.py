from totealong.core.blueprint import Blueprint

blueprint = Blueprint("items", __name__)

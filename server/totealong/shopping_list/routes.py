from totealong.core.blueprint import Blueprint

blueprint = Blueprint("shopping_list", __name__)

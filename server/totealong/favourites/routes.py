from totealong.core.blueprint import Blueprint

blueprint = Blueprint("favourites", __name__)

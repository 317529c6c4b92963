from totealong.core.blueprint import Blueprint

blueprint = Blueprint("pages", __name__)

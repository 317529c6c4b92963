from totealong.core.blueprint import Blueprint

blueprint = Blueprint("settlements", __name__)

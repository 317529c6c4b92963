from totealong.core.blueprint import Blueprint

blueprint = Blueprint("accounts", __name__)

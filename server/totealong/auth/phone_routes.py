from totealong.core.blueprint import Blueprint

blueprint = Blueprint("phone_verification", __name__)

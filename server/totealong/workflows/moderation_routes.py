from totealong.core.blueprint import Blueprint

blueprint = Blueprint("moderation", __name__)

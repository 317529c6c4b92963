from totealong.core.blueprint import Blueprint

blueprint = Blueprint("invites", __name__)

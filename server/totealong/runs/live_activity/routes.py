from totealong.core.blueprint import Blueprint

blueprint = Blueprint("live_activity", __name__)

from totealong.core.blueprint import Blueprint

blueprint = Blueprint("memberships", __name__)

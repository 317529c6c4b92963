"""Every blueprint that the app serves."""

from totealong.auth.phone_routes import blueprint as phone_verification
from totealong.auth.routes import blueprint as auth
from totealong.board.routes import blueprint as board
from totealong.chat.routes import blueprint as chat
from totealong.circles.invite_routes import blueprint as invites
from totealong.circles.routes import blueprint as circles
from totealong.core.health import blueprint as health
from totealong.favourites.routes import blueprint as favourites
from totealong.media.routes import blueprint as media
from totealong.notifications.routes import blueprint as notifications
from totealong.pages.account_deletion_routes import blueprint as account_deletion
from totealong.pages.routes import blueprint as pages
from totealong.runs.items.routes import blueprint as items
from totealong.runs.live_activity.routes import blueprint as live_activity
from totealong.runs.requests.routes import blueprint as requests
from totealong.runs.routes import blueprint as runs
from totealong.runs.settlements.routes import blueprint as settlements
from totealong.shopping_list.routes import blueprint as shopping_list
from totealong.stores.routes import blueprint as stores
from totealong.sync.routes import blueprint as sync
from totealong.users.routes import blueprint as users
from totealong.workflows.account_routes import blueprint as accounts
from totealong.workflows.membership_routes import blueprint as memberships
from totealong.workflows.moderation_routes import blueprint as moderation

BLUEPRINTS = [
    account_deletion,
    accounts,
    auth,
    board,
    chat,
    circles,
    favourites,
    health,
    invites,
    items,
    live_activity,
    media,
    memberships,
    moderation,
    notifications,
    pages,
    phone_verification,
    requests,
    runs,
    settlements,
    shopping_list,
    stores,
    sync,
    users,
]

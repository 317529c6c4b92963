"""The vocabulary of the access matrix. A rule maps each role to ALLOWED or an error status."""

from dataclasses import dataclass

from tests.support.scenario import ROLES, USER_ROLES

ALLOWED = "allowed"

CIRCLE_MEMBERS = {"owner", "runner", "requester", "member", "blocked"}
UNBLOCKED_MEMBERS = CIRCLE_MEMBERS - {"blocked"}
PARTIES = {"runner", "requester"}
PARTIES_AND_FRIENDS = UNBLOCKED_MEMBERS | {"friend"}


@dataclass(frozen=True)
class Row:
    """`call` is `<METHOD> <url>` or `EVENT <name>`.

    In `call` and `body`, `{name}` is an id of the Scenario, `{new}` an unused id, `{role}` the
    caller's role, `{caller}` their user id, and `{own_circle}` and `{own_run}` are theirs alone.
    """

    call: str
    rule: dict
    body: object = None
    # A key of READERS_BY_TEXT that the caller passes on to their own friends with this call.
    published_text: str | None = None


def allow_roles(allowed_roles, viewers=(), others=404, status=ALLOWED):
    """Return a rule in which `viewers` may see the entity, but get 403 for this call."""
    return {
        "signed_out": 401,
        **dict.fromkeys(USER_ROLES, others),
        **dict.fromkeys(viewers, 403),
        **dict.fromkeys(allowed_roles, status),
    }


def expect_conflict(rule):
    """Return `rule` for a call whose client-generated id is taken."""
    return {role: 409 if outcome == ALLOWED else outcome for role, outcome in rule.items()}


ANYONE = allow_roles(ROLES)
SIGNED_IN = allow_roles(USER_ROLES)
CIRCLE_MEMBER = allow_roles(CIRCLE_MEMBERS)
CIRCLE_OWNER = allow_roles({"owner"}, viewers=CIRCLE_MEMBERS)
RUN_VIEWER = allow_roles(UNBLOCKED_MEMBERS)
RUNNER_OF_RUN = allow_roles({"runner"}, viewers=UNBLOCKED_MEMBERS)
PIN_AUTHOR = allow_roles({"requester"}, viewers=UNBLOCKED_MEMBERS)
EITHER_PARTY = allow_roles(PARTIES)
RUNNER_PARTY = allow_roles({"runner"}, viewers=PARTIES)
REQUESTER_PARTY = allow_roles({"requester"}, viewers=PARTIES)
RUNNER_ONLY = allow_roles({"runner"})
REQUESTER_ONLY = allow_roles({"requester"})
FRIEND_OF_REQUESTER = allow_roles(PARTIES_AND_FRIENDS - {"requester"})
KNOWS_REQUESTER = FRIEND_OF_REQUESTER | {"blocked": ALLOWED}
STORE_CREATOR = allow_roles({"runner"}, viewers=PARTIES_AND_FRIENDS)
INVITE_HOLDER = SIGNED_IN | {"removed": 410}

# No response or event may hold one of these texts unless it goes to one of these roles.
READERS_BY_TEXT = {
    "requester@example.com": {"requester"},
    "runner@example.com": {"runner"},
    "address of requester": PARTIES_AND_FRIENDS,
    "address of runner": PARTIES_AND_FRIENDS,
    "address of removed": {"removed"},
    "name of other_circle": PARTIES | {"friend"},
    "text of favourite": PARTIES_AND_FRIENDS,
    "text of item": PARTIES,
    "text of bought_item": PARTIES,
    "text of runner_item": {"runner"},
    "text of surprise": {"runner"},
    "text of entry": {"requester"},
    "text of pin": UNBLOCKED_MEMBERS,
    "text of circle_message": UNBLOCKED_MEMBERS,
    "text of run_message": UNBLOCKED_MEMBERS,
    "text of direct_message": PARTIES,
    "Corner Market": UNBLOCKED_MEMBERS,
    "Farm Stand": PARTIES_AND_FRIENDS,
}

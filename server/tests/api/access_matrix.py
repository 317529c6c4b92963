"""What each role gets from every route and socket event."""

from tests.api import access_rules as rules
from tests.api.access_rules import ANYONE, SIGNED_IN, Row, allow_roles, expect_conflict
from tests.support.scenario import ROLES, USER_ROLES

EMAIL = {"email": "{role}@example.com"}
PHONE = {"phoneNumber": "+12025550143"}
STORE = {"id": "{new}", "chainName": "Kiosk", "lat": 40, "lon": -90}
RUN = {"id": "{new}", "chainName": "Kiosk", "etaMinutes": 30, "circleIds": ["{own_circle}"]}
ITEM = {"id": "{new}", "text": "Milk"}
PIN = {**ITEM, "circleId": "{own_circle}"}
SURPRISE = {**ITEM, "recipientId": "{requester}"}
RECEIPT = {"requestId": "{receipt}"}
REPORT = {"reason": "spam", "userId": "{requester}"}
CIRCLE_THREAD = {"threadType": "circle", "threadId": "{circle}"}
MESSAGE = {"id": "{new}", "body": "Hello", **CIRCLE_THREAD}
NO_TOKENS = {"startToken": None, "updateToken": None, "buddyUri": ""}

HAS_ACTIVE_RUN = {"runner": 409}


def build_prices(item_id):
    return {"itemPrices": [{"id": item_id, "priceCents": 100}]}


PUBLIC_ROWS = [
    # The test settings name no Apple team and no Android certificate.
    Row("GET /.well-known/apple-app-site-association", allow_roles(ROLES, status=404)),
    Row("GET /.well-known/assetlinks.json", allow_roles(ROLES, status=404)),
    Row("GET /account-deletion", ANYONE),
    Row("GET /account-deletion/confirmation", ANYONE),
    # A session is no substitute for the address and its emailed code.
    Row("POST /account-deletion", allow_roles(ROLES, status=422)),
    Row("POST /account-deletion/confirmation", allow_roles(ROLES, status=422)),
    Row("POST /auth/session", allow_roles(ROLES, status=400), {**EMAIL, "code": "000000"}),
    Row("POST /auth/codes", ANYONE, EMAIL),
    Row("POST /auth/revocations", ANYONE, {"sessionId": "{new}"}),
    Row("GET /assets/pages.css", ANYONE),
    Row("GET /health", ANYONE),
    Row("GET /invite/{invite}", ANYONE),
    Row("GET /privacy", ANYONE),
    Row("GET /terms", ANYONE),
]

ACCOUNT_ROWS = [
    Row("EVENT connect", SIGNED_IN),
    Row("GET /sync", SIGNED_IN),
    Row("DELETE /auth/session", SIGNED_IN),
    Row("GET /me", SIGNED_IN),
    Row("PATCH /me", SIGNED_IN, {"displayName": "Pat"}),
    Row("DELETE /me", SIGNED_IN),
    Row("GET /me/export", SIGNED_IN),
    Row("PUT /me/buddy", rules.REQUESTER_ONLY, {"buddyKind": "photo", "buddyUri": "{photo}"}),
    Row("PUT /me/device", SIGNED_IN, {"platform": "ios", "token": "{role}"}),
    Row("PUT /me/live-activity", SIGNED_IN, NO_TOKENS),
    Row("POST /me/phone/codes", SIGNED_IN, PHONE),
    Row("PUT /me/phone", allow_roles(USER_ROLES, status=400), {**PHONE, "code": "000000"}),
    Row("DELETE /me/phone", SIGNED_IN),
    Row("POST /notifications/read", SIGNED_IN, {"ids": ["{notification}"]}),
    Row("PUT /media/{new}/photo", SIGNED_IN),
    Row("GET /media/{photo}/photo", rules.EITHER_PARTY),
    Row("GET /media/{private_photo}/photo", rules.REQUESTER_ONLY),
]

CIRCLE_ROWS = [
    Row("POST /circles", SIGNED_IN, {"id": "{new}", "name": "Book club"}),
    Row("PATCH /circles/{circle}", rules.CIRCLE_OWNER, {"name": "Book club"}),
    Row("DELETE /circles/{circle}", rules.CIRCLE_OWNER),
    Row("GET /circles/{circle}/invites", rules.CIRCLE_OWNER),
    Row("DELETE /circles/{circle}/members/{caller}", rules.CIRCLE_MEMBER),
    Row(
        "DELETE /circles/{circle}/members/{member}", rules.CIRCLE_OWNER | {"member": rules.ALLOWED}
    ),
    Row("PATCH /circles/{circle}/membership", rules.CIRCLE_MEMBER, {"muted": True}),
    Row("PUT /circles/{circle}/owner", rules.CIRCLE_OWNER, {"userId": "{member}"}),
    Row("PUT /circles/{own_circle}/owner", allow_roles({"friend"}), {"userId": "{friend}"}),
    Row("POST /invites", rules.CIRCLE_OWNER, {"circleId": "{circle}"}),
    Row("GET /invites/{invite}", rules.INVITE_HOLDER),
    Row("DELETE /invites/{invite}", rules.CIRCLE_OWNER),
    Row("POST /invites/{invite}/accept", rules.INVITE_HOLDER),
    Row("POST /invites/{invite}/decline", SIGNED_IN),
    Row("PUT /blocks/{requester}", rules.KNOWS_REQUESTER),
    Row("DELETE /blocks/{blocked}", SIGNED_IN),
    Row("POST /reports", rules.KNOWS_REQUESTER, REPORT),
    Row("POST /reports", rules.EITHER_PARTY, {**REPORT, "messageId": "{direct_message}"}),
]

LIST_ROWS = [
    Row("GET /list", SIGNED_IN),
    Row("POST /list", SIGNED_IN, {"entries": [ITEM]}),
    Row("PATCH /list/{entry}", rules.REQUESTER_ONLY, {"done": True}),
    Row("DELETE /list/{entry}", rules.REQUESTER_ONLY),
    Row("POST /list/deletions", SIGNED_IN, {"ids": ["{entry}"]}),
    Row("POST /households", rules.FRIEND_OF_REQUESTER, {"id": "{new}", "inviteeId": "{requester}"}),
    Row("POST /households/{household}/accept", rules.REQUESTER_PARTY),
    Row("DELETE /households/{household}", rules.EITHER_PARTY),
    Row("GET /board", SIGNED_IN),
    Row("GET /board?circleId={circle}", rules.CIRCLE_MEMBER),
    Row("POST /board", rules.CIRCLE_MEMBER, {**PIN, "circleId": "{circle}"}),
    Row("PATCH /board/{pin}", rules.PIN_AUTHOR, {"storeTag": "Kiosk"}),
    Row("DELETE /board/{pin}", rules.PIN_AUTHOR),
    Row("GET /stores?q=farm&lat=40&lon=-90", SIGNED_IN),
    Row("GET /stores/branches?chainName=farm+stand&lat=40&lon=-90", SIGNED_IN),
    Row("POST /stores", SIGNED_IN, STORE),
    Row("PATCH /stores/{store}", rules.STORE_CREATOR, {"lat": 41}),
    Row("DELETE /stores/{store}", rules.STORE_CREATOR),
    Row(
        "PUT /favourites/drink",
        SIGNED_IN,
        {"item": "Tea", "chainName": "Kiosk", "storeId": "{store}"},
        published_text="Farm Stand",
    ),
    Row("DELETE /favourites/drink", SIGNED_IN),
]

RUN_ROWS = [
    Row("POST /runs", rules.CIRCLE_MEMBER | HAS_ACTIVE_RUN, {**RUN, "circleIds": ["{circle}"]}),
    Row("POST /runs", SIGNED_IN | HAS_ACTIVE_RUN, {**RUN, "storeId": "{store}"}),
    Row("PATCH /runs/{run}", rules.RUNNER_OF_RUN, {"status": "done"}),
    Row("PATCH /runs/{run}", rules.RUNNER_OF_RUN, {"status": "cancelled"}),
    Row("PATCH /runs/{own_run}", rules.CIRCLE_MEMBER, {"circleIds": ["{circle}"]}),
    Row("PATCH /runs/{own_run}", SIGNED_IN, {"storeId": "{store}"}),
    Row("POST /runs/{run}/requests", rules.RUN_VIEWER, {"items": [ITEM]}),
    Row(
        "POST /runs/{run}/requests",
        rules.RUNNER_OF_RUN | {"requester": rules.ALLOWED},
        {"items": [ITEM], "requesterId": "{requester}"},
    ),
    Row(
        "POST /runs/{own_run}/requests",
        allow_roles(rules.PARTIES_AND_FRIENDS),
        {"items": [ITEM], "requesterId": "{requester}"},
    ),
    Row("POST /runs/{own_run}/requests", SIGNED_IN, {"items": [ITEM | {"listEntryId": "{entry}"}]}),
    Row("POST /runs/{own_run}/requests", SIGNED_IN, {"items": [ITEM | {"boardPinId": "{pin}"}]}),
    Row("GET /requests/{request}", rules.EITHER_PARTY),
    Row("PATCH /requests/{request}", rules.RUNNER_PARTY, {"status": "declined"}),
    Row("PATCH /requests/{receipt}", rules.RUNNER_PARTY, {"status": "delivered"}),
    Row("PATCH /items/{item}", rules.EITHER_PARTY, {"note": "Ripe"}),
    Row("PATCH /items/{item}", rules.RUNNER_PARTY, {"checked": True}),
    Row("PATCH /items/{item}", rules.REQUESTER_ONLY, {"photoId": "{private_photo}"}),
    Row(
        "PATCH /items/{item}/proposal",
        rules.REQUESTER_PARTY,
        {"proposalText": "Tofu", "proposalStatus": "accepted"},
    ),
    Row("DELETE /items/{item}", rules.EITHER_PARTY),
    Row("POST /items/{removed_item}/restore", rules.RUNNER_ONLY, {"id": "{new}"}),
    Row("POST /surprises", rules.FRIEND_OF_REQUESTER, SURPRISE),
    Row("POST /surprises", rules.RUNNER_OF_RUN | {"requester": 404}, SURPRISE | {"runId": "{run}"}),
    Row("GET /requests/{surprise}", rules.RUNNER_ONLY),
    Row("PATCH /items/{surprise}", rules.RUNNER_ONLY, {"checked": True}),
    Row("DELETE /surprises/{surprise}", rules.RUNNER_ONLY),
]

SETTLEMENT_ROWS = [
    Row("GET /receipts", SIGNED_IN),
    Row("GET /receipts/{receipt}", rules.EITHER_PARTY),
    Row("POST /settlements", rules.EITHER_PARTY, {**RECEIPT, "state": "paid"}),
    Row("POST /settlements", rules.RUNNER_PARTY, {**RECEIPT, "state": "waived"}),
    Row("POST /settlements", rules.REQUESTER_PARTY, {**RECEIPT, "tipCents": 100}),
    Row("POST /settlements", rules.RUNNER_PARTY, RECEIPT | build_prices("{bought_item}")),
    Row("POST /settlements", allow_roles((), {"requester"}), RECEIPT | build_prices("{item}")),
    Row("POST /settlements", allow_roles((), {"requester"}), RECEIPT | {"photoId": "{photo}"}),
    Row("POST /payments", rules.EITHER_PARTY, {"settlements": [{**RECEIPT, "paidCents": 250}]}),
    Row("PATCH /runs/{done_run}/own-prices", rules.RUNNER_OF_RUN, build_prices("{runner_item}")),
    Row("PATCH /runs/{own_run}/own-prices", allow_roles(()), build_prices("{bought_item}")),
    Row("PUT /on-me/{requester}", rules.FRIEND_OF_REQUESTER),
    Row("DELETE /on-me/{requester}", SIGNED_IN),
]

CHAT_ROWS = [
    Row("GET /messages?threadType=circle&threadId={circle}", rules.CIRCLE_MEMBER),
    Row("GET /messages?threadType=run&threadId={run}", rules.RUN_VIEWER),
    Row("GET /messages?threadType=direct&threadId={requester}", rules.FRIEND_OF_REQUESTER),
    Row("PUT /read-positions", rules.RUN_VIEWER, {**CIRCLE_THREAD, "sequence": 2**40}),
    Row("EVENT join", rules.CIRCLE_MEMBER, "{circle}"),
    Row("EVENT join", rules.RUN_VIEWER, "{run}"),
    Row("EVENT join", rules.FRIEND_OF_REQUESTER, "{requester}"),
    Row("EVENT message", rules.CIRCLE_MEMBER, MESSAGE),
    Row("EVENT message", rules.RUN_VIEWER, {**MESSAGE, "threadType": "run", "threadId": "{run}"}),
    Row(
        "EVENT message",
        rules.FRIEND_OF_REQUESTER,
        {**MESSAGE, "threadType": "direct", "threadId": "{requester}"},
    ),
]

ID_COLLISION_ROWS = [
    Row("POST /circles", expect_conflict(SIGNED_IN), {"id": "{circle}", "name": "Book club"}),
    Row("POST /stores", expect_conflict(SIGNED_IN), {**STORE, "id": "{store}"}),
    Row("POST /runs", expect_conflict(SIGNED_IN), {**RUN, "id": "{run}"}),
    Row("POST /board", expect_conflict(SIGNED_IN), {**PIN, "id": "{pin}"}),
    Row("POST /list", expect_conflict(SIGNED_IN), {"entries": [{**ITEM, "id": "{entry}"}]}),
    Row(
        "POST /runs/{own_run}/requests",
        expect_conflict(SIGNED_IN),
        {"items": [{**ITEM, "id": "{item}"}]},
    ),
    Row("POST /items/{removed_item}/restore", expect_conflict(rules.RUNNER_ONLY), {"id": "{item}"}),
    Row("POST /surprises", expect_conflict(rules.FRIEND_OF_REQUESTER), SURPRISE | {"id": "{item}"}),
    Row(
        "POST /households",
        # The runner's new invitation replaces their own.
        expect_conflict(rules.FRIEND_OF_REQUESTER) | {"runner": rules.ALLOWED},
        {"id": "{household}", "inviteeId": "{requester}"},
    ),
    Row("PUT /media/{photo}/photo", rules.REQUESTER_ONLY),
    Row("EVENT message", expect_conflict(rules.CIRCLE_MEMBER), MESSAGE | {"id": "{run_message}"}),
]

ROWS = [
    *PUBLIC_ROWS,
    *ACCOUNT_ROWS,
    *CIRCLE_ROWS,
    *LIST_ROWS,
    *RUN_ROWS,
    *SETTLEMENT_ROWS,
    *CHAT_ROWS,
    *ID_COLLISION_ROWS,
]

from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.runs.settlements import on_me, receipts, service
from totealong.runs.settlements.models import OnMeRelation
from totealong.runs.settlements.schemas import (
    ItemPricesResponse,
    ItemPricesUpdate,
    OnMeResponse,
    PaymentCreate,
    PaymentResponse,
    ReceiptPageResponse,
    ReceiptQuery,
    SettlementUpdate,
    SettlementUpdateResponse,
)
from totealong.users.current_user import get_current_user

blueprint = Blueprint("settlements", __name__)


@blueprint.post("/settlements")
@blueprint.input(SettlementUpdate)
@blueprint.output(SettlementUpdateResponse)
def update_settlement(json_data: SettlementUpdate) -> dict[str, object]:
    """Change the amounts, photo or state of a request's settlement, once its run is done."""
    return service.update_settlement(get_current_user(), json_data)


@blueprint.patch("/runs/<uuid:run_id>/own-prices")
@blueprint.input(ItemPricesUpdate)
@blueprint.output(ItemPricesResponse)
def update_own_prices(run_id: UUID, json_data: ItemPricesUpdate) -> dict[str, object]:
    """Set prices of the runner's own items, also after the run is done."""
    return service.update_own_prices(get_current_user(), run_id, json_data)


@blueprint.post("/payments")
@blueprint.input(PaymentCreate)
@blueprint.output(PaymentResponse)
def create_payment(json_data: PaymentCreate) -> dict[str, object]:
    """Mark the settlements behind a netted balance paid, in one transaction."""
    return {"settlements": service.create_payment(get_current_user(), json_data)}


@blueprint.get("/receipts")
@blueprint.input(ReceiptQuery, location="query")
@blueprint.output(ReceiptPageResponse)
def list_receipts(query_data: ReceiptQuery) -> dict[str, object]:
    """Return a page of the caller's receipts, newest first."""
    return receipts.load_receipt_page(get_current_user().id, query_data.before)


@blueprint.get("/receipts/<uuid:request_id>")
@blueprint.output(ReceiptPageResponse)
def get_receipt(request_id: UUID) -> dict[str, object]:
    """Return one receipt, in the shape of a page."""
    return receipts.load_receipt(get_current_user().id, request_id)


@blueprint.put("/on-me/<uuid:user_id>")
@blueprint.output(OnMeResponse)
def enable_on_me(user_id: UUID) -> OnMeRelation:
    """Waive a friend's settlements on the caller's runs from now on."""
    return on_me.enable_on_me(get_current_user(), user_id)


@blueprint.delete("/on-me/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def disable_on_me(user_id: UUID) -> None:
    """Stop waiving a friend's settlements. Those already waived stay waived."""
    on_me.disable_on_me(get_current_user(), user_id)

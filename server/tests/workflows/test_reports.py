from sqlalchemy import select

from tests.support.chat import ChatClient
from tests.support.outages import fail_first_send, simulate_redis_outage
from totealong.circles.models import Report
from totealong.core.database import db
from totealong.core.settings import get_settings
from totealong.core.transactions import commit_transaction
from totealong.gateways.errors import TransientDeliveryError
from totealong.workflows.tasks import retry_report_mail


def post_report(client, user, **fields):
    return client.post("/reports", json={"userId": user.id, "reason": "spam", **fields})


def send_circle_message(sender, circle, body):
    return ChatClient(sender, "circle", circle.id).send_message(body)["body"]


def run_mail_retry():
    retry_report_mail()
    commit_transaction()


def test_report_is_stored(owner, owner_client, member, circle):
    post_report(owner_client, member, details="Sells things all day")

    report = db.session.scalars(select(Report)).one()
    assert (report.reporter_id, report.reported_user_id, report.details) == (
        owner.id,
        member.id,
        "Sells things all day",
    )


def test_reported_message_is_mailed_to_operator(gateways, owner_client, member, circle):
    message = send_circle_message(member, circle, "Buy my course")

    post_report(owner_client, member, messageId=message["id"])

    (email,) = gateways.mail.emails
    assert email["to"] == get_settings().operator_email
    assert "Message:\n    Buy my course" in email["body"]


def test_report_is_mailed_after_a_redis_outage(gateways, owner_client, member, circle):
    with simulate_redis_outage():
        post_report(owner_client, member)

    run_mail_retry()

    assert len(gateways.mail.emails) == 1


def test_report_is_mailed_after_an_smtp_failure(gateways, owner_client, member, circle):
    with fail_first_send(gateways.mail, TransientDeliveryError()):
        post_report(owner_client, member)

    run_mail_retry()

    assert len(gateways.mail.emails) == 1


def test_mailed_report_is_not_mailed_again(gateways, owner_client, member, circle):
    post_report(owner_client, member)

    run_mail_retry()

    assert len(gateways.mail.emails) == 1


def test_reporting_stranger_returns_404(owner_client, stranger):
    assert post_report(owner_client, stranger).status_code == 404


def test_reporting_invisible_message_returns_404(stranger_client, member, circle):
    message = send_circle_message(member, circle, "Hello")

    assert post_report(stranger_client, member, messageId=message["id"]).status_code == 404


def test_message_cannot_be_attributed_to_another_user(owner, owner_client, member, circle):
    message = send_circle_message(owner, circle, "Buy my course")

    assert post_report(owner_client, member, messageId=message["id"]).status_code == 404


def test_reports_are_rate_limited(owner_client, member, circle):
    status_codes = [post_report(owner_client, member).status_code for _ in range(21)]

    assert status_codes[-2:] == [201, 429]

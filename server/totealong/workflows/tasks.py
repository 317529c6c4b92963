"""Mails moderation reports to the operator."""

from datetime import timedelta
from textwrap import indent
from uuid import UUID

from sqlalchemy import select

from totealong.circles.models import Report
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.settings import get_settings
from totealong.core.tasks import enqueue_after_commit, register_task
from totealong.gateways import get_gateways
from totealong.users.models import User

RETRY_INTERVAL_SECONDS = 300
RETRY_PERIOD = timedelta(days=3)


@register_task()
def mail_report(report_id: UUID) -> None:
    report = db.session.scalar(
        select(Report).filter_by(id=report_id, mail_due=True).with_for_update(skip_locked=True)
    )
    if report:
        subject = f"Totealong report {report.id}: {report.reason}"
        get_gateways().mail.send(get_settings().operator_email, subject, _format_report(report))
        report.mail_due = False


@register_task(interval_seconds=RETRY_INTERVAL_SECONDS)
def retry_report_mail() -> None:
    is_recent = Report.created_at > get_current_time() - RETRY_PERIOD
    for report_id in db.session.scalars(select(Report.id).where(Report.mail_due, is_recent)):
        enqueue_after_commit(mail_report, report_id)


def _format_report(report: Report) -> str:
    values_by_label = {
        "Reporter": _describe_user(report.reporter_id),
        "Reported user": _describe_user(report.reported_user_id),
        "Reason": report.reason,
        "Message id": report.message_id,
        "Message": report.message_body,
        "Details": report.details,
    }
    # Indentation keeps a line of user text from passing as one of the labels.
    return "\n\n".join(
        f"{label}:\n{indent(str(value), '    ')}"
        for label, value in values_by_label.items()
        if value
    )


def _describe_user(user_id: UUID) -> str:
    user = db.session.get_one(User, user_id)
    return f"{user.display_name} ({user.id})"

"""Blocking and reporting."""

from uuid import UUID

from sqlalchemy import delete, select

from totealong.chat.access import get_visible_message
from totealong.circles.models import Block, Report
from totealong.circles.schemas import ReportCreate
from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.events import emit_sync_required
from totealong.core.tasks import enqueue_after_commit
from totealong.users.models import User
from totealong.users.service import lock_user
from totealong.workflows.known_users import check_user_known
from totealong.workflows.membership import clean_up_ended_friendships
from totealong.workflows.tasks import mail_report


def block_user(user: User, blocked_id: UUID) -> Block:
    check_user_known(user, blocked_id)
    lock_user(user)
    block = db.session.scalar(select(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id))
    if block is None:
        block = Block(blocker_id=user.id, blocked_id=blocked_id)
        db.session.add(block)
        db.session.flush()
        clean_up_ended_friendships([user.id])
        emit_sync_required([user.id, blocked_id])
    return block


def unblock_user(user: User, blocked_id: UUID) -> None:
    block_id = db.session.scalar(
        delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id).returning(Block.id)
    )
    if block_id:
        emit_sync_required([user.id, blocked_id])


def create_report(user: User, fields: ReportCreate) -> Report:
    report = Report(
        reporter_id=user.id,
        reported_user_id=fields.user_id,
        reason=fields.reason,
        details=fields.details,
    )
    if fields.message_id:
        message = get_visible_message(user, fields.message_id)
        if message.sender_id != fields.user_id:
            raise NotFoundError("Message")
        report.message_id = message.id
        report.message_body = message.body
    else:
        check_user_known(user, fields.user_id)
    db.session.add(report)
    db.session.flush()
    enqueue_after_commit(mail_report, report.id)
    return report

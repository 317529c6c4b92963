"""Create initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "chains",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_chains")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("venmo_handle", sa.Text(), nullable=True),
        sa.Column("zelle_handle", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("buddy_kind", sa.Text(), nullable=False),
        sa.Column("buddy_uri", sa.Text(), nullable=True),
        sa.Column("tour_done", sa.Boolean(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=True),
        sa.Column("phone_last_digits", sa.Text(), nullable=True),
        sa.Column("push_run_live", sa.Boolean(), nullable=False),
        sa.Column("push_list_added", sa.Boolean(), nullable=False),
        sa.Column("push_delivered", sa.Boolean(), nullable=False),
        sa.Column("push_list_updates", sa.Boolean(), nullable=False),
        sa.Column("push_chat_messages", sa.Boolean(), nullable=False),
        sa.Column("push_scheduled_runs", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_users_phone_hash")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_verification_codes")),
    )
    op.create_index(
        op.f("ix_verification_codes_expires_at"), "verification_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "circles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_circles_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circles")),
    )
    op.create_index(op.f("ix_circles_owner_id"), "circles", ["owner_id"], unique=False)
    op.create_table(
        "households",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invitee_id"], ["users.id"], name=op.f("fk_households_invitee_id")
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_households_inviter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_households")),
        sa.UniqueConstraint("inviter_id", name=op.f("uq_households_inviter_id")),
    )
    op.create_index(op.f("ix_households_invitee_id"), "households", ["invitee_id"], unique=False)
    op.create_table(
        "list_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("shared_with_id", sa.Uuid(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("store_tag", sa.Text(), nullable=True),
        sa.Column("claimed_run_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_by_id", sa.Uuid(), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claimed_by_id"], ["users.id"], name=op.f("fk_list_entries_claimed_by_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_list_entries_owner_id")),
        sa.ForeignKeyConstraint(
            ["shared_with_id"], ["users.id"], name=op.f("fk_list_entries_shared_with_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_list_entries")),
    )
    op.create_index(op.f("ix_list_entries_owner_id"), "list_entries", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_list_entries_shared_with_id"), "list_entries", ["shared_with_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded", sa.Boolean(), nullable=False),
        sa.Column("discarded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_discarded"),
        "media",
        ["discarded"],
        unique=False,
        postgresql_where=sa.text("discarded"),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("translations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "pushed_device_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "on_me_relations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("giver_id", sa.Uuid(), nullable=False),
        sa.Column("receiver_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["giver_id"], ["users.id"], name=op.f("fk_on_me_relations_giver_id")
        ),
        sa.ForeignKeyConstraint(
            ["receiver_id"], ["users.id"], name=op.f("fk_on_me_relations_receiver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_on_me_relations")),
        sa.UniqueConstraint(
            "giver_id", "receiver_id", name=op.f("uq_on_me_relations_giver_id_receiver_id")
        ),
    )
    op.create_index(
        op.f("ix_on_me_relations_receiver_id"), "on_me_relations", ["receiver_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("message_body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_last_used_at"), "sessions", ["last_used_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chain_name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("branch_name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("closed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_stores_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("source_id", name=op.f("uq_stores_source_id")),
    )
    op.create_index(op.f("ix_stores_creator_id"), "stores", ["creator_id"], unique=False)
    op.create_index(op.f("ix_stores_normalized_name"), "stores", ["normalized_name"], unique=False)
    op.create_index(
        "ix_stores_position",
        "stores",
        [sa.literal_column("point(lon, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_stores_search_text",
        "stores",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "board_pins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("store_tag", sa.Text(), nullable=True),
        sa.Column("claimed_run_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_by_id", sa.Uuid(), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_board_pins_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["claimed_by_id"], ["users.id"], name=op.f("fk_board_pins_claimed_by_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_board_pins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_board_pins")),
    )
    op.create_index(op.f("ix_board_pins_circle_id"), "board_pins", ["circle_id"], unique=False)
    op.create_index(op.f("ix_board_pins_user_id"), "board_pins", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_table(
        "favourites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("slot", sa.Text(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_favourites_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favourites_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourites")),
        sa.UniqueConstraint("user_id", "slot", name=op.f("uq_favourites_user_id_slot")),
    )
    op.create_index(op.f("ix_favourites_store_id"), "favourites", ["store_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=True),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_invites_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["inviter_id"], ["users.id"], name=op.f("fk_invites_inviter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token", name=op.f("uq_invites_token")),
    )
    op.create_index(op.f("ix_invites_circle_id"), "invites", ["circle_id"], unique=False)
    op.create_index(op.f("ix_invites_expires_at"), "invites", ["expires_at"], unique=False)
    op.create_table(
        "live_activity_registrations",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("start_token", sa.Text(), nullable=True),
        sa.Column("update_token", sa.Text(), nullable=True),
        sa.Column("buddy_uri", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_live_activity_registrations_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_live_activity_registrations")),
    )
    op.create_index(
        op.f("ix_live_activity_registrations_start_token"),
        "live_activity_registrations",
        ["start_token"],
        unique=False,
    )
    op.create_table(
        "member_removals",
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_member_removals_circle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_member_removals_user_id")),
        sa.PrimaryKeyConstraint("circle_id", "user_id", name=op.f("pk_member_removals")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("muted", sa.Boolean(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_memberships_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("circle_id", "user_id", name=op.f("uq_memberships_circle_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("runner_id", sa.Uuid(), nullable=False),
        sa.Column("chain_name", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("eta_minutes", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("accepts_requests", sa.Boolean(), nullable=False),
        sa.Column("tax_cents", sa.Integer(), nullable=False),
        sa.Column("scheduled_for", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("departed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("announcement_due", sa.Boolean(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["runner_id"], ["users.id"], name=op.f("fk_runs_runner_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_runs_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
    )
    op.create_index(
        "ix_runs_active_runner_id",
        "runs",
        ["runner_id"],
        unique=True,
        postgresql_where=sa.text("started_at IS NOT NULL AND finished_at IS NULL"),
    )
    op.create_index(
        op.f("ix_runs_announcement_due"),
        "runs",
        ["announcement_due"],
        unique=False,
        postgresql_where=sa.text("announcement_due"),
    )
    op.create_index(
        op.f("ix_runs_runner_id_finished_at"), "runs", ["runner_id", "finished_at"], unique=False
    )
    op.create_index(
        op.f("ix_runs_scheduled_for"),
        "runs",
        ["scheduled_for"],
        unique=False,
        postgresql_where=sa.text("started_at IS NULL AND finished_at IS NULL"),
    )
    op.create_index(op.f("ix_runs_store_id"), "runs", ["store_id"], unique=False)
    op.create_table(
        "session_sockets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_session_sockets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_sockets")),
    )
    op.create_index(
        op.f("ix_session_sockets_session_id"), "session_sockets", ["session_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("erasure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_conversations_circle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_conversations_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_circle_id"), "conversations", ["circle_id"], unique=False
    )
    op.create_index(op.f("ix_conversations_run_id"), "conversations", ["run_id"], unique=False)
    op.create_table(
        "invite_recipients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_id"],
            ["invites.id"],
            name=op.f("fk_invite_recipients_invite_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_recipients")),
        sa.UniqueConstraint(
            "invite_id", "phone_hash", name=op.f("uq_invite_recipients_invite_id_phone_hash")
        ),
    )
    op.create_index(
        op.f("ix_invite_recipients_phone_hash"), "invite_recipients", ["phone_hash"], unique=False
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("runner_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("surprise", sa.Boolean(), nullable=False),
        sa.Column("on_me", sa.Boolean(), nullable=False),
        sa.Column("added_item_count", sa.Integer(), nullable=False),
        sa.Column("seen_item_count", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_requests_requester_id")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_requests_run_id")),
        sa.ForeignKeyConstraint(["runner_id"], ["users.id"], name=op.f("fk_requests_runner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
    )
    op.create_index(
        op.f("ix_requests_requester_id_completed_at"),
        "requests",
        ["requester_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_requester_id_status"),
        "requests",
        ["requester_id", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_requests_run_id"), "requests", ["run_id"], unique=False)
    op.create_index(
        op.f("ix_requests_runner_id_completed_at"),
        "requests",
        ["runner_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_runner_id_status"), "requests", ["runner_id", "status"], unique=False
    )
    op.create_table(
        "run_circles",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("run_finished", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_run_circles_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_run_circles_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "circle_id", name=op.f("pk_run_circles")),
    )
    op.create_index(
        op.f("ix_run_circles_circle_id_run_finished"),
        "run_circles",
        ["circle_id", "run_finished"],
        unique=False,
    )
    op.create_table(
        "inbox_entries",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_type", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_inbox_entries_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_inbox_entries")),
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_last_sequence"),
        "inbox_entries",
        ["user_id", "last_sequence"],
        unique=False,
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("surprise", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sold_out_preference", sa.Text(), nullable=True),
        sa.Column("sold_out", sa.Boolean(), nullable=False),
        sa.Column("substitute_text", sa.Text(), nullable=True),
        sa.Column("proposal_text", sa.Text(), nullable=True),
        sa.Column("proposal_status", sa.Text(), nullable=True),
        sa.Column("list_entry_id", sa.Uuid(), nullable=True),
        sa.Column("board_pin_id", sa.Uuid(), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["board_pin_id"],
            ["board_pins.id"],
            name=op.f("fk_items_board_pin_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["list_entry_id"],
            ["list_entries.id"],
            name=op.f("fk_items_list_entry_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_items_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_items_request_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_index(
        op.f("ix_items_board_pin_id"),
        "items",
        ["board_pin_id"],
        unique=True,
        postgresql_where=sa.text("board_pin_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_items_list_entry_id"),
        "items",
        ["list_entry_id"],
        unique=True,
        postgresql_where=sa.text("list_entry_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_items_photo_id"),
        "items",
        ["photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_items_request_id"), "items", ["request_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("audience_circle_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sequence"),
        "messages",
        ["conversation_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_sender_id_created_at"),
        "messages",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("runner_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("total_override_cents", sa.Integer(), nullable=True),
        sa.Column("entered_tip_cents", sa.Integer(), nullable=False),
        sa.Column("entered_gift_cents", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("photo_released", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("method", sa.Text(), nullable=True),
        sa.Column("paid_cents", sa.Integer(), nullable=True),
        sa.Column("state_changed_by_id", sa.Uuid(), nullable=True),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("items_cents", sa.Integer(), nullable=False),
        sa.Column("missing_price_count", sa.Integer(), nullable=False),
        sa.Column("tax_cents", sa.Integer(), nullable=False),
        sa.Column("payee_id", sa.Uuid(), nullable=True),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["requests.id"], name=op.f("fk_settlements_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["payee_id"], ["users.id"], name=op.f("fk_settlements_payee_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_settlements_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_settlements_requester_id")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_settlements_run_id")),
        sa.ForeignKeyConstraint(["runner_id"], ["users.id"], name=op.f("fk_settlements_runner_id")),
        sa.ForeignKeyConstraint(
            ["state_changed_by_id"], ["users.id"], name=op.f("fk_settlements_state_changed_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlements")),
    )
    op.create_index(
        op.f("ix_settlements_photo_id"),
        "settlements",
        ["photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_settlements_requester_id"),
        "settlements",
        ["requester_id"],
        unique=False,
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_settlements_run_id"), "settlements", ["run_id"], unique=False)
    op.create_index(
        op.f("ix_settlements_runner_id"),
        "settlements",
        ["runner_id"],
        unique=False,
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_settlements_runner_id"),
        table_name="settlements",
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_settlements_run_id"), table_name="settlements")
    op.drop_index(
        op.f("ix_settlements_requester_id"),
        table_name="settlements",
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_settlements_photo_id"),
        table_name="settlements",
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.drop_table("settlements")
    op.drop_index(op.f("ix_messages_sender_id_created_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_conversation_id_sequence"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_items_request_id"), table_name="items")
    op.drop_index(
        op.f("ix_items_photo_id"),
        table_name="items",
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_items_list_entry_id"),
        table_name="items",
        postgresql_where=sa.text("list_entry_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_items_board_pin_id"),
        table_name="items",
        postgresql_where=sa.text("board_pin_id IS NOT NULL"),
    )
    op.drop_table("items")
    op.drop_index(op.f("ix_inbox_entries_user_id_last_sequence"), table_name="inbox_entries")
    op.drop_table("inbox_entries")
    op.drop_index(op.f("ix_run_circles_circle_id_run_finished"), table_name="run_circles")
    op.drop_table("run_circles")
    op.drop_index(op.f("ix_requests_runner_id_status"), table_name="requests")
    op.drop_index(op.f("ix_requests_runner_id_completed_at"), table_name="requests")
    op.drop_index(op.f("ix_requests_run_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_requester_id_status"), table_name="requests")
    op.drop_index(op.f("ix_requests_requester_id_completed_at"), table_name="requests")
    op.drop_table("requests")
    op.drop_index(op.f("ix_invite_recipients_phone_hash"), table_name="invite_recipients")
    op.drop_table("invite_recipients")
    op.drop_index(op.f("ix_conversations_run_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_circle_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_session_sockets_session_id"), table_name="session_sockets")
    op.drop_table("session_sockets")
    op.drop_index(op.f("ix_runs_store_id"), table_name="runs")
    op.drop_index(
        op.f("ix_runs_scheduled_for"),
        table_name="runs",
        postgresql_where=sa.text("started_at IS NULL AND finished_at IS NULL"),
    )
    op.drop_index(op.f("ix_runs_runner_id_finished_at"), table_name="runs")
    op.drop_index(
        op.f("ix_runs_announcement_due"),
        table_name="runs",
        postgresql_where=sa.text("announcement_due"),
    )
    op.drop_index(
        "ix_runs_active_runner_id",
        table_name="runs",
        postgresql_where=sa.text("started_at IS NOT NULL AND finished_at IS NULL"),
    )
    op.drop_table("runs")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("member_removals")
    op.drop_index(
        op.f("ix_live_activity_registrations_start_token"), table_name="live_activity_registrations"
    )
    op.drop_table("live_activity_registrations")
    op.drop_index(op.f("ix_invites_expires_at"), table_name="invites")
    op.drop_index(op.f("ix_invites_circle_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_favourites_store_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_table("devices")
    op.drop_index(op.f("ix_board_pins_user_id"), table_name="board_pins")
    op.drop_index(op.f("ix_board_pins_circle_id"), table_name="board_pins")
    op.drop_table("board_pins")
    op.drop_index(
        "ix_stores_search_text",
        table_name="stores",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index("ix_stores_position", table_name="stores", postgresql_using="gist")
    op.drop_index(op.f("ix_stores_normalized_name"), table_name="stores")
    op.drop_index(op.f("ix_stores_creator_id"), table_name="stores")
    op.drop_table("stores")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_last_used_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_on_me_relations_receiver_id"), table_name="on_me_relations")
    op.drop_table("on_me_relations")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_index(
        op.f("ix_media_discarded"), table_name="media", postgresql_where=sa.text("discarded")
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_list_entries_shared_with_id"), table_name="list_entries")
    op.drop_index(op.f("ix_list_entries_owner_id"), table_name="list_entries")
    op.drop_table("list_entries")
    op.drop_index(op.f("ix_households_invitee_id"), table_name="households")
    op.drop_table("households")
    op.drop_index(op.f("ix_circles_owner_id"), table_name="circles")
    op.drop_table("circles")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_verification_codes_expires_at"), table_name="verification_codes")
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_index(op.f("ix_idempotency_keys_created_at"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_table("chains")

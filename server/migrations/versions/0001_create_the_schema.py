"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "candles",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("open_time", sa.BigInteger(), nullable=False),
        sa.Column("open", sa.Numeric(), nullable=False),
        sa.Column("high", sa.Numeric(), nullable=False),
        sa.Column("low", sa.Numeric(), nullable=False),
        sa.Column("close", sa.Numeric(), nullable=False),
        sa.Column("volume", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", "open_time", name=op.f("candles_pkey")),
    )
    op.create_table(
        "coins",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("base", sa.Text(), nullable=False),
        sa.Column("rank", sa.BigInteger(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_price", sa.Numeric(), nullable=True),
        sa.Column("change_24h_pct", sa.Double(), nullable=True),
        sa.Column("last_close_time", sa.BigInteger(), nullable=True),
        sa.Column("series_start_time", sa.BigInteger(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("backfill_start_time", sa.BigInteger(), nullable=False),
        sa.Column("backfill_cursor_time", sa.BigInteger(), nullable=False),
        sa.Column("history_ready", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", name=op.f("coins_pkey")),
    )
    op.create_table(
        "feed_state",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("feed_id", sa.Text(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("sentiment_credit", sa.Text(), nullable=True),
        sa.Column("clock_offset_ms", sa.BigInteger(), nullable=False),
        sa.Column("ranked_time", sa.BigInteger(), nullable=False),
        sa.Column("history_ready", sa.Boolean(), nullable=False),
        sa.CheckConstraint("id = 1", name="feed_state_single_row"),
        sa.PrimaryKeyConstraint("id", name=op.f("feed_state_pkey")),
    )
    op.create_table(
        "market_states",
        sa.Column("time", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column(
            "btc_trend",
            sa.Enum("up", "down", "flat", name="trend", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("breadth_up_pct", sa.Double(), nullable=True),
        sa.Column("breadth_down_pct", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("time", name=op.f("market_states_pkey")),
    )
    op.create_table(
        "sentiment_readings",
        sa.Column("time", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("time", name=op.f("sentiment_readings_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("identity_issuer", sa.Text(), nullable=True),
        sa.Column("identity_subject", sa.Text(), nullable=True),
        sa.Column("token_version", sa.BigInteger(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "platinum", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan_source",
            sa.Enum(
                "default",
                "store",
                "operator",
                name="plansource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plan_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("chat_id", sa.Text(), nullable=True),
        sa.Column("chat_link_code_hash", sa.Text(), nullable=True),
        sa.Column("chat_link_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("chat_link_code_hash", name=op.f("users_chat_link_code_hash_key")),
        sa.UniqueConstraint(
            "identity_issuer",
            "identity_subject",
            name=op.f("users_identity_issuer_identity_subject_key"),
        ),
    )
    op.create_index(
        op.f("users_email_idx"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["symbol"],
            ["coins.symbol"],
            name=op.f("favorites_symbol_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("favorites_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "symbol", name=op.f("favorites_pkey")),
    )
    op.create_table(
        "finder_jobs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("long", "short", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "timeframe",
            sa.Enum("30m", "1h", "4h", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column(
            "summary",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "candidates",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "heartbeat_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("finder_jobs_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("finder_jobs_pkey")),
    )
    op.create_index(op.f("finder_jobs_status_idx"), "finder_jobs", ["status"], unique=False)
    op.create_index(
        op.f("finder_jobs_user_id_month_idx"),
        "finder_jobs",
        ["user_id", "month"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("password_resets_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("password_resets_pkey")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("push_tokens_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("push_tokens_pkey")),
    )
    op.create_index(op.f("push_tokens_user_id_idx"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "snapshots",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "timeframe",
            sa.Enum("30m", "1h", "4h", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time", sa.BigInteger(), nullable=False),
        sa.Column("received_time", sa.BigInteger(), nullable=False),
        sa.Column("open", sa.Double(), nullable=False),
        sa.Column("high", sa.Double(), nullable=False),
        sa.Column("low", sa.Double(), nullable=False),
        sa.Column("close", sa.Double(), nullable=False),
        sa.Column("volume", sa.Double(), nullable=False),
        sa.Column("rsi", sa.Double(), nullable=True),
        sa.Column("macd", sa.Double(), nullable=True),
        sa.Column("macd_signal", sa.Double(), nullable=True),
        sa.Column("macd_hist", sa.Double(), nullable=True),
        sa.Column("ema20", sa.Double(), nullable=True),
        sa.Column("ema50", sa.Double(), nullable=True),
        sa.Column("ema200", sa.Double(), nullable=True),
        sa.Column("bb_upper", sa.Double(), nullable=True),
        sa.Column("bb_mid", sa.Double(), nullable=True),
        sa.Column("bb_lower", sa.Double(), nullable=True),
        sa.Column("stoch_k", sa.Double(), nullable=True),
        sa.Column("stoch_d", sa.Double(), nullable=True),
        sa.Column("vwap", sa.Double(), nullable=True),
        sa.Column("adx", sa.Double(), nullable=True),
        sa.Column("relative_volume", sa.Double(), nullable=True),
        sa.Column(
            "label",
            sa.Enum(
                "bullish",
                "bearish",
                "neutral",
                name="label",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["symbol"],
            ["coins.symbol"],
            name=op.f("snapshots_symbol_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("symbol", "timeframe", "time", name=op.f("snapshots_pkey")),
    )
    op.create_index(
        op.f("snapshots_timeframe_time_idx"),
        "snapshots",
        ["timeframe", "time"],
        unique=False,
    )
    op.create_table(
        "strategies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("long", "short", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "entry_groups",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "filters",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "exits",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "timeframe",
            sa.Enum("30m", "1h", "4h", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("has_market_filters", sa.Boolean(), nullable=False),
        sa.Column("rules_digest", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "live",
                "paused",
                name="strategystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "user",
                "planLimit",
                "timeframe",
                "delisted",
                "relisted",
                name="pausereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("live_since", sa.BigInteger(), nullable=True),
        sa.Column("last_evaluated_close", sa.BigInteger(), nullable=True),
        sa.Column(
            "position_phase",
            sa.Enum(
                "flat",
                "entryPending",
                "open",
                "exitPending",
                name="positionphase",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("position_entry_time", sa.BigInteger(), nullable=True),
        sa.Column("position_entry_price", sa.Double(), nullable=True),
        sa.Column("position_extreme_price", sa.Double(), nullable=True),
        sa.Column("position_bar_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "position_pending_exit_reason",
            sa.Enum(
                "signal",
                "tp",
                "sl",
                "trailing",
                "time",
                name="exitreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "last_backtest",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("last_backtest_digest", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("strategies_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("strategies_pkey")),
    )
    op.create_index(
        op.f("strategies_symbol_idx"),
        "strategies",
        ["symbol"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(op.f("strategies_user_id_idx"), "strategies", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("strategy_id", sa.Uuid(), nullable=True),
        sa.Column("strategy_name", sa.Text(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("base", sa.Text(), nullable=False),
        sa.Column(
            "timeframe",
            sa.Enum("30m", "1h", "4h", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("long", "short", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("entry", "exit", name="transitionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("candle_time", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column(
            "exit_reason",
            sa.Enum(
                "signal",
                "tp",
                "sl",
                "trailing",
                "time",
                name="exitreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("round_trip_pct", sa.Double(), nullable=True),
        sa.Column("stop_price", sa.Numeric(), nullable=True),
        sa.Column("target_price", sa.Numeric(), nullable=True),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column(
            "sent_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["strategy_id"],
            ["strategies.id"],
            name=op.f("alerts_strategy_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("alerts_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("alerts_pkey")),
        sa.UniqueConstraint(
            "strategy_id",
            "timeframe",
            "candle_time",
            name=op.f("alerts_strategy_id_timeframe_candle_time_key"),
        ),
    )
    op.create_index(
        op.f("alerts_user_id_sequence_idx"),
        "alerts",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "backtest_runs",
        sa.Column("strategy_id", sa.Uuid(), nullable=False),
        sa.Column("source_run_id", sa.Uuid(), nullable=True),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "rules_document",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("months", sa.BigInteger(), nullable=False),
        sa.Column("end_time", sa.BigInteger(), nullable=False),
        sa.Column(
            "result",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "heartbeat_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_run_id"],
            ["backtest_runs.id"],
            name=op.f("backtest_runs_source_run_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["strategy_id"],
            ["strategies.id"],
            name=op.f("backtest_runs_strategy_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("backtest_runs_pkey")),
        sa.UniqueConstraint(
            "source_run_id",
            "symbol",
            name=op.f("backtest_runs_source_run_id_symbol_key"),
        ),
    )
    op.create_index(op.f("backtest_runs_status_idx"), "backtest_runs", ["status"], unique=False)
    op.create_index(
        op.f("backtest_runs_strategy_id_idx"),
        "backtest_runs",
        ["strategy_id"],
        unique=False,
    )
    op.create_table(
        "live_trades",
        sa.Column("strategy_id", sa.Uuid(), nullable=False),
        sa.Column("rules_digest", sa.Text(), nullable=False),
        sa.Column("entry_time", sa.BigInteger(), nullable=False),
        sa.Column("entry_price", sa.Numeric(), nullable=False),
        sa.Column("exit_time", sa.BigInteger(), nullable=False),
        sa.Column("exit_price", sa.Numeric(), nullable=False),
        sa.Column("pct", sa.Double(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "signal",
                "tp",
                "sl",
                "trailing",
                "time",
                name="exitreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["strategy_id"],
            ["strategies.id"],
            name=op.f("live_trades_strategy_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "strategy_id", "rules_digest", "entry_time", name=op.f("live_trades_pkey")
        ),
    )
    op.create_table(
        "alert_deliveries",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "chat", name="alertchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("priority", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "retrying",
                "sent",
                "failed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "reached_addresses",
            sa.ARRAY(sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("alert_deliveries_alert_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alert_id", "channel", name=op.f("alert_deliveries_pkey")),
    )
    op.create_index(
        "alert_deliveries_due_idx",
        "alert_deliveries",
        ["channel", "priority", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "comparisons",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column(
            "result",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "heartbeat_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["backtest_runs.id"],
            name=op.f("comparisons_run_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("comparisons_pkey")),
        sa.UniqueConstraint("run_id", name=op.f("comparisons_run_id_key")),
    )
    op.create_index(op.f("comparisons_status_idx"), "comparisons", ["status"], unique=False)
    op.create_table(
        "significance_tests",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column(
            "result",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "heartbeat_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["backtest_runs.id"],
            name=op.f("significance_tests_run_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("significance_tests_pkey")),
        sa.UniqueConstraint("run_id", name=op.f("significance_tests_run_id_key")),
    )
    op.create_index(
        op.f("significance_tests_status_idx"),
        "significance_tests",
        ["status"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("significance_tests_status_idx"), table_name="significance_tests")
    op.drop_table("significance_tests")
    op.drop_index(op.f("comparisons_status_idx"), table_name="comparisons")
    op.drop_table("comparisons")
    op.drop_index(
        "alert_deliveries_due_idx",
        table_name="alert_deliveries",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("alert_deliveries")
    op.drop_table("live_trades")
    op.drop_index(op.f("backtest_runs_strategy_id_idx"), table_name="backtest_runs")
    op.drop_index(op.f("backtest_runs_status_idx"), table_name="backtest_runs")
    op.drop_table("backtest_runs")
    op.drop_index(op.f("alerts_user_id_sequence_idx"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("strategies_user_id_idx"), table_name="strategies")
    op.drop_index(
        op.f("strategies_symbol_idx"),
        table_name="strategies",
        postgresql_where=sa.text("status = 'live'"),
    )
    op.drop_table("strategies")
    op.drop_index(op.f("snapshots_timeframe_time_idx"), table_name="snapshots")
    op.drop_table("snapshots")
    op.drop_index(op.f("push_tokens_user_id_idx"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_table("password_resets")
    op.drop_index(op.f("finder_jobs_user_id_month_idx"), table_name="finder_jobs")
    op.drop_index(op.f("finder_jobs_status_idx"), table_name="finder_jobs")
    op.drop_table("finder_jobs")
    op.drop_table("favorites")
    op.drop_index(
        op.f("users_email_idx"),
        table_name="users",
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_table("sentiment_readings")
    op.drop_table("market_states")
    op.drop_table("feed_state")
    op.drop_table("coins")
    op.drop_table("candles")

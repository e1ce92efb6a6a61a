-- +goose Up
CREATE TABLE orders (
    id               uuid PRIMARY KEY,
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    store_id         uuid REFERENCES stores ON DELETE SET NULL,
    merchant_id      uuid REFERENCES users ON DELETE SET NULL,
    rider_id         uuid REFERENCES users ON DELETE SET NULL,
    store_name       text NOT NULL,
    items            jsonb NOT NULL,
    mode             text NOT NULL CHECK (mode IN ('delivery', 'pickup')),
    recipient        jsonb,
    distance_meters  integer,
    note             text,
    items_fen        bigint NOT NULL CHECK (items_fen > 0),
    packaging_fen    bigint NOT NULL CHECK (packaging_fen >= 0),
    delivery_fen     bigint NOT NULL CHECK (delivery_fen >= 0),
    total_fen        bigint NOT NULL,
    refunded_fen     bigint NOT NULL,
    pay_method       text NOT NULL CHECK (pay_method IN ('online', 'onPickup')),
    pay_state        text NOT NULL CHECK (pay_state IN ('unpaid', 'paid', 'refunded')),
    payment_failed   boolean NOT NULL,
    collector        text CHECK (collector IN ('store', 'rider')),
    status           text NOT NULL CHECK (status IN ('pending', 'accepted', 'ready', 'delivering', 'completed', 'cancelled')),
    pickup_number    integer NOT NULL,
    self_delivered   boolean NOT NULL,
    cancel_cause     text,
    cancel_reason    text,
    created_at       timestamptz NOT NULL,
    received_at      timestamptz,
    accepted_at      timestamptz,
    ready_at         timestamptz,
    delivering_at    timestamptz,
    finished_at      timestamptz,
    reminder_sent_at timestamptz,
    escalatable_at   timestamptz NOT NULL,
    escalated_at     timestamptz,
    CHECK (total_fen = items_fen + packaging_fen + delivery_fen),
    CHECK (refunded_fen BETWEEN 0 AND total_fen),
    CHECK (mode = 'delivery' OR (delivery_fen = 0 AND rider_id IS NULL)),
    CHECK ((finished_at IS NOT NULL) = (status IN ('completed', 'cancelled'))),
    CHECK (status <> 'completed' OR pay_state <> 'unpaid')
);

CREATE INDEX orders_user_index ON orders (user_id, created_at DESC, id DESC);
CREATE INDEX orders_store_index ON orders (store_id);
CREATE INDEX orders_merchant_index ON orders (merchant_id, finished_at DESC, id DESC);
CREATE INDEX orders_rider_index ON orders (rider_id, finished_at DESC, id DESC) WHERE rider_id IS NOT NULL;
CREATE INDEX orders_claimable_index ON orders (received_at, id)
    WHERE mode = 'delivery' AND rider_id IS NULL AND status IN ('accepted', 'ready');
CREATE INDEX orders_escalated_index ON orders (id) WHERE escalated_at IS NOT NULL;

CREATE TABLE pickup_counters (
    store_id    uuid PRIMARY KEY REFERENCES stores ON DELETE CASCADE,
    day         date NOT NULL,
    last_number integer NOT NULL
);

CREATE TABLE payments (
    id          uuid PRIMARY KEY,
    order_id    uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    amount_fen  bigint NOT NULL CHECK (amount_fen > 0),
    state       text NOT NULL CHECK (state IN ('pending', 'failed', 'succeeded', 'duplicate')),
    payment_url text,
    created_at  timestamptz NOT NULL,
    paid_at     timestamptz
);

CREATE INDEX payments_order_index ON payments (order_id);
CREATE UNIQUE INDEX payments_one_succeeded_index ON payments (order_id) WHERE state = 'succeeded';

-- The unique payment_id allows one refund per payment. It is NULL for an order paid at handover.
CREATE TABLE refunds (
    id            uuid PRIMARY KEY,
    order_id      uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    payment_id    uuid UNIQUE REFERENCES payments ON DELETE CASCADE,
    amount_fen    bigint NOT NULL CHECK (amount_fen > 0),
    cause         text NOT NULL CHECK (cause IN ('cancellation', 'afterSale', 'duplicatePayment')),
    state         text NOT NULL CHECK (state IN ('pending', 'succeeded', 'settledInPerson')),
    attempt_count integer NOT NULL,
    last_error    text,
    failing       boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    completed_at  timestamptz,
    CHECK (state = 'pending' OR NOT failing)
);

CREATE INDEX refunds_order_index ON refunds (order_id);
CREATE INDEX refunds_pending_index ON refunds (order_id) WHERE state = 'pending';

CREATE TABLE after_sales (
    id               uuid PRIMARY KEY,
    order_id         uuid NOT NULL UNIQUE REFERENCES orders ON DELETE CASCADE,
    reason           text NOT NULL,
    image_urls       text[] NOT NULL,
    state            text NOT NULL CHECK (state IN ('open', 'approved', 'denied', 'escalated')),
    refund_fen       bigint CHECK (refund_fen > 0),
    store_reason     text,
    moderator_reason text,
    created_at       timestamptz NOT NULL,
    escalated_at     timestamptz,
    decided_at       timestamptz,
    CHECK ((refund_fen IS NOT NULL) = (state = 'approved'))
);

CREATE INDEX after_sales_state_index ON after_sales (state, decided_at);

-- +goose Down
DROP TABLE after_sales;
DROP TABLE refunds;
DROP TABLE payments;
DROP TABLE pickup_counters;
DROP TABLE orders;

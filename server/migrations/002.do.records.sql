create table files (
    id uuid primary key default gen_random_uuid(),
    producer_id uuid not null references producers on delete cascade,
    sha256 bytea not null,
    content bytea not null,
    unique (producer_id, sha256)
);

-- Time and tank are '' when the cooperative gave none, so that they can be part of the key.
create table deliveries (
    producer_id uuid not null references producers on delete cascade,
    date date not null,
    shift text collate "C" not null check (shift in ('morning', 'afternoon')),
    tank text collate "C" not null default '',
    time text collate "C" not null default '',
    liters numeric not null check (liters >= 0),
    temp_c numeric,
    recorded_at timestamptz not null default now(),
    primary key (producer_id, date, shift, tank, time)
);

create table statements (
    id uuid not null default gen_random_uuid(),
    producer_id uuid not null references producers on delete cascade,
    month text collate "C" not null,
    liters numeric not null check (liters >= 0),
    price_per_liter numeric not null check (price_per_liter >= 0),
    gross numeric not null,
    closed boolean not null,
    payment_date date,
    -- The cooperative's own PDF. Cleared when the figures or lines change without a new one.
    file_id uuid references files,
    primary key (producer_id, month)
);
create index statements_file on statements (file_id) where file_id is not null;

create table statement_lines (
    producer_id uuid not null references producers on delete cascade,
    month text collate "C" not null,
    -- [{label, amount, kind}], in the cooperative's order; a bonus has a negative amount.
    lines jsonb not null,
    primary key (producer_id, month)
);

create table purchases (
    id uuid not null default gen_random_uuid(),
    producer_id uuid not null references producers on delete cascade,
    number text not null,
    date date not null,
    -- [{name, qty, unit, unitPrice}]
    items jsonb not null,
    primary key (producer_id, number)
);
create index purchases_date on purchases (producer_id, date);

create table invoices (
    id uuid primary key default gen_random_uuid(),
    producer_id uuid not null references producers on delete cascade,
    direction text not null check (direction in ('received', 'issued')),
    month text collate "C" not null,
    number text not null,
    series text,
    access_key text,
    issued_at date not null,
    value numeric not null,
    status text not null check (status in ('pending', 'authorised', 'rejected', 'cancelled')),
    kind text not null check (kind in ('milk', 'store', 'other')),
    reject_reason text,
    file_id uuid references files,
    xml_file_id uuid references files,
    created_at timestamptz not null default now(),
    -- On invoices issued from the phone: the draft's id, and its customer and lines as they were when sent.
    draft_id text,
    customer jsonb,
    lines jsonb
);
create index invoices_month on invoices (producer_id, month);
create unique index invoices_draft on invoices (producer_id, draft_id) where draft_id is not null;
create index invoices_pending on invoices (producer_id) where status = 'pending';
create index invoices_file on invoices (file_id) where file_id is not null;
create index invoices_xml_file on invoices (xml_file_id) where xml_file_id is not null;

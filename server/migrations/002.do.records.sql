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
create index invoices_access_key on invoices (access_key) where access_key is not null;

-- Invoices that the tax authority cancelled, stored or still to come. Digests, since a key holds its issuer's number.
create table cancelled_keys (
    cooperative_id uuid not null references cooperatives,
    digest bytea not null,
    primary key (cooperative_id, digest)
);

-- A file goes when nothing points to it any more. Checked at commit, so that it can pass from one record to another.
create function drop_unused_files() returns trigger language plpgsql as $$
begin
    delete from files f
    where id in (old.file_id, (to_jsonb(old) ->> 'xml_file_id')::uuid)
      and not exists (select from statements where file_id = f.id)
      and not exists (select from invoices where file_id = f.id)
      and not exists (select from invoices where xml_file_id = f.id);
    return null;
end $$;

create constraint trigger drop_unused_files after update of file_id or delete on statements
    initially deferred for each row when (old.file_id is not null) execute function drop_unused_files();
create constraint trigger drop_unused_files after update of file_id, xml_file_id or delete on invoices
    initially deferred for each row when (old.file_id is not null or old.xml_file_id is not null)
    execute function drop_unused_files();

-- Parts of an import that is still arriving. No producer sees them, and a crash may empty them.
create unlogged table staged_batches (
    id uuid primary key default gen_random_uuid(),
    cooperative_id uuid not null references cooperatives,
    staged_at timestamptz not null,
    size integer not null,
    other_records integer not null,
    content text not null,
    -- Deliveries by column: each of these holds a line for each delivery.
    delivery_count integer not null,
    tax_ids text not null,
    dates text not null,
    shifts text not null,
    tanks text not null,
    times text not null,
    liters text not null,
    temperatures text not null
);
-- They last for seconds, and compressing them is most of the cost of storing them.
alter table staged_batches
    alter content set storage external, alter tax_ids set storage external, alter dates set storage external,
    alter shifts set storage external, alter tanks set storage external, alter times set storage external,
    alter liters set storage external, alter temperatures set storage external;

create unlogged table staged_files (
    batch_id uuid not null references staged_batches on delete cascade,
    sha256 bytea not null,
    content bytea not null,
    primary key (sha256, batch_id)
);
create index staged_files_batch on staged_files (batch_id);

-- An abandoned batch must not outlive an account that it names.
create function drop_staged_mentions() returns trigger language plpgsql as $$
begin
    delete from staged_batches
    where cooperative_id = old.cooperative_id and strpos(content || tax_ids, old.tax_id) > 0;
    return null;
end $$;

create trigger drop_staged_mentions after delete on producers for each row execute function drop_staged_mentions();

-- Ids are made by the phone, so they are unique only within a producer.
create table customers (
    producer_id uuid not null references producers on delete cascade,
    id text not null,
    name text not null,
    tax_id text not null,
    city text not null,
    address text,
    state_registration text,
    primary key (producer_id, id)
);

create table products (
    producer_id uuid not null references producers on delete cascade,
    id text not null,
    name text not null,
    code text not null,
    unit text not null,
    price numeric not null,
    ncm text,
    primary key (producer_id, id)
);

-- Drafts that a phone was told had not arrived. One that is still on its way must not become an invoice after that.
create table withdrawn_drafts (
    producer_id uuid not null references producers on delete cascade,
    id text not null,
    primary key (producer_id, id)
);

create unique index invoices_issued_key on invoices (access_key) where direction = 'issued';

create table deletion_requests (
    id uuid primary key default gen_random_uuid(),
    cooperative_id uuid not null references cooperatives,
    -- Null once the deletion is done.
    producer_id uuid unique references producers on delete set null,
    requested_at timestamptz not null,
    completed_at timestamptz
);

-- All that is left of a deleted account: enough to stop an import from bringing it back.
create table erased_numbers (
    cooperative_id uuid not null references cooperatives,
    digest text not null,
    primary key (cooperative_id, digest)
);

-- The key of those digests. It is in the database so that one dump is a whole backup.
create table erasure_key (
    key text not null
);
insert into erasure_key values (gen_random_uuid()::text || gen_random_uuid()::text);

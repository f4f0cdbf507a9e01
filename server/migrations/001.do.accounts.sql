create table cooperatives (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    contact_text text not null,
    cnpj text,
    time_zone text not null,
    active boolean not null,
    key_hash bytea not null unique
);

create table producers (
    id uuid primary key default gen_random_uuid(),
    cooperative_id uuid not null references cooperatives,
    tax_id text not null,
    name text not null,
    fiscal_module boolean not null default false,
    -- Set when the producer left for another cooperative: the rows stay, out of everyone's reach.
    released_at timestamptz,
    -- Replaced whenever anything that the producer can read changes. Random, so a restored dump never repeats one.
    stamp uuid not null default gen_random_uuid()
);
create unique index producers_tax_id on producers (tax_id) where released_at is null;
create index producers_cooperative on producers (cooperative_id);

-- Apart from producers, so that a long import never holds up a sign-in.
create table credentials (
    producer_id uuid primary key references producers on delete cascade,
    password_hash text not null,
    -- Set while the password is one that the cooperative handed out.
    temporary_until timestamptz,
    -- A fingerprint of each wrong attempt since the last success or lock.
    failed_attempts text[] not null default '{}',
    locked_until timestamptz
);

create table sessions (
    token_hash bytea primary key,
    producer_id uuid not null references producers on delete cascade,
    must_change_password boolean not null,
    expires_at timestamptz not null
);
create index sessions_producer on sessions (producer_id);

create table audit_log (
    id bigint generated always as identity primary key,
    at timestamptz not null,
    cooperative_id uuid not null references cooperatives,
    actor text not null,
    action text not null,
    -- Ids and counts only, never a name or a taxpayer number: the log outlives a deleted account.
    detail jsonb not null
);
create index audit_log_cooperative on audit_log (cooperative_id, id);

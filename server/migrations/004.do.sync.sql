-- The hash of each part that a producer's phone keeps. A cache: it counts only while its tag is current.
create unlogged table sync_manifests (
    producer_id uuid primary key references producers on delete cascade,
    tag text not null,
    hashes json not null
);

-- Triggers rather than calls in each query, so that a correction made straight in SQL reaches the phones too.
create function restamp_producers() returns trigger language plpgsql as $$
begin
    update producers set stamp = gen_random_uuid() where id = any (array(select distinct producer_id from changed));
    return null;
end $$;

do $$
declare
    name text;
    event text;
begin
    foreach name in array array[
        'deliveries', 'statements', 'statement_lines', 'purchases', 'invoices', 'customers', 'products',
        'deletion_requests'
    ] loop
        foreach event in array array['insert new', 'update new', 'update old', 'delete old'] loop
            execute format(
                'create trigger %I after %s on %I referencing %s table as changed '
                'for each statement execute function restamp_producers()',
                'restamp_' || replace(event, ' ', '_'), split_part(event, ' ', 1), name, split_part(event, ' ', 2)
            );
        end loop;
    end loop;
end $$;

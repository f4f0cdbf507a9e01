import type {Sql} from '../database/database';

export type Hashes = Record<string, string>;

export async function findManifest(sql: Sql, producerId: string, tag: string): Promise<Hashes | undefined> {
    const [row] = await sql.prepared<{hashes: Hashes}>(
        'select hashes from sync_manifests where producer_id = $1 and tag = $2',
        [producerId, tag],
    );
    return row?.hashes;
}

export async function saveManifest(sql: Sql, producerId: string, tag: string, hashes: Hashes): Promise<void> {
    await sql.prepared(
        `insert into sync_manifests (producer_id, tag, hashes)
         select id, $2, $3 from producers where id = $1 for key share skip locked
         on conflict (producer_id) do update set tag = excluded.tag, hashes = excluded.hashes`,
        [producerId, tag, hashes],
    );
}

import type {Sql} from '../../database/database';

const DIGEST = "sha256(convert_to(key, 'UTF8'))";
const OF_MEMBERS = 'p.id = i.producer_id and p.cooperative_id = $1 and p.released_at is null';

/** Cancels these invoices for good, stored or still to come. Gives the keys that were not known as cancelled. */
export async function cancelKeys(sql: Sql, cooperativeId: string, keys: string[]): Promise<Set<string>> {
    await sql.query(
        `update invoices i set status = 'cancelled' from producers p
         where ${OF_MEMBERS} and access_key = any ($2) and status <> 'cancelled'`,
        [cooperativeId, keys],
    );
    const rows = await sql.query<{key: string}>(
        `with added as (
             insert into cancelled_keys select $1, ${DIGEST} from unnest($2::text[]) key
             on conflict do nothing returning digest)
         select key from unnest($2::text[]) key join added on digest = ${DIGEST}`,
        [cooperativeId, keys],
    );
    return new Set(rows.map(row => row.key));
}

export async function findCancelledKeys(sql: Sql, cooperativeId: string, keys: string[]): Promise<string[]> {
    const rows = await sql.query<{key: string}>(
        `select key from unnest($2::text[]) key join cancelled_keys on cooperative_id = $1 and digest = ${DIGEST}`,
        [cooperativeId, keys],
    );
    return rows.map(row => row.key);
}

/** Takes each invoice from any other member to whom it was loaded by mistake. Gives how many there were. */
export async function deleteMisfiledInvoices(
    sql: Sql,
    cooperativeId: string,
    owners: {accessKey: string; producerId: string}[],
): Promise<number> {
    const rows = await sql.query(
        `delete from invoices i using producers p, unnest($2::text[], $3::uuid[]) as given (key, owner)
         where ${OF_MEMBERS} and direction = 'received' and access_key = key and producer_id <> owner returning 1`,
        [cooperativeId, owners.map(owner => owner.accessKey), owners.map(owner => owner.producerId)],
    );
    return rows.length;
}

import type {Sql} from '../database/database';

/** The producer's id, number and name are null once the deletion is done. */
export interface DeletionRecord {
    id: string;
    producerId: string | null;
    taxId: string | null;
    name: string | null;
    requestedAt: Date;
    completedAt: Date | null;
}

const REQUESTS = `
    select d.id, p.id as "producerId", p.tax_id as "taxId", p.name, requested_at as "requestedAt",
           completed_at as "completedAt"
    from deletion_requests d left join producers p on p.id = d.producer_id where d.cooperative_id = $1`;

/** Gives whether the request is new. */
export async function insertDeletionRequest(sql: Sql, producerId: string, at: Date): Promise<boolean> {
    const rows = await sql.query(
        `insert into deletion_requests (cooperative_id, producer_id, requested_at)
         select cooperative_id, id, $2 from producers where id = $1 for no key update
         on conflict do nothing returning id`,
        [producerId, at],
    );
    return rows.length > 0;
}

export function listDeletions(sql: Sql, cooperativeId: string): Promise<DeletionRecord[]> {
    return sql.query(`${REQUESTS} order by completed_at desc nulls first, requested_at`, [cooperativeId]);
}

export async function findDeletion(sql: Sql, cooperativeId: string, id: string): Promise<DeletionRecord | undefined> {
    const [row] = await sql.query<DeletionRecord>(`${REQUESTS} and d.id = $2`, [cooperativeId, id]);
    return row;
}

/**
 * Deletes the producer, and what earlier memberships left under the same number. Every other table follows by
 * cascade. Gives the cooperatives that lost an account.
 */
export async function eraseProducer(sql: Sql, producerId: string, taxId: string, at: Date): Promise<string[]> {
    const accounts = await sql.query<{id: string; cooperativeId: string}>(
        `select id, cooperative_id as "cooperativeId" from producers
         where id = $1 or (tax_id = $2 and released_at is not null)`,
        [producerId, taxId],
    );
    const ids = accounts.map(account => account.id);
    // A sign-in holds the credentials and then wants the producer. Taking them in that order too avoids a deadlock.
    await sql.query('delete from credentials where producer_id = any ($1)', [ids]);
    await sql.query('select from producers where id = any ($1) for update', [ids]);
    await sql.query('update deletion_requests set completed_at = $2, producer_id = null where producer_id = any ($1)', [
        ids,
        at,
    ]);
    await sql.query('delete from producers where id = any ($1)', [ids]);
    return accounts.map(account => account.cooperativeId);
}

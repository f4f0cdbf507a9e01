import {createHmac} from 'node:crypto';
import type {Sql} from '../database/database';

async function digestsOf(sql: Sql, taxIds: string[]): Promise<string[]> {
    const [row] = await sql.query<{key: string}>('select key from erasure_key');
    return taxIds.map(taxId => createHmac('sha256', row!.key).update(taxId).digest('base64url'));
}

export async function rememberErased(sql: Sql, cooperativeId: string, taxId: string): Promise<void> {
    const [digest] = await digestsOf(sql, [taxId]);
    await sql.query('insert into erased_numbers values ($1, $2) on conflict do nothing', [cooperativeId, digest]);
}

/** Those of `taxIds` whose account this cooperative deleted. */
export async function findErased(sql: Sql, cooperativeId: string, taxIds: string[]): Promise<string[]> {
    const rows = await sql.query<{taxId: string}>(
        `select tax_id as "taxId" from unnest($2::text[], $3::text[]) as given (tax_id, digest)
         join erased_numbers using (digest) where cooperative_id = $1`,
        [cooperativeId, taxIds, await digestsOf(sql, taxIds)],
    );
    return rows.map(row => row.taxId);
}

export async function forgetErased(sql: Sql, cooperativeId: string, taxId: string): Promise<void> {
    const [digest] = await digestsOf(sql, [taxId]);
    await sql.query('delete from erased_numbers where cooperative_id = $1 and digest = $2', [cooperativeId, digest]);
}

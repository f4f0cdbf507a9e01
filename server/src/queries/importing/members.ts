import type {Producer} from '../../../../domain/entities';
import type {Sql} from '../../database/database';

const REGISTRATION_LOCK = 7_246_002;

export interface Holder {
    taxId: string;
    producerId: string;
    cooperativeId: string;
}

const HOLDERS = `
    select tax_id as "taxId", id as "producerId", cooperative_id as "cooperativeId"
    from producers where tax_id = any ($1)`;

/** Who holds each of these numbers now, in any cooperative. */
export async function findHolders(sql: Sql, taxIds: string[]): Promise<Map<string, Holder>> {
    const rows = await sql.query<Holder>(`${HOLDERS} and released_at is null`, [taxIds]);
    return new Map(rows.map(row => [row.taxId, row]));
}

/** From whom each of these numbers was last released. */
export async function findFormerHolders(sql: Sql, taxIds: string[]): Promise<Map<string, Holder>> {
    const rows = await sql.query<Holder>(`${HOLDERS} and released_at is not null order by released_at`, [taxIds]);
    return new Map(rows.map(row => [row.taxId, row]));
}

/** Makes imports that register new numbers take turns, so that two cooperatives cannot both find one free. */
export async function lockRegistration(sql: Sql): Promise<void> {
    await sql.query('select pg_advisory_xact_lock($1)', [REGISTRATION_LOCK]);
}

export function listRoster(
    sql: Sql,
    cooperativeId: string,
): Promise<Pick<Producer, 'taxId' | 'name' | 'fiscalModule'>[]> {
    return sql.query(
        `select tax_id as "taxId", name, fiscal_module as "fiscalModule"
         from producers where cooperative_id = $1 and released_at is null order by name, tax_id`,
        [cooperativeId],
    );
}

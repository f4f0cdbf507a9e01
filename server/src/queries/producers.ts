import type {DeletionRequest, Month} from '../../../domain/entities';
import type {Sql} from '../database/database';
import type {CooperativeRecord} from './cooperatives';

/** A producer, with their cooperative. */
export interface Member {
    producerId: string;
    taxId: string;
    name: string;
    fiscalModule: boolean;
    stamp: string;
    cooperative: CooperativeRecord;
}

/** A `Member`, from producers `p` and cooperatives `c`. */
export const MEMBER_COLUMNS = `
    p.id as "producerId", p.tax_id as "taxId", p.name, p.fiscal_module as "fiscalModule", p.stamp,
    json_build_object('id', c.id, 'name', c.name, 'contactText', c.contact_text, 'cnpj', c.cnpj,
                      'timeZone', c.time_zone, 'active', c.active) as cooperative`;

const MEMBERS = `
    select ${MEMBER_COLUMNS} from producers p join cooperatives c on c.id = p.cooperative_id
    where p.released_at is null`;

export async function findMember(sql: Sql, taxId: string): Promise<Member | undefined> {
    const [row] = await sql.prepared<Member>(`${MEMBERS} and p.tax_id = $1`, [taxId]);
    return row;
}

export function listMembers(sql: Sql, cooperativeId: string, taxIds: string[]): Promise<Member[]> {
    return sql.query(`${MEMBERS} and c.id = $1 and p.tax_id = any ($2) order by array_position($2, p.tax_id)`, [
        cooperativeId,
        taxIds,
    ]);
}

export function listMembersWithoutPassword(sql: Sql, cooperativeId: string, limit: number): Promise<Member[]> {
    return sql.query(
        `${MEMBERS} and c.id = $1 and not exists (select from credentials where producer_id = p.id)
         order by p.name, p.tax_id limit $2`,
        [cooperativeId, limit],
    );
}

export async function setReleasedAt(sql: Sql, producerId: string, at: Date | null): Promise<void> {
    await sql.query('update producers set released_at = $2 where id = $1', [producerId, at]);
}

export async function findFirstMonth(sql: Sql, producerId: string): Promise<Month | null> {
    const [row] = await sql.prepared<{month: Month | null}>(
        `select least((select to_char(min(date), 'YYYY-MM') from deliveries where producer_id = $1),
                      (select to_char(min(date), 'YYYY-MM') from purchases where producer_id = $1),
                      (select min(month) from statements where producer_id = $1),
                      (select min(month) from invoices where producer_id = $1)) as month`,
        [producerId],
    );
    return row!.month;
}

export async function findDeletionRequest(sql: Sql, producerId: string): Promise<DeletionRequest | null> {
    const [row] = await sql.prepared<{id: string; at: Date}>(
        'select id, requested_at as at from deletion_requests where producer_id = $1',
        [producerId],
    );
    return row ? {id: row.id, producerId, requestedAt: row.at.toISOString(), status: 'requested'} : null;
}

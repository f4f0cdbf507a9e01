import type {Cooperative} from '../../../domain/entities';
import type {Sql} from '../database/database';

export interface CooperativeRecord extends Cooperative {
    cnpj: string | null;
    timeZone: string;
    active: boolean;
}

export type CooperativeFields = Omit<CooperativeRecord, 'id'> & {keyHash: Buffer};

const COLUMNS = 'id, name, contact_text as "contactText", cnpj, time_zone as "timeZone", active';

function valuesOf({name, contactText, cnpj, timeZone, active, keyHash}: Partial<CooperativeFields>): unknown[] {
    return [name, contactText, cnpj, timeZone, active, keyHash];
}

export async function insertCooperative(sql: Sql, fields: CooperativeFields): Promise<CooperativeRecord> {
    const [row] = await sql.query<CooperativeRecord>(
        `insert into cooperatives (name, contact_text, cnpj, time_zone, active, key_hash)
         values ($1, $2, $3, $4, $5, $6) returning ${COLUMNS}`,
        valuesOf(fields),
    );
    return row!;
}

export async function updateCooperative(
    sql: Sql,
    id: string,
    fields: Partial<CooperativeFields>,
): Promise<CooperativeRecord | undefined> {
    const [row] = await sql.query<CooperativeRecord>(
        `update cooperatives
         set name = coalesce($1, name), contact_text = coalesce($2, contact_text), cnpj = coalesce($3, cnpj),
             time_zone = coalesce($4, time_zone), active = coalesce($5, active), key_hash = coalesce($6, key_hash)
         where id::text = $7 returning ${COLUMNS}`,
        [...valuesOf(fields), id],
    );
    return row;
}

export function listCooperatives(sql: Sql): Promise<CooperativeRecord[]> {
    return sql.query(`select ${COLUMNS} from cooperatives order by name, id`);
}

export async function findCooperativeByKey(sql: Sql, keyHash: Buffer): Promise<CooperativeRecord | undefined> {
    const [row] = await sql.query<CooperativeRecord>(`select ${COLUMNS} from cooperatives where key_hash = $1`, [
        keyHash,
    ]);
    return row;
}

/** Makes one cooperative's writes take turns, across server processes, until the transaction ends. */
export async function lockCooperative(sql: Sql, id: string): Promise<void> {
    await sql.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [id]);
}

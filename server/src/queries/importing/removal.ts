import type {Month} from '../../../../domain/entities';
import type {Sql} from '../../database/database';
import type {Ledger} from './ledger';

export interface RowName {
    producerId: string;
    key: string;
}

const TARGETS: Record<Exclude<keyof Ledger, 'producers'>, {from: string; inMonth: string; key: string}> = {
    statements: {from: 'statements', inMonth: 'month = $2', key: 'month'},
    discounts: {from: 'statement_lines', inMonth: 'month = $2', key: 'month'},
    purchases: {from: 'purchases', inMonth: "to_char(date, 'YYYY-MM') = $2", key: 'number'},
    invoices: {from: 'invoices', inMonth: "month = $2 and direction = 'received'", key: 'id::text'},
};

export async function listMemberIds(sql: Sql, cooperativeId: string, exceptTaxIds: string[]): Promise<string[]> {
    const rows = await sql.query<{id: string}>(
        'select id from producers where cooperative_id = $1 and released_at is null and tax_id <> all ($2)',
        [cooperativeId, exceptTaxIds],
    );
    return rows.map(row => row.id);
}

/** Deletes these producers' rows in the month, but for `kept`. Gives how many records went. */
export async function deleteLedgerRows(
    sql: Sql,
    table: keyof typeof TARGETS,
    producerIds: string[],
    month: Month,
    kept: RowName[],
): Promise<number> {
    const {from, inMonth, key} = TARGETS[table];
    const rows = await sql.query<{producerId: string; count: number}>(
        `delete from ${from} t where producer_id = any ($1) and ${inMonth} and not exists (
             select from unnest($3::uuid[], $4::text[]) as kept (owner, key) where owner = producer_id and key = t.${key})
         returning producer_id as "producerId", ${table === 'discounts' ? 'jsonb_array_length(lines)' : 1} as count`,
        [producerIds, month, kept.map(row => row.producerId), kept.map(row => row.key)],
    );
    if (table === 'discounts') {
        await sql.query(
            'update statements set file_id = null where producer_id = any ($1) and month = $2 and file_id is not null',
            [rows.filter(row => row.count > 0).map(row => row.producerId), month],
        );
    }
    return rows.reduce((total, row) => total + row.count, 0);
}

import type {Month, PaymentStatement} from '../../../domain/entities';
import {netOf} from '../../../domain/statement';
import type {Sql} from '../database/database';
import {filePath} from '../filePaths';

type Row = Omit<PaymentStatement, 'net' | 'pdfPath'> & {fileId: string | null};

const STATEMENTS = `
    select id, producer_id as "producerId", month, liters, price_per_liter as "pricePerLiter", gross,
           coalesce((select lines from statement_lines l where (l.producer_id, l.month) = (s.producer_id, s.month)),
                    '[]') as discounts,
           closed, payment_date as "paymentDate", file_id as "fileId"
    from statements s where producer_id = $1`;

function toStatement({fileId, ...fields}: Row): PaymentStatement {
    const pdfPath = filePath('statement', fields.id, [fields, fileId]);
    return {...fields, net: netOf(fields.gross, fields.discounts), pdfPath};
}

export async function listStatements(
    sql: Sql,
    producerId: string,
    first: Month,
    last = first,
): Promise<PaymentStatement[]> {
    const rows = await sql.prepared<Row>(`${STATEMENTS} and month between $2 and $3 order by month`, [
        producerId,
        first,
        last,
    ]);
    return rows.map(toStatement);
}

/** Statements of that year or paid in it: all that its income statement could count. */
export async function listStatementsTouching(sql: Sql, producerId: string, year: number): Promise<PaymentStatement[]> {
    const rows = await sql.prepared<Row>(
        `${STATEMENTS} and $2 in (left(month, 4), to_char(payment_date, 'YYYY')) order by month`,
        [producerId, String(year)],
    );
    return rows.map(toStatement);
}

export async function findStatement(
    sql: Sql,
    producerId: string,
    id: string,
): Promise<{statement: PaymentStatement; fileId: string | null} | undefined> {
    const [row] = await sql.prepared<Row>(`${STATEMENTS} and id = $2`, [producerId, id]);
    return row && {statement: toStatement(row), fileId: row.fileId};
}

export async function findClosedPrices(sql: Sql, producerId: string): Promise<Record<Month, number>> {
    const rows = await sql.prepared<{month: Month; price: number}>(
        'select month, price_per_liter as price from statements where producer_id = $1 and closed order by month',
        [producerId],
    );
    return Object.fromEntries(rows.map(row => [row.month, row.price]));
}

import type {
    Invoice,
    Month,
    PaymentStatement,
    Producer,
    StatementLine,
    StorePurchase,
} from '../../../../domain/entities';
import type {Sql} from '../../database/database';

export interface StatementRow extends Pick<
    PaymentStatement,
    'month' | 'liters' | 'pricePerLiter' | 'gross' | 'closed' | 'paymentDate'
> {
    pdfHash: string | null;
}

export interface InvoiceRow extends Pick<
    Invoice,
    'id' | 'month' | 'number' | 'issuedAt' | 'value' | 'status' | 'kind'
> {
    series: string | null;
    accessKey: string | null;
    pdfHash: string | null;
    xmlHash: string | null;
}

export interface LedgerRows {
    producers: Pick<Producer, 'taxId' | 'name' | 'fiscalModule'>;
    statements: StatementRow;
    discounts: {month: Month; lines: StatementLine[]};
    purchases: Pick<StorePurchase, 'number' | 'date' | 'items'>;
    invoices: InvoiceRow;
}

/** One producer's rows, deliveries aside. A document is named by its SHA-256. */
export type Ledger = {[Table in keyof LedgerRows]: LedgerRows[Table][]};

/** Which of a producer's rows to read. Numbers have neither dots nor leading zeros. */
export interface Wanted {
    producerId: string;
    months: Month[];
    purchases: string[];
    /** Numbers and access keys. */
    invoices: string[];
}

export function emptyLedger(): Ledger {
    return {producers: [], statements: [], discounts: [], purchases: [], invoices: []};
}

function hashOf(column: string): string {
    return `(select encode(sha256, 'hex') from files f where f.id = ${column})`;
}

function fileOf(hash: string): string {
    return `(select f.id from files f where f.producer_id = "producerId" and f.sha256 = decode("${hash}", 'hex'))`;
}

function rowsOf(select: string, wanted: string, condition: string): string {
    return `(select coalesce(json_agg(r), '[]')
             from (${select} where producer_id = "producerId" and ${wanted} <> '{}' and (${condition})) r)`;
}

const BARE_NUMBER = "ltrim(replace(number, '.', ''), '0')";

const LEDGERS = `
    select "producerId",
        (select coalesce(json_agg(r), '[]') from (
            select tax_id as "taxId", name, fiscal_module as "fiscalModule" from producers where id = "producerId") r
        ) as producers,
        ${rowsOf(
            `select month, liters, price_per_liter as "pricePerLiter", gross, closed, payment_date as "paymentDate",
                    ${hashOf('file_id')} as "pdfHash" from statements`,
            'w.months',
            'month = any (w.months)',
        )} as statements,
        ${rowsOf('select month, lines from statement_lines', 'w.months', 'month = any (w.months)')} as discounts,
        ${rowsOf('select number, date, items from purchases', 'w.purchases', `${BARE_NUMBER} = any (w.purchases)`)} as purchases,
        ${rowsOf(
            `select id, month, number, series, access_key as "accessKey", issued_at as "issuedAt", value, status, kind,
                    ${hashOf('file_id')} as "pdfHash", ${hashOf('xml_file_id')} as "xmlHash" from invoices`,
            'w.invoices',
            `direction = 'received' and array[${BARE_NUMBER}, access_key] && w.invoices`,
        )} as invoices
    from json_to_recordset($1) as w ("producerId" uuid, months text[], purchases text[], invoices text[])`;

export async function readLedgers(sql: Sql, wanted: Wanted[]): Promise<Map<string, Ledger>> {
    const rows = await sql.query<Ledger & {producerId: string}>(LEDGERS, [JSON.stringify(wanted)]);
    return new Map(rows.map(({producerId, ...ledger}) => [producerId, ledger]));
}

const UPSERTS: Record<Exclude<keyof Ledger, 'producers'>, string> = {
    statements: `
        insert into statements (producer_id, month, liters, price_per_liter, gross, closed, payment_date, file_id)
        select "producerId", month, liters, "pricePerLiter", gross, closed, "paymentDate", ${fileOf('pdfHash')}
        from json_to_recordset($1) as r ("producerId" uuid, month text, liters numeric, "pricePerLiter" numeric,
                                         gross numeric, closed boolean, "paymentDate" date, "pdfHash" text)
        on conflict (producer_id, month) do update
        set liters = excluded.liters, price_per_liter = excluded.price_per_liter, gross = excluded.gross,
            closed = excluded.closed, payment_date = excluded.payment_date, file_id = excluded.file_id`,
    discounts: `
        insert into statement_lines (producer_id, month, lines)
        select * from json_to_recordset($1) as r ("producerId" uuid, month text, lines jsonb)
        on conflict (producer_id, month) do update set lines = excluded.lines`,
    purchases: `
        insert into purchases (producer_id, number, date, items)
        select * from json_to_recordset($1) as r ("producerId" uuid, number text, date date, items jsonb)
        on conflict (producer_id, number) do update set date = excluded.date, items = excluded.items`,
    invoices: `
        insert into invoices (id, producer_id, direction, month, number, series, access_key, issued_at, value, status,
                              kind, file_id, xml_file_id)
        select id, "producerId", 'received', month, number, series, "accessKey", "issuedAt", value, status, kind,
               ${fileOf('pdfHash')}, ${fileOf('xmlHash')}
        from json_to_recordset($1) as r (id uuid, "producerId" uuid, month text, number text, series text,
                                         "accessKey" text, "issuedAt" date, value numeric, status text, kind text,
                                         "pdfHash" text, "xmlHash" text)
        on conflict (id) do update
        set month = excluded.month, number = excluded.number, series = excluded.series,
            access_key = excluded.access_key, issued_at = excluded.issued_at, value = excluded.value,
            status = excluded.status, kind = excluded.kind, file_id = excluded.file_id,
            xml_file_id = excluded.xml_file_id`,
};

/** `ledgers` is by producer id. Documents that are not stored yet come from the batches. */
export async function writeLedgers(
    sql: Sql,
    cooperativeId: string,
    batchIds: string[],
    ledgers: Map<string, Ledger>,
): Promise<void> {
    async function write(statement: string, pick: (ledger: Ledger) => object[], ...values: unknown[]): Promise<void> {
        const rows = [...ledgers].flatMap(([producerId, ledger]) => pick(ledger).map(row => ({producerId, ...row})));
        if (rows.length > 0) {
            await sql.query(statement, [JSON.stringify(rows), ...values]);
        }
    }

    await write(
        `insert into producers (cooperative_id, id, tax_id, name, fiscal_module)
         select $2, * from json_to_recordset($1) as r ("producerId" uuid, "taxId" text, name text, "fiscalModule" boolean)
         on conflict (id) do update
         set name = excluded.name, fiscal_module = excluded.fiscal_module, stamp = excluded.stamp`,
        ledger => ledger.producers,
        cooperativeId,
    );
    await write(
        `insert into files (producer_id, sha256, content)
         select "producerId", sha256, content from json_to_recordset($1) as r ("producerId" uuid, hash text),
             lateral (select * from staged_files where sha256 = decode(hash, 'hex')
                      and array_position($2::uuid[], batch_id) is not null limit 1) staged
         on conflict do nothing`,
        ({statements, invoices}) =>
            [...statements.map(row => row.pdfHash), ...invoices.flatMap(row => [row.pdfHash, row.xmlHash])]
                .filter(hash => hash !== null)
                .map(hash => ({hash})),
        batchIds,
    );
    for (const [table, statement] of Object.entries(UPSERTS)) {
        await write(statement, ledger => ledger[table as keyof Ledger]);
    }
}

import {monthOf} from '../../../domain/calendar';
import type {Invoice, InvoiceStatus} from '../../../domain/entities';
import type {Sql} from '../database/database';
import type {NfeInvoice} from '../importing/nfe/read';
import {findInvoice} from './invoices';

type Sent = Required<Pick<Invoice, 'producerId' | 'draftId' | 'customer' | 'lines' | 'value' | 'issuedAt'>>;

/** An invoice sent from a phone, as the cooperative's fiscal system sees it. */
export interface FiscalOrder extends Pick<Sent, 'customer' | 'lines' | 'value' | 'issuedAt'> {
    id: string;
    status: InvoiceStatus;
    issuer: {id: string; taxId: string; name: string};
    number: string;
    accessKey: string | null;
    rejectReason: string | null;
}

/** Makes one producer's writes take turns until the transaction ends. Undefined if the account went meanwhile. */
export async function lockIssuer(sql: Sql, producerId: string): Promise<{fiscalModule: boolean} | undefined> {
    const [row] = await sql.query<{fiscalModule: boolean}>(
        'select fiscal_module as "fiscalModule" from producers where id = $1 and released_at is null for no key update',
        [producerId],
    );
    return row;
}

export async function findInvoiceOfDraft(sql: Sql, producerId: string, draftId: string): Promise<Invoice | undefined> {
    const [row] = await sql.query<{id: string}>('select id from invoices where producer_id = $1 and draft_id = $2', [
        producerId,
        draftId,
    ]);
    return row && (await findInvoice(sql, producerId, row.id))?.invoice;
}

export async function insertPendingInvoice(sql: Sql, sent: Sent): Promise<void> {
    const {producerId, draftId, customer, lines, value, issuedAt} = sent;
    await sql.query(
        `insert into invoices (direction, status, kind, number, producer_id, draft_id, customer, lines, value,
                               issued_at, month)
         values ('issued', 'pending', 'other', '', $1, $2, $3, $4, $5, $6, $7)`,
        [producerId, draftId, customer, JSON.stringify(lines), value, issuedAt, monthOf(issuedAt)],
    );
}

export async function markWithdrawn(sql: Sql, producerId: string, draftId: string): Promise<void> {
    await sql.query('insert into withdrawn_drafts values ($1, $2) on conflict do nothing', [producerId, draftId]);
}

export async function isWithdrawn(sql: Sql, producerId: string, id: string): Promise<boolean> {
    const rows = await sql.query('select from withdrawn_drafts where producer_id = $1 and id = $2', [producerId, id]);
    return rows.length > 0;
}

const ORDERS = `
    select i.id, status, json_build_object('id', p.id, 'taxId', p.tax_id, 'name', p.name) as issuer, customer, lines,
           value, issued_at as "issuedAt", number, access_key as "accessKey", reject_reason as "rejectReason"
    from invoices i join producers p on p.id = i.producer_id
    where direction = 'issued' and p.cooperative_id = $1 and p.released_at is null`;

export function listPendingOrders(sql: Sql, cooperativeId: string, producerId?: string): Promise<FiscalOrder[]> {
    return sql.query(`${ORDERS} and status = 'pending' and p.id = coalesce($2, p.id) order by created_at, i.id`, [
        cooperativeId,
        producerId,
    ]);
}

export async function findOrder(sql: Sql, cooperativeId: string, id: string): Promise<FiscalOrder | undefined> {
    const [row] = await sql.query<FiscalOrder>(`${ORDERS} and i.id = $2`, [cooperativeId, id]);
    return row;
}

export async function isKeyTaken(sql: Sql, accessKey: string): Promise<boolean> {
    const rows = await sql.query("select from invoices where direction = 'issued' and access_key = $1", [accessKey]);
    return rows.length > 0;
}

/** The invoice stays in the month in which it was sent, where the phone is watching it. */
export async function markAuthorised(sql: Sql, id: string, note: NfeInvoice, xmlFileId: string): Promise<void> {
    await sql.query(
        `update invoices
         set status = 'authorised', number = $2, series = $3, access_key = $4, issued_at = $5, xml_file_id = $6
         where id = $1`,
        [id, note.number, note.series, note.accessKey, note.issuedAt, xmlFileId],
    );
}

export async function markRejected(sql: Sql, id: string, reason: string): Promise<void> {
    await sql.query("update invoices set status = 'rejected', reject_reason = $2 where id = $1", [id, reason]);
}

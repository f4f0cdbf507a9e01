import type {Invoice, Month} from '../../../domain/entities';
import type {Sql} from '../database/database';
import {filePath} from '../filePaths';

/** What the server knows of an invoice beyond what it tells the phone. */
interface Filing {
    series: string | null;
    accessKey: string | null;
    fileId: string | null;
    xmlFileId: string | null;
}

export interface FiledInvoice extends Filing {
    invoice: Invoice;
}

type Issued = Pick<Invoice, 'draftId' | 'customer' | 'lines'>;
type Row = Omit<Invoice, 'docPath' | 'xmlPath' | keyof Issued> & Filing & {issued: Issued | null};

const INVOICES = `
    select id, producer_id as "producerId", month, number, issued_at as "issuedAt", value, direction, status, kind,
           reject_reason as "rejectReason", series, access_key as "accessKey", file_id as "fileId",
           xml_file_id as "xmlFileId",
           case direction when 'issued'
               then json_build_object('draftId', draft_id, 'customer', customer, 'lines', lines) end as issued
    from invoices where producer_id = $1`;

function toFiledInvoice({series, accessKey, fileId, xmlFileId, issued, ...fields}: Row): FiledInvoice {
    const filing = {series, accessKey, fileId, xmlFileId};
    const hasDocument = fields.direction === 'received' || fileId !== null || xmlFileId !== null;
    const invoice = {
        ...fields,
        ...issued,
        docPath: hasDocument ? filePath('invoice', fields.id, [fields, filing]) : null,
        xmlPath: xmlFileId && filePath('xml', fields.id, xmlFileId),
    };
    return {...filing, invoice};
}

export async function listInvoices(sql: Sql, producerId: string, first: Month, last = first): Promise<Invoice[]> {
    const rows = await sql.prepared<Row>(
        `${INVOICES} and month between $2 and $3 order by issued_at, created_at, number, id`,
        [producerId, first, last],
    );
    return rows.map(row => toFiledInvoice(row).invoice);
}

export async function findInvoice(sql: Sql, producerId: string, id: string): Promise<FiledInvoice | undefined> {
    const [row] = await sql.prepared<Row>(`${INVOICES} and id = $2`, [producerId, id]);
    return row && toFiledInvoice(row);
}

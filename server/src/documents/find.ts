import type {Sql} from '../database/database';
import {found, Refusal} from '../errors';
import type {FileKind} from '../filePaths';
import {recordId} from '../http/input';
import {readNfe} from '../importing/nfe/read';
import {findFile} from '../queries/files';
import {readIncome} from '../queries/income';
import {type FiledInvoice, findInvoice} from '../queries/invoices';
import {readMonths} from '../queries/months';
import type {Member} from '../queries/producers';
import {findClosedPrices, findStatement} from '../queries/statements';
import {todayIn} from '../time';
import {drawIncome} from './income';
import {drawInvoiceSummary} from './invoiceSummary';
import {drawStatement} from './statement';

export interface Document {
    name: string;
    type: 'pdf' | 'xml';
    /** Needs no database, so that drawing holds no connection. */
    content(): Buffer | Promise<Buffer>;
}

type Finder = (sql: Sql, member: Member, id: string, at: Date) => Promise<Document>;

async function storedFile(sql: Sql, {producerId}: Member, fileId: string | null): Promise<Buffer | undefined> {
    return fileId ? findFile(sql, producerId, fileId) : undefined;
}

function invoiceName({invoice}: FiledInvoice): string {
    return `nota-${invoice.number}${invoice.status === 'cancelled' ? '-cancelada' : ''}`;
}

const findStatementPdf: Finder = async (sql, member, id, at) => {
    const {statement, fileId} = found(await findStatement(sql, member.producerId, recordId(id)));
    const name = `demonstrativo-${statement.month}${statement.closed ? '' : '-provisorio'}`;
    const own = await storedFile(sql, member, fileId);
    if (own) {
        return {name, type: 'pdf', content: () => own};
    }
    const [records] = await readMonths(sql, member.producerId, statement.month);
    const closedPrices = await findClosedPrices(sql, member.producerId);
    return {name, type: 'pdf', content: () => drawStatement({member, at}, statement, records!, closedPrices)};
};

const findInvoicePdf: Finder = async (sql, member, id, at) => {
    const filed = found(await findInvoice(sql, member.producerId, recordId(id)));
    if (!filed.invoice.docPath) {
        throw new Refusal('not_found');
    }
    const own = await storedFile(sql, member, filed.fileId);
    const xml = own ? undefined : await storedFile(sql, member, filed.xmlFileId);

    async function draw(): Promise<Buffer> {
        const reading = xml && readNfe(xml);
        if (reading?.type !== 'invoice') {
            return drawInvoiceSummary({member, at}, filed);
        }
        const {drawDanfe} = await import('./danfe');
        return drawDanfe(reading, filed.invoice.status === 'cancelled');
    }
    return {name: invoiceName(filed), type: 'pdf', content: () => own ?? draw()};
};

const findInvoiceXml: Finder = async (sql, member, id) => {
    const filed = found(await findInvoice(sql, member.producerId, recordId(id)));
    const xml = found(await storedFile(sql, member, filed.xmlFileId));
    return {name: invoiceName(filed), type: 'xml', content: () => xml};
};

const findIncomePdf: Finder = async (sql, member, id, at) => {
    const year = Number(found(/-((?:19|20)\d\d)$/.exec(id))[1]);
    const income = await readIncome(sql, member.producerId, year, todayIn(member.cooperative.timeZone, at));
    if (income.id !== id || !income.pdfPath) {
        throw new Refusal('not_found');
    }
    return {name: `informe-de-rendimentos-${year}`, type: 'pdf', content: () => drawIncome({member, at}, income)};
};

/** Each reads one member's current data, in the caller's snapshot, and refuses an id that is not theirs. */
export const findDocument: Record<FileKind, Finder> = {
    statement: findStatementPdf,
    invoice: findInvoicePdf,
    xml: findInvoiceXml,
    income: findIncomePdf,
};

import {isDeepStrictEqual} from 'node:util';
import type {Invoice} from '../../../domain/entities';
import {invoiceLineOf, type DraftContent} from '../../../domain/issuance';
import type {Sql} from '../database/database';
import {found, Refusal} from '../errors';
import {insertAuditEntry} from '../queries/audit';
import {listCustomers} from '../queries/customers';
import {findInvoiceOfDraft, insertPendingInvoice, isWithdrawn, markWithdrawn} from '../queries/issuedInvoices';
import type {Member} from '../queries/producers';
import {listProducts} from '../queries/products';
import {todayIn} from '../time';

function isMadeFrom(invoice: Invoice, {customerId, lines}: DraftContent): boolean {
    const sent = invoice.lines?.map(({productId, qty, price}) => ({productId, qty, price}));
    return invoice.customer?.id === customerId && isDeepStrictEqual(sent, lines);
}

function registered<T extends {id: string}>(records: T[], id: string, message: string): T {
    const record = records.find(candidate => candidate.id === id);
    if (!record) {
        throw new Refusal('not_found', {message});
    }
    return record;
}

/** An invoice keeps its own copy of the customer and products, so that editing them later does not rewrite it. */
async function copyRegistrations(
    sql: Sql,
    producerId: string,
    draft: DraftContent,
): Promise<Required<Pick<Invoice, 'customer' | 'lines'>>> {
    const customer = registered(await listCustomers(sql, producerId), draft.customerId, 'Cliente não cadastrado.');
    const {id, name, taxId, city, address, stateRegistration} = customer;
    const products = await listProducts(sql, producerId);
    return {
        customer: {id, name, taxId, city, address, stateRegistration},
        lines: draft.lines.map(line =>
            invoiceLineOf(line, registered(products, line.productId, 'Produto não cadastrado.')),
        ),
    };
}

/** The same draft again gives the invoice that it already made. */
export async function sendDraft(
    sql: Sql,
    {producerId, cooperative}: Member,
    draft: DraftContent & {id: string},
    at: Date,
): Promise<Invoice> {
    const earlier = await findInvoiceOfDraft(sql, producerId, draft.id);
    if (earlier) {
        if (!isMadeFrom(earlier, draft)) {
            throw new Refusal('conflict');
        }
        return earlier;
    }
    if (await isWithdrawn(sql, producerId, draft.id)) {
        throw new Refusal('conflict', {message: 'Este envio foi retirado. Envie com outro id.'});
    }
    await insertPendingInvoice(sql, {
        ...(await copyRegistrations(sql, producerId, draft)),
        producerId,
        draftId: draft.id,
        value: draft.total,
        issuedAt: todayIn(cooperative.timeZone, at),
    });
    const invoice = found(await findInvoiceOfDraft(sql, producerId, draft.id));
    const detail = {producerIds: [producerId], invoiceId: invoice.id};
    await insertAuditEntry(sql, cooperative.id, {at, actor: 'produtor', action: 'fiscal.send', detail});
    return invoice;
}

/** The last word on a send whose reply was lost: its invoice, or null, and then that id never makes one. */
export async function settleDraft(sql: Sql, producerId: string, draftId: string): Promise<Invoice | null> {
    const invoice = await findInvoiceOfDraft(sql, producerId, draftId);
    if (!invoice) {
        await markWithdrawn(sql, producerId, draftId);
    }
    return invoice ?? null;
}

import {formatMoney} from '../../../domain/format';
import {formatTaxId} from '../../../domain/taxId';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {readNfe, type NfeInvoice} from '../importing/nfe/read';
import {storeFile} from '../queries/files';
import {findCancelledKeys} from '../queries/importing/accessKeys';
import {isKeyTaken, listPendingOrders, markAuthorised, markRejected, type FiscalOrder} from '../queries/issuedInvoices';

const SETTLED = {authorised: 'autorizada', rejected: 'rejeitada', cancelled: 'cancelada'};

function refuse(message: string): never {
    throw new Refusal('invalid_request', {message});
}

function requirePending({status}: FiscalOrder): void {
    if (status !== 'pending') {
        throw new Refusal('conflict', {message: `Esta nota já foi ${SETTLED[status]}.`});
    }
}

function noteIn(xml: Buffer): NfeInvoice {
    const reading = readNfe(xml);
    switch (reading.type) {
        case 'invoice':
            return reading.invoice;
        case 'cancellation':
            return refuse('O XML é um cancelamento, não uma nota autorizada.');
        case 'skipped':
            return refuse(reading.reason);
        case 'problem':
            return refuse(reading.message);
    }
}

async function requireSameSale(sql: Sql, cooperativeId: string, order: FiscalOrder, note: NfeInvoice): Promise<void> {
    const {issuer, customer, value} = order;
    if (note.issuerTaxId !== issuer.taxId) {
        refuse(`O emitente do XML é ${formatTaxId(note.issuerTaxId)}, e o desta nota é ${formatTaxId(issuer.taxId)}.`);
    }
    if (note.value !== value) {
        refuse(`O total do XML é ${formatMoney(note.value)}, e o desta nota é ${formatMoney(value)}.`);
    }
    // Two sales of the same value to different customers are the ones that get swapped.
    if (note.recipientTaxId !== customer.taxId) {
        const pending = await listPendingOrders(sql, cooperativeId, issuer.id);
        const meant = pending.find(other => other.value === value && other.customer.taxId === note.recipientTaxId);
        if (meant) {
            refuse(`O destinatário do XML não é o cliente desta nota, e sim o da nota ${meant.id}.`);
        }
    }
}

/** Gives false if this very document had already authorised the invoice. */
export async function authorise(sql: Sql, cooperativeId: string, order: FiscalOrder, xml: Buffer): Promise<boolean> {
    const note = noteIn(xml);
    if (note.status === 'cancelled' || (await findCancelledKeys(sql, cooperativeId, [note.accessKey])).length > 0) {
        refuse('A nota deste XML foi cancelada.');
    }
    if (order.accessKey === note.accessKey) {
        return false;
    }
    requirePending(order);
    await requireSameSale(sql, cooperativeId, order, note);
    if (await isKeyTaken(sql, note.accessKey)) {
        throw new Refusal('conflict', {message: 'Este XML já autorizou outra nota: a chave de acesso é a mesma.'});
    }
    await markAuthorised(sql, order.id, note, await storeFile(sql, order.issuer.id, xml));
    return true;
}

/** Gives false if the invoice had already been rejected for this very reason. */
export async function reject(sql: Sql, order: FiscalOrder, reason: string): Promise<boolean> {
    if (order.rejectReason === reason) {
        return false;
    }
    requirePending(order);
    await markRejected(sql, order.id, reason);
    return true;
}

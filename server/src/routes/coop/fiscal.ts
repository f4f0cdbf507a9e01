import {z} from 'zod';
import type {Sql} from '../../database/database';
import {found, Refusal} from '../../errors';
import {recordId, textSchema} from '../../http/input';
import {MAX_XML_BYTES} from '../../importing/nfe/read';
import {authorise, reject} from '../../issuance/verdicts';
import {findOrder, listPendingOrders, type FiscalOrder} from '../../queries/issuedInvoices';
import {operation, write, type Caller, type Operation} from './operation';

const params = z.object({id: z.string()});
const party = z.object({id: z.string(), taxId: z.string(), name: z.string()});

const orderSchema: z.ZodType<FiscalOrder> = z
    .object({
        id: z.string(),
        status: z.enum(['pending', 'authorised', 'rejected', 'cancelled']),
        issuer: party.describe('The producer.'),
        customer: party.extend({
            city: z.string(),
            address: z.string().optional(),
            stateRegistration: z.string().optional(),
        }),
        lines: z.array(
            z.object({
                productId: z.string(),
                name: z.string(),
                code: z.string(),
                unit: z.string(),
                ncm: z.string().optional(),
                qty: z.number(),
                price: z.number(),
                total: z.number(),
            }),
        ),
        value: z.number().describe("The sum of the lines' totals."),
        issuedAt: z.iso.date().describe("The day it was sent; once authorised, the document's date."),
        number: z.string().describe('Empty until authorised.'),
        accessKey: z.string().nullable(),
        rejectReason: z.string().nullable(),
    })
    .meta({id: 'IssuedInvoice'});

/** `apply` gives whether anything changed: a repeated call is answered, and not audited twice. */
function decide(
    caller: Caller,
    action: string,
    id: string,
    apply: (sql: Sql, order: FiscalOrder) => Promise<boolean>,
): Promise<FiscalOrder> {
    return write(caller, async (sql, audit) => {
        const order = await findOrder(sql, caller.cooperative.id, recordId(id));
        if (!order) {
            throw new Refusal('not_found', {message: 'Nenhum produtor desta cooperativa enviou nota com este id.'});
        }
        if (await apply(sql, order)) {
            await audit(action, {producerIds: [order.issuer.id], invoiceId: order.id});
        }
        return found(await findOrder(sql, caller.cooperative.id, id));
    });
}

export const fiscalOperations: Operation[] = [
    operation({
        method: 'get',
        path: '/fiscal/pending',
        summary: 'Invoices that producers sent and that await the fiscal system, oldest first',
        answer: z.array(orderSchema),
        handle: ({db, cooperative}) => listPendingOrders(db, cooperative.id),
    }),
    operation({
        method: 'post',
        path: '/fiscal/{id}/authorise',
        summary: 'Return the authorised NF-e of a pending invoice',
        description: "Its issuer and total must be the invoice's, and its access key must not have authorised another.",
        params,
        body: z.object({xml: z.base64().describe('The bytes of the NF-e with its protocol, in base64.')}),
        bodyLimit: 2 * MAX_XML_BYTES,
        answer: orderSchema,
        handle: (caller, {params: {id}, body: {xml}}) =>
            decide(caller, 'fiscal.authorise', id, (sql, order) =>
                authorise(sql, caller.cooperative.id, order, Buffer.from(xml, 'base64')),
            ),
    }),
    operation({
        method: 'post',
        path: '/fiscal/{id}/reject',
        summary: 'Reject a pending invoice',
        params,
        body: z.object({reason: textSchema(1000).min(1).describe('Shown to the producer.')}),
        answer: orderSchema,
        handle: (caller, {params: {id}, body: {reason}}) =>
            decide(caller, 'fiscal.reject', id, (sql, order) => reject(sql, order, reason)),
    }),
];

import {randomUUID} from 'node:crypto';
import {saleNoteXml} from '../../src/demo/nfeXml';
import {register} from './members';

export const CUSTOMER = {id: 'c1', name: 'Mercado Exemplo', taxId: '12ABC34501DE35', city: 'Vila Exemplo'};
export const PRODUCT = {id: 'p1', name: 'Queijo curado', code: 'Q1', unit: 'kg', price: 42.9};

/** A signed-in producer with the fiscal module, `CUSTOMER` and `PRODUCT`. */
export async function addIssuer(server, cooperative, fields = {}) {
    const taxId = await register(server, cooperative, {fiscalModule: true, ...fields});
    const producer = await server.signUp(cooperative, taxId);
    await producer.post('/customers', CUSTOMER);
    await producer.post('/products', PRODUCT);
    return producer;
}

/** Worth R$ 107,25 unless `fields` give other lines. */
export function newDraft(fields = {}) {
    const lines = [{productId: PRODUCT.id, qty: 2.5, price: PRODUCT.price}];
    return {
        id: randomUUID(),
        customerId: CUSTOMER.id,
        lines,
        total: 107.25,
        createdAt: '2027-01-01T15:00:00Z',
        ...fields,
    };
}

let lastNumber = 0;

/** What a fiscal system would write for a pending invoice. */
export async function noteFor(cooperative, id, fields = {}) {
    const {body: orders} = await cooperative.get('/fiscal/pending');
    const {issuer, customer, issuedAt, lines} = orders.find(order => order.id === id);
    return saleNoteXml({issuer, recipient: customer, issuedAt, items: lines, number: ++lastNumber, ...fields});
}

export function authorise(cooperative, id, xml) {
    return cooperative.post(`/fiscal/${id}/authorise`, {xml: Buffer.from(xml).toString('base64')});
}

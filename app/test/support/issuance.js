import {see, tap, type} from './screen';
import {cooperative, member, server, signIn} from './world';

/** Signs in a producer who has the fiscal module, one customer and one product, and opens Issue invoice. */
export async function openIssuance() {
    const producer = await member({fiscalModule: true});
    await producer.post('/customers', {id: 'c/1', name: 'Mercado', taxId: '11444777000161', city: 'Vila Exemplo'});
    await producer.post('/products', {id: 'p/1', name: 'Queijo', code: 'Q1', unit: 'kg', price: 42.9});
    await signIn(producer);
    await tap('Issue invoice');
    return producer;
}

/** From Issue invoice to a one-line draft, worth R$ 107,25 unless another quantity is given. */
export async function writeDraft(quantity = '2,5') {
    await tap('New invoice');
    await tap('Pick a customer');
    await tap(/^Mercado/);
    await tap('Add product');
    await tap(/^Queijo/);
    await type('Quantity (kg)', quantity);
}

export async function reviewAndSend() {
    await tap('Review');
    await tap('Send');
}

export async function issueInvoice(quantity) {
    await writeDraft(quantity);
    await reviewAndSend();
    await see('Pending');
}

export async function pendingInvoices() {
    return (await cooperative.get('/fiscal/pending')).body;
}

/** Does what the cooperative's fiscal system would. */
export async function authorisePending(number) {
    const [{id, issuer, customer, issuedAt, lines}] = await pendingInvoices();
    const note = {issuer, recipient: customer, issuedAt, items: lines, number};
    const {xml} = await server.run('server/src/demo/nfeXml.ts', 'saleNoteXml', note);
    await cooperative.post(`/fiscal/${id}/authorise`, {xml: Buffer.from(xml).toString('base64')});
}

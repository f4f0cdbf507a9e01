import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {cancellationXml} from '../src/demo/nfeXml';
import {runCli} from './support/cli';
import {load} from './support/imports';
import {addIssuer, authorise, CUSTOMER, newDraft, noteFor} from './support/issuance';
import {startTestServer} from './support/server';

let server, cooperative, producer, id;

const send = async fields => (await producer.post('/invoice-drafts/send', newDraft(fields))).body.id;
const invoice = async () => (await producer.get(`/invoices/${id}`)).body;
const fiscal = (...args) => runCli(['fiscal', ...args], cooperative.env);

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
    cooperative = await server.addCooperative();
    producer = await addIssuer(server, cooperative);
    id = await send({});
});

test('the commands list and authorise an invoice, whose documents the producer then downloads', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'fiscal-'));
    onTestFinished(() => rm(folder, {recursive: true}));
    const file = join(folder, 'nota.xml');
    expect((await fiscal('pending', '--json')).json).toMatchObject([{id, issuer: {taxId: producer.taxId}}]);
    expect((await fiscal('pending')).stdout).toContain('Produto Q1: Queijo curado, 2,5 kg × R$ 42,90 = R$ 107,25');
    expect(await fiscal('authorise', id, '--xml', file)).toMatchObject({
        code: 1,
        stderr: expect.stringContaining(file),
    });

    const {xml} = await noteFor(cooperative, id, {number: 77, issuedAt: '2027-01-02'});
    await writeFile(file, xml);
    expect((await fiscal('authorise', id, '--xml', file)).code).toBe(0);

    const {docPath, xmlPath, ...fields} = await invoice();
    expect(fields).toMatchObject({status: 'authorised', number: '77', issuedAt: '2027-01-02'});
    expect((await producer.get(docPath)).body.subarray(0, 5).toString()).toBe('%PDF-');
    expect((await producer.get(xmlPath)).body.toString()).toBe(xml);
    expect((await cooperative.get('/fiscal/pending')).body).toEqual([]);
});

test('a rejection carries its reason, and is final', async () => {
    const {xml} = await noteFor(cooperative, id);
    expect((await cooperative.post(`/fiscal/${id}/reject`, {reason: ' '})).status).toBe(400);
    expect((await fiscal('reject', id, '--reason', 'Falta o NCM')).code).toBe(0);
    expect((await authorise(cooperative, id, xml)).status).toBe(409);
    expect(await invoice()).toMatchObject({status: 'rejected', rejectReason: 'Falta o NCM', docPath: null});
});

test.each([
    ['emitente', {issuer: {taxId: '11144477735', name: 'Outra Pessoa'}}],
    ['R$ 107,26', {items: [{name: 'Queijo', qty: 1, price: 107.26}]}],
    ['homologação', {environment: 2}],
    ['sem protocolo', {outcome: null}],
    ['não autorizada', {outcome: 302}],
    ['cancelada', {outcome: 101}],
])('a wrong document is refused: %s', async (cause, fields) => {
    const {status, body} = await authorise(cooperative, id, (await noteFor(cooperative, id, fields)).xml);
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
    expect((await invoice()).status).toBe('pending');
});

test('the documents of two equal sales cannot be swapped', async () => {
    await producer.post('/customers', {...CUSTOMER, id: 'c2', taxId: '11144477735'});
    const other = await send({customerId: 'c2'});
    const {body} = await authorise(cooperative, id, (await noteFor(cooperative, other)).xml);
    expect(body.message).toContain(other);
    expect((await invoice()).status).toBe('pending');
});

test('one document authorises one invoice, and is audited once however often it is sent', async () => {
    const twin = await send({});
    const {xml} = await noteFor(cooperative, id);
    const statuses = [];
    for (const target of [id, id, twin]) {
        statuses.push((await authorise(cooperative, target, xml)).status);
    }
    expect(statuses).toEqual([200, 200, 409]);
    expect((await cooperative.post(`/fiscal/${id}/reject`, {reason: 'Tarde demais'})).status).toBe(409);
    const audited = (await cooperative.get('/audit')).body.filter(entry => entry.detail.invoiceId === id);
    expect(audited.map(entry => entry.action)).toEqual(['fiscal.authorise', 'fiscal.send']);
});

test.each([
    ['in its own file', (_xml, event) => event],
    ['appended to the note', (xml, event) => xml.replace('</nfeProc>', `${event.replace(/<\?.*?\?>/, '')}</nfeProc>`)],
])('importing its cancellation, %s, cancels an issued invoice', async (_, fileOf) => {
    const {xml, accessKey} = await noteFor(cooperative, id);
    await authorise(cooperative, id, xml);
    await load(cooperative, {nfe: [Buffer.from(fileOf(xml, cancellationXml(accessKey))).toString('base64')]});
    expect((await authorise(cooperative, id, xml)).status).toBe(400);
    expect((await invoice()).status).toBe('cancelled');
});

test('another cooperative neither sees nor decides it', async () => {
    const other = await server.addCooperative();
    expect((await other.get('/fiscal/pending')).body).toEqual([]);
    expect((await authorise(other, id, (await noteFor(cooperative, id)).xml)).status).toBe(404);
    expect((await other.post(`/fiscal/${id}/reject`, {reason: 'Não'})).status).toBe(404);
});

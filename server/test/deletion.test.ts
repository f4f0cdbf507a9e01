import {afterEach, beforeEach, expect, test} from 'vitest';
import {releaseProducer} from '../src/accounts/operator';
import {milkNoteXml} from '../src/demo/nfeXml';
import {runCli} from './support/cli';
import {clientFor} from './support/client';
import {load} from './support/imports';
import {addIssuer, authorise, CUSTOMER, newDraft, noteFor} from './support/issuance';
import {PASSWORD, startTestServer} from './support/server';

const taxId = '11144477735';
const name = 'Produtora Exemplo Zeferina';
const month = '2026-12';
const milkNote = milkNoteXml({
    issuer: {taxId: '11222333000181', name: 'Cooperativa Exemplo'},
    recipient: {taxId, name},
    number: 1,
    issuedAt: '2026-12-31',
    liters: 120,
    pricePerLiter: 2.5,
});
const RECORDS = {
    producers: [{taxId, name}],
    deliveries: [{taxId, date: '2026-12-31', shift: 'morning', liters: 120}],
    statements: [{taxId, month, liters: 120, pricePerLiter: 2.5, closed: true, pdf: btoa(`%PDF-1.4 ${name}`)}],
    discounts: [{taxId, month, label: `Adiantamento a ${name}`, amount: 10}],
    purchases: [{taxId, number: '1', date: '2026-12-02', items: [{name: 'Sal', qty: 1, unit: 'sc', unitPrice: 9}]}],
    nfe: [Buffer.from(milkNote.xml).toString('base64')],
};

let server, cooperative, producer;

const login = () => server.anonymous.post('/auth/login', {taxId, password: PASSWORD});
const deletion = (...args) => runCli(['deletion', ...args, '--json'], cooperative.env);

async function erase() {
    const {body} = await producer.post('/privacy/deletion');
    expect((await cooperative.post(`/deletions/${body.id}/complete`)).body.status).toBe('done');
}

/** The tables in which any column, binary ones too, holds any of the texts. */
async function tablesHolding(...texts) {
    const patterns = texts.flatMap(text => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
    const tables = await server.db.query("select tablename from pg_tables where schemaname = 'public' order by 1");
    const holding = [];
    for (const {tablename} of tables) {
        const rows = await server.db.query(`select from ${tablename} t where t::text ilike any ($1)`, [patterns]);
        holding.push(...rows.slice(0, 1).map(() => tablename));
    }
    return holding;
}

beforeEach(async () => {
    server = await startTestServer();
    cooperative = await server.addCooperative();
    producer = await addIssuer(server, cooperative, {taxId, name});
    await load(cooperative, RECORDS);
});
afterEach(() => server.close());

test('a request ends every sign-in, shows at the next one, and counts once', async () => {
    const otherPhone = clientFor(server.url, (await login()).body.token);
    const {body: request} = await producer.post('/privacy/deletion');
    expect(request).toMatchObject({producerId: producer.id, status: 'requested'});
    expect([(await producer.get('/me')).status, (await otherPhone.get('/me')).status]).toEqual([401, 401]);
    expect((await server.anonymous.post('/privacy/deletion')).status).toBe(401);

    const {body} = await login();
    expect(body.producer.deletionStatus).toBe('requested');
    expect((await clientFor(server.url, body.token).post('/privacy/deletion')).body).toEqual(request);
    expect((await deletion('list')).json).toMatchObject([{id: request.id, taxId, name, status: 'requested'}]);
});

test("the token of an inactive cooperative's notice can request deletion", async () => {
    await server.setActive(cooperative, false);
    const notice = await login();
    expect(notice.status).toBe(403);
    producer = clientFor(server.url, notice.body.token);
    await erase();
    expect((await login()).status).toBe(404);
});

test('after completion no table holds the name or the number', async () => {
    const {body: invoice} = await producer.post('/invoice-drafts/send', newDraft());
    await authorise(cooperative, invoice.id, (await noteFor(cooperative, invoice.id)).xml);
    await producer.post('/invoice-drafts/send', newDraft());
    await producer.post('/invoice-drafts/lost/settle');
    await producer.post('/sync', {have: {}});
    expect((await cooperative.post('/import-batches', RECORDS)).status).toBe(200);
    const {body: request} = await producer.post('/privacy/deletion');
    await login();
    const holders = ['files', 'invoices', 'producers', 'staged_batches', 'staged_files', 'statement_lines'];
    expect(await tablesHolding(name, taxId)).toEqual(holders);

    const done = {id: request.id, status: 'done', taxId: null, name: null};
    expect(await deletion('complete', request.id)).toMatchObject({code: 0, json: done});

    expect(await tablesHolding(name, taxId, '111.444.777-35')).toEqual([]);
    expect(await tablesHolding(producer.id, CUSTOMER.name)).toEqual(['audit_log']);
    expect(server.logs.join()).not.toMatch(new RegExp(`${name}|${taxId}`));
    expect((await cooperative.post(`/deletions/${request.id}/complete`)).body).toMatchObject(done);
    expect((await login()).status).toBe(404);
});

test("another producer's own records stay, even those that name the deleted one", async () => {
    const neighbour = await addIssuer(server, cooperative);
    await neighbour.put('/customers/c1', {...CUSTOMER, name, taxId});
    const {body: invoice} = await neighbour.post('/invoice-drafts/send', newDraft());
    await erase();
    expect(await tablesHolding(name, taxId)).toEqual(['customers', 'invoices']);
    expect((await neighbour.get(`/invoices/${invoice.id}`)).body).toEqual(invoice);
});

test('an import does not bring the account back, until the cooperative readmits the number', async () => {
    expect((await deletion('readmit', taxId)).code).toBe(1);
    await erase();
    await load(cooperative, RECORDS);
    expect(await tablesHolding(name, taxId)).toEqual([]);

    expect((await deletion('readmit', '111.444.777-35')).code).toBe(0);
    await load(cooperative, {producers: RECORDS.producers});
    const returned = await server.signUp(cooperative, taxId);
    expect((await returned.get('/me')).body).toMatchObject({name, deletionStatus: 'none', firstMonth: null});
    const actions = (await cooperative.get('/audit')).body.map(entry => entry.action);
    expect(actions).toEqual(expect.arrayContaining(['deletion.request', 'deletion.complete', 'deletion.readmit']));
});

test('what an earlier cooperative left goes too, and its imports do not bring it back', async () => {
    const earlier = cooperative;
    await releaseProducer({...server.context, actor: 'test'}, taxId);
    cooperative = await server.addCooperative();
    producer = await addIssuer(server, cooperative, {taxId, name});
    await erase();
    await load(earlier, RECORDS);
    expect(await tablesHolding(name, taxId)).toEqual([]);
});

test('another cooperative neither sees nor completes a request', async () => {
    const other = await server.addCooperative();
    const {body: request} = await producer.post('/privacy/deletion');
    expect((await other.get('/deletions')).body).toEqual([]);
    expect((await other.post(`/deletions/${request.id}/complete`)).status).toBe(404);
    expect((await login()).status).toBe(200);
});

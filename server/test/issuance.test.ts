import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {MAX_REGISTRATIONS} from '../../domain/issuance';
import {WRITES_PER_MINUTE} from '../src/issuance/issuer';
import {startCliServer} from './support/cli';
import {clientFor} from './support/client';
import {postgresUrl} from './support/database';
import {load} from './support/imports';
import {addIssuer, CUSTOMER, newDraft, PRODUCT} from './support/issuance';
import {startTestServer} from './support/server';

let server, cooperative, producer;

beforeAll(async () => {
    server = await startTestServer();
    cooperative = await server.addCooperative();
});
afterAll(() => server.close());
beforeEach(async () => {
    producer = await addIssuer(server, cooperative);
});

const send = (draft = newDraft(), client = producer) => client.post('/invoice-drafts/send', draft);
const settle = async draft => (await producer.post(`/invoice-drafts/${draft.id}/settle`)).body.invoice;
const invoices = async () => (await producer.get('/invoices?month=2027-01')).body;
const turnModuleOff = () => load(cooperative, {producers: [{taxId: producer.taxId, name: 'A', fiscalModule: false}]});

describe.each([
    ['/customers', CUSTOMER, {address: 'Rua Um, 2'}, {taxId: '11144477736'}],
    ['/products', PRODUCT, {ncm: '04069020'}, {price: 0}],
])('%s', (path, record, optional, faulty) => {
    test('creates, edits and deletes', async () => {
        const stored = {...record, producerId: producer.id};
        expect((await producer.get(path)).body).toEqual([stored]);

        const edited = {...stored, ...optional, name: "D'Água <b>"};
        expect((await producer.put(`${path}/${record.id}`, edited)).body).toEqual(edited);
        expect((await producer.get(`${path}/${record.id}`)).body).toEqual(edited);

        expect((await producer.delete(`${path}/${record.id}`)).status).toBe(200);
        expect((await producer.get(path)).body).toEqual([]);
    });

    test('the same record again is one record, and other content under its id is a conflict', async () => {
        expect((await producer.post(path, record)).status).toBe(200);
        expect((await producer.post(path, {...record, name: 'Outro'})).status).toBe(409);
        expect((await producer.get(path)).body).toMatchObject([record]);
    });

    test.each([faulty, {name: ' '}, {name: 'a\0b'}, {name: ['a']}, {id: ''}])('refuses %j by name', async fields => {
        const {status, body} = await producer.post(path, {...record, id: 'new', ...fields});
        expect([status, body.message.split(':')[0]]).toEqual([400, Object.keys(fields)[0]]);
    });

    test("another producer's id names nothing", async () => {
        const other = await addIssuer(server, cooperative);
        await producer.post(path, {...record, id: 'mine'});
        expect((await other.put(`${path}/mine`, record)).status).toBe(404);
        expect((await other.delete(`${path}/mine`)).status).toBe(404);
        expect((await other.delete(`${path}/%00`)).status).toBe(404);
        expect((await producer.get(path)).body).toHaveLength(2);
    });

    test('cannot be deleted while a pending invoice uses it, and the invoice keeps its own copy', async () => {
        const {body: invoice} = await send();
        expect(await producer.delete(`${path}/${record.id}`)).toMatchObject({status: 409, body: {code: 'in_use'}});

        await producer.put(`${path}/${record.id}`, {...record, name: 'Outro nome'});
        await cooperative.post(`/fiscal/${invoice.id}/reject`, {reason: 'Falta o NCM'});
        expect((await producer.delete(`${path}/${record.id}`)).status).toBe(200);
        expect(await invoices()).toMatchObject([{customer: CUSTOMER, lines: [{name: PRODUCT.name}]}]);
    });

    test('stops at the limit of registrations', async () => {
        const ids = Array.from({length: MAX_REGISTRATIONS}, (_, index) => `n${index}`);
        const refused = [];
        for (const id of ids) {
            const {status} = await producer.post(path, {...record, id});
            refused.push(...(status === 200 ? [] : [[id, status]]));
        }
        expect(refused).toEqual([[ids.at(-1), 413]]);
    });
});

describe('sending a draft', () => {
    test("gives a pending invoice with the server's total and the cooperative's date", async () => {
        server.setTime('2027-02-01T02:30:00Z');
        const {body} = await send(newDraft({lines: [{productId: 'p1', qty: 1001, price: 2.135}], total: 1}));
        server.setTime('2027-01-01T15:00:00Z');
        expect(body).toMatchObject({
            status: 'pending',
            direction: 'issued',
            value: 2137.14,
            month: '2027-01',
            issuedAt: '2027-01-31',
            docPath: null,
        });
        expect((await producer.get(`/invoices/${body.id}`)).body).toEqual(body);
    });

    test.each([
        [400, {customerId: undefined}],
        [400, {lines: []}],
        [400, {lines: [{productId: 'p1', qty: 0, price: 1}]}],
        [400, {lines: [{productId: 'p1', qty: 1, price: -1}]}],
        [400, {lines: [{productId: 'p1', qty: 1e308, price: 1}]}],
        [400, {lines: Array(101).fill({productId: 'p1', qty: 1, price: 1})}],
        [404, {customerId: 'nobody'}],
        [404, {lines: [{productId: 'nothing', qty: 1, price: 1}]}],
    ])('refuses faulty draft %# with %i', async (status, fields) => {
        expect((await send(newDraft(fields))).status).toBe(status);
        expect(await invoices()).toEqual([]);
    });

    test('again gives the same invoice, even once its product is gone; other content is a conflict', async () => {
        const draft = newDraft();
        const {body: first} = await send(draft);
        await cooperative.post(`/fiscal/${first.id}/reject`, {reason: 'Falta o NCM'});
        await producer.delete('/products/p1');
        expect((await send(draft)).body).toMatchObject({id: first.id, status: 'rejected'});
        expect((await send({...draft, lines: [{...draft.lines[0], qty: 3}]})).status).toBe(409);
        expect(await invoices()).toHaveLength(1);
    });

    test('with the module off every route is a 403, but the fate of a lost send can still be learnt', async () => {
        const draft = newDraft();
        const {body: invoice} = await send(draft);
        await turnModuleOff();
        const replies = [
            await send(),
            await producer.post('/invoice-drafts/send'),
            await producer.get('/customers'),
            await producer.post('/products', PRODUCT),
            await producer.put('/customers/c1', CUSTOMER),
            await producer.delete('/products/p1'),
        ];
        expect(replies).toMatchObject(replies.map(() => ({status: 403, body: {code: 'fiscal_module_off'}})));
        expect(await settle(draft)).toEqual(invoice);
    });

    test('a send that arrives after the phone was told that it had not is refused', async () => {
        const draft = newDraft();
        expect(await settle(draft)).toBeNull();
        expect((await send(draft)).status).toBe(409);
        expect(await invoices()).toEqual([]);
    });

    test('a flood of writes is refused', async () => {
        const draft = newDraft();
        for (let count = 0; count < WRITES_PER_MINUTE; count += 10) {
            await Promise.all(Array.from({length: 10}, () => settle(draft)));
        }
        expect((await producer.post('/invoice-drafts/another/settle')).status).toBe(429);
    });
});

describe.runIf(postgresUrl)('on PostgreSQL', () => {
    test('one draft sent eight times at once makes one invoice', async () => {
        const draft = newDraft();
        const replies = await Promise.all(Array.from({length: 8}, () => send(draft)));
        const [invoice, ...others] = await invoices();
        expect(others).toEqual([]);
        expect(replies.map(reply => reply.body)).toEqual(Array(8).fill(invoice));
    });

    test('a draft resent after the server was killed makes one invoice', async () => {
        // These servers run on the real clock.
        await server.db.query("update sessions set expires_at = now() + interval '1 day' where producer_id = $1", [
            producer.id,
        ]);
        const draft = newDraft();
        const ids = [];
        for (const signal of ['SIGKILL', 'SIGTERM']) {
            const running = await startCliServer(['serve'], {DATABASE_URL: server.databaseUrl});
            const reply = await send(draft, clientFor(running.url, producer.token)).finally(() => running.stop(signal));
            ids.push({id: reply.body.id});
        }
        const rows = await server.db.query('select id from invoices where producer_id = $1', [producer.id]);
        expect(ids).toEqual([...rows, ...rows]);
    });

    test.each([
        ['/products', PRODUCT, id => newDraft({lines: [{productId: id, qty: 1, price: 1}]})],
        ['/customers', CUSTOMER, id => newDraft({customerId: id})],
    ])('a deletion in %s racing with a send never strands a pending invoice', async (path, record, draftWith) => {
        for (let round = 0; round < 40; round++) {
            const id = `race${round}`;
            await producer.post(path, {...record, id});
            const rivals = [() => send(draftWith(id)), () => producer.delete(`${path}/${id}`)];
            const inOrder = list => (round % 2 ? list : [...list].reverse());
            const [sent, deleted] = inOrder(await Promise.all(inOrder(rivals).map(start => start())));
            const kept = await producer.get(`${path}/${id}`);
            expect([sent.status, deleted.status, kept.status].join()).toMatch(/^(200,409,200|404,200,404)$/);
        }
    });

    test('a send racing with its settling ends as the phone was told', async () => {
        for (let round = 0; round < 40; round++) {
            const draft = newDraft();
            const [sent, told] = await Promise.all([send(draft), settle(draft)]);
            expect(sent.status).toBe(told ? 200 : 409);
            expect((await invoices()).filter(invoice => invoice.draftId === draft.id)).toEqual(told ? [told] : []);
        }
    });
});

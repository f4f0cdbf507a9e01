import {afterAll, beforeAll, expect, test} from 'vitest';
import {createApp} from '../src/app';
import {cancellationXml} from '../src/demo/nfeXml';
import {OPERATIONS} from '../src/routes/coop';
import {addFullAccount, everythingOf, filePathsIn, MONTH} from './support/fullAccount';
import {CUSTOMER, newDraft, noteFor, PRODUCT} from './support/issuance';
import {clientFor, PASSWORD, startTestServer} from './support/server';

const base64 = text => Buffer.from(text).toString('base64');

let server, home, owner, saved, ids;

async function signIn({taxId}) {
    const {body} = await server.anonymous.post('/auth/login', {taxId, password: PASSWORD});
    return clientFor(server.url, body.token);
}

beforeAll(async () => {
    server = await startTestServer();
    home = await server.addCooperative();
    owner = await addFullAccount(server, home, {name: 'Sigilo', liters: 918_273});
    const {taxId} = owner;
    ids = {
        customer: (await owner.post('/customers', {...CUSTOMER, id: 'theirs', name: 'Cliente Sigilo'})).body.id,
        product: (await owner.post('/products', {...PRODUCT, id: 'theirs', name: 'Queijo Sigilo'})).body.id,
        batch: (await home.post('/import-batches', {producers: [{taxId, name: owner.name}]})).body.id,
        deletion: (await owner.post('/privacy/deletion', {})).body.id,
    };
    owner = {...owner, ...(await signIn(owner)), sale: await noteFor(home, owner.pending.id)};
    saved = await everythingOf(owner);
});
afterAll(() => server.close());

/** For each route, requests that name the owner's records, as [status, path, body]. */
function producerRequests() {
    const naming = {producerId: owner.id, taxId: owner.taxId};
    const monthly = path => [[200, `${path}?${new URLSearchParams({month: MONTH, ...naming})}`]];
    const registry = (path, id, fields) => ({
        [`get ${path}`]: [[200, path]],
        [`get ${path}/:id`]: [[404, `${path}/${id}`]],
        [`put ${path}/:id`]: [[404, `${path}/${id}`, fields]],
        [`delete ${path}/:id`]: [[404, `${path}/${id}`]],
        [`post ${path}`]: [[200, path, {...fields, id, producerId: owner.id}]],
    });
    return {
        'get /health': [[200, '/health']],
        'get /me': monthly('/me'),
        'post /sync': [[200, '/sync', {have: {}, ...naming}]],
        'get /deliveries': monthly('/deliveries'),
        'get /statements': monthly('/statements'),
        'get /invoices': monthly('/invoices'),
        'get /purchases': monthly('/purchases'),
        'get /income/:year': monthly('/income/2026'),
        'get /invoices/:id': [owner.pending, ...saved[MONTH].invoices].map(({id}) => [404, `/invoices/${id}`]),
        'get /files/:id': filePathsIn(saved).map(path => [404, path]),
        'post /assistant/ask': [[200, '/assistant/ask', {text: 'Quantos litros entreguei ontem?', ...naming}]],
        'post /invoice-drafts/send': [
            [404, '/invoice-drafts/send', newDraft({customerId: ids.customer})],
            [404, '/invoice-drafts/send', newDraft({lines: [{productId: ids.product, qty: 1, price: 1}]})],
            [200, '/invoice-drafts/send', newDraft({id: owner.pending.draftId})],
        ],
        'post /invoice-drafts/:id/settle': [[200, `/invoice-drafts/${owner.pending.draftId}/settle`, {}]],
        ...registry('/customers', ids.customer, CUSTOMER),
        ...registry('/products', ids.product, PRODUCT),
        'post /auth/login': [[401, '/auth/login', {...naming, password: 'a guess'}]],
        'post /privacy/deletion': [[200, '/privacy/deletion', naming]],
        'post /auth/logout': [[200, '/auth/logout', naming]],
        'post /auth/password': [
            [200, '/auth/password', {...naming, currentPassword: PASSWORD, newPassword: 'outra senha'}],
        ],
    };
}

function cooperativeRequests() {
    const {taxId, pending, note, sale} = owner;
    const imports = [
        [422, {producers: [{taxId, name: 'Outro Nome'}]}],
        [422, {deliveries: [{taxId, date: `${MONTH}-31`, shift: 'morning', liters: 1}]}],
        [422, {statements: [{taxId, month: MONTH, liters: 1, pricePerLiter: 1, closed: true}]}],
        [200, {producers: [{taxId, name: 'Outro Nome'}], skipInvalid: true}],
        [200, {nfe: [note.xml, cancellationXml(note.accessKey)].map(base64)}],
        [404, {batchIds: [ids.batch]}],
    ];
    return {
        'get /me': [[200, '/me']],
        'get /producers': [[200, '/producers']],
        'post /imports': imports.map(([status, body]) => [status, '/imports', body]),
        'post /import-batches': [[200, '/import-batches', {producers: [{taxId, name: 'Outro Nome'}]}]],
        'delete /import-batches/{id}': [[200, `/import-batches/${ids.batch}`]],
        'delete /months/{month}/{table}': ['deliveries', 'statements', 'discounts', 'purchases', 'invoices'].flatMap(
            table => [
                [404, `/months/${MONTH}/${table}?taxId=${taxId}`],
                [200, `/months/${MONTH}/${table}`],
            ],
        ),
        'post /password-resets': [
            [404, '/password-resets', {taxIds: [taxId]}],
            [200, '/password-resets', {allNew: true}],
        ],
        'get /fiscal/pending': [[200, '/fiscal/pending']],
        'post /fiscal/{id}/authorise': [[404, `/fiscal/${pending.id}/authorise`, {xml: base64(sale.xml)}]],
        'post /fiscal/{id}/reject': [[404, `/fiscal/${pending.id}/reject`, {reason: 'Não'}]],
        'get /deletions': [[200, '/deletions']],
        'post /deletions/{id}/complete': [[404, `/deletions/${ids.deletion}/complete`]],
        'post /readmissions': [[404, '/readmissions', {taxId}]],
        'get /audit': [[200, '/audit']],
    };
}

async function* walk(connect, requests) {
    for (const [route, attempts] of Object.entries(requests)) {
        for (const [expected, path, body] of attempts) {
            const client = await connect();
            yield {route, expected, ...(await client[route.split(' ')[0]](path, body))};
        }
    }
}

async function expectNoReach(connect, requests) {
    const secrets = new RegExp(`Sigilo|\\b918\\.?273\\b|${owner.id}|${owner.pending.id}|${ids.deletion}`);
    for await (const {route, expected, status, body} of walk(connect, requests)) {
        expect.soft(status, route).toBe(expected);
        expect.soft(JSON.stringify(body), route).not.toMatch(secrets);
    }
    expect(await everythingOf(owner)).toEqual(saved);
}

test('these tests walk every route and every kind of file', () => {
    const routes = createApp(server.context).router.stack.flatMap(({route}) =>
        Object.keys(route?.methods ?? {}).map(method => `${method} ${route.path}`),
    );
    expect(new Set(Object.keys(producerRequests()))).toEqual(new Set(routes));
    const operations = OPERATIONS.map(({method, path}) => `${method} ${path}`);
    expect(new Set(Object.keys(cooperativeRequests()))).toEqual(new Set(operations));
    const kinds = filePathsIn(saved).map(path => /\w+(?=\.)/.exec(path)[0]);
    expect(new Set(kinds)).toEqual(new Set(['statement', 'invoice', 'xml', 'income']));
});

test.each([
    ['the same', 100, () => home],
    ['another', 200, () => server.addCooperative()],
])('a producer of %s cooperative neither reads nor changes anything of the owner', async (_name, liters, where) => {
    const neighbour = await addFullAccount(server, await where(), {name: 'Vizinho', liters});
    // Afresh for each request, since some of them end the sign-in.
    await expectNoReach(() => signIn(neighbour), producerRequests());
});

test("another cooperative's key neither reads nor changes anything of the owner", async () => {
    const other = await server.addCooperative();
    await addFullAccount(server, other, {name: 'Vizinho', liters: 300});
    await expectNoReach(() => other, cooperativeRequests());
    expect((await home.post('/imports', {batchIds: [ids.batch]})).body.total.unchanged).toBe(1);
});

test("a producer's routes take only a token, and a cooperative's only a key", async () => {
    const open = ['get /health', 'post /auth/logout'];
    for (const [client, requests] of [
        [server.anonymous, producerRequests()],
        [clientFor(server.url, home.key), producerRequests()],
        [clientFor(`${server.url}/coop`), cooperativeRequests()],
        [clientFor(`${server.url}/coop`, owner.token), cooperativeRequests()],
    ]) {
        for await (const {route, status} of walk(() => client, requests)) {
            expect.soft(status, route).toBe(open.includes(route) ? 200 : 401);
        }
    }
});

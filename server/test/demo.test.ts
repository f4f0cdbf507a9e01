import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {addDays} from '../../domain/calendar';
import {litersOf} from '../../domain/production';
import {linesTotal} from '../../domain/statement';
import {startDemo} from '../src/demo';
import {FARMS} from '../src/demo/farms';
import {inventRecords} from '../src/demo/records';
import {runCli, startCliServer} from './support/cli';
import {importExample, load} from './support/imports';
import {pdfText} from './support/pdf';
import {scratchFolder} from './support/scratch';
import {clientFor, PASSWORD} from './support/server';

const noonOn = date => () => new Date(`${date}T15:00:00Z`);
const accountOf = (demo, role) => demo.accounts.find(account => account.role === role);

async function signIn(demo, role, password = accountOf(demo, role).password) {
    const login = await clientFor(demo.url).post('/auth/login', {taxId: accountOf(demo, role).taxId, password});
    const client = clientFor(demo.url, login.body.token);
    return {...client, login, read: async path => (await client.get(path)).body};
}

test.each(['2027-01-01', '2027-01-02', '2027-01-31', '2027-03-01', '2027-03-02', '2027-07-15', '2028-02-29'])(
    'on %s the main account has its round figures',
    today => {
        const {deliveries, statements} = inventRecords(FARMS[0], today);
        expect(deliveries.filter(({date}) => date === addDays(today, -1))).toMatchObject([
            {shift: 'morning', liters: 120},
            {shift: 'afternoon', liters: 95, tempC: 8},
        ]);
        expect(deliveries.at(-1).date).toBe(today);
        const last = statements.at(-1);
        expect(last).toMatchObject({liters: 3000, pricePerLiter: 2.5, closed: true});
        expect(linesTotal(last.discounts)).toBe(150);
        for (const {month, liters} of statements) {
            expect(litersOf(deliveries.filter(({date}) => date.startsWith(month)))).toBe(liters);
        }
    },
);

describe('started on 1 January', () => {
    let demo;
    beforeAll(async () => {
        demo = await startDemo({port: 0, now: noonOn('2027-01-01'), fiscalDelayMs: 200});
    });
    afterAll(() => demo.close());

    test('the main account has 24 months, yesterday, and the statement of 3,000 L with its invoice', async () => {
        const {read} = await signIn(demo, 'main');
        const account = await read('/me');
        expect(account).toMatchObject({fiscalModule: false, firstMonth: '2025-02'});
        expect(account.cooperative.name).toContain('inventados');
        const december = await read('/deliveries?month=2026-12');
        expect(litersOf(december.filter(({date}) => date === '2026-12-31'))).toBe(215);
        expect(await read('/statements?month=2026-11')).toMatchObject([{gross: 7500, net: 7350, closed: true}]);
        const milk = (await read('/invoices?month=2026-11')).find(({kind}) => kind === 'milk');
        expect(milk).toMatchObject({value: 7500, status: 'authorised'});
        expect(await pdfText(await read(milk.docPath))).toContain('SEM VALOR FISCAL');
        expect((await read('/income/2026')).months.filter(({invoiceId}) => invoiceId)).toHaveLength(12);
    });

    test('the company has letters in its CNPJ, three tanks and a negative net', async () => {
        const {read} = await signIn(demo, 'company');
        expect((await read('/me')).taxId).toMatch(/[A-Z]/);
        expect(new Set((await read('/deliveries?month=2026-12')).map(({tank}) => tank)).size).toBe(3);
        expect((await read('/statements?month=2026-10'))[0].net).toBeLessThan(0);
        expect((await read('/statements?month=2026-11'))[0].gross).toBeGreaterThan(1_000_000);
    });

    test('the farm collected every 48 hours has gaps, differing liters and a cancelled invoice', async () => {
        const {read} = await signIn(demo, 'alternate');
        const pickups = await read('/deliveries?month=2026-11');
        expect(pickups).toHaveLength(15);
        expect(pickups.map(({tempC}) => tempC)).toContain(null);
        expect((await read('/statements?month=2026-11'))[0].liters).toBe(litersOf(pickups) - 35);
        const milk = (await read('/invoices?month=2026-11')).filter(({kind}) => kind === 'milk');
        expect(milk.map(({status}) => status)).toEqual(['cancelled', 'authorised']);
    });

    test('the other accounts show an open statement, a first access and the notice', async () => {
        const [open] = await (await signIn(demo, 'provisional')).read('/statements?month=2027-01');
        expect(open.closed).toBe(false);
        expect(open.discounts.map(({label}) => label)).toContain('Funrural');
        expect((await signIn(demo, 'newcomer')).login.body.mustChangePassword).toBe(true);
        expect((await signIn(demo, 'inactive')).login).toMatchObject({status: 403, body: {cooperativeInactive: true}});
    });

    test('the fiscal stand-in authorises a sale, rejects one to oneself, and holds one on request', async () => {
        const producer = await signIn(demo, 'fiscal');
        async function send(name, taxId) {
            const customer = await producer.post('/customers', {name: 'Queijaria Exemplo', taxId, city: 'Lavras'});
            const product = await producer.post('/products', {name, code: name, unit: 'kg', price: 42.5});
            const lines = [{productId: product.body.id, qty: 3, price: 42.5}];
            const draft = {id: randomUUID(), customerId: customer.body.id, lines};
            const {body} = await producer.post('/invoice-drafts/send', draft);
            expect(body.status).toBe('pending');
            return () => producer.read(`/invoices/${body.id}`);
        }
        const held = await send('Queijo pendente', '11144477735');
        const toOneself = await send('Manteiga', accountOf(demo, 'fiscal').taxId);
        const sale = await send('Queijo <meia> & cura', '11144477735');

        await expect.poll(sale, {timeout: 30_000}).toMatchObject({status: 'authorised', value: 127.5});
        const danfe = await pdfText(await producer.read((await sale()).docPath));
        expect(danfe).toContain('SEM VALOR FISCAL');
        expect(danfe).toContain('Queijo <meia> & cura');
        expect(await toOneself()).toMatchObject({status: 'rejected', rejectReason: expect.stringMatching(/mesmo CPF/)});
        const {status, lines} = await held();
        expect(status).toBe('pending');
        expect((await producer.delete(`/products/${lines[0].productId}`)).status).toBe(409);
    });

    test('its key loads the example files', async () => {
        const report = await importExample({env: {DAIRY_URL: demo.url, DAIRY_KEY: demo.key}});
        expect(report.total.changed).toBe(0);
        expect(report.total.added).toBeGreaterThan(60);
    });

    test('its pages may reach only their own origin', async () => {
        const policy = (await clientFor(demo.url).get('/')).headers.get('Content-Security-Policy');
        expect(policy).toContain("default-src 'self';");
        expect(policy).not.toMatch(/http|\*|unsafe-eval|script-src|connect-src/);
    });

    test('a second demo on its port says so', async () => {
        const {port} = new URL(demo.url);
        const {code, stderr} = await runCli(['demo', '--port', port]);
        expect([code, stderr]).toEqual([1, `A porta ${port} está em uso. Escolha outra com --port.\n`]);
    });
});

test('restarted months later on its folder, it catches up and keeps what the user did', async () => {
    const dataDir = await scratchFolder();
    const first = await startDemo({port: 0, dataDir, now: noonOn('2026-10-20')});
    const office = clientFor(`${first.url}/coop`, first.key);
    const {taxId, name, password: currentPassword} = accountOf(first, 'main');
    await (await signIn(first, 'main')).post('/auth/password', {currentPassword, newPassword: PASSWORD});
    await load(office, {
        producers: [{taxId, name, fiscalModule: true}],
        deliveries: [{taxId, date: '2026-05-01', shift: 'morning', liters: 999}],
    });
    const request = await (await signIn(first, 'alternate')).post('/privacy/deletion', {});
    await office.post(`/deletions/${request.body.id}/complete`);
    await first.close();

    const later = await startDemo({port: 0, dataDir, now: noonOn('2027-01-02')});
    onTestFinished(later.close);
    expect(later.key).toBe(first.key);
    expect(accountOf(later, 'alternate')).toBeUndefined();
    expect(accountOf(later, 'main').password).toBeNull();
    expect((await signIn(later, 'newcomer')).login.body.mustChangePassword).toBe(true);
    const {read} = await signIn(later, 'main', PASSWORD);
    expect((await read('/me')).fiscalModule).toBe(true);
    expect((await read('/deliveries?month=2026-05'))[0].liters).toBe(999);
    expect((await read('/deliveries?month=2027-01')).slice(0, 2)).toMatchObject([{liters: 120}, {liters: 95}]);
    expect(await read('/statements?month=2026-12')).toMatchObject([{net: 7350}]);
    for (const month of ['2026-09', '2026-10', '2026-11', '2026-12']) {
        const [{closed, liters, gross}] = await read(`/statements?month=${month}`);
        expect([closed, liters]).toEqual([true, litersOf(await read(`/deliveries?month=${month}`))]);
        const milk = (await read(`/invoices?month=${month}`)).filter(({kind}) => kind === 'milk');
        expect(milk).toMatchObject([{value: gross}]);
    }
});

test('the command announces a loopback address, guards its folder and stops cleanly', async () => {
    const folder = await scratchFolder();
    const demo = await startCliServer(['demo', '--data', folder]);
    onTestFinished(() => demo.stop());
    expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    expect(demo.accounts.map(({role}) => role)).toEqual(FARMS.map(({role}) => role));
    expect((await signIn(demo, 'main')).login.status).toBe(200);
    const second = await runCli(['demo', '--port', '0', '--data', folder]);
    expect(second).toMatchObject({code: 1, stderr: `A pasta ${folder} está em uso por outro processo.\n`});
    expect(await demo.stop('SIGINT')).toMatchObject({code: 0, stderr: ''});
});

import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import {syncKeys} from '../../../domain/sync';
import {PASSWORD} from '../../../server/test/support/client';
import {startLink} from './link';
import {createPhone} from './phone';
import {eventually, see, tap, type} from './screen';
import {startServer} from './server';

export {PASSWORD};

/** Noon on Friday 1 January 2027, in São Paulo. */
export const NOW = Date.parse('2027-01-01T15:00:00Z');

/** Importing this file gives the test file a real server, and each test a new cooperative, link and phone. */
export let server, cooperative, link, phone;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    await server.setTime(NOW);
    cooperative = await server.addCooperative();
    link = await startLink(server.url);
    phone = createPhone(link, NOW);
    jest.spyOn(console, 'error');
    // Sagas answer the real server in their own time, so updates outside act() are no mistake here.
    global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
    phone.kill();
    await link.close();
    // A crashed saga and a React warning both end up here.
    const errors = console.error.mock.calls;
    [console.error, Date.now].forEach(spy => spy.mockRestore());
    expect(errors).toEqual([]);
});

afterAll(() => server.close());

/** Imports records of one producer, who need not be named in each. */
export function load(taxId, records) {
    const named = Object.entries(records).map(([table, rows]) => [table, rows.map(row => ({taxId, ...row}))]);
    return cooperative.post('/imports', Object.fromEntries(named)).then(({status, body}) => {
        expect({status, body}).toMatchObject({status: 200});
    });
}

export function deliverToday({taxId}, liters) {
    return load(taxId, {deliveries: [{date: '2027-01-01', shift: 'morning', liters}]});
}

/** Registers a producer, with these records and no password, and gives their number. */
export async function register({taxId = generateCpf(), name = 'Maria Teste', fiscalModule, ...records} = {}) {
    await load(taxId, {producers: [{name, fiscalModule}], ...records});
    return taxId;
}

/** A producer who has already chosen `PASSWORD`. Gives their `id`, `taxId` and an HTTP client of their own. */
export async function member(fields) {
    return server.signUp(cooperative, await register(fields));
}

export async function enterPassword(password = PASSWORD) {
    await type('Password', password);
    await tap('Enter');
}

export async function enterNumberAndPassword(taxId, password = PASSWORD) {
    await type('Taxpayer number', taxId);
    await enterPassword(password);
}

export async function temporaryPassword(taxId) {
    return (await cooperative.post('/password-resets', {taxIds: [taxId]})).body[0].password;
}

export async function choosePassword(password, repeated = password) {
    await type('New password', password);
    await type('Repeat the new password', repeated);
    await tap('Save password');
}

export const seeHome = () => see('Production', 'Payment', 'Invoices');

/** Waits until the phone has saved every part that the sync covers. */
export function allSaved() {
    return eventually(() => {
        const {session, link: connection} = phone.state();
        const keys = syncKeys(connection.today).map(key => `${session.identity?.id}/cache/${key}`);
        expect(keys.filter(key => !phone.disk.rows.has(key))).toEqual([]);
    });
}

/** From a fresh install to Home, with everything saved. */
export async function signIn({taxId}, timing) {
    phone.launch(timing);
    await enterNumberAndPassword(taxId);
    await seeHome();
    await allSaved();
}

/** Kills the app, and opens it again as the returning producer. */
export async function restart(timing) {
    phone.launch(timing);
    await enterPassword();
    await seeHome();
}

/** Time passes for the phone and the server alike. */
export async function pass(ms) {
    phone.moveClock(ms);
    await server.advance(ms);
}

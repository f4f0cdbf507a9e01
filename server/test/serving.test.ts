import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {describe, expect, onTestFinished, test} from 'vitest';
import {DatabaseUnreachable, openDatabase} from '../src/database/database';
import {runCli} from './support/cli';
import {createEmptyPostgres, postgresUrl} from './support/database';
import {databaseWithProducer, serveOn} from './support/deployment';
import {everythingOf} from './support/fullAccount';
import {load} from './support/imports';
import {clientFor, PASSWORD} from './support/server';

const PATIENCE = {timeout: 30_000};
const WAITING = "from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Sends a sign-in, runs `meanwhile` while the database is holding it up, and gives its reply. */
async function signInDuring({db, login}, url, meanwhile) {
    const [reply] = await db.transaction(async sql => {
        await sql.query('select from credentials for update');
        const held = clientFor(url).post('/auth/login', login);
        await expect.poll(() => db.query(`select ${WAITING}`), PATIENCE).toHaveLength(1);
        await meanwhile();
        return [held];
    });
    return reply;
}

/** A way to the database that the test can freeze, take down and bring back. */
async function relayTo(databaseUrl) {
    const target = new URL(databaseUrl);
    const sockets = [];
    const relay = createServer(socket => {
        sockets.push(socket);
        pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () => {});
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const {port} = relay.address();
    function down() {
        relay.close();
        sockets.forEach(socket => socket.destroy());
    }
    onTestFinished(down);
    const url = Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${port}`}).href;
    const freeze = () => sockets.forEach(socket => socket.unpipe());
    return {url, down, freeze, up: () => once(relay.listen(port, '127.0.0.1'), 'listening')};
}

describe.runIf(postgresUrl)('serve', () => {
    test('told to stop, takes no new request, finishes the one under way, logs it and exits with 0', async () => {
        const database = await databaseWithProducer();
        const {url, stop} = await serveOn(database.url);
        let exit;
        const reply = await signInDuring(database, url, async () => {
            exit = stop();
            const health = () => fetch(`${url}/health`).catch(error => error.cause.code);
            await expect.poll(health, PATIENCE).toBe('ECONNREFUSED');
        });
        expect(reply.status).toBe(200);
        expect(await exit).toMatchObject({code: 0, stderr: expect.stringContaining('"/auth/login","status":200')});
    });

    test('answers 503 while the database is away, and carries on when it is back', async () => {
        const database = await databaseWithProducer();
        const relay = await relayTo(database.url);
        const {url} = await serveOn(relay.url);
        const producer = clientFor(url, database.token);
        const statuses = () => Promise.all(['/health', '/me'].map(async path => (await producer.get(path)).status));
        expect(await statuses()).toEqual([200, 200]);

        expect(await signInDuring(database, url, relay.down)).toMatchObject({status: 503, body: {code: 'unavailable'}});
        expect(await statuses()).toEqual([503, 503]);
        await relay.up();
        expect(await statuses()).toEqual([200, 200]);
    });

    test('gives up on a connection that goes silent without closing, and opens another', async () => {
        const relay = await relayTo(postgresUrl);
        const db = openDatabase({connectionString: relay.url, max: 1}, {readMs: 2000, writeMs: 2000});
        onTestFinished(db.close);
        const ask = sql => sql.query('select 1 as one');
        const askFrozen = sql => {
            relay.freeze();
            return ask(sql);
        };
        await ask(db);
        await expect(askFrozen(db)).rejects.toThrow(DatabaseUnreachable);
        await expect(db.transaction(askFrozen)).rejects.toThrow(DatabaseUnreachable);
        expect(await ask(db)).toEqual([{one: 1}]);
    });

    test('answers 503 to a request that a database restart cuts off, and 200 to the next', async () => {
        const database = await databaseWithProducer();
        const {url} = await serveOn(database.url);
        const terminate = () => database.db.query(`select pg_terminate_backend(pid) ${WAITING}`);
        expect((await signInDuring(database, url, terminate)).status).toBe(503);
        expect((await clientFor(url).post('/auth/login', database.login)).status).toBe(200);
    });

    test('runs as two processes that migrate one empty database together and then act as one', async () => {
        const {url: DATABASE_URL, drop} = await createEmptyPostgres();
        onTestFinished(drop);
        const [one, two, {json: added}] = await Promise.all([
            serveOn(DATABASE_URL),
            serveOn(DATABASE_URL),
            runCli(['cooperative', 'add', '--name', 'Exemplo', '--contact', 'Ligue', '--json'], {DATABASE_URL}),
        ]);
        const office = clientFor(`${one.url}/coop`, added.key);
        const taxId = '11144477735';
        await load(office, {producers: [{taxId, name: 'Ana'}]});
        const [{password}] = (await office.post('/password-resets', {allNew: true})).body;
        const first = await clientFor(two.url).post('/auth/login', {taxId, password});
        const change = {currentPassword: password, newPassword: PASSWORD};
        const {token} = (await clientFor(one.url, first.body.token).post('/auth/password', change)).body;

        const phone = clientFor(two.url, token);
        const {month} = Object.values(await everythingOf(phone)).find(part => part.pickups);
        await load(office, {deliveries: [{taxId, date: `${month}-01`, shift: 'morning', liters: 120}]});
        expect((await everythingOf(phone))[month].pickups.liters).toEqual([120]);
        await office.post('/password-resets', {taxIds: [taxId]});
        expect((await phone.get('/me')).status).toBe(401);
    });

    test('refuses a database that a newer version has migrated', async () => {
        const {db, url: DATABASE_URL} = await databaseWithProducer();
        await db.query('insert into schemaversion (version) values (999)');
        const outcome = await runCli(['serve', '--port', '0'], {DATABASE_URL});
        expect(outcome).toMatchObject({code: 1, stderr: expect.stringContaining('versão mais nova')});
    });
});

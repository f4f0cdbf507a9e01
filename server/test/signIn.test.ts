import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../../domain/calendar';
import {formatTaxId} from '../../domain/taxId';
import {startCliServer} from './support/cli';
import {postgresUrl} from './support/database';
import {register} from './support/members';
import {clientFor, PASSWORD, startTestServer} from './support/server';

let server, cooperative;

beforeAll(async () => {
    server = await startTestServer();
    cooperative = await server.addCooperative();
});
afterAll(() => server.close());

const login = (taxId, password, attemptId?) => server.anonymous.post('/auth/login', {taxId, password, attemptId});
const newProducer = async (home = cooperative) => server.signUp(home, await register(server, home));
const reset = async taxId => (await cooperative.post('/password-resets', {taxIds: [taxId]})).body[0].password;

async function guess(taxId, times) {
    const replies = [];
    for (let count = 0; count < times; count++) {
        replies.push(await login(taxId, `errada ${count}`));
    }
    return replies;
}

describe('first access', () => {
    test('a bad number is 400, an unknown one 404, and one without a password 401', async () => {
        expect((await login('111.444.777-36', 'x')).status).toBe(400);
        expect(await login('111.444.777-35', 'x')).toMatchObject({status: 404, body: {code: 'not_registered'}});
        expect(await login(await register(server, cooperative), 'x')).toMatchObject({
            status: 401,
            body: {code: 'no_password'},
        });
    });

    test('a temporary password reads no data until the producer chooses their own', async () => {
        const taxId = await register(server, cooperative, {taxId: '12ABC34501DE35'});
        const currentPassword = await reset(taxId);
        const first = await login('12.abc.345/01de-35', ` ${currentPassword.toUpperCase().replaceAll('-', ' ')}`);
        expect(first.body).toMatchObject({mustChangePassword: true, producer: {taxId, taxIdType: 'CNPJ'}});
        const client = clientFor(server.url, first.body.token);
        expect((await client.get('/me')).body.code).toBe('password_change_required');

        for (const newPassword of ['curta', formatTaxId(taxId), currentPassword]) {
            expect((await client.post('/auth/password', {currentPassword, newPassword})).body.code).toBe(
                'weak_password',
            );
        }
        const changed = await client.post('/auth/password', {currentPassword, newPassword: 'ordenha de manhã'});
        expect((await client.get('/me')).status).toBe(401);
        expect((await clientFor(server.url, changed.body.token).get('/me')).body.taxId).toBe(taxId);
        expect((await login(taxId, 'ordenha de manhã'.normalize('NFD'))).body.mustChangePassword).toBe(false);
    });

    test('a temporary password expires', async () => {
        const taxId = await register(server, cooperative);
        const password = await reset(taxId);
        server.advance(31 * DAY_MS);
        expect((await login(taxId, password)).body.code).toBe('temporary_password_expired');
    });
});

describe('sessions', () => {
    test('slide while in use, and expire when idle', async () => {
        const producer = await newProducer();
        for (const [days, status] of [
            [60, 200],
            [60, 200],
            [91, 401],
        ]) {
            server.advance(days * DAY_MS);
            expect((await producer.get('/me')).status).toBe(status);
        }
    });

    test("a sign-in keeps the producer's own live token, and never adopts another's", async () => {
        const [producer, other] = [await newProducer(), await newProducer()];
        const credentials = {taxId: producer.taxId, password: PASSWORD};
        expect((await producer.post('/auth/login', credentials)).body.token).toBe(producer.token);
        expect((await other.post('/auth/login', credentials)).body.token).not.toBe(other.token);
    });

    test('end at sign-out and at a reset', async () => {
        const [leaving, forgetful] = [await newProducer(), await newProducer()];
        await leaving.post('/auth/logout');
        await reset(forgetful.taxId);
        expect((await leaving.get('/me')).status).toBe(401);
        expect((await forgetful.get('/me')).status).toBe(401);
    });
});

describe('lockout', () => {
    test("the fifth wrong password locks for 15 minutes, which tries do not extend; the owner's token lives on", async () => {
        const producer = await newProducer();
        const replies = await guess(producer.taxId, 5);
        expect(replies.map(({status, body}) => [status, body.triesLeft ?? body.retryAfterSeconds])).toEqual([
            [401, 4],
            [401, 3],
            [401, 2],
            [401, 1],
            [423, 900],
        ]);
        server.advance(14 * MINUTE_MS);
        await guess(producer.taxId, 6);
        expect((await login(producer.taxId, PASSWORD)).status).toBe(423);
        expect((await producer.get('/me')).status).toBe(200);
        server.advance(MINUTE_MS);
        expect((await login(producer.taxId, 'outra')).body.triesLeft).toBe(4);
    });

    test('success clears the count, and a reset lifts the lock', async () => {
        const {taxId} = await newProducer();
        await guess(taxId, 4);
        await login(taxId, PASSWORD);
        expect((await guess(taxId, 5)).map(reply => reply.status)).toEqual([401, 401, 401, 401, 423]);
        expect((await login(taxId, await reset(taxId))).status).toBe(200);
    });

    test('a resent attempt counts once, but its id with another password counts again', async () => {
        const {taxId} = await newProducer();
        expect((await login(taxId, 'errada', 'a')).body.triesLeft).toBe(4);
        expect((await login(taxId, 'errada', 'a')).body.triesLeft).toBe(4);
        expect((await login(taxId, 'outra', 'a')).body.triesLeft).toBe(3);
    });

    test('guesses at the current password through a stolen token count too', async () => {
        const producer = await newProducer();
        await guess(producer.taxId, 4);
        expect((await producer.post('/auth/password', {currentPassword: 'x', newPassword: 'senha nova'})).status).toBe(
            423,
        );
    });

    test.runIf(postgresUrl)('two server processes allow five guesses of twenty, and count a resend once', async () => {
        const servers = await Promise.all(
            [1, 2].map(() => startCliServer(['serve'], {DATABASE_URL: server.databaseUrl})),
        );
        const atOnce = body =>
            Promise.all(
                Array.from({length: 20}, (_, index) =>
                    clientFor(servers[index % 2].url).post('/auth/login', body(index)),
                ),
            );
        try {
            const [{id, taxId}, resender] = [await newProducer(), await newProducer()];
            const replies = await atOnce(index => ({taxId, password: `errada ${index}`}));
            expect(replies.flatMap(reply => reply.body.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
            expect(replies.filter(reply => reply.status === 423)).toHaveLength(16);
            const [stored] = await server.db.query('select failed_attempts from credentials where producer_id = $1', [
                id,
            ]);
            expect(stored.failed_attempts).toHaveLength(5);

            const resent = await atOnce(() => ({taxId: resender.taxId, password: 'errada', attemptId: 'one'}));
            expect(new Set(resent.map(reply => reply.body.triesLeft))).toEqual(new Set([4]));
        } finally {
            await Promise.all(servers.map(running => running.stop()));
        }
    });
});

describe('a cooperative that does not use the app', () => {
    test('answers with its contact text, never with the name, and resumes when it comes back', async () => {
        const dormant = await server.addCooperative({name: 'Cooperativa Parada'});
        const producer = await newProducer(dormant);
        const newcomer = await register(server, dormant);
        await server.setActive(dormant, false);
        const notice = {
            cooperativeInactive: true,
            cooperative: {name: 'Cooperativa Parada', contactText: expect.stringContaining('Ligue')},
        };

        const replies = [
            await login(producer.taxId, PASSWORD),
            await login(newcomer, 'qualquer'),
            await producer.get('/me'),
        ];
        for (const reply of replies) {
            expect(reply).toMatchObject({status: 403, body: notice});
            expect(JSON.stringify(reply.body)).not.toContain('Produtor');
        }
        expect(replies.map(reply => 'token' in reply.body)).toEqual([true, false, false]);
        expect((await login(producer.taxId, 'errada')).status).toBe(401);

        await server.setActive(dormant, true);
        expect((await producer.get('/me')).status).toBe(200);
    });
});

test('logs hold no password, token or taxpayer number', async () => {
    const producer = await newProducer();
    await producer.get(`/invoices/${producer.taxId}?senha=${PASSWORD}`);
    await producer.get(`/${producer.taxId}`);
    await server.anonymous.post('/auth/login', `{"password": "${PASSWORD}",`);
    const failure = await server.db.query('select $1::uuid', [producer.taxId]).catch(error => error);
    server.context.log.error({error: failure});
    const logs = server.logs.join('');
    expect(logs).toContain('/auth/login');
    expect(logs).toContain('invalid input syntax');
    for (const secret of [PASSWORD, producer.token, producer.taxId, cooperative.key]) {
        expect(logs).not.toContain(secret);
    }
});

// Last, as it spends this address's allowance.
test('an address that tries many unknown numbers learns nothing more, yet a member behind it still signs in', async () => {
    const {taxId} = await newProducer();
    const statuses = (await guess('52998224725', 201)).map(reply => reply.status);
    expect([statuses[150], statuses[200]]).toEqual([404, 429]);
    expect((await login(taxId, 'errada')).status).toBe(429);
    expect((await login(taxId, PASSWORD)).status).toBe(200);
});

import {addCooperative, changeCooperative} from '../../src/accounts/operator';
import {createApp} from '../../src/app';
import {listen} from '../../src/http/listen';
import {createLog} from '../../src/log';
import {clientFor, PASSWORD} from './client';
import {createTestDatabase} from './database';

export {clientFor, PASSWORD};

/** The real server on a database of its own. Its clock starts at noon on 1 January 2027 in São Paulo, and runs. */
export async function startTestServer({dump = undefined, ...options} = {}) {
    const database = await createTestDatabase(dump);
    const logs = [];
    let offset = Date.parse('2027-01-01T15:00:00Z') - Date.now();
    const context = {
        db: database.db,
        now: () => new Date(Date.now() + offset),
        log: createLog({write: line => logs.push(line)}),
    };
    const operator = {...context, actor: 'test'};
    const listener = await listen(createApp(context, options), {host: '127.0.0.1', port: 0});
    const {url} = listener;
    const anonymous = clientFor(url);

    return {
        url,
        context,
        db: database.db,
        databaseUrl: database.url,
        logs,
        anonymous,
        setTime: time => void (offset = new Date(time).getTime() - Date.now()),
        advance: ms => void (offset += ms),
        setActive: (cooperative, active) => changeCooperative(operator, cooperative.id, {active}),

        /** A client that holds the new cooperative's key; `env` points the command line at it. */
        async addCooperative(fields = {}) {
            const {id, key} = await addCooperative(operator, {
                name: 'Cooperativa Exemplo',
                contactText: 'Ligue (35) 3000-0000, de segunda a sexta.',
                cnpj: '11222333000181',
                timeZone: 'America/Sao_Paulo',
                active: true,
                ...fields,
            });
            return {id, key, env: {DAIRY_URL: url, DAIRY_KEY: key}, ...clientFor(`${url}/coop`, key)};
        },

        /** Takes a registered producer through first access, to `PASSWORD`, and gives their client. */
        async signUp(cooperative, taxId) {
            const reset = await clientFor(url, cooperative.key).post('/coop/password-resets', {taxIds: [taxId]});
            const {password} = reset.body[0];
            const login = await anonymous.post('/auth/login', {taxId, password});
            const changed = await clientFor(url, login.body.token).post('/auth/password', {
                currentPassword: password,
                newPassword: PASSWORD,
            });
            return {id: login.body.producer.id, taxId, ...clientFor(url, changed.body.token)};
        },

        async close() {
            await listener.close();
            await database.close();
        },
    };
}

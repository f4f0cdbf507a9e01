import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {clientFor} from '../../../server/test/support/client';

/** The test server of server/test/support/server.ts, reached across processes: every call gives a promise. */
export async function startServer() {
    const child = fork(path.join(__dirname, 'serverProcess.mts'), {execArgv: ['--import', 'tsx']});
    const waiting = [];
    child.on('message', ({id, result, error}) =>
        error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
    );
    child.on('exit', () => waiting.forEach(({reject}) => reject(new Error('The test server ended.'))));
    const remote =
        name =>
        (...args) =>
            new Promise((resolve, reject) => child.send({id: waiting.push({resolve, reject}) - 1, name, args}));

    const {url, databaseUrl} = await remote('addresses')();
    return {
        url,
        databaseUrl,
        anonymous: clientFor(url),
        setTime: remote('setTime'),
        advance: remote('advance'),
        setActive: remote('setActive'),
        query: remote('query'),
        dump: remote('dump'),
        restore: remote('restore'),
        /** Calls an export of one of the server's modules, named by its path from the project's root. */
        run: remote('run'),
        async addCooperative(fields = {}) {
            const cooperative = await remote('addCooperative')(fields);
            return {...cooperative, ...clientFor(`${url}/coop`, cooperative.key)};
        },
        async signUp(cooperative, taxId) {
            const producer = await remote('signUp')(cooperative, taxId);
            return {...producer, ...clientFor(url, producer.token)};
        },
        async close() {
            child.disconnect();
            await once(child, 'exit');
        },
    };
}

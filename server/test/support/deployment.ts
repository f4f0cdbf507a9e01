import {onTestFinished} from 'vitest';
import {startCliServer} from './cli';
import {register} from './members';
import {PASSWORD, startTestServer} from './server';

/** The real `serve` command on that database, stopped when the test ends. */
export async function serveOn(DATABASE_URL, ...args) {
    const served = await startCliServer(['serve', ...args], {DATABASE_URL});
    onTestFinished(() => served.stop('SIGKILL'));
    return served;
}

/** A PostgreSQL database with one producer who has a password, on the real clock as `serve` is. */
export async function databaseWithProducer() {
    const server = await startTestServer();
    onTestFinished(server.close);
    server.setTime(new Date());
    const cooperative = await server.addCooperative();
    const {taxId, token} = await server.signUp(cooperative, await register(server, cooperative));
    return {db: server.db, url: server.databaseUrl, key: cooperative.key, token, login: {taxId, password: PASSWORD}};
}

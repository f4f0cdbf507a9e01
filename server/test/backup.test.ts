import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {createApp} from '../src/app';
import {openDatabase} from '../src/database/database';
import {migrate} from '../src/database/migrate';
import {listen} from '../src/http/listen';
import {createEmptyPostgres, postgresUrl} from './support/database';
import {addFullAccount, everythingOf, filePathsIn, MONTH} from './support/fullAccount';
import {load} from './support/imports';
import {pdfText} from './support/pdf';
import {scratchFolder} from './support/scratch';
import {clientFor, PASSWORD, startTestServer} from './support/server';

const run = promisify(execFile);

/** A drawn PDF holds the moment of its drawing, so it is compared by its text. Stored files are compared by bytes. */
async function contentOf(producer, path) {
    const {status, body} = await producer.get(path);
    expect(status).toBe(200);
    return body.includes('PDFKit') ? (await pdfText(body)).replace(/às \d\d:\d\d/g, '') : body;
}

test.runIf(postgresUrl)('a dump restored into an empty database serves the same figures and documents', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const cooperative = await server.addCooperative();
    const producer = await addFullAccount(server, cooperative, {name: 'Conceição', liters: 3000});
    const erased = await addFullAccount(server, cooperative, {name: 'Excluído', liters: 1});
    await cooperative.post(`/deletions/${(await erased.post('/privacy/deletion', {})).body.id}/complete`);

    const dump = join(await scratchFolder(), 'dairy.dump');
    const copy = await createEmptyPostgres();
    onTestFinished(copy.drop);
    await run('pg_dump', ['--format=custom', '--no-unlogged-table-data', `--file=${dump}`, server.databaseUrl]);
    await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${copy.url}`, dump]);
    const db = openDatabase({connectionString: copy.url});
    onTestFinished(db.close);
    await migrate(db);
    const {url, close} = await listen(createApp({...server.context, db}), {host: '127.0.0.1', port: 0});
    onTestFinished(close);

    const restored = clientFor(url, producer.token);
    const figures = await everythingOf(producer);
    expect(figures[MONTH].statement.net).toBe(5990);
    expect(await everythingOf(restored)).toEqual(figures);
    expect(filePathsIn(figures)).toHaveLength(6);
    for (const path of filePathsIn(figures)) {
        expect(await contentOf(restored, path)).toEqual(await contentOf(producer, path));
    }

    const {taxId} = producer;
    expect((await clientFor(url).post('/auth/login', {taxId, password: PASSWORD})).status).toBe(200);
    const {total} = await load(clientFor(`${url}/coop`, cooperative.key), {
        producers: [{taxId: erased.taxId, name: erased.name}],
        deliveries: [{taxId, date: `${MONTH}-31`, shift: 'afternoon', liters: 95}],
    });
    expect(total).toMatchObject({added: 1, skipped: 1});
    expect((await everythingOf(restored))[MONTH].pickups.liters).toEqual([3000, 95]);
});

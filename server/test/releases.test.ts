import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {packagePath} from '../src/paths';
import {everythingOf, filePathsIn} from './support/fullAccount';
import {load} from './support/imports';
import {storedByReleases} from './support/releases';
import {clientFor, startTestServer} from './support/server';

describe.each(storedByReleases(packagePath('.')))('the database of $release', stored => {
    const {dump, key, taxId, password, erased} = stored;
    const onPhone = stored.storage.map(([name, text]) => [name, JSON.parse(text).value]);
    let server, producer, cooperative;

    beforeAll(async () => {
        server = await startTestServer({dump});
        producer = clientFor(server.url, Object.fromEntries(onPhone)['phone/session'].token);
        cooperative = clientFor(`${server.url}/coop`, key);
    });
    afterAll(() => server.close());

    test('serves, to its token, every figure and document that the phone knew', async () => {
        const cached = onPhone.filter(([name]) => name.includes('/cache/'));
        const saved = Object.fromEntries(cached.map(([name, {data}]) => [name.split('/').pop(), data]));
        expect(await everythingOf(producer)).toMatchObject(saved);

        const files = await Promise.all(filePathsIn(saved).map(path => producer.get(path)));
        expect(files.map(file => file.status)).toEqual(Array(7).fill(200));
        const [, ownPdf] = stored.files.find(([, content]) => content);
        expect(files.map(file => file.body.toString('base64'))).toContain(ownPdf);
    });

    test('takes its password', async () => {
        expect((await server.anonymous.post('/auth/login', {taxId, password})).status).toBe(200);
    });

    test('keeps its pending invoice, its audit log, its deletion and its cancellation', async () => {
        expect((await cooperative.get('/fiscal/pending')).body).toMatchObject([{value: 171.6}]);
        expect((await cooperative.get('/audit')).body.at(-1).action).toBe('cooperative.add');
        expect((await cooperative.get('/deletions')).body).toMatchObject([{status: 'done'}]);
        const {total} = await load(cooperative, {
            producers: [{taxId: erased, name: 'Excluído'}],
            invoices: [{taxId, number: '4511', issuedAt: '2026-11-30', value: 7200, status: 'authorised'}],
        });
        expect(total).toMatchObject({skipped: 1, unchanged: 1});
    });
});

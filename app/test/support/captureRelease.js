// Run by `npm run capture-release`. It uses every kind of stored thing, and writes this version's fixtures.
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../../package.json';
import {NOVEMBER, SMALL_FARM} from './farm';
import {authorisePending, issueInvoice, openIssuance, reviewAndSend, writeDraft} from './issuance';
import {faults} from './link';
import {eventually, see, tap, type} from './screen';
import {cooperative, link, load, member, PASSWORD, phone, restart, server} from './world';

const ERASED = '11144477735';
const writeXml = (name, ...args) => server.run('server/src/demo/nfeXml.ts', name, ...args);

async function loadRecords(taxId) {
    await load(taxId, {
        ...SMALL_FARM,
        statements: [{...NOVEMBER, pdf: Buffer.from('%PDF-1.4 da cooperativa \0\xff', 'latin1').toString('base64')}],
        purchases: [{number: '1', date: '2026-12-18', items: [{name: 'Ração', qty: 2, unit: 'sc', unitPrice: 89.9}]}],
    });
    const {xml, accessKey} = await writeXml('milkNoteXml', {
        issuer: {taxId: '11222333000181', name: 'Cooperativa Exemplo'},
        recipient: {taxId, name: 'Maria Teste'},
        ...{number: 4511, issuedAt: '2026-11-30', liters: 3000, pricePerLiter: 2.4},
    });
    const nfe = [xml, await writeXml('cancellationXml', accessKey)].map(text => Buffer.from(text).toString('base64'));
    expect((await cooperative.post('/imports', {nfe})).body.total.added).toBe(2);

    const leaver = await member({taxId: ERASED});
    await cooperative.post(`/deletions/${(await leaver.post('/privacy/deletion', {})).body.id}/complete`);
}

async function reopen(feature) {
    await restart();
    await see('215 L');
    await tap(feature);
}

async function fillPhone() {
    await issueInvoice();
    await authorisePending(1);
    await see('Authorised');
    await reopen('Payment');
    await tap('Download PDF');
    await eventually(() => expect(phone.shareSheet.shared).toHaveLength(1));
    await reopen('Assistant');
    await tap('How many liters yesterday?');
    await see(/215 liters/);

    link.fail(faults.refused, {path: '/invoice-drafts/send', times: 1});
    await reopen('Issue invoice');
    await writeDraft('3');
    await reviewAndSend();
    await see(/did not reach/);
    link.fail(faults.lostReply, {path: '/invoice-drafts'});
    await reopen('Issue invoice');
    await writeDraft('4');
    await reviewAndSend();
    await see(/^No answer came/);

    await reopen('Issue invoice');
    await see('Pending');
    await tap('Customers');
    await tap('New customer');
    await type('Name', 'Padar');
    await eventually(() => expect(JSON.stringify(phone.contents().storage)).toContain('Padar'));
}

test(`writes test/fixtures/${version}, unless it exists`, async () => {
    const {taxId} = await openIssuance();
    await loadRecords(taxId);
    await fillPhone();
    phone.kill();

    const files = [...phone.folder.entries].map(([name, {content}]) => [name, content?.toString('base64') ?? null]);
    const clients = {key: cooperative.key, erased: ERASED, taxId, password: PASSWORD, ...phone.contents(), files};
    const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-unlogged-table-data', server.databaseUrl]);
    const folder = path.join(__dirname, '../../../test/fixtures', version);
    mkdirSync(folder);
    writeFileSync(path.join(folder, 'clients.json'), JSON.stringify(clients, null, 1));
    // Without the lines that only psql understands.
    writeFileSync(path.join(folder, 'database.sql'), String(dump).replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''));
});

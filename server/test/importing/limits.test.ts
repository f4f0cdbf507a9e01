import {truncateSync} from 'node:fs';
import {join} from 'node:path';
import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {LIMITS} from '../../src/importing/limits';
import {MAX_XML_BYTES} from '../../src/importing/nfe/xml';
import {cooperativePerTest} from './cooperative';
import {check, checkPaths, csv, folderWith, JOAO} from './files';
import {xlsx} from './workbook';

const world = cooperativePerTest();
const saying = text => ({message: expect.stringContaining(text)});

test.each([
    ['a.csv', LIMITS.textBytes, '256 MB'],
    ['a.xml', MAX_XML_BYTES, '2 MB'],
    ['a.pdf', LIMITS.pdfBytes, '8 MB'],
])('%s is refused unread past its size', async (name, limit, stated) => {
    const folder = folderWith({
        'a.pdf': '%PDF-',
        'notas.csv': csv('cpf_cnpj;numero;emissao;valor;arquivo', `${JOAO};1;30/11/2026;10;a.pdf`),
        [name]: '',
    });
    truncateSync(join(folder, name), limit + 1);
    expect((await checkPaths(folder)).problems).toMatchObject([saying(`limite de ${stated}`)]);
});

function workbookClaiming(unzippedSize) {
    const bytes = Buffer.from(zipSync({'sheet.xml': new Uint8Array(1)}, {level: 0}));
    bytes.writeUInt32LE(unzippedSize, bytes.indexOf('504b0102', 0, 'hex') + 24);
    return bytes;
}

test.each([
    ['3.000.000 linhas', {'a.csv': '\n'.repeat(LIMITS.lines + 1)}],
    ['65536 caracteres', {'a.csv': csv('cpf_cnpj;nome', 'x'.repeat(600_000), 'x')}],
    ['1000 caracteres', {'a.csv': csv('cpf_cnpj;nome', `${JOAO};${'x'.repeat(1001)}`)}],
    ['128 MB', {'a.xlsx': workbookClaiming(LIMITS.workbookBytes + 1)}],
    ['50.000.000 células', {'a.xlsx': xlsx({Coletas: [['cpf_cnpj', 'nome'], [{value: 1, at: 'XFD1048576'}]]})}],
    ['20 níveis', {[`${'a/'.repeat(22)}a.csv`]: ''}],
    ['limite é de 40', {'a.xml': '<a>'.repeat(50_000) + '</a>'.repeat(50_000)}],
])('a file is refused past the limit: %s', async (stated, files) => {
    expect((await check(files)).problems).toMatchObject([saying(stated)]);
});

test('problems past a thousand are counted and not listed', async () => {
    const {problems, problemCount} = await check({'a.csv': `cpf_cnpj;nome\n${'123;Ana\n'.repeat(1500)}`});
    expect([problems.length, problemCount]).toEqual([1000, 1500]);
});

test.each([
    [413, '20.000 registros', {deliveries: Array(LIMITS.requestRecords + 1).fill({})}],
    [413, '20.000 registros', {purchases: [{items: Array(LIMITS.requestRecords).fill({})}]}],
    [413, `${LIMITS.requestBytes} bytes`, {nfe: ['A'.repeat(LIMITS.requestBytes)]}],
    [400, '8 níveis', `{"nfe": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
])('a request gets %d past %s', async (status, stated, body) => {
    expect(await world.cooperative.post('/imports', body)).toMatchObject({status, body: saying(stated)});
});

test('batches that add up to too much are refused', async () => {
    const {body} = await world.cooperative.post('/import-batches', {});
    await world.server.db.query('update staged_batches set size = $1, delivery_count = $2', [
        LIMITS.stagedBytes - 1,
        LIMITS.deliveries + 1,
    ]);
    expect(await world.cooperative.post('/import-batches', {})).toMatchObject({status: 413, body: saying('2048 MB')});
    await world.server.db.query('update staged_batches set size = 0');
    expect(await world.cooperative.post('/imports', {batchIds: [body.id]})).toMatchObject({
        status: 413,
        body: saying('3.000.000 coletas'),
    });
});

test("past 3,000 requests in a minute a cooperative is told to wait, and another's go on", async () => {
    const ask = () => world.cooperative.post('/imports', {dryRun: 1});
    for (let round = 0; round < 60; round++) {
        await Promise.all(Array.from({length: 50}, ask));
    }
    expect(await ask()).toMatchObject({status: 429, body: {retryAfterSeconds: expect.any(Number)}});
    expect((await (await world.server.addCooperative()).get('/producers')).status).toBe(200);
});

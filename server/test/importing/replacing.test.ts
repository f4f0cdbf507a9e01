import {beforeEach, describe, expect, test} from 'vitest';
import {columnsOf} from '../../src/importing/columns';
import {rememberErased} from '../../src/queries/erasedNumbers';
import {load} from '../support/imports';
import {cooperativePerTest} from './cooperative';
import {CONCEICAO, csv, EXAMPLE, FARM, JOAO, upload} from './files';

const world = cooperativePerTest();
const {stored} = world;
const send = (files, options?) => upload(world.cooperative, files, options);
const table = (columns, ...rows) => csv(`cpf_cnpj;${columns}`, ...rows.map(row => `${JOAO};${row}`));
const saying = text => expect.stringMatching(text);

async function put(columns, ...rows) {
    const {counts, problems} = await send({'a.csv': table(columns, ...rows), 'a.pdf': '%PDF-a'});
    expect(problems).toEqual([]);
    return counts.total;
}

beforeEach(async () => void (await send({'a.csv': EXAMPLE['produtores.csv']})));

describe('what a new import replaces', () => {
    const deliver = (...rows) => put('data;turno;litros;hora;tanque', ...rows);
    const liters = async () => (await stored()).deliveries.map(row => row.liters).sort();

    test("a producer's given fields, and never the password", async () => {
        const producer = await world.server.signUp(world.cooperative, JOAO);
        await put('nome;modulo_fiscal', 'João;sim');
        expect(await put('nome', 'João da Silva')).toMatchObject({added: 0, changed: 1});
        expect((await stored()).producers[0]).toEqual({taxId: JOAO, name: 'João da Silva', fiscalModule: true});
        expect((await producer.get('/me')).status).toBe(200);
    });

    test('a delivery of that date, shift and tank, and not the rest of the month', async () => {
        await deliver('01/11/2026;M;10;;1', '01/11/2026;M;20;;2', '01/11/2026;T;30;;1', '02/11/2026;M;40;;1');
        const counts = await deliver('01/11/2026;M;11;;01', '02/11/2026;M;40;;1', '03/11/2026;M;50');
        expect(counts).toMatchObject({added: 1, changed: 1, unchanged: 1, removed: 0});
        expect(await liters()).toEqual([11, 20, 30, 40, 50]);
    });

    test('a row with a time leaves pickups at other times, and one without replaces them all', async () => {
        await deliver('01/11/2026;M;10;05:00', '01/11/2026;M;20;09:00');
        await deliver('01/11/2026;M;21;9h');
        expect(await liters()).toEqual([10, 21]);
        await deliver('01/11/2026;M;31');
        expect(await liters()).toEqual([31]);
        await deliver('01/11/2026;M;32;05:00');
        expect(await liters()).toEqual([32]);
    });

    test('a statement of that month, keeping its payment date', async () => {
        const columns = 'mes;litros;preco_litro;fechado;bruto;data_pagamento';
        await put(columns, '10/2026;10;2,50;S', '11/2026;1000;2,50;N;2.501,00;15/12/2026');
        await put(columns, '11/2026;1001;2,045;S');
        expect((await stored()).statements).toMatchObject([
            {month: '2026-10', gross: 25},
            {liters: 1001, gross: 2047.05, closed: true, paymentDate: '2026-12-15'},
        ]);
    });

    test("a statement's own PDF, once its figures or lines are corrected", async () => {
        const columns = 'mes;litros;preco_litro;fechado;arquivo';
        const pdfAfter = async (...args) => {
            await put(columns, '11/2026;10;2,50;S;a.pdf');
            await put(...args);
            return (await stored()).statements[0].pdf;
        };
        expect(await pdfAfter(columns, '11/2026;10;2,50;S')).toBe('%PDF-a');
        expect(await pdfAfter(columns, '11/2026;11;2,50;S')).toBeNull();
        expect(await pdfAfter('mes;descricao;valor', '11/2026;Frete;1')).toBeNull();
        expect(await world.server.db.query('select id from files')).toEqual([]);
    });

    test('all lines of that producer and month, against which a later net is checked', async () => {
        await put('mes;descricao;valor', '10/2026;Frete;1', '11/2026;Frete;2', '11/2026;Funrural;3');
        await put('mes;descricao;valor;tipo', '11/2026;Qualidade;4;bonificação');
        expect((await stored()).statement_lines.map(row => row.lines)).toEqual([
            [{label: 'Frete', amount: 1, kind: 'discount'}],
            [{label: 'Qualidade', amount: -4, kind: 'bonus'}],
        ]);
        const {problems} = await send({'a.csv': table('mes;litros;preco_litro;fechado;liquido', '11/2026;10;2;S;16')});
        expect(problems).toMatchObject([{line: 2, column: 'liquido', message: saying(/R\$ 16,00.*R\$ 24,00/)}]);
    });

    test('a purchase, with all of its items and even into another month', async () => {
        const columns = 'compra;data;item;quantidade;unidade;preco_unitario';
        await put(columns, '007;30/11/2026;Sal;1;kg;4', '8;30/11/2026;Cal;1;kg;2', '007;30/11/2026;Ração;2;sc;90');
        await put(columns, '7;01/12/2026;Sal;3;kg;4');
        expect((await stored()).purchases).toMatchObject([
            {number: '007', date: '2026-12-01', items: [{name: 'Sal', qty: 3}]},
            {number: '8'},
        ]);
    });

    test('an invoice of that series and number, keeping what the row leaves out', async () => {
        const columns = 'numero;emissao;valor;serie;mes;tipo';
        await put(columns, '004512;02/12/2026;10;001;11/2026;loja', '4512;02/12/2026;20;2');
        await put(columns, '4512;02/12/2026;11;1');
        expect((await stored()).invoices).toMatchObject([
            {series: '1', value: 11, month: '2026-11', kind: 'store'},
            {series: '2', value: 20, month: '2026-12', kind: 'milk', status: 'authorised'},
        ]);
        const {problems} = await send({'a.csv': table(columns, '4512;02/12/2026;12')});
        expect(problems).toMatchObject([{column: 'numero', message: saying('informe a série')}]);
    });
});

describe('a problem', () => {
    const spoiled = (name, from, to) => ({...EXAMPLE, [name]: EXAMPLE[name].replace(from, to)});
    const FAULTS = [
        [
            'a bad cell',
            spoiled('coletas.csv', ';58;', ';5B;'),
            {file: saying('coletas.csv'), line: 2, column: 'litros'},
        ],
        ['a wrong net', spoiled('pagamentos.csv', '7.350', '7.351'), {line: 2, column: 'liquido'}],
        ['a bad line', spoiled('descontos.csv', '112,50', 'x'), {line: 2, column: 'valor'}],
        ['a repeated delivery', spoiled('coletas.csv', '02/11', '01/11'), {message: saying('linhas 2 e 4')}],
    ];

    test.each(FAULTS)('%s is named, and nothing is loaded', async (_, files, problem) => {
        const before = await stored();
        const {counts, problems} = await send(files);
        expect(problems).toMatchObject([problem]);
        expect(counts).toBeUndefined();
        expect(await stored()).toEqual(before);
    });

    test.each(FAULTS)(
        'with skipInvalid, %s holds back all of that producer and nobody else',
        async (_, files, problem) => {
            expect(await send(files, {skipInvalid: true})).toMatchObject({
                problems: [problem],
                counts: {total: {added: 11}},
            });
            const {producers, ...records} = await stored();
            expect(producers).toHaveLength(3);
            expect(new Set(Object.values(records).flatMap(rows => rows.map(row => row.taxId)))).toEqual(
                new Set([CONCEICAO, FARM]),
            );
        },
    );

    test.each([
        ['lacks a column', spoiled('descontos.csv', 'valor', 'montante')],
        ['breaks off', spoiled('descontos.csv', 'Funrural', '"Funrural')],
        ['is a broken workbook', {...EXAMPLE, 'descontos.csv': Buffer.from('504b0304', 'hex')}],
    ])('skipInvalid loads no statement without its lines when their table %s', async (_, files) => {
        expect((await send(files, {skipInvalid: true})).counts).toBeUndefined();
        expect((await stored()).statements).toEqual([]);
    });

    test('far into a long import is traced back through its batches, which are then dropped', async () => {
        const rows = Array.from({length: 30_000}, (_, tank) => `01/11/2026;M;5;${tank}`);
        const columns = 'data;turno;litros;tanque';
        const {problems} = await send({'a.csv': table(columns, ...rows), 'b.csv': table(columns, rows[25_000])});
        expect(problems).toMatchObject([{file: saying('b.csv'), line: 2, message: saying(/linha 25002 de .*a\.csv/)}]);
        expect(await world.server.db.query('select id from staged_batches')).toEqual([]);
    });
});

describe('removal', () => {
    const monthsOf = rows => [...new Set(rows.map(row => `${row.taxId} ${(row.month ?? row.date).slice(0, 7)}`))];
    const oneDelivery = {'a.csv': table('data;turno;litros', '01/11/2026;M;58')};
    beforeEach(async () => void (await send(EXAMPLE)));

    test('replaceMonth removes what the files leave out of that month, in the tables that they bring', async () => {
        const before = await stored();
        const planned = await send(oneDelivery, {replaceMonth: '2026-11', dryRun: true});
        expect(await stored()).toEqual(before);
        const {counts} = await send(oneDelivery, {replaceMonth: '2026-11'});
        expect(counts.total).toMatchObject({changed: 1, removed: 63});
        expect(planned.counts).toEqual({...counts, dryRun: true});
        const after = await stored();
        expect(after.deliveries.map(row => row.date)).toEqual(['2026-11-01', '2026-12-31', '2026-12-31']);
        expect(after).toEqual({...before, deliveries: after.deliveries});
    });

    test('replaceMonth with the same files changes nothing, and without a producer removes all of their month', async () => {
        expect((await send(EXAMPLE, {replaceMonth: '2026-11'})).counts.total).toMatchObject({
            unchanged: 82,
            removed: 0,
        });
        const others = Object.entries(EXAMPLE).map(([name, text]) => [name, text.replace(/^111.*\n/gm, '')]);
        expect((await send(Object.fromEntries(others), {replaceMonth: '2026-11'})).counts.total.removed).toBe(7);
        expect(JSON.stringify({...(await stored()), producers: []})).not.toContain(CONCEICAO);
    });

    test('replaceMonth checks a net against the lines that will be left, and not those that it removes', async () => {
        const withNet = net =>
            send(
                {
                    'descontos.csv': EXAMPLE['descontos.csv'].replace(/^004.*\n/gm, ''),
                    'pagamentos.csv': EXAMPLE['pagamentos.csv'].replace('7.350,00', net),
                },
                {replaceMonth: '2026-11'},
            );
        expect((await withNet('7.350,00')).problems).toMatchObject([{line: 2, column: 'liquido'}]);
        expect(await withNet('7.500,00')).toMatchObject({problems: [], counts: {total: {removed: 2}}});
    });

    test('replaceMonth spares a mistyped month, and a producer who was skipped', async () => {
        await expect(send(oneDelivery, {replaceMonth: '2026-12'})).rejects.toThrow('não há registro de 12/2026');
        const files = {'a.csv': `${oneDelivery['a.csv']}${FARM};01/11/2026;M;x\n`};
        await send(files, {replaceMonth: '2026-11', skipInvalid: true});
        expect(monthsOf((await stored()).deliveries)).toEqual([
            `${JOAO} 2026-11`,
            `${JOAO} 2026-12`,
            `${FARM} 2026-11`,
        ]);
    });

    test('DELETE removes a month of one table, for one member or for all', async () => {
        const remove = async path => (await world.cooperative.delete(`/months/2026-11/${path}`)).body;
        expect(await remove(`deliveries?taxid=${JOAO}`)).toMatchObject({code: 'invalid_request'});
        expect(await remove('deliveries?taxId=')).toMatchObject({code: 'invalid_request'});
        expect(await remove(`deliveries?taxId=${JOAO}`)).toEqual({removed: 60});
        for (const [name, removed] of Object.entries({
            deliveries: 4,
            statements: 3,
            discounts: 5,
            purchases: 1,
            invoices: 3,
        })) {
            expect(await remove(name)).toEqual({removed});
        }
        expect(monthsOf(Object.values({...(await stored()), producers: []}).flat())).toEqual([`${JOAO} 2026-12`]);
    });

    test("another cooperative can neither take, load nor remove a member's records", async () => {
        const before = await stored();
        const other = await world.server.addCooperative();
        const taking = await upload(other, {'a.csv': table('nome', 'Outro')}, {skipInvalid: true});
        expect(taking.problems).toMatchObject([{line: 2, column: 'cpf_cnpj', message: saying('outra cooperativa')}]);
        expect((await upload(other, oneDelivery)).problems).toMatchObject([{message: saying('não está cadastrado')}]);
        expect((await other.delete('/months/2026-11/deliveries')).body).toEqual({removed: 0});
        expect((await other.delete(`/months/2026-11/deliveries?taxId=${JOAO}`)).status).toBe(404);
        expect((await other.get('/producers')).body).toEqual([]);
        expect(await stored()).toEqual(before);
    });

    test("a deleted account's rows are skipped and counted, and it does not come back", async () => {
        await world.server.db.query('delete from producers where tax_id = $1', [JOAO]);
        await rememberErased(world.server.db, world.cooperative.id, JOAO);
        const {counts, skipped, problems} = await send(EXAMPLE);
        expect(problems).toEqual([]);
        expect(counts.total).toMatchObject({added: 0, skipped: 69, unchanged: 13});
        expect(skipped).toContainEqual({file: saying('coletas.csv'), reason: saying(/excluída \(62 registros/)});
        expect(JSON.stringify(await stored())).not.toContain(JOAO);
    });
});

test('a number that fits a CPF and a CNPJ is the member, else a CPF, and a problem if both are members', async () => {
    const [cpf, cnpj] = ['00000000191', '00000000000191'];
    const delivery = {'a.csv': csv('cpf_cnpj;data;turno;litros', '191;01/11/2026;M;58')};
    expect((await send(delivery)).problems).toMatchObject([{message: saying('000.000.001-91 não está cadastrado')}]);
    await send({...delivery, 'z.csv': csv('cpf_cnpj;nome', `${cnpj};Empresa`)});
    expect((await stored()).deliveries).toMatchObject([{taxId: cnpj}]);
    expect((await send(delivery)).counts.total).toMatchObject({unchanged: 1});
    await load(world.cooperative, {producers: [{taxId: cpf, name: 'Pessoa'}]});
    expect((await send(delivery)).problems).toMatchObject([{message: saying('escreva o número completo')}]);
});

test('a CPF padded to the width of a CNPJ is the member', async () => {
    await send({
        'a.csv': csv('cpf_cnpj;data;turno;litros', ...[JOAO, CONCEICAO].map(cpf => `000${cpf};01/11/2026;M;58`)),
    });
    expect((await stored()).deliveries).toMatchObject([{taxId: JOAO}, {taxId: CONCEICAO}]);
    await send({'a.csv': csv('cpf_cnpj;nome', '00052998224725;Ana')});
    expect((await stored()).producers).toContainEqual({taxId: '52998224725', name: 'Ana', fiscalModule: false});
});

describe('the API', () => {
    const delivery = {taxId: '004.587.123-02', date: '2026-11-01', shift: 'morning', liters: 58};

    test.each([
        [{taxId: '1'}, 'taxId'],
        [{date: '2026-02-30'}, 'date'],
        [{shift: 'night'}, 'shift'],
        [{liters: '58'}, 'liters'],
        [{liters: undefined}, 'liters'],
        [{tank: 'a\nb'}, 'tank'],
        [{tank: 'a\0'}, 'tank'],
    ])('names the malformed field in %j', async (change, field) => {
        const answer = await world.cooperative.post('/imports', {deliveries: [delivery, {...delivery, ...change}]});
        expect(answer).toMatchObject({status: 400, body: {message: saying(`deliveries.1.${field}`)}});
    });

    test('takes deliveries in columns under the same rules', async () => {
        const columns = columnsOf([
            {...delivery, tank: '01'},
            {...delivery, tank: '2', tempC: 4},
        ]);
        const post = async change =>
            (
                await world.cooperative.post('/imports', {
                    deliveries: [delivery],
                    deliveryColumns: {...columns, ...change},
                })
            ).body;
        expect((await post({liters: [58, -1]})).message).toBe('deliveryColumns.liters.1: não pode ser negativo');
        expect((await post({liters: [58]})).message).toContain('mesmo tamanho');
        expect((await post({})).total).toMatchObject({added: 3});
        expect((await stored()).deliveries).toMatchObject([
            {tank: ''},
            {tank: '1', tempC: null},
            {tank: '2', tempC: 4},
        ]);
    });

    test('keeps text as text', async () => {
        const text = `'); "x",\t{a} \\N $1 🐄`;
        const statement = {taxId: JOAO, month: '2026-11', liters: 1, pricePerLiter: 2, closed: true};
        await load(world.cooperative, {
            deliveries: [{...delivery, tank: text}],
            statements: [{...statement, discounts: [{label: text, amount: 1}]}],
        });
        expect(await stored()).toMatchObject({deliveries: [{tank: text}], statement_lines: [{lines: [{label: text}]}]});
    });

    test('loads a batch only when its own cooperative names it, once, and in time', async () => {
        const stage = async () => [(await world.cooperative.post('/import-batches', {deliveries: [delivery]})).body.id];
        const commit = async (cooperative, batchIds) => (await cooperative.post('/imports', {batchIds})).status;
        const [first, second] = [await stage(), await stage()];
        expect(await commit(await world.server.addCooperative(), first)).toBe(404);
        expect((await stored()).deliveries).toEqual([]);
        expect(await commit(world.cooperative, first)).toBe(200);
        expect((await stored()).deliveries).toMatchObject([{liters: 58, tempC: null, time: '', tank: ''}]);
        expect(await commit(world.cooperative, first)).toBe(404);
        world.server.advance(7 * 3_600_000);
        expect(await commit(world.cooperative, second)).toBe(404);
    });
});

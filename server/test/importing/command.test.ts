import {join} from 'node:path';
import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {importExample} from '../support/imports';
import {cooperativePerTest} from './cooperative';
import {CONCEICAO, csv, EXAMPLE, FARM, folderWith, JOAO, upload} from './files';

const world = cooperativePerTest();
const run = (...args) => runCli(args, world.cooperative.env);

async function novemberOf(taxId) {
    const producer = await world.server.signUp(world.cooperative, taxId);
    const read = async (route, month = '2026-11') => (await producer.get(`/${route}?month=${month}`)).body;
    const deliveries = await read('deliveries');
    const liters = deliveries.reduce((total, delivery) => total + delivery.liters, 0);
    return {read, liters, deliveries, statements: await read('statements'), invoices: await read('invoices')};
}

test('the example reaches each producer with the right figures, and again changes nothing', async () => {
    expect((await importExample(world.cooperative)).total).toMatchObject({added: 82, skipped: 0});
    const joao = await novemberOf(JOAO);
    expect(joao).toMatchObject({
        liters: 3000,
        statements: [
            {liters: 3000, pricePerLiter: 2.5, gross: 7500, net: 7350, closed: true, paymentDate: '2026-12-15'},
        ],
        invoices: [{number: '004512', value: 7500}],
    });
    expect(await joao.read('deliveries', '2026-12')).toMatchObject([{liters: 120}, {liters: 95, tempC: 8}]);
    expect(await joao.read('purchases', '2026-12')).toMatchObject([{total: 201.55}]);
    expect(await novemberOf(CONCEICAO)).toMatchObject({
        liters: 990.5,
        statements: [
            {liters: 1001, gross: 2137.14, net: 2217.28, discounts: [{amount: -140.14}, {label: 'Frete; linha 3'}]},
        ],
        invoices: [
            {number: '004513', status: 'cancelled'},
            {number: '004530', status: 'authorised', issuedAt: '2026-12-02'},
        ],
    });
    expect(await novemberOf(FARM)).toMatchObject({
        liters: 2000,
        deliveries: [{tank: '1'}, {tank: '2'}],
        statements: [{gross: 4875, net: -125}],
    });

    const stamps = () => world.server.db.query('select stamp from producers order by id');
    const before = await stamps();
    const again = await run('import', 'examples/cooperative');
    expect(again.stdout).toMatch(/Novos +Alterados +Iguais.*Total +0 +0 +82 +0 +0\nImportação concluída/s);
    expect(await stamps()).toEqual(before);
});

test('one bad row is named by file, line and column, and nothing is loaded', async () => {
    const folder = folderWith({...EXAMPLE, 'coletas.csv': EXAMPLE['coletas.csv'].replace(';52;', ';cinquenta;')});
    const file = join(folder, 'coletas.csv');
    const {code, stderr, json} = await run('import', folder, '--json');
    expect(code).toBe(1);
    expect(stderr).toContain(`${file}, linha 4: coluna "litros": "cinquenta" não é um número`);
    expect(stderr).toContain('Nada foi carregado');
    expect(json).toMatchObject({code: 'import_refused', problems: [{file, line: 4, column: 'litros'}]});
    expect(Object.values(await world.stored()).flat()).toEqual([]);
});

test('--map, --skip-invalid, --replace-month and --dry-run work together', async () => {
    await upload(world.cooperative, EXAMPLE);
    const before = await world.stored();
    const folder = folderWith({
        'mapa.json': '{"Volume": "litros"}',
        'a.csv': csv('cpf_cnpj;data;turno;Volume;Rota', `${JOAO};01/11/2026;M;1;3`, `${FARM};01/11/2026;M;x;3`),
    });
    const options = ['--map', join(folder, 'mapa.json'), '--skip-invalid', '--replace-month', '2026-11', '--dry-run'];
    const {code, stdout, stderr} = await run('import', join(folder, 'a.csv'), ...options);
    expect(code).toBe(0);
    expect(stdout).toMatch(/Coletas +0 +1 +0 +61 +1\n.*\nSimulação: nada foi gravado/);
    expect(stderr).toMatch(/Colunas não lidas: Rota.*linha 3/s);
    expect(await world.stored()).toEqual(before);
});

test('check needs no server, and gives records, skipped files and problems', async () => {
    const folder = folderWith({...EXAMPLE, 'foto.jpg': 'x', 'outra.csv': csv('cpf_cnpj;data;litros')});
    const {code, json} = await runCli(['check', folder, '--json']);
    expect(code).toBe(1);
    expect(json).toEqual({
        records: expect.any(Array),
        skipped: [{file: join(folder, 'foto.jpg'), reason: 'Não é CSV, xlsx nem XML.'}],
        problems: [{file: join(folder, 'outra.csv'), line: 1, message: expect.stringContaining('colunas: turno')}],
    });
    const kinds = ['producer', 'delivery', 'statement', 'discount', 'purchase', 'invoice'];
    expect(kinds.map(kind => json.records.find(record => record.kind === kind && record.taxId === JOAO))).toMatchObject(
        [
            {name: 'Produtor Exemplo São João', taxIdType: 'CPF', fiscalModule: false},
            {date: '2026-11-01', shift: 'morning', liters: 58, tempC: 3.8},
            {month: '2026-11', liters: 3000, pricePerLiter: 2.5, gross: 7500, net: 7350, closed: true},
            {month: '2026-11', label: 'Funrural', amount: 112.5},
            {
                date: '2026-11-12',
                items: [{name: 'Detergente alcalino', qty: 2.5, unit: 'L', unitPrice: 15}],
                total: 37.5,
            },
            {number: '004512', issuedAt: '2026-11-30', value: 7500, status: 'authorised'},
        ],
    );
});

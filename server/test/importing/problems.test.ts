import {symlinkSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';
import {checkFiles} from '../../src/importing/files/check';
import {readMapping} from '../../src/importing/files/mapping';
import {check, checkPaths, CONCEICAO, csv, EXAMPLE, folderWith} from './files';

const table = (columns, ...rows) => csv(`cpf_cnpj;${columns}`, ...rows.map(row => `${CONCEICAO};${row}`));
const deliveries = (...rows) => table('data;turno;litros;temperatura;hora;tanque', ...rows);
const statements = (...rows) => table('mes;litros;preco_litro;fechado;bruto;liquido;arquivo', ...rows);
const lines = (...rows) => table('mes;descricao;valor;tipo', ...rows);
const problemsIn = async content => (await check({'a.csv': content})).problems;
const saying = text => expect.stringMatching(text);

describe('a number that could be read two ways', () => {
    test.each(['1.234', '1,234'])('%s alone is a problem that gives both readings', async liters => {
        expect(await check({'a.csv': deliveries('01/11/2026;M;58;4', `02/11/2026;M;${liters};4`)})).toMatchObject({
            records: [{liters: 58}],
            problems: [{line: 3, column: 'litros', message: saying(/ambíguo.*1234 ou 1,2340/)}],
        });
    });

    test.each([
        ['58,5;4', 1234],
        ['58.5;4', 1.234],
        ['58;3,8', 1234],
        ['58,5;3.8', 1234],
    ])('is settled by its column, else by the file: with %s, 1.234 is %d', async (later, liters) => {
        const {records} = await check({'a.csv': deliveries('01/11/2026;M;1.234;4', `02/11/2026;M;${later}`)});
        expect(records[0]).toMatchObject({date: '2026-11-01', liters});
    });

    test('is not settled by another file, nor by a column that uses both marks', async () => {
        const doubtful = '01/11/2026;M;1.234';
        const apart = await check({'a.csv': deliveries('02/11/2026;M;58,5'), 'b.csv': deliveries(doubtful)});
        expect(apart.problems).toMatchObject([{message: saying('ambíguo')}]);
        expect(await problemsIn(deliveries(doubtful, '02/11/2026;M;58,5', '03/11/2026;M;58.5'))).toMatchObject([
            {line: 2, message: saying('ambíguo')},
        ]);
    });
});

test.each([
    [deliveries('31/11/2026;M;58'), 'data', '"31/11/2026" não é uma data'],
    [deliveries('12/31/2026;M;58'), 'data', 'use dia/mês/ano'],
    [deliveries('########;M;58'), 'data', 'alargue a coluna'],
    [deliveries('01/11/2026;noite;58'), 'turno', 'use manhã ou tarde'],
    [deliveries('01/11/2026;M;'), 'litros', 'vazia'],
    [deliveries('01/11/2026;M;-5'), 'litros', 'negativo'],
    [deliveries('01/11/2026;M;5,8,0'), 'litros', 'não é um número'],
    [deliveries('01/11/2026;M;3,8 °C'), 'litros', 'não é um número'],
    [deliveries('01/11/2026;M;58 kg'), 'litros', 'não é um número'],
    [deliveries('01/11/2026;M;58;4;25:00'), 'hora', 'não é uma hora'],
    [statements('13/2026;10;2,50;S'), 'mes', 'não é um mês'],
    [statements('11/2026;10;2,50;F'), 'fechado', 'use sim ou não'],
    [statements('11/2026;3000;2,50;S;7.515,01'), 'bruto', /R\$ 7\.515,01.*R\$ 7\.500,00/],
    [statements('11/2026;3000;2,5000;S;7.501,00'), 'bruto', /R\$ 7\.501,00.*R\$ 7\.500,00/],
    [lines('11/2026;Frete;-60,00'), 'valor', 'é a coluna tipo que dá o sinal'],
    [lines('11/2026;Qualidade;140,14 C'), 'valor', 'não é um número'],
    [lines('11/2026;Funrural;1,5%'), 'valor', 'não é um número'],
    [table('numero;emissao;valor;Cancelada', '1;30/11/2026;10;S'), 'Cancelada', 'use autorizada ou cancelada'],
    [table('nome', '#N/D'), 'nome', 'erro da planilha'],
    [table('numero;emissao;valor;chave', '1;30/11/2026;10;3,12611E+43'), 'chave', 'notação científica'],
    [csv('CPF;nome', '1,11444E+10;Ana'), 'CPF', 'notação científica'],
    [csv('CPF;nome', '111.444.777-36;Ana'), 'CPF', 'não é um CPF ou CNPJ válido'],
])('a bad cell is named by file, line and column: %j', async (content, column, message) => {
    expect(await problemsIn(content)).toMatchObject([
        {file: saying(/a\.csv$/), line: 2, column, message: saying(message)},
    ]);
});

describe('rows that contradict each other', () => {
    test.each([
        ['', ''],
        ['06:10', '06:10'],
        ['', '06:10'],
    ])('deliveries of one key at %j and %j name both lines', async (one, other) => {
        const content = deliveries(`01/11/2026;M;58;;${one}`, '01/11/2026;T;40', `01/11/2026;M;60;;${other}`);
        expect(await problemsIn(content)).toMatchObject([{line: 4, message: saying('linhas 2 e 4')}]);
    });

    test('a gross within the rounding of the printed price stands, and the net must follow from it', async () => {
        const withNet = net =>
            check({'a.csv': statements(`11/2026;3000;2,50;S;7.512,30;${net}`), 'b.csv': lines('11/2026;Frete;12,30')});
        expect(await withNet('7.500,00')).toMatchObject({problems: [], records: [{gross: 7512.3, net: 7500}, {}]});
        expect((await withNet('7.500,01')).problems).toMatchObject([
            {column: 'liquido', message: saying(/7\.500,01.*7\.500,00/)},
        ]);
    });

    test('a copy of the table of lines does not charge them twice', async () => {
        const content = lines('11/2026;Frete;60,00');
        expect((await check({'a.csv': content, 'b.csv': content})).problems).toMatchObject([
            {file: saying('b.csv'), message: saying(/linha 2 de .*a\.csv/)},
        ]);
    });

    test.each([
        statements('11/2026;10;2,50;S', '11/2026;11;2,50;S'),
        table('nome', 'Ana', 'Bia'),
        table('numero;emissao;valor', '7;30/11/2026;10', '007;30/11/2026;11'),
        table(
            'compra;data;item;quantidade;unidade;preco_unitario',
            '1;01/11/2026;Sal;1;kg;4',
            '1;02/11/2026;Cal;1;kg;4',
        ),
    ])('%j names both lines', async content => {
        expect(await problemsIn(content)).toMatchObject([{line: 3, message: saying('linhas 2 e 3')}]);
    });
});

test.each([
    ['lacks columns', table('data;litros', '01/11/2026;58'), 1, 'Coletas, faltam as colunas: turno'],
    ['lacks a column but has names', table('nome;data;litros', 'Ana;01/11/2026;58'), 1, 'faltam as colunas: turno'],
    [
        'has names and little else that is known',
        table('nome;data;periodo;volume', 'Ana;01/11/2026;M;58', 'Ana;02/11/2026;M;60'),
        1,
        'faltam as colunas: turno, litros',
    ],
    [
        'lacks a column above a sound table',
        table('data;litros', '01/11/2026;58') + lines(),
        1,
        'faltam as colunas: turno',
    ],
    ['lacks a column below a sound table', table('nome', 'Ana') + table('data;litros', '01/11/2026;58'), 3, 'turno'],
    ['has a column twice', table('data;turno;litros;Litros', '01/11/2026;M;58;60'), 1, 'mais de uma vez'],
    ['counts in thousands', table('data;turno;Litros (mil)', '01/11/2026;M;1,5'), 1, 'faltam as colunas: litros'],
    ['was sorted with its header', csv(`${CONCEICAO};Ana`, 'cpf_cnpj;nome'), 1, 'acima do cabeçalho'],
    ['has a bare decimal comma', csv('cpf_cnpj,data,turno,litros', `${CONCEICAO},01/11/2026,M,58,5`), 2, 'entre aspas'],
    ['has an open quote', lines('11/2026;"Frete;60,00', '11/2026;Sal;4,00'), 2, 'aspas sem par'],
    ['was cut short', EXAMPLE['descontos.csv'].slice(0, -15), 6, 'parece cortado'],
    ['is empty', '', 1, 'vazio'],
    ['is a web page', '<html><table><tr><td>cpf_cnpj</td></tr></table></html>', 1, 'não é CSV nem xlsx'],
    ['is UTF-16 with no BOM', Buffer.from(table('nome', 'Ana'), 'utf16le'), 1, 'não é CSV nem xlsx'],
    ['is an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 1, 'salve como .xlsx'],
    ['is a broken workbook', Buffer.from('504b03041400', 'hex'), 1, 'corrompida'],
])('a file that %s is a problem', async (_, content, line, message) => {
    expect(await problemsIn(content)).toMatchObject([{file: saying(/a\.csv$/), line, message: saying(message)}]);
});

test('a path that holds nothing is never a success', async () => {
    const folder = folderWith({});
    expect((await checkPaths(join(folder, 'a.csv'))).problems).toMatchObject([{message: 'não foi encontrado'}]);
    await expect(checkPaths(folder)).rejects.toThrow('Não há nenhum arquivo');
});

describe('a mapping file', () => {
    const mappingOf = content => readMapping(join(folderWith({'mapa.json': content}), 'mapa.json'));

    test("turns a system's own column names into ours, and leaves out those that only look like ours", async () => {
        const mapping = mappingOf('\uFEFF{"Doc.": "cpf_cnpj", "período": "turno", "Volume": "Litros", "Litros": null}');
        const folder = folderWith({'a.csv': csv('DOC;Data;PERIODO;Litros;Volume', `${CONCEICAO};01/11/2026;M;9;58`)});
        expect(await checkFiles([folder], {mapping})).toMatchObject({
            records: [{kind: 'delivery', taxId: CONCEICAO, liters: 58}],
            notes: new Set(['Colunas não lidas: Litros.']),
        });
    });

    test('is refused if it is not JSON or names no column of ours', () => {
        expect(() => mappingOf('Volume=litros')).toThrow('precisa ser um JSON');
        expect(() => mappingOf('{"Volume": "litro"}')).toThrow(/"litro", que não existe.*litros/);
    });
});

describe('arquivo', () => {
    async function problemsNaming(name) {
        const root = folderWith({'fora.pdf': '%PDF-1'});
        const folder = folderWith({
            'fora.pdf': '%PDF-1',
            'mes/a.csv': statements(`11/2026;10;2,50;S;;;${name.replace('ROOT', root)}`),
            'mes/pdf/um.pdf': '%PDF-1',
        });
        symlinkSync(root, join(folder, 'mes/atalho'));
        return (await checkPaths(join(folder, 'mes/a.csv'))).problems;
    }

    test.each(['pdf/um.pdf', '.\\pdf\\um.pdf'])("%s is below the table's folder", async name => {
        expect(await problemsNaming(name)).toEqual([]);
    });

    test.each([
        ['../fora.pdf', 'fora da pasta'],
        ['pdf\\..\\..\\fora.pdf', 'fora da pasta'],
        ['ROOT/fora.pdf', 'fora da pasta'],
        ['atalho/fora.pdf', 'fora da pasta'],
        ['pdf/dois.pdf', 'não foi encontrado'],
        ['a.csv', 'não é um PDF'],
        ['pdf', 'não é um arquivo'],
    ])('%s is refused', async (name, message) => {
        expect(await problemsNaming(name)).toMatchObject([{line: 2, column: 'arquivo', message: saying(message)}]);
    });
});

import fc from 'fast-check';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {formatNumber} from '../../../domain/format';
import {readNumber} from '../../src/importing/files/numbers';
import {check, CONCEICAO, csv, EXAMPLE, rowsOf} from './files';
import {typed, xlsx} from './workbook';

const MONEY = ['preco_litro', 'bruto', 'liquido', 'valor', 'preco_unitario'];
const NUMBERS = [...MONEY, 'litros', 'temperatura', 'quantidade'];
const DATES = ['data', 'data_pagamento', 'emissao'];
const HEADINGS = {
    proper: {
        cpf_cnpj: 'CPF/CNPJ',
        mes: 'Mês',
        descricao: 'Descrição',
        preco_litro: 'Preço por Litro',
        situacao: 'Situação',
    },
    units: {litros: 'Litros (L)', temperatura: 'Temperatura °C', valor: 'Valor R$', preco_litro: 'Preço/litro [R$]'},
    short: {
        temperatura: 'Temp.',
        quantidade: 'Qtde',
        data_pagamento: 'Dt. Pagto',
        numero: 'Nº NF',
        liquido: 'Vlr. Líq.',
        tipo: 'D/C',
    },
    long: {cpf_cnpj: 'CPF do produtor', hora: 'Horário', mes: 'Competência', situacao: 'Status da nota'},
};

function written(rows, {separator = ';', end = '\n', quoteAll = false} = {}) {
    const quoted = cell =>
        quoteAll || cell.includes(separator) || /^"|\n/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
    return rows.map(row => row.map(quoted).join(separator) + end).join('');
}

const respelled = ([header, ...rows], columns, change) => [
    header,
    ...rows.map(row => row.map((cell, at) => (cell && columns.includes(header[at]) ? change(cell) : cell))),
];
const cells = (columns, change) => rows => written(respelled(rows, columns, change));
const dates = write => cells(DATES, cell => write(...cell.split('/')));
const months = write => cells(['mes'], cell => write(...cell.split('/')));
const words = spellings =>
    cells(['turno', 'fechado', 'modulo_fiscal', 'tipo', 'situacao'], cell => spellings[cell] ?? cell);
const headed =
    change =>
    ([header, ...rows]) =>
        written([header.map(change), ...rows]);
const dotted = cell => cell.replace('.', '').replace(',', '.');
const utf16 = rows => Buffer.from(`\uFEFF${written(rows, {separator: '\t', end: '\r\n'})}`, 'utf16le');
const monthName = month => ({11: 'novembro', 12: 'dezembro'})[month];
const TITLES = [['Cooperativa Exemplo, CNPJ 11.222.333/0001-81'], ['Emitido em 05/01/2027', '', 'Página 1'], []];

const FORMS = {
    commas: rows => written(rows, {separator: ','}),
    'commas and decimal points': rows => written(respelled(rows, NUMBERS, dotted), {separator: ','}),
    tabs: rows => written(rows, {separator: '\t'}),
    bars: rows => written(rows, {separator: '|'}),
    'every cell in quotes': rows => written(rows, {quoteAll: true, end: '\r\n'}),
    'a space before each quoted cell': rows => written(rows, {quoteAll: true, separator: '; ', end: '\r\n'}),
    'spaces around each quoted cell': rows => written(rows, {quoteAll: true, separator: ' , '}),
    'a sep= line': rows => `sep=;\n${written(rows)}`,
    CRLF: rows => written(rows, {end: '\r\n'}),
    CR: rows => written(rows, {end: '\r'}),
    'no last line end': rows => written(rows).trimEnd(),
    'a DOS end mark': rows => `${written(rows)}\x1a`,
    'a separator after each row': rows => written(rows, {end: ';\n'}),
    'empty last cells left out': rows => written(rows).replace(/;+$/gm, ''),
    'UTF-8 with a BOM': rows => `\uFEFF${written(rows, {quoteAll: true})}`,
    'UTF-16LE': utf16,
    'UTF-16BE': rows => utf16(rows).swap16(),
    'Windows-1252': rows => Buffer.from(written(rows), 'latin1'),
    'decomposed accents': rows => written(rows).normalize('NFD'),
    'padded cells': rows => written(rows.map(row => row.map(cell => ` ${cell}\u00a0 `))),
    'upper-case headers': headed(name => name.toUpperCase().replace('_', ' ')),
    ...Object.fromEntries(
        Object.entries(HEADINGS).map(([style, names]) => [`${style} headers`, headed(name => names[name] ?? name)]),
    ),
    'columns in reverse': rows => written(rows.map(row => row.toReversed())),
    'extra columns': rows =>
        written(rows.map((row, at) => (at ? [String(at), ...row, 'ver\n"nota"'] : ['Código', ...row, 'Observação']))),
    'titles and empty rows': ([header, ...rows]) =>
        written([...TITLES, header, ...rows.flatMap(row => [row, ['', '']])]),
    'titles and header on each page': ([header, first, ...rows]) =>
        written([...TITLES, header, ['-----'], first, ['\f'], ...TITLES, header, ['-----'], ...rows]),
    'captions and subtotals': ([header, ...rows]) =>
        written([header, ...rows.flatMap(row => [[`Produtor: ${row[0]}`], row, [`Subtotal ${row[0]}`, '', '1']])]),
    "a spreadsheet's subtotals": ([header, ...rows]) =>
        written([header, ...rows.flatMap(row => [row, [`${row[0]} Total`, '', '', '1']])]),
    'the total of a column that is not ours': ([header, ...rows]) =>
        written([['Soma', ...header], ...rows.map(row => ['1,00', ...row]), ['R$ 239,05']]),
    'a total and a footer': rows =>
        written([...rows, ['Total geral', '', '', '5.990,50'], ['3 registros'], ['Gerado pelo sistema']]),
    'ISO dates': dates((day, month, year) => `${year}-${month}-${day}`),
    'short dates': dates((day, month, year) => `${Number(day)}/${month}/${year.slice(2)}`),
    'dotted dates': dates((...parts) => parts.join('.')),
    'dates at midnight': dates((...parts) => `${parts.join('/')} 00:00:00`),
    'timestamps with a zone': dates((day, month, year) => `${year}-${month}-${day}T23:30:00.000-03:00`),
    'compact dates': dates((day, month, year) => year + month + day),
    'dates with a short name': dates((day, month) => `${day}-${monthName(month).slice(0, 3).toUpperCase()}-26`),
    'dates in full': dates((day, month, year) => `terça-feira, ${day} de ${monthName(month)} de ${year}`),
    'serial dates': dates((day, month) => String((month === '11' ? 46_326 : 46_356) + Number(day))),
    'times with seconds': cells(['hora'], cell => `${cell}:00`),
    'times with an h': cells(['hora'], cell => cell.replace(/^0?(\d+):/, '$1h')),
    'compact times': cells(['hora'], cell => cell.replace(':', '')),
    'twelve-hour times': cells(['hora'], cell => (cell < '12' ? `${cell} AM` : `${cell.replace('16', '4')} PM`)),
    'ISO months': months((month, year) => `${year}-${month}`),
    'months with a short name': months(month => `${monthName(month).slice(0, 3)}/26`),
    'months in full': months((month, year) => `${monthName(month).toUpperCase()} de ${year}`),
    'months as their first day': months((month, year) => `01/${month}/${year}`),
    'compact months': months((month, year) => year + month),
    'decimal points': cells(NUMBERS, dotted),
    'English grouping': cells(NUMBERS, cell => cell.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'))),
    'spaces for thousands': cells(NUMBERS, cell => cell.replace('.', '\u202f')),
    R$: cells(MONEY, cell => ` R$\u00a0${cell} `),
    'liters and degrees': rows =>
        cells(['temperatura'], cell => `${cell}ºC`)(respelled(rows, ['litros'], cell => `${cell} L`)),
    letters: words({manhã: 'M', tarde: 'T', sim: 'S', não: 'N'}),
    digits: words({manhã: '1', tarde: '2', sim: '1', não: '0'}),
    English: words({manhã: 'morning', tarde: 'afternoon', sim: 'TRUE', não: 'FALSE', cancelada: 'cancelled'}),
    'upper-case words': words({manhã: 'MANHA', sim: 'VERDADEIRO', não: 'NAO', bonificacao: 'BONIFICAÇÃO'}),
    ordinals: words({manhã: '1ª', tarde: '2º turno'}),
    "the tax authority's words": words({
        autorizada: '100 - Autorizado o uso da NF-e',
        cancelada: 'Cancelamento de NF-e homologado',
    }),
    'codes before words': words({manhã: '2 - Manhã', tarde: '1 - Tarde', sim: 'S-Sim', cancelada: '3 - Cancelada'}),
    'bare taxpayer numbers': cells(['cpf_cnpj'], cell => cell.replace(/\W/g, '').toLowerCase()),
    'eaten zeros': cells(['cpf_cnpj'], cell => cell.replace(/\W/g, '').replace(/^0+/, '')),
    'codes formatted as amounts': cells(['compra', 'tanque'], cell => formatNumber(Number(cell), 2)),
    '="..." cells': cells(['cpf_cnpj', 'numero', 'compra'], cell => `="${cell}"`),
    'cells kept as text with an apostrophe': cells(['cpf_cnpj', 'numero'], cell => `'${cell}`),
};

describe('CSV', () => {
    test.each(Object.keys(FORMS))('each table reads as the clean file with %s', async form => {
        const clean = await check(EXAMPLE);
        const saved = Object.entries(EXAMPLE).map(([name, text]) => [name, FORMS[form](rowsOf(text))]);
        const {records, problems} = await check(Object.fromEntries(saved));
        expect(saved.some(([name, content]) => content !== EXAMPLE[name])).toBe(true);
        expect(problems).toEqual([]);
        expect(records).toEqual(clean.records);
        expect(records).toHaveLength(82);
    });

    test('tables may follow one another in a file', async () => {
        const names = Object.keys(EXAMPLE).sort();
        const {records} = await check({'tudo.csv': names.map(name => EXAMPLE[name]).join('\n')});
        expect(records).toEqual((await check(EXAMPLE)).records);
    });

    test.each(['-125,00', '(125,00)', '125,00-', '-R$ 125,00', 'R$ -125,00', '(R$ 125,00)', '−125'])(
        '%s is a negative net',
        async net => {
            const table = csv(
                'cpf_cnpj;mes;litros;preco_litro;fechado;liquido',
                `${CONCEICAO};11/2026;10;2,50;S;${net}`,
            );
            expect((await check({'a.csv': table})).records).toMatchObject([{net: -125}]);
        },
    );

    test("a producer's total is not charged as one more line, and is reported", async () => {
        const {records, notes} = await check({
            'a.csv': csv(
                'cpf_cnpj;mes;descricao;valor',
                `${CONCEICAO};11/2026;Total Nutrição Animal;60,00`,
                `${CONCEICAO};11/2026;Total de descontos;60,00`,
                `${CONCEICAO};11/2026;Líquido a receber;940,00`,
            ),
        });
        expect(records).toMatchObject([{label: 'Total Nutrição Animal'}]);
        expect([...notes].join()).toMatch(/^Linhas de total.*a\.csv: 3, 4\.$/);
    });

    test.each([
        ['*** TOTAL ***', '122,50'],
        ['Total de bonificações', '0,00'],
        ['Total a receber', '1,00'],
        ['TOTAL DO PRODUTOR CONCEIÇÃO', '122,50'],
        ['Soma 11/2026', '122,50'],
    ])('"%s" of %s is not charged as one more line', async (label, amount) => {
        const rows = [
            '10/2026;Frete;9,00',
            '11/2026;Funrural;112,50',
            '11/2026;Ração Total;10,00',
            `11/2026;${label};${amount}`,
        ];
        const table = csv('cpf_cnpj;mes;descricao;valor', ...rows.map(row => `${CONCEICAO};${row}`));
        expect((await check({'a.csv': table})).records.map(record => record.amount)).toEqual([9, 112.5, 10]);
    });

    test('totals of deductions and of bonuses are left out, but one that sums nothing is never dropped', async () => {
        const read = (...rows) =>
            check({
                'a.csv': csv('cpf_cnpj;mes;descricao;valor;tipo', ...rows.map(row => `${CONCEICAO};11/2026;${row}`)),
            });
        expect(
            await read('Frete;60', 'Total deduções;60', 'Qualidade;100;B', 'Total de créditos;100', 'Total;40'),
        ).toMatchObject({problems: [], records: [{amount: 60}, {amount: -100}]});
        expect((await read('Total de descontos;150')).problems).toMatchObject([{line: 2, column: 'descricao'}]);
    });

    test('a separator and a space at the end of a quoted cell are part of its text', async () => {
        const table = csv('cpf_cnpj;descricao;mes;valor', `${CONCEICAO};"Cano; ""A""; ";"11/2026"; "1,50"`);
        expect((await check({'a.csv': table})).records).toMatchObject([{label: 'Cano; "A";', amount: 1.5}]);
    });

    test('a row of bare numbers is a total if it adds up, and otherwise a problem', async () => {
        const pickup = (day, liters) => `${CONCEICAO};0${day}/11/2026;M;${liters}`;
        const read = (...rows) => check({'a.csv': csv('cpf_cnpj;data;turno;litros', ...rows)});
        const rows = [pickup(1, '10,1'), pickup(2, '20,2'), ';;;30,3', pickup(3, 5), pickup(4, 6), ';;;11', ';;;41,3'];
        expect(await read(...rows)).toMatchObject({problems: [], records: {length: 4}});
        expect((await read(pickup(1, 10), pickup(2, 20), ';;;31')).problems[0]).toMatchObject({line: 4});
        expect((await read(pickup(1, 10), ';;;10')).problems[0]).toMatchObject({line: 3});
    });

    test('rows keep their values and line numbers through a long file with line breaks in its cells', async () => {
        const rows = Array.from({length: 12_000}, (_, at) => `${CONCEICAO};01/11/2026;M;${at};${at};"um\ndois"`);
        const table = csv('cpf_cnpj;data;turno;litros;tanque;obs', ...rows, `${CONCEICAO};01/11/2026;M;x`);
        const {records, problems} = await check({'a.csv': table});
        expect(records.map(record => record.liters)).toEqual(rows.map((_, at) => at));
        expect(problems).toMatchObject([{line: 24_002, column: 'litros'}]);
    });

    test('any amount, in either notation, is read back exactly', () => {
        fc.assert(
            fc.property(fc.integer(), fc.integer({min: 0, max: 4}), (digits, decimals) => {
                const value = digits / 10 ** decimals;
                const text = formatNumber(value, decimals, decimals);
                expect(readNumber(text, () => ',')).toBe(value);
                expect(readNumber(value.toLocaleString('en', {maximumFractionDigits: 4}), () => '.')).toBe(value);
            }),
            {seed: 7, numRuns: 500},
        );
    });
});

describe('xlsx', () => {
    const DELIVERIES = ['cpf_cnpj', 'data', 'turno', 'litros', 'hora'];

    test.each([
        ['text', rows => rows],
        ['number, date and time', typed],
    ])('a workbook of %s cells, a table on each sheet, reads as the clean files', async (_, cellsOf) => {
        const sheets = Object.keys(EXAMPLE)
            .sort()
            .map(name => [name, [[], ['Relatório'], ...cellsOf(rowsOf(EXAMPLE[name])).map(row => [null, ...row])]]);
        const workbook = xlsx({...Object.fromEntries(sheets), Vazia: [], Avisos: [['Conferir o frete']]});
        const {records, problems, skipped} = await check({'MES.XLSX': workbook});
        const unpadded = record => ({...record, number: record.number?.replace(/^0+/, '')});
        expect(problems).toEqual([]);
        expect(records.map(unpadded)).toEqual((await check(EXAMPLE)).records.map(unpadded));
        expect(skipped).toMatchObject([{reason: expect.stringContaining('aba "Avisos"')}]);
    });

    test('a formula gives its value without binary noise, and a date keeps its day up to midnight', async () => {
        const late = {value: 46_327 + 1439 / 1440, format: 'date'};
        const rows = [DELIVERIES, [CONCEICAO, late, 1, {formula: '1.1+0.134', value: 1.1 + 0.134}, late]];
        expect((await check({'a.xlsx': xlsx({Coletas: rows})})).records).toMatchObject([
            {date: '2026-11-01', shift: 'morning', liters: 1.234, time: '23:59'},
        ]);
    });

    test("an ISO date cell keeps its day and time, whatever the computer's time zone", async () => {
        vi.stubEnv('TZ', 'America/Sao_Paulo');
        onTestFinished(() => void vi.unstubAllEnvs());
        const late = {type: 'd', value: '2026-11-30T22:30:00'};
        const rows = [
            DELIVERIES,
            [CONCEICAO, late, 'T', 58, late],
            [CONCEICAO, late, 'M', 9, {type: 'e', value: '#REF!'}],
        ];
        expect(await check({'a.xlsx': xlsx({Coletas: rows})})).toMatchObject({
            records: [{date: '2026-11-30', time: '22:30'}],
            problems: [{line: 3, column: 'hora'}],
        });
    });

    test.each(['1', 'true'])('dates count from 1904 where the workbook says date1904="%s"', async date1904 => {
        const rows = [DELIVERIES, [CONCEICAO, {value: 46_327 - 1462, format: 'date'}, 'M', 58]];
        expect((await check({'a.xlsx': xlsx({Coletas: rows}, {date1904})})).records).toMatchObject([
            {date: '2026-11-01'},
        ]);
    });

    test("a sheet of producers' rows that is not recognised is a problem, and not a note to skip", async () => {
        const Descontos = [
            ['CPF', 'Período', 'Histórico', 'Montante'],
            [CONCEICAO, '11/2026', 'Frete', 60],
        ];
        const workbook = xlsx({Pagamentos: rowsOf(EXAMPLE['pagamentos.csv']), Descontos});
        expect((await check({'a.xlsx': workbook})).problems).toMatchObject([{sheet: 'Descontos', line: 1}]);
    });

    test("a formula's error is a problem at its sheet, row and column, and not an empty cell", async () => {
        const rows = [
            [],
            ['cpf_cnpj', 'nome', 'modulo_fiscal'],
            [],
            [CONCEICAO, 'Conceição', {type: 'e', value: '#REF!'}],
        ];
        expect((await check({'a.xlsx': xlsx({Sócios: rows})})).problems).toMatchObject([
            {sheet: 'Sócios', line: 4, column: 'modulo_fiscal', message: expect.stringContaining('"#REF!" é um erro')},
        ]);
    });
});

test('a folder is read by content, in any case of extension, without the litter of Office and macOS', async () => {
    const {records, problems, skipped} = await check({
        'sub/NOTAS.CSV': EXAMPLE['produtores.csv'],
        'relatorio.xls': EXAMPLE['notas.csv'].replaceAll(';', '\t'),
        'leia-me.txt': 'Arquivos de novembro',
        '~$mes.xlsx': 'x',
        '.~lock.mes.csv#': 'x',
        '.DS_Store': 'x',
        '__MACOSX/._NOTAS.CSV': 'x',
    });
    expect(problems).toEqual([]);
    expect(records.map(record => record.kind).join()).toBe('invoice,invoice,invoice,producer,producer,producer');
    expect(skipped).toMatchObject([{file: expect.stringContaining('leia-me.txt')}]);
});

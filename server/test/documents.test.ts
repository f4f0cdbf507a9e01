import {inflateSync} from 'node:zlib';
import barcodes from 'bwip-js/node';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {formatTaxId} from '../../domain/taxId';
import {cancellationXml, milkNoteXml, saleNoteXml} from '../src/demo/nfeXml';
import {FILES_PER_MINUTE} from '../src/routes/files';
import {load} from './support/imports';
import {register} from './support/members';
import {pdfPages, pdfText} from './support/pdf';
import {startTestServer} from './support/server';

const month = '2026-11';
const OWN_PDF = Buffer.from('%PDF-1.4\n% made by the cooperative\n%%EOF');
const ISSUER = {taxId: '11222333000181', name: 'Cooperativa Exemplo'};

let server, cooperative, producer, taxId;

beforeAll(async () => {
    server = await startTestServer();
});
beforeEach(async () => {
    cooperative = await server.addCooperative();
    taxId = await register(server, cooperative, {name: 'José da Conceição'});
    producer = await server.signUp(cooperative, taxId);
});
afterAll(() => server.close());

const base64 = content => Buffer.from(content).toString('base64');
const fetched = async path => (await producer.get(path)).body;
const textAt = async path => pdfText(await fetched(path));

function expectPhrases(text, phrases) {
    phrases.forEach(phrase => expect(text).toContain(phrase));
}

/** The widths of the bars and spaces drawn on the first page, where a bar is a rectangle one unit high. */
function stripesOf(pdf) {
    const drawing = inflateSync(pdf.subarray(pdf.indexOf('stream\n') + 'stream\n'.length)).toString('latin1');
    const edges = [...drawing.matchAll(/^(\d+) 0 (\d) 1 re$/gm)].flatMap(([, x, width]) => [+x, +x + +width]);
    return edges.slice(1).map((edge, index) => edge - edges[index]);
}

async function loadStatement(fields = {}) {
    await load(cooperative, {statements: [{taxId, month, liters: 3000, pricePerLiter: 2.5, closed: true, ...fields}]});
    return (await fetched(`/statements?month=${fields.month ?? month}`))[0].pdfPath;
}

async function loadInvoice(records) {
    await load(cooperative, records);
    return (await fetched(`/invoices?month=${month}`))[0];
}

const invoiceRow = fields => ({invoices: [{taxId, number: '4512', issuedAt: '2026-11-30', value: 7500, ...fields}]});
const parties = () => ({issuer: ISSUER, recipient: {taxId, name: 'José da Conceição'}, issuedAt: '2026-11-30'});
const milkNote = () => milkNoteXml({...parties(), number: 4512, liters: 3000, pricePerLiter: 2.5});

describe('the payment statement', () => {
    test('names both parties and shows the arithmetic of a closed month', async () => {
        const path = await loadStatement({discounts: [{label: 'Frete', amount: 150}], paymentDate: '2026-12-15'});
        const text = await textAt(path);
        expectPhrases(text, [
            'novembro de 2026 (mês fechado)',
            'Cooperativa Exemplo CNPJ 11.222.333/0001-81',
            `José da Conceição CPF ${formatTaxId(taxId)}`,
            'Litros 3.000 L Preço por litro R$ 2,50 Valor bruto R$ 7.500,00',
            'Frete R$ 150,00',
            'Valor líquido R$ 7.350,00',
            'Data do pagamento: 15/12/2026',
            'em 01/01/2027 às 12:',
        ]);
        expect(text).not.toMatch(/provisório|bonificações/i);
    });

    test('sets a bonus apart, and prints every decimal of the price', async () => {
        const discounts = [
            {label: 'Qualidade', amount: 80, kind: 'bonus'},
            {label: 'Funrural', amount: 32.06},
        ];
        expectPhrases(await textAt(await loadStatement({liters: 1001, pricePerLiter: 2.135001, discounts})), [
            'R$ 2,135001 Valor bruto R$ 2.137,14',
            'Bonificações (+) Qualidade R$ 80,00',
            'Descontos (-) Funrural R$ 32,06',
            'Valor líquido R$ 2.185,08',
        ]);
    });

    test('keeps the sign of a negative net, and says when the deliveries add up to other liters', async () => {
        await load(cooperative, {deliveries: [{taxId, date: '2026-11-03', shift: 'morning', liters: 2990}]});
        expectPhrases(await textAt(await loadStatement({discounts: [{label: 'Adiantamento', amount: 8000}]})), [
            'Valor líquido -R$ 500,00',
            'O valor líquido é negativo',
            'somam 2.990 L',
        ]);
    });

    test('of an open month is an estimate that proves no income', async () => {
        const items = [{name: 'Sal', qty: 1, unit: 'sc', unitPrice: 30}];
        await load(cooperative, {
            deliveries: [{taxId, date: '2026-11-03', shift: 'morning', liters: 200}],
            purchases: [{taxId, number: '1', date: '2026-11-04', items}],
        });
        const path = await loadStatement({closed: false, pricePerLiter: 0, discounts: [{label: 'Frete', amount: 9}]});
        expectPhrases(await textAt(path), ['PROVISÓRIO', 'não comprovam renda', 'não há estimativa']);
        await loadStatement({month: '2026-10', pricePerLiter: 2.4});
        expectPhrases(await textAt(path), [
            'Preço por litro de outubro de 2026 R$ 2,40',
            'Compras na loja R$ 30,00',
            'Estimativa do valor líquido R$ 441,00',
        ]);
    });

    test('runs over numbered pages, each naming the producer, and loses no line', async () => {
        const discounts = Array.from({length: 90}, (_, index) => ({label: `Parcela ${index + 1}`, amount: 10}));
        const pages = await pdfPages(await fetched(await loadStatement({discounts})));
        expect(pages.length).toBeGreaterThan(2);
        pages.forEach((page, index) => {
            expectPhrases(page, ['José da Conceição', `Página ${index + 1} de ${pages.length}`]);
        });
        expect(pages.join(' ').match(/Parcela \d+(?= R\$ 10,00)/g)).toEqual(discounts.map(({label}) => label));
        expect(pages.at(-1)).toContain('Valor líquido R$ 6.600,00');
    });

    test.each([
        ['Ração (22%) \\ “extra” – nº 1', 'Ração (22%) \\ “extra” – nº 1'],
        ['Inseminac\u0327a\u0303o', 'Inseminação'],
        ['Ajuste \u22125\u00a0L, CCS ≤ 400', 'Ajuste -5 L, CCS <= 400'],
        ['Sítio Wiśniewski\u200b\t🐄', 'Sítio Wisniewski ?'],
    ])('draws the label %j legibly', async (label, shown) => {
        expect(await textAt(await loadStatement({discounts: [{label, amount: 1}]}))).toContain(`${shown} R$ 1,00`);
    });

    test.each([
        ['figures', () => loadStatement({liters: 2900}), 'R$ 7.250,00'],
        ['lines', () => load(cooperative, {discounts: [{taxId, month, label: 'Frete', amount: 1}]}), 'R$ 7.499,00'],
    ])("is the cooperative's own PDF until its %s are corrected", async (_name, correct, net) => {
        const oldPath = await loadStatement({pdf: base64(OWN_PDF)});
        expect(await loadStatement()).toBe(oldPath);
        expect(await fetched(oldPath)).toEqual(OWN_PDF);
        await correct();
        const [{pdfPath}] = await fetched(`/statements?month=${month}`);
        expect(pdfPath).not.toBe(oldPath);
        expect(await textAt(pdfPath)).toContain(`Valor líquido ${net}`);
        expect(await textAt(oldPath)).toContain(`Valor líquido ${net}`);
    });
});

describe('an invoice', () => {
    test('without its document gets a summary that says it is not the fiscal document', async () => {
        const {docPath, xmlPath} = await loadInvoice(invoiceRow({series: '1'}));
        expect(xmlPath).toBeNull();
        const text = await textAt(docPath);
        expectPhrases(text, ['Nota nº 4512, série 1', 'não é o documento fiscal', '30/11/2026', 'R$ 7.500,00']);
        expect(text).not.toContain('CANCELADA');
        expect(await textAt((await loadInvoice(invoiceRow({status: 'cancelled'}))).docPath)).toContain('CANCELADA');
    });

    test('with XML gets a small DANFE, stamped once it is cancelled', async () => {
        const {xml, accessKey} = milkNote();
        const {docPath} = await loadInvoice({nfe: [base64(xml.replaceAll('SEM VALOR FISCAL', 'ERP 1.0'))]});
        const danfe = await fetched(docPath);
        expect(danfe.length).toBeLessThan(20_000);
        const text = await pdfText(danfe);
        expectPhrases(text, ['DANFE', '000.004.512', accessKey.match(/.{4}/g).join(' '), 'Leite cru', 'NOTA 7.500,00']);
        expect(text).not.toMatch(/CANCELADA|SEM VALOR FISCAL/);

        const cancelled = await loadInvoice({nfe: [base64(cancellationXml(accessKey))]});
        expect(cancelled.docPath).not.toBe(docPath);
        expect(await textAt(docPath)).toContain('NOTA CANCELADA');
    });

    test("has its access key in the DANFE's barcode", async () => {
        const {xml, accessKey} = milkNote();
        const {docPath} = await loadInvoice({nfe: [base64(xml)]});
        const [{sbs}] = barcodes.raw({bcid: 'code128', text: accessKey});
        // Code 128 C: a start, 22 pairs of digits and a check of six stripes each, then a stop of seven.
        expect(sbs).toHaveLength(24 * 6 + 7);
        expect(stripesOf(await fetched(docPath))).toEqual([...sbs]);
    });

    test('of a hundred items lists them all on numbered sheets, and stays small', async () => {
        const items = Array.from({length: 100}, (_, index) => ({name: `Artigo ${index + 1}`, qty: 2, price: 9.9}));
        const {docPath} = await loadInvoice({nfe: [base64(saleNoteXml({...parties(), number: 77, items}).xml)]});
        const danfe = await fetched(docPath);
        const pages = await pdfPages(danfe);
        pages.forEach((page, index) => expectPhrases(page, ['CHAVE DE ACESSO', `FOLHA ${index + 1}/${pages.length}`]));
        expect(pages.join(' ').match(/Artigo \d+/g)).toEqual(items.map(({name}) => name));
        expect(danfe.length).toBeLessThan(20_000);
    });

    test("serves the cooperative's own PDF first, and the XML byte for byte", async () => {
        const original = Buffer.from(milkNote().xml.replace('UTF-8', 'ISO-8859-1'), 'latin1');
        const {docPath, xmlPath} = await loadInvoice({nfe: [base64(original)], ...invoiceRow({pdf: base64(OWN_PDF)})});
        expect(await fetched(docPath)).toEqual(OWN_PDF);
        const {headers, body} = await producer.get(xmlPath);
        expect([headers.get('Content-Type'), body]).toEqual(['application/xml', original]);
    });
});

test('the income statement counts each payment in its month, with its invoice', async () => {
    await loadInvoice(invoiceRow({}));
    await loadStatement({paymentDate: '2026-12-15', discounts: [{label: 'Frete', amount: 150}]});
    await loadStatement({month: '2026-03', liters: 1000});
    const unpaid = await loadStatement({month: '2026-12', paymentDate: '2027-01-15'});
    expect(await textAt(unpaid)).toContain('Data prevista do pagamento: 15/01/2027');
    expectPhrases(await textAt((await fetched('/income/2026')).pdfPath), [
        'ano-calendário de 2026 COOPERATIVA',
        '12/2026 Leite de 11/2026, pago em 15/12/2026 4512 R$ 7.500,00 R$ 150,00 R$ 7.350,00',
        '03/2026 Leite de 03/2026 *',
        'não informou a data do pagamento',
        '11/2026 Sem pagamento registrado',
        'Total líquido recebido em 2026 R$ 9.850,00',
    ]);
    expect((await fetched('/income/2027')).pdfPath).toBeNull();
});

test('the income statement of a year that is not over says so', async () => {
    await loadStatement({paymentDate: '2027-01-01'});
    expect(await textAt((await fetched('/income/2027')).pdfPath)).toContain('2027 (parcial, até 01/01/2027)');
});

describe('a download', () => {
    test('has its length and name, and is neither compressed nor cached', async () => {
        const {headers, body} = await producer.get(await loadStatement());
        expect(Object.fromEntries(headers)).toMatchObject({
            'content-type': 'application/pdf',
            'content-length': String(body.length),
            'content-disposition': 'attachment; filename="demonstrativo-2026-11.pdf"',
            'cache-control': 'no-store',
        });
        expect(headers.has('Content-Encoding')).toBe(false);
    });

    test("keeps an invoice's odd number out of the headers", async () => {
        const {headers} = await producer.get((await loadInvoice(invoiceRow({number: '12/A"; x=€'}))).docPath);
        expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename="nota-12-A-x-?\.pdf"$/);
    });

    test("of another producer's file is a 404, of whatever kind", async () => {
        const {docPath, xmlPath} = await loadInvoice({nfe: [base64(milkNote().xml)]});
        const paths = [await loadStatement(), docPath, xmlPath, (await fetched('/income/2026')).pdfPath];
        const neighbour = await server.signUp(cooperative, await register(server, cooperative));
        for (const path of paths) {
            const replies = await Promise.all([producer, neighbour, server.anonymous].map(client => client.get(path)));
            expect(replies.map(({status}) => status)).toEqual([200, 404, 401]);
        }
    });

    test('of a malformed id is a 404, until there have been too many', async () => {
        const ids = ['1', 'statement.abc.x', 'income.2026.x', 'xml.-.x', 'other.1.1'];
        for (let count = 0; count < FILES_PER_MINUTE; count++) {
            expect((await producer.get(`/files/${ids[count % ids.length]}`)).status).toBe(404);
        }
        expect((await producer.get('/files/1')).status).toBe(429);
    });
});

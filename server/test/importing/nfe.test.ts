import {beforeEach, describe, expect, test} from 'vitest';
import {cancellationXml, milkNoteXml, saleNoteXml} from '../../src/demo/nfeXml';
import {cooperativePerTest} from './cooperative';
import {check, CONCEICAO, csv, EXAMPLE, FARM, JOAO, upload} from './files';

const world = cooperativePerTest();
const send = files => upload(world.cooperative, files);
const invoices = async () => (await world.stored()).invoices;

const FIELDS = {
    issuer: {taxId: '11222333000181', name: 'Cooperativa Exemplo'},
    recipient: {taxId: JOAO, name: 'Produtor Exemplo São João'},
    number: 4512,
    issuedAt: '2026-11-30',
};
const milk = (fields = {}) => milkNoteXml({...FIELDS, liters: 3000, pricePerLiter: 2.5, ...fields});
const {xml: NOTE, accessKey} = milk();
const EVENT = cancellationXml(accessKey);
const appended = event => NOTE.replace('</nfeProc>', `${event.replace(/<\?.*?\?>/, '')}</nfeProc>`);
const row = (columns, cells) =>
    csv(`cpf_cnpj;numero;emissao;valor;${columns}`, `${JOAO};004512;30/11/2026;7.500,00;${cells}`);

describe('reading', () => {
    test.each([
        ['as it was issued', NOTE],
        ['late at night', NOTE.replaceAll('T09:30', 'T23:59')],
        ['with a BOM and indentation', `\uFEFF${NOTE.replaceAll('><', '>\r\n  <')}`],
        ['in Latin-1', Buffer.from(NOTE.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
        ['in UTF-16', Buffer.from(`\uFEFF${NOTE}`, 'utf16le')],
        ['with a namespace prefix', NOTE.replace(/<(\/?)(?=\w)/g, '<$1n:').replace('xmlns=', 'xmlns:n=')],
        ['authorised out of time', milk({outcome: 150}).xml],
        ['with a request to cancel it', appended(cancellationXml(accessKey, {outcome: null}))],
        ['with a correction letter', appended(cancellationXml(accessKey, {type: '110110'}))],
    ])('a milk invoice %s', async (_, content) => {
        expect((await check({'NOTA.XML': content})).records).toEqual([
            {
                ...{kind: 'invoice', accessKey, issuerTaxId: '11222333000181', recipientTaxId: JOAO},
                ...{series: '1', number: '4512', issuedAt: '2026-11-30', month: '2026-11', value: 7500},
                ...{status: 'authorised', type: 'milk', direction: 'received'},
            },
        ]);
    });

    test.each([
        ...[101, 151, 155].map(outcome => [{status: 'cancelled'}, milk({outcome}).xml]),
        [{status: 'cancelled'}, appended(EVENT)],
        [{kind: 'cancellation', accessKey}, EVENT],
        [{value: 7350}, NOTE.replace('<vNF>7500', '<vNF>7350')],
        [{recipientTaxId: FARM}, milk({recipient: {taxId: FARM, name: 'Fazenda'}}).xml],
        [{type: 'other'}, milk({purpose: 4}).xml],
        [{type: 'store'}, saleNoteXml({...FIELDS, items: [{name: 'Sal', qty: 1, price: 4}]}).xml],
    ])('a file that gives %j', async (record, content) => {
        expect((await check({'a.xml': content})).records).toMatchObject([record]);
    });

    test.each([
        ['homologação', milk({environment: 2}).xml],
        ['sem protocolo', milk({outcome: null}).xml],
        ['não autorizada', milk({outcome: 302}).xml],
        ['resumo', `<resNFe><chNFe>${accessKey}</chNFe></resNFe>`],
        ['Pedido de cancelamento', cancellationXml(accessKey, {outcome: null})],
        ['Pedido de cancelamento', cancellationXml(accessKey, {outcome: 501})],
        ['Carta de correção', cancellationXml(accessKey, {type: '110110'})],
        ['não é uma NF-e', '<config/>'],
    ])('a file skipped as %s', async (reason, content) => {
        expect(await check({'a.xml': content})).toMatchObject({
            records: [],
            problems: [],
            skipped: [{reason: expect.stringContaining(reason)}],
        });
    });

    test.each([
        ['incompleto', NOTE.slice(0, -40)],
        ['vNF', NOTE.replace(/<vNF>.*<\/vNF>/, '')],
        ['outra nota', NOTE.replace(`<chNFe>${accessKey}`, `<chNFe>${milk({number: 1}).accessKey}`)],
        [
            'entidades',
            NOTE.replace('?>', '?><!DOCTYPE x [<!ENTITY a "1"><!ENTITY b "&a;&a;">]>').replace('>4512', '>&b;'),
        ],
        ['entidades', '<!DOCTYPE x [<!ENTITY a SYSTEM "b.txt">]><x>&a;</x>'],
    ])('a file refused as %s', async (message, content) => {
        expect(await check({'a.xml': content})).toMatchObject({
            records: [],
            problems: [{line: 1, message: expect.stringContaining(message)}],
        });
    });
});

describe('importing', () => {
    beforeEach(async () => void (await send({'a.csv': EXAMPLE['produtores.csv']})));

    test("a member gets the invoice and its original XML, once; a stranger's is skipped", async () => {
        const stranger = milk({number: 1, recipient: {taxId: '52998224725', name: 'Cliente'}}).xml;
        const files = {'a.xml': NOTE, 'copia/a.xml': NOTE, 'b.xml': stranger};
        expect(await send(files)).toMatchObject({
            counts: {total: {added: 1, skipped: 1}},
            skipped: [{file: expect.stringContaining('b.xml'), reason: expect.stringContaining('não é um produtor')}],
        });
        expect((await send(files)).counts.total).toMatchObject({added: 0, changed: 0, unchanged: 1});
        const producer = await world.server.signUp(world.cooperative, JOAO);
        const {body} = await producer.get('/invoices?month=2026-11');
        expect(body).toMatchObject([{number: '4512', value: 7500, status: 'authorised'}]);
        expect(String((await producer.get(body[0].xmlPath)).body)).toBe(NOTE);
    });

    const STEPS = {
        note: {'n.xml': NOTE},
        event: {'e.xml': EVENT},
        both: {'n.xml': NOTE, 'e.xml': EVENT},
        appended: {'n.xml': appended(EVENT)},
        row: {'a.csv': row('situacao', 'autorizada')},
        keyedRow: {'a.csv': row('chave', accessKey.replace(/.{4}/g, '$& '))},
        cancelledRow: {'a.csv': row('situacao', 'cancelada')},
    };
    test.each([
        'note event',
        'event note',
        'both',
        'note event note row',
        'appended note',
        'row event note',
        'keyedRow event',
        'event keyedRow',
        'cancelledRow note',
    ])('one cancelled invoice is left by: %s', async steps => {
        for (const step of steps.split(' ')) {
            expect((await send(STEPS[step])).problems).toEqual([]);
        }
        expect(await invoices()).toMatchObject([{status: 'cancelled'}]);
    });

    test('a request, a correction letter and an event from the test environment cancel nothing', async () => {
        const {skipped} = await send({
            'n.xml': NOTE,
            'a.xml': cancellationXml(accessKey, {outcome: null}),
            'b.xml': cancellationXml(accessKey, {type: '110110'}),
            'c.xml': EVENT.replaceAll('<tpAmb>1', '<tpAmb>2'),
        });
        expect(skipped).toHaveLength(3);
        expect(await invoices()).toMatchObject([{status: 'authorised'}]);
    });

    const ofOctober = {'a.csv': row('mes', '10/2026')};
    test.each([
        ['before', [ofOctober, STEPS.note]],
        ['after', [STEPS.note, ofOctober, STEPS.note]],
        ['beside', [{...STEPS.note, ...ofOctober}]],
    ])("a table's row %s the XML gives the same invoice its month", async (_, imports) => {
        for (const files of imports) {
            await send(files);
        }
        expect(await invoices()).toMatchObject([{month: '2026-10', hasXml: true}]);
    });

    test('an invoice loaded to the wrong producer moves to the one that its key now names', async () => {
        await send({'a.csv': row('chave', accessKey).replace(JOAO, CONCEICAO)});
        expect((await send(STEPS.note)).counts.total).toMatchObject({added: 1, removed: 1});
        expect(await invoices()).toMatchObject([{taxId: JOAO}]);
    });
});

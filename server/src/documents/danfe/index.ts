import {formatDate, formatNumber} from '../../../../domain/format';
import {formatTaxId} from '../../../../domain/taxId';
import {type NfeItem, type NfeTransport, NO_FISCAL_VALUE} from '../../importing/nfe/details';
import type {NfeNote} from '../../importing/nfe/read';
import {APP_NAME, drawDocument, type Pdf, rule, write} from '../sheet';
import {type Column, drawTable} from '../table';
import {drawSection, type Field} from './fields';
import {drawHeader, drawSheetNumber, formatMoment, formatPostcode} from './header';

const FREIGHT_PAYERS = new Map([
    ['0', '0 - Remetente (CIF)'],
    ['1', '1 - Destinatário (FOB)'],
    ['2', '2 - Terceiros'],
    ['3', '3 - Próprio, do remetente'],
    ['4', '4 - Próprio, do destinatário'],
    ['9', '9 - Sem transporte'],
]);

function figure(value: number | null, minDecimals = 2, maxDecimals = 2): string {
    return value === null ? '' : formatNumber(value, minDecimals, maxDecimals);
}

const ITEM_COLUMNS: (Column & {of(item: NfeItem): string})[] = [
    {title: 'CÓDIGO', share: 44, of: item => item.code},
    {title: 'DESCRIÇÃO', share: 125, of: item => `${item.name}\n${item.remarks}`.trim()},
    {title: 'NCM', share: 37, of: item => item.ncm},
    {title: 'CST', share: 22, of: item => item.cst},
    {title: 'CFOP', share: 25, of: item => item.cfop},
    {title: 'UN', share: 24, of: item => item.unit},
    {title: 'QUANT.', share: 36, figure: true, of: item => figure(item.qty, 0, 4)},
    {title: 'V. UNIT.', share: 42, figure: true, of: item => figure(item.price, 2, 10)},
    {title: 'V. TOTAL', share: 40, figure: true, of: item => figure(item.total)},
    {title: 'BC ICMS', share: 36, figure: true, of: item => figure(item.icmsBase)},
    {title: 'V. ICMS', share: 32, figure: true, of: item => figure(item.icms)},
    {title: 'V. IPI', share: 28, figure: true, of: item => figure(item.ipi)},
    {title: '%ICMS', share: 28, figure: true, of: item => figure(item.icmsRate, 0, 4)},
    {title: '%IPI', share: 21, figure: true, of: item => figure(item.ipiRate, 0, 4)},
];

function recipientFields({invoice, details: {recipient, movedAt}}: NfeNote): Field[][] {
    return [
        [
            ['NOME / RAZÃO SOCIAL', recipient.name, 6],
            ['CNPJ / CPF', formatTaxId(recipient.taxId), 2, {oneLine: true}],
            ['DATA DA EMISSÃO', formatDate(invoice.issuedAt), 2],
        ],
        [
            ['ENDEREÇO', recipient.street, 4.5],
            ['BAIRRO / DISTRITO', recipient.district, 2.4],
            ['CEP', formatPostcode(recipient.postcode), 1.1],
            ['SAÍDA / ENTRADA', formatMoment(movedAt), 2],
        ],
        [
            ['MUNICÍPIO', recipient.city, 4.5],
            ['UF', recipient.state, 1.5],
            ['FONE', recipient.phone, 2],
            ['INSCRIÇÃO ESTADUAL', recipient.stateRegistration, 2],
        ],
    ];
}

function amount(label: string, value: number | null, bold = false): Field {
    return [label, figure(value), 1, {align: 'right', oneLine: true, bold}];
}

function taxFields({invoice, details: {totals}}: NfeNote): Field[][] {
    const occasional = {
        II: totals.importDuty,
        PIS: totals.pis,
        COFINS: totals.cofins,
        IBS: totals.ibs,
        CBS: totals.cbs,
        ISSQN: totals.iss,
    };
    return [
        [
            amount('BASE DE CÁLCULO DO ICMS', totals.icmsBase),
            amount('VALOR DO ICMS', totals.icms),
            amount('BASE DO ICMS ST', totals.substitutionBase),
            amount('VALOR DO ICMS ST', totals.substitution),
            amount('TOTAL DOS PRODUTOS', totals.products),
        ],
        Object.entries(occasional).flatMap(([tax, value]) => (value ? [amount(tax, value)] : [])),
        [
            amount('VALOR DO FRETE', totals.freight),
            amount('VALOR DO SEGURO', totals.insurance),
            amount('DESCONTO', totals.discount),
            amount('OUTRAS DESPESAS', totals.other),
            amount('VALOR DO IPI', totals.ipi),
            amount('VALOR TOTAL DA NOTA', invoice.value, true),
        ],
    ].filter(row => row.length > 0);
}

function transportFields({payer, carrier, plate, volumes}: NfeTransport): Field[][] {
    const rows: Field[][] = [
        [
            ['NOME / RAZÃO SOCIAL', carrier.name, 4.5],
            ['FRETE POR CONTA', FREIGHT_PAYERS.get(payer) ?? payer, 2.2],
            ['PLACA', plate, 1.3],
            ['CNPJ / CPF', formatTaxId(carrier.taxId), 2, {oneLine: true}],
        ],
        [
            ['ENDEREÇO', carrier.street, 4.5],
            ['MUNICÍPIO', carrier.city, 2.2],
            ['UF', carrier.state, 1.3],
            ['INSCRIÇÃO ESTADUAL', carrier.stateRegistration, 2],
        ],
        ...volumes.map(({qty, kind, grossWeight, netWeight}): Field[] => [
            ['ESPÉCIE, MARCA E NUMERAÇÃO', kind, 4.5],
            ['QUANTIDADE', figure(qty, 0), 1.5],
            ['PESO BRUTO', figure(grossWeight, 3, 3), 2],
            ['PESO LÍQUIDO', figure(netWeight, 3, 3), 2],
        ]),
    ];
    return rows.filter((row, index) => index === 0 || row.some(([, value]) => value));
}

function drawParagraphs(pdf: Pdf, title: string, paragraphs: string[]): void {
    if (paragraphs.length > 0) {
        drawSection(pdf, title);
        rule(pdf);
        write(pdf, paragraphs.join('\n'), {size: 8}, {y: pdf.y + 4});
    }
}

/** `cancelled` is our own record's word, since a cancellation usually comes apart from the note's XML. */
export function drawDanfe(note: NfeNote, cancelled: boolean): Promise<Buffer> {
    const {invoice, details} = note;
    const stamps = [
        ...(cancelled || invoice.status === 'cancelled' ? ['NOTA CANCELADA'] : []),
        ...(details.invented ? [NO_FISCAL_VALUE] : []),
    ];
    const instalments = details.instalments.map(
        ({number, dueOn, value}) =>
            `Parcela ${number}: R$ ${figure(value)}${dueOn && `, vencimento em ${formatDate(dueOn)}`}`,
    );
    const items = details.items.map(item => ITEM_COLUMNS.map(column => column.of(item)));
    return drawDocument({
        title: `DANFE da nota ${invoice.number}`,
        footer: `Gerado pelo ${APP_NAME} a partir do XML da NF-e.`,
        stamps,
        header: pdf => drawHeader(pdf, note, stamps),
        onPage: drawSheetNumber,
        body(pdf) {
            drawSection(pdf, 'DESTINATÁRIO / REMETENTE', recipientFields(note));
            drawParagraphs(pdf, 'FATURA / DUPLICATAS', instalments);
            drawSection(pdf, 'CÁLCULO DO IMPOSTO', taxFields(note));
            drawSection(pdf, 'TRANSPORTADOR / VOLUMES TRANSPORTADOS', transportFields(details.transport));
            drawSection(pdf, 'DADOS DOS PRODUTOS / SERVIÇOS');
            drawTable(pdf, {columns: ITEM_COLUMNS, rows: items, size: 6.5});
            drawParagraphs(pdf, 'DADOS ADICIONAIS', details.remarks);
        },
    });
}

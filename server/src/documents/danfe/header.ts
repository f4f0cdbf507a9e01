import barcodes from 'bwip-js/node';
import {sum} from '../../../../domain/amounts';
import {formatDate} from '../../../../domain/format';
import {formatTaxId} from '../../../../domain/taxId';
import type {NfeParty} from '../../importing/nfe/details';
import type {NfeNote} from '../../importing/nfe/read';
import {formatAccessKey} from '../accessKey';
import {COLORS, MARGIN, type Pdf, type TextStyle, write} from '../sheet';
import {drawFields, LABEL} from './fields';

const ISSUER = {x: MARGIN, width: 172};
const TITLE = {x: ISSUER.x + ISSUER.width, width: 90};
const KEY = {x: TITLE.x + TITLE.width, width: 265};
/** Code 128 needs this many blank modules on each side. */
const QUIET_ZONE = 12;

function drawBarcode(pdf: Pdf, accessKey: string): void {
    // The widths of bars and spaces in turn, in modules.
    const {sbs: widths} = barcodes.raw({bcid: 'code128', text: accessKey})[0] as {sbs: number[]};
    pdf.save()
        .translate(KEY.x, MARGIN + 6)
        .scale(KEY.width / (sum(widths) + 2 * QUIET_ZONE), 34);
    let x = QUIET_ZONE;
    widths.forEach((width, index) => {
        if (index % 2 === 0) {
            pdf.rect(x, 0, width, 1);
        }
        x += width;
    });
    pdf.fill(COLORS.ink).restore();
}

/** Gives where the lines end. */
function drawCentred(pdf: Pdf, {x, width}: typeof KEY, top: number, lines: [string, TextStyle][]): number {
    pdf.y = MARGIN + top;
    for (const [text, style] of lines) {
        write(pdf, text, {align: 'center', ...style}, {x: x + 4, y: pdf.y + 2, width: width - 8});
    }
    return pdf.y;
}

export function formatPostcode(postcode: string): string {
    return postcode.replace(/^(\d{5})(\d{3})$/, '$1-$2');
}

/** A date with its time, if it has one, as the note has them. */
export function formatMoment(moment: string): string {
    return `${formatDate(moment.slice(0, 10))} ${moment.slice(11, 19)}`.trim();
}

function addressOf({street, district, postcode, city, state, phone}: NfeParty): string {
    return [[street], [district, formatPostcode(postcode)], [city, state], [phone && `Fone ${phone}`]]
        .map(line => line.filter(Boolean).join(' - '))
        .filter(Boolean)
        .join('\n');
}

export function drawHeader(pdf: Pdf, {invoice, details, protocol}: NfeNote, warnings: string[]): void {
    const {issuer} = details;
    const number = invoice.number.padStart(9, '0').replace(/\d{3}(?=\d)/g, '$&.');
    drawBarcode(pdf, invoice.accessKey);
    const bottom = Math.max(
        drawCentred(pdf, ISSUER, 10, [
            [issuer.name, {size: 11, bold: true}],
            [addressOf(issuer), {size: 8}],
        ]),
        drawCentred(pdf, TITLE, 4, [
            ['DANFE', {size: 13, bold: true}],
            ['Documento Auxiliar da Nota Fiscal Eletrônica', {size: 7.5}],
            [details.entry ? '0 - ENTRADA' : '1 - SAÍDA', {size: 9, bold: true}],
            [`Nº ${number}\nSÉRIE ${invoice.series}`, {size: 10, bold: true}],
        ]) + 16,
        drawCentred(pdf, KEY, 44, [
            ['CHAVE DE ACESSO', LABEL],
            [formatAccessKey(invoice.accessKey), {size: 9, bold: true, oneLine: true}],
            [
                'Consulta de autenticidade no portal nacional da NF-e\nwww.nfe.fazenda.gov.br/portal ou no site da SEFAZ autorizadora',
                {size: 7.5},
            ],
        ]),
    );
    for (const {x, width} of [ISSUER, TITLE, KEY]) {
        pdf.rect(x, MARGIN, width, bottom - MARGIN);
    }
    pdf.lineWidth(0.5).stroke(COLORS.ink);
    pdf.y = bottom;
    drawFields(pdf, [
        ['NATUREZA DA OPERAÇÃO', details.operation, ISSUER.width + TITLE.width],
        ['PROTOCOLO DE AUTORIZAÇÃO DE USO', `${protocol.number} - ${formatMoment(protocol.receivedAt)}`, KEY.width],
    ]);
    drawFields(pdf, [
        ['INSCRIÇÃO ESTADUAL', issuer.stateRegistration, ISSUER.width + TITLE.width],
        ['CNPJ / CPF', formatTaxId(issuer.taxId), KEY.width],
    ]);
    if (warnings.length > 0) {
        write(pdf, warnings.join(' - '), {size: 12, bold: true, color: COLORS.alert, align: 'center'}, {y: pdf.y + 8});
    }
    pdf.y += 3;
}

export function drawSheetNumber(pdf: Pdf, page: number, pages: number): void {
    drawCentred(pdf, TITLE, 77, [[`FOLHA ${page}/${pages}`, {size: 10, bold: true}]]);
}

import type {Header} from './headers';
import {plain, textOf, type Row} from './sheets';

const TOTAL =
    /^\W*((sub-? ?)?tota(l|is)|soma)( geral)?( (d[aeo]s? )?(descontos|deducoes|debitos|creditos|bonificacoes|produtor|cooperado|mes|compra))?\W*$/;
const BALANCE = /^\W*((total |valor )?(bruto|liquido)( a (receber|pagar))?|total a (receber|pagar))\W*$/;
const FOOTER =
    /^\W*((sub-? ?)?tota(l|is)|grand total|soma|media|pag(ina|e)?|emitido|gerado|impresso|fim|\d+ (registros?|linhas?|rows?))\b/;
/** What a spreadsheet's subtotal command writes after the name of a group. */
const SUBTOTAL = / (total|soma|resultado)$/;
/** As above each group of a report: `Produtor: ...`. */
const CAPTION = /^[a-z/ ]+: /;
const LONG_NUMBER = /\d{3}\.?\d{3}\.?\d{3}|\/\w{4}-\d\d/;

export function isTotal(label: string): boolean {
    return TOTAL.test(plain(label));
}

export function isBalance(label: string): boolean {
    return BALANCE.test(plain(label));
}

export function mentionsTotal(label: string): boolean {
    return /\b((sub)?tota(l|is)|soma)\b/i.test(label);
}

/** Empty, or a rule drawn with dashes. */
export function isBlank({cells}: Row): boolean {
    return cells.every(cell => /^[-=_*+ ]*$/.test(textOf(cell)));
}

/** The same for a title on each page of a report, whatever its page number. */
export function wordingOf({cells}: Row): string {
    return cells.map(textOf).join('').replace(/\d+/g, '0');
}

/** Whether a row that is no record is a report's total or footer, rather than a record with a mistake in it. */
export function isFooter({cells}: Row, {columns}: Header, taxId?: string): boolean {
    const texts = cells.map(cell => plain(textOf(cell)));
    const freeText = columns.filter(column => column.form === 'text').map(column => column.position);
    const required = columns.filter(column => !column.optional).map(column => column.position);
    const gaps = required.filter(position => !texts[position]).length;
    const nameless = !texts[required[0]!];
    const saysSo = texts.some((text, position) =>
        required.includes(position) && !freeText.includes(position)
            ? FOOTER.test(text) || (gaps > 0 && SUBTOTAL.test(text))
            : (gaps > 0 && TOTAL.test(text)) || (nameless && gaps > 1 && (FOOTER.test(text) || SUBTOTAL.test(text))),
    );
    const sumsOtherColumns =
        columns.every(column => !texts[column.position]) &&
        texts.every(text => /^(r\$)?[\d., -]*$/.test(text) && !LONG_NUMBER.test(text));
    const [first = '', ...rest] = texts;
    const alone =
        !taxId &&
        rest.every(text => !text) &&
        /[a-z]{2}/.test(first) &&
        (CAPTION.test(first) || !LONG_NUMBER.test(first));
    return saysSo || sumsOtherColumns || (alone && (FOOTER.test(first) || !freeText.includes(0)));
}

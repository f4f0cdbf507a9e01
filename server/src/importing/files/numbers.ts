import {Illegible} from './findings';

export type DecimalMark = ',' | '.';

const FORMS: Record<DecimalMark, RegExp> = {
    ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
    '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
};
const MONEY = /R?\$|BRL|reais$/i;
const UNITS: Record<string, RegExp> = {
    liters: /(l|lts?|litros?)\.?$/i,
    tempC: /[°º] ?C?$|[C℃]$/i,
    pricePerLiter: /R?\$|BRL|\/ ?(l|lt|litro)$/gi,
    qty: /^$/,
};

/** Only the field's own unit goes: any other tells of a shifted cell, or of a credit marked `C`. */
export function withoutUnit(text: string, field: string): string {
    // Accounting formats write zero as a dash.
    return text
        .replace(/^R\$ ?-$/, 'R$ 0')
        .replace(UNITS[field] ?? MONEY, '')
        .trim();
}

/** What the text is worth with each decimal mark that it allows. */
function readingsOf(text: string): Partial<Record<DecimalMark, number>> {
    const signed = text.replace(/[−–]/, '-');
    const negative = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(signed);
    const digits = (negative ? negative.slice(1).join('') : signed.replace(/^\+/, '')).trim();
    const valueWith = (mark: DecimalMark): number | undefined => {
        const [, whole, fraction = ''] = (/\d/.test(digits) && FORMS[mark].exec(digits)) || [];
        return whole === undefined
            ? undefined
            : Number(`${negative ? '-' : ''}${whole.replace(/\D/g, '')}.${fraction}`) + 0;
    };
    return {',': valueWith(','), '.': valueWith('.')};
}

/** The decimal mark, if this number can be read with only one. */
export function markShownBy(text: string): DecimalMark | undefined {
    const readings = readingsOf(text);
    const possible = ([',', '.'] as const).filter(mark => readings[mark] !== undefined);
    return possible.length === 1 ? possible[0] : undefined;
}

function refuseScientific(text: string): void {
    if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
        throw new Illegible(
            'está em notação científica, que perde dígitos; mude o formato da coluna e exporte de novo',
        );
    }
}

/** A code that a spreadsheet took for a number: `8.801,00` is `8801`, and `1,1E+10` is lost. */
export function readCode(text: string): string {
    refuseScientific(text);
    return /^(\d+|\d{1,3}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2\d)[.,]00?)?$/.exec(text)?.[1]!.replace(/\D/g, '') ?? text;
}

/** `settle` is asked only about a number that could be read two ways. */
export function readNumber(text: string, settle: () => DecimalMark | undefined): number {
    refuseScientific(text);
    const readings = readingsOf(text);
    const mark = readings[','] === readings['.'] ? ',' : (markShownBy(text) ?? settle());
    if (!mark) {
        const [small, large] = Object.values(readings).sort((one, other) => Math.abs(one) - Math.abs(other));
        const choices = `${large} ou ${small!.toFixed(4).replace('.', ',')}`;
        throw new Illegible(`é ambíguo, pois o separador pode ser de milhar ou decimal; escreva ${choices}`);
    }
    if (readings[mark] === undefined) {
        throw new Illegible('não é um número');
    }
    return readings[mark];
}

/** Trailing zeros included: `2,5000` has four. */
export function printedDecimals(text: string): number {
    return /[.,](\d+)\D*$/.exec(text)?.[1]?.length ?? 0;
}

import {Illegible} from './findings';

export type DecimalMark = ',' | '.';

const FORMS: Record<DecimalMark, RegExp> = {
    ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
    '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
};
const UNITS = /R\$|BRL|(\/ ?)?(l|lts?|litros?)\.?$|[°º] ?C?$|C$/gi;

/** What the text is worth with each decimal mark that it allows. */
function readingsOf(text: string): Partial<Record<DecimalMark, number>> {
    // Accounting formats write zero as a dash.
    const signed = text
        .replace(/^R\$ ?-$/, '0')
        .replace(UNITS, '')
        .replace(/[−–]/, '-')
        .trim();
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

/** `settle` is asked only about a number that could be read two ways. */
export function readNumber(text: string, settle: () => DecimalMark | undefined): number {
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

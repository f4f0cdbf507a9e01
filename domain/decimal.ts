import {decimalsOf} from './amounts';
import {formatNumber} from './format';

export type DecimalProblem = 'notANumber' | 'ambiguous';

const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/;
const WITH_POINT = /^\d*\.\d*$/;

/**
 * A number as a Brazilian types it: `1.234,5`, or `1234.5` on a keypad that has no comma.
 * `1.234` could be either, and is never guessed.
 */
export function parseDecimal(typed: string): number | DecimalProblem {
    const [, sign = '', digits = ''] = /^(-?)(?:R\$)?\s*([\d.,]+)$/i.exec(typed.trim()) ?? [];
    const comma = WITH_COMMA.test(digits);
    const point = WITH_POINT.test(digits);
    if (!/\d/.test(digits) || (!comma && !point)) {
        return 'notANumber';
    }
    if (comma && point) {
        return 'ambiguous';
    }
    return Number(sign + (comma ? digits.replace(/\./g, '').replace(',', '.') : digits));
}

/** For a field: every decimal, and no thousands separator, so that it reads back as the same number. */
export function asTyped(value: number, minDecimals = 0): string {
    return formatNumber(value, minDecimals, decimalsOf(value)).replace(/\./g, '');
}

import Big from 'big.js';

/** Amounts travel as numbers, which hold 15 digits exactly; all arithmetic on them is decimal. */
export function sum(values: readonly number[]): number {
    return values.reduce((total, value) => total.plus(value), new Big(0)).toNumber() + 0;
}

export function subtract(from: number, value: number): number {
    return sum([from, -value]);
}

export function round(value: number, decimals: number): number {
    return new Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

/** Quantity times price, in reais, rounded once, half up. */
export function amountOf(quantity: number, price: number): number {
    return new Big(quantity).times(price).round(2, Big.roundHalfUp).toNumber() + 0;
}

export function divide(value: number, by: number, decimals = 2): number {
    return new Big(value).div(by).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

export function decimalsOf(value: number): number {
    const {c: digits, e: exponent} = new Big(value);
    return Math.max(0, digits.length - exponent - 1);
}

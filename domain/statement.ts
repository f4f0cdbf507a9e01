import Big from 'big.js';
import {decimalsOf, round, subtract, sum} from './amounts';
import type {MonthRecords, StatementLine} from './entities';
import {litersOf} from './production';

type Amounts = readonly Pick<StatementLine, 'amount'>[];

export function linesTotal(lines: Amounts): number {
    return sum(lines.map(line => line.amount));
}

export function netOf(gross: number, lines: Amounts): number {
    return round(subtract(gross, linesTotal(lines)), 2);
}

export function splitLines(lines: readonly StatementLine[]): {deductions: StatementLine[]; bonuses: StatementLine[]} {
    return {
        deductions: lines.filter(line => line.kind !== 'bonus'),
        bonuses: lines.filter(line => line.kind === 'bonus'),
    };
}

/**
 * Whether a cooperative's own gross is liters x price, given that its system printed the price rounded to
 * `printedDecimals` (never fewer than the centavos).
 */
export function grossAgrees(gross: number, liters: number, price: number, printedDecimals = 2): boolean {
    const decimals = Math.max(2, printedDecimals, decimalsOf(price));
    const slack = new Big(liters).times(`5e-${decimals + 1}`).plus('0.005');
    return new Big(liters).times(price).minus(gross).abs().lte(slack);
}

/** The delivered liters, when a closed statement states another figure. */
export function differingLiters({statement, pickups}: MonthRecords): number | null {
    const delivered = litersOf(pickups);
    return statement?.closed && statement.liters !== delivered ? delivered : null;
}

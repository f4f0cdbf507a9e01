import {amountOf, round, subtract} from './amounts';
import type {Month, MonthRecords, StatementLine} from './entities';
import {litersOf} from './production';
import {totalSpent} from './purchases';
import {netOf} from './statement';

export interface Estimate {
    liters: number;
    pricePerLiter: number;
    /** The month whose statement gave the price. */
    priceMonth: Month;
    gross: number;
    /** The open statement's lines. */
    discounts: StatementLine[];
    /** Store purchases that the open statement does not list yet. */
    storePurchases: number;
    net: number;
}

function lastPrice({month, statement}: MonthRecords, closedPrices: Record<Month, number>): [Month, number] | undefined {
    if (statement && statement.pricePerLiter > 0) {
        return [month, statement.pricePerLiter];
    }
    return Object.entries(closedPrices)
        .filter(([closedMonth, price]) => closedMonth < month && price > 0)
        .sort(([a], [b]) => (a < b ? 1 : -1))[0];
}

/** Delivered liters x last price - discounts so far. Null for a closed month, and when no price is known. */
export function estimateMonth(records: MonthRecords, closedPrices: Record<Month, number>): Estimate | null {
    const price = lastPrice(records, closedPrices);
    if (records.statement?.closed || !price) {
        return null;
    }
    const [priceMonth, pricePerLiter] = price;
    const liters = litersOf(records.pickups);
    const gross = amountOf(liters, pricePerLiter);
    const discounts = records.statement?.discounts ?? [];
    const storePurchases = discounts.some(line => line.kind === 'store') ? 0 : totalSpent(records.purchases);
    const net = round(subtract(netOf(gross, discounts), storePurchases), 2);
    return {liters, pricePerLiter, priceMonth, gross, discounts, storePurchases, net};
}

import {divide, sum} from '../../../../domain/amounts';
import type {PurchaseItem} from '../../../../domain/entities';
import {formatMoney, formatNumber, formatPrice} from '../../../../domain/format';
import {purchaseTotal} from '../../../../domain/purchases';
import {holds} from '../period';
import {isCalled} from '../reading/names';
import {money} from './payment';
import {extremes, type Inquiry, type Tool} from './tool';

function byProduct(items: PurchaseItem[]): PurchaseItem[][] {
    const groups = new Map<string, PurchaseItem[]>();
    for (const item of items) {
        const key = `${item.name}\n${item.unit}`;
        groups.set(key, [...(groups.get(key) ?? []), item]);
    }
    return [...groups.values()];
}

function describe(product: PurchaseItem[], {say}: Inquiry): string {
    const {name, unit} = product[0]!;
    const quantity = `${formatNumber(sum(product.map(item => item.qty)))} ${unit}`;
    const prices = say.list([...new Set(product.map(item => formatPrice(item.unitPrice)))]);
    return say.item(name, quantity, prices, formatMoney(purchaseTotal(product)));
}

export const purchases: Tool = (period, inquiry) => {
    const {books, say, names, statistic, per} = inquiry;
    const bought = books
        .monthsIn(period)
        .flatMap(records => records.purchases)
        .map(({date, items}) => ({
            date,
            items: items.filter(item => !names || names.some(name => isCalled(item.name, name))),
        }))
        .filter(({date, items}) => holds(period, date) && items.length > 0);
    if (bought.length === 0) {
        return undefined;
    }
    const all = bought.flatMap(purchase => purchase.items);
    const total = purchaseTotal(all);
    const itemised = (products: PurchaseItem[][]): string =>
        say.details(products.map(product => describe(product, inquiry)));
    const when = period.first === period.last ? '' : ` (${say.dates(bought.map(purchase => purchase.date))})`;
    const spent = say.spent(formatMoney(total), bought.length, Boolean(names)) + when;

    if (statistic === 'average') {
        return {
            text: `${spent}, ${say.eachOnAverage(formatMoney(divide(total, bought.length)))}${itemised(byProduct(all))}`,
        };
    }
    if (statistic && per === 'item') {
        return {
            text:
                say.extremeItem(statistic) + itemised(extremes(byProduct(all), purchaseTotal, statistic === 'lowest')),
        };
    }
    if (statistic) {
        const best = extremes(bought, purchase => purchaseTotal(purchase.items), statistic === 'lowest');
        const value = formatMoney(purchaseTotal(best[0]!.items));
        return {text: say.extremePurchase(statistic, value, say.dates(best.map(purchase => purchase.date)))};
    }
    return money(spent + itemised(byProduct(all)), total);
};

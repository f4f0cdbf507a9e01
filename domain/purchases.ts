import {amountOf, sum} from './amounts';
import type {PurchaseItem, StorePurchase} from './entities';

export function itemTotal(item: PurchaseItem): number {
    return amountOf(item.qty, item.unitPrice);
}

export function purchaseTotal(items: readonly PurchaseItem[]): number {
    return sum(items.map(itemTotal));
}

export function totalSpent(purchases: readonly StorePurchase[]): number {
    return sum(purchases.map(purchase => purchase.total));
}

import {monthOf, monthsBetween} from '../../../domain/calendar';
import type {Month, MonthRecords} from '../../../domain/entities';
import {emptyMonth} from '../../../domain/sync';
import type {Sql} from '../database/database';
import {listDeliveries} from './deliveries';
import {listInvoices} from './invoices';
import {listPurchases} from './purchases';
import {listStatements} from './statements';

/** Every month of the range, empty ones too, oldest first. Call it in a snapshot. */
export async function readMonths(sql: Sql, producerId: string, first: Month, last = first): Promise<MonthRecords[]> {
    const months = new Map(monthsBetween(first, last).map(month => [month, emptyMonth(month)]));
    for (const delivery of await listDeliveries(sql, producerId, first, last)) {
        months.get(monthOf(delivery.date))!.pickups.push(delivery);
    }
    for (const statement of await listStatements(sql, producerId, first, last)) {
        months.get(statement.month)!.statement = statement;
    }
    for (const invoice of await listInvoices(sql, producerId, first, last)) {
        months.get(invoice.month)!.invoices.push(invoice);
    }
    for (const purchase of await listPurchases(sql, producerId, first, last)) {
        months.get(monthOf(purchase.date))!.purchases.push(purchase);
    }
    return [...months.values()];
}

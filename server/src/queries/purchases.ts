import {dateIn, lastDayOf} from '../../../domain/calendar';
import type {Month, StorePurchase} from '../../../domain/entities';
import {purchaseTotal} from '../../../domain/purchases';
import type {Sql} from '../database/database';

export async function listPurchases(
    sql: Sql,
    producerId: string,
    first: Month,
    last = first,
): Promise<StorePurchase[]> {
    const rows = await sql.prepared<Omit<StorePurchase, 'total'>>(
        `select id, producer_id as "producerId", number, date, items
         from purchases where producer_id = $1 and date between $2 and $3 order by date, number`,
        [producerId, dateIn(first, 1), lastDayOf(last)],
    );
    return rows.map(row => ({...row, total: purchaseTotal(row.items)}));
}

import {addMonths, monthOf} from '../../../domain/calendar';
import type {IncomeFigures, IsoDate, Month, MonthRecords} from '../../../domain/entities';
import {splitLines} from '../../../domain/statement';
import type {Sql} from '../database/database';
import {readIncome} from '../queries/income';
import {readMonths} from '../queries/months';
import {findFirstMonth} from '../queries/producers';
import {listPurchases} from '../queries/purchases';
import {findClosedPrices, listStatements} from '../queries/statements';
import {monthsTouched, type Period} from './period';
import {namesFrom, type Names} from './reading/names';

/** A payment or an invoice is dated later than the month that it is filed under. */
const MONTHS_LATE = 3;

/** One producer's records: all that the tools can reach. */
export interface Books {
    today: IsoDate;
    /** Oldest first. */
    months: MonthRecords[];
    closedPrices: Record<Month, number>;
    monthsIn(period: Period): MonthRecords[];
    incomeOf(year: number): Promise<IncomeFigures>;
}

export interface Shelf {
    names: Names;
    /** Reads the months that these periods need, or all of them when there is none. */
    open(periods: readonly Period[]): Promise<Books>;
}

export async function shelfOf(sql: Sql, producerId: string, today: IsoDate): Promise<Shelf> {
    const current = monthOf(today);
    const earliest = (await findFirstMonth(sql, producerId)) ?? current;
    const closedPrices = await findClosedPrices(sql, producerId);
    const purchases = await listPurchases(sql, producerId, earliest, current);
    const statements = await listStatements(sql, producerId, earliest, current);
    const {deductions, bonuses} = splitLines(statements.flatMap(statement => statement.discounts));

    return {
        names: namesFrom({
            item: [...new Set(purchases.flatMap(purchase => purchase.items.map(item => item.name)))],
            line: [...new Set(deductions.map(line => line.label))],
            bonus: [...new Set(bonuses.map(line => line.label))],
        }),
        async open(periods) {
            const ends = periods
                .flatMap(({first, last}) => [addMonths(monthOf(first), -MONTHS_LATE), monthOf(last)])
                .sort();
            const [first = earliest, last = current] = [ends[0], ends.at(-1)];
            const months = await readMonths(
                sql,
                producerId,
                first < earliest ? earliest : first,
                last > current ? current : last,
            );
            const byMonth = new Map(months.map(records => [records.month, records]));
            return {
                today,
                months,
                closedPrices,
                monthsIn: period => monthsTouched(period).flatMap(month => byMonth.get(month) ?? []),
                incomeOf: year => readIncome(sql, producerId, year, today),
            };
        },
    };
}

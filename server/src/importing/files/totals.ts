import {lookAhead, type CellReader} from './cells';
import {Illegible} from './findings';
import {isBalance, isTotal, mentionsTotal} from './furniture';
import type {Header} from './headers';
import {textOf, type Row, type Sheet} from './sheets';

/** Over some rows. */
interface Sums {
    rows: number;
    byColumn: number[];
    /** The part of a table of statement lines that counts the other way. */
    bonuses: number;
}

const HALF_CENTAVO = 0.005;

function noSums(): Sums {
    return {rows: 0, byColumn: [], bonuses: 0};
}

/** A total of statement lines may be of all, of the deductions, of the bonuses, or of their difference. */
function isSumOf({byColumn, bonuses}: Sums, figure: number, column: number): boolean {
    const all = byColumn[column] ?? 0;
    return [all, all - bonuses, bonuses, Math.abs(all - 2 * bonuses)].some(
        sum => Math.abs(figure - sum) < HALF_CENTAVO,
    );
}

/** Whether the row has nothing in our columns but numbers. */
export function isUnlabelled({cells}: Row, {columns}: Header): boolean {
    return columns.every(({form, position}) => form === 'number' || !textOf(cells[position]));
}

/**
 * The totals that only arithmetic tells from a record: rows of bare numbers, and descriptions such as `Total João`,
 * that add up the rows since the previous total, those of the producer and month above, or the whole table.
 */
export function linesThatAddUp(sheet: Sheet, header: Header, readers: CellReader[]): Set<number> {
    const totals = new Set<number>();
    const whole = noSums();
    let [section, group, owner] = [noSums(), noSums(), ''];

    for (const row of lookAhead(sheet, header)) {
        const values = header.columns.map(({position}, index) => readers[index]!(row.cells[position]));
        const [taxId, month, description, kind] = ['taxId', 'month', 'label', 'kind'].map(
            name => values[header.columns.findIndex(({field}) => field === name)],
        );
        const label = typeof description === 'string' ? description : '';
        const key = `${textOf(row.cells[header.columns[0]!.position])} ${month}`;
        const figures = values.map(value => (typeof value === 'number' ? value : NaN));
        const own = key === owner ? group : noSums();
        // Below a single row, the same bare figure could as well be a second record.
        const addsUp = isUnlabelled(row, header)
            ? [section, group, whole].some(
                  sums => sums.rows > 1 && figures.some((figure, column) => figure && isSumOf(sums, figure, column)),
              )
            : mentionsTotal(label) && figures.some((figure, column) => isSumOf(own, figure, column));

        if (addsUp) {
            totals.add(row.line);
            section = noSums();
        } else if (!(taxId instanceof Illegible || isTotal(label) || isBalance(label))) {
            [group, owner] = [own, key];
            for (const sums of [section, group, whole]) {
                sums.rows++;
                sums.byColumn = figures.map((figure, column) => (figure || 0) + (sums.byColumn[column] ?? 0));
                sums.bonuses += (kind === 'bonus' && figures.find(Boolean)) || 0;
            }
        }
    }
    return totals;
}

import {lookAhead, type CellReader} from './cells';
import {Illegible} from './findings';
import {isTotal, mentionsTotal} from './furniture';
import type {Header} from './headers';
import {textOf, type Row, type Sheet} from './sheets';

/** Of each column of numbers, over some rows. */
interface Sums {
    rows: number;
    figures: number[];
}

const HALF_CENTAVO = 0.005;

function noSums(): Sums {
    return {rows: 0, figures: []};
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
        const [taxId, month, label] = ['taxId', 'month', 'label'].map(
            name => values[header.columns.findIndex(({field}) => field === name)],
        );
        const figures = values.map(value => (typeof value === 'number' ? value : 0));
        const labelled = typeof label === 'string' && mentionsTotal(label);
        // Below a single row, the same bare figure could as well be a second record.
        const addsUp = (sums: Sums): boolean =>
            sums.rows > (labelled ? 0 : 1) &&
            figures.some((figure, index) => figure !== 0 && Math.abs(figure - sums.figures[index]!) < HALF_CENTAVO);

        if ((labelled || isUnlabelled(row, header)) && [section, group, whole].some(addsUp)) {
            totals.add(row.line);
            section = noSums();
        } else if (!(taxId instanceof Illegible) && !(typeof label === 'string' && isTotal(label))) {
            const key = `${textOf(row.cells[header.columns[0]!.position])} ${month}`;
            [group, owner] = [key === owner ? group : noSums(), key];
            for (const sums of [section, group, whole]) {
                sums.rows++;
                sums.figures = figures.map((figure, index) => figure + (sums.figures[index] ?? 0));
            }
        }
    }
    return totals;
}

import {decimalsOf} from '../../../../domain/amounts';
import {cellReaders, UNDECIDED, type CellContext} from './cells';
import {Illegible, problemIn, type FoundProblem, type Source} from './findings';
import type {Header} from './headers';
import {printedDecimals} from './numbers';
import {textOf, type Row, type Sheet} from './sheets';
import {linesThatAddUp} from './totals';

/** A row's values by field. */
export type Fields = Record<string, unknown>;

export interface RowReader {
    header: Header;
    source: Source;
    read(row: Row): Fields | FoundProblem[] | typeof UNDECIDED;
    addsUp(row: Row): boolean;
}

/** Whether a separator inside a value has pushed the later cells along. Separators at the very end push nothing. */
function overflows({cells}: Row, {width, columns}: Header, separator?: string): boolean {
    if (!separator || cells.length <= width) {
        return false;
    }
    const splitsNumber = ({form, position}: Header['columns'][number]): boolean =>
        form === 'number' && /^[^.]*(\.\d{3})*,\d+$/.test(`${cells[position]},${cells[position + 1]}`);
    return cells.slice(width).some(textOf) || (separator === ',' && columns.some(splitsNumber));
}

export function rowReader(sheet: Sheet, context: CellContext): RowReader {
    const {file, header} = context;
    const {columns} = header;
    const readers = cellReaders(context);
    const headings = Object.fromEntries(columns.map(column => [column.field, column.heading]));
    const source = {file, sheet: sheet.name, headings};
    const price = columns.find(column => column.field === 'pricePerLiter');

    function problemsOf(row: Row, fields: Fields, faults: [text: string, field?: string][]): FoundProblem[] {
        const taxId = typeof fields.taxId === 'string' ? fields.taxId : undefined;
        return faults.map((fault, index) => ({
            type: 'problem',
            taxId,
            lostFrom: index === 0 ? header.table : undefined,
            problem: problemIn({source, line: row.line}, ...fault),
        }));
    }

    function read(row: Row): ReturnType<RowReader['read']> {
        const fields: Fields = {};
        let faults: [string, string][] | undefined;
        for (let index = 0; index < columns.length; index++) {
            const {field, position} = columns[index]!;
            const value = readers[index]!(row.cells[position]);
            if (value === UNDECIDED) {
                return UNDECIDED;
            } else if (value instanceof Illegible) {
                (faults ??= []).push([value.message, field]);
            } else if (value !== null) {
                fields[field] = value;
            }
        }
        if (overflows(row, header, sheet.separator)) {
            const counts = `a linha tem ${row.cells.length} colunas, e o cabeçalho, ${header.width}`;
            return problemsOf(row, fields, [
                [`${counts}; um valor com "${sheet.separator}" precisa estar entre aspas`],
            ]);
        }
        if (faults) {
            return problemsOf(row, fields, faults);
        }
        const decimals = price ? Math.min(10, printedDecimals(textOf(row.cells[price.position]))) : 0;
        if (decimals > 2 && decimals > decimalsOf(fields.pricePerLiter as number)) {
            fields.priceDecimals = decimals;
        }
        return fields;
    }

    let totals: Set<number> | undefined;
    const addsUp = ({line}: Row): boolean => (totals ??= linesThatAddUp(sheet, header, readers)).has(line);
    return {header, source, read, addsUp};
}

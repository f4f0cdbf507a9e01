import {dirname} from 'node:path';
import {memoize} from '../memoize';
import {locatePdf} from './documents';
import {Illegible, illegible} from './findings';
import type {Header} from './headers';
import {markShownBy, readNumber, withoutUnit, type DecimalMark} from './numbers';
import {textOf, type Cell, type Row, type Sheet} from './sheets';
import {TABLE_FORMS} from './tables';
import {chooseTaxId, taxIdsFitting} from './taxIds';

/** What reports write where there is nothing. */
const NOTHING = /^([-–—/:. ]*|#?n\/?[ad]|null|none|nan|\\N|00\/00\/0+|0000-00-00)$/i;
const FORMULA_ERROR = /^(#[\p{Lu}/0]+[!?]|#N\/[AD]|#{3,}|Erro?:\d{3})$/u;
const MAX_CELL_LENGTH = 1000;

/** Stands for a taxpayer number that only the list of members can settle. */
export const UNDECIDED = Symbol('undecided');

export interface CellContext {
    file: string;
    header: Header;
    decimalMark(position: number): DecimalMark | undefined;
    members?: Set<string>;
}

/** Gives the field's value, null for nothing, `UNDECIDED`, or an `Illegible` that says what is wrong. */
export type CellReader = (cell: Cell) => unknown;

/** The rows below a header, as far as they can be split. The reading proper reports what stops them. */
export function* lookAhead(sheet: Sheet, header: Header): Generator<Row> {
    try {
        for (const row of sheet.rows()) {
            if (row.line > header.line) {
                yield row;
            }
        }
    } catch (error) {
        illegible(error);
    }
}

/** The decimal marks that each column of numbers shows beyond doubt, by position. */
export function marksShownIn(sheet: Sheet, header: Header): Map<number, Set<DecimalMark>> {
    const numeric = header.columns.filter(column => column.form === 'number');
    const marks = numeric.map(({position, field}) => ({
        position,
        seen: new Set<DecimalMark>(),
        shownBy: memoize(
            (cell: Cell) => (typeof cell === 'string' && markShownBy(withoutUnit(textOf(cell), field))) || null,
        ),
    }));
    for (const {cells} of lookAhead(sheet, header)) {
        for (const {position, seen, shownBy} of marks) {
            const mark = shownBy(cells[position]);
            if (mark) {
                seen.add(mark);
            }
        }
    }
    return new Map(marks.map(({position, seen}) => [position, seen]));
}

function valueOf(cell: Cell, text: string, column: Header['columns'][number], context: CellContext): unknown {
    const {form, field, position} = column;
    if (form === 'taxId') {
        const fitting = taxIdsFitting(text);
        return fitting.length === 1
            ? fitting[0]
            : context.members
              ? chooseTaxId(text, fitting, context.members)
              : UNDECIDED;
    }
    if (form === 'pdf') {
        return locatePdf(dirname(context.file), String(cell).trim());
    }
    // A price such as 2,135 is written the Brazilian way, and no liter of milk costs thousands.
    const usual = field === 'pricePerLiter' && text.includes(',') ? ',' : undefined;
    const settle = (): DecimalMark | undefined => usual ?? context.decimalMark(position);
    const asNumber = (): number =>
        typeof cell === 'number' ? Number(text) : readNumber(withoutUnit(text, field), settle);
    const value = form === 'text' ? text : form === 'number' ? asNumber() : form(text);
    const {data, error} = TABLE_FORMS[context.header.table].rules[field]!.safeParse(value);
    if (error) {
        throw new Illegible(error.issues[0]!.message);
    }
    return data;
}

/** A reader for each of the header's columns. */
export function cellReaders(context: CellContext): CellReader[] {
    return context.header.columns.map(column =>
        memoize((cell: Cell) => {
            const text = textOf(cell);
            if (column.optional ? NOTHING.test(text) : text === '') {
                return column.optional ? null : new Illegible('não pode ficar vazia');
            }
            if (text.length > MAX_CELL_LENGTH) {
                return new Illegible(`passa do limite de ${MAX_CELL_LENGTH} caracteres`);
            }
            if (FORMULA_ERROR.test(text)) {
                return new Illegible(`"${text}" é um erro da planilha; corrija a fórmula ou alargue a coluna`);
            }
            try {
                return valueOf(cell, text, column, context);
            } catch (error) {
                return new Illegible(`"${text.slice(0, 80)}" ${illegible(error).message}`);
            }
        }),
    );
}

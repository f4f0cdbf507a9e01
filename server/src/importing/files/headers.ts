import {isValidTaxId} from '../../../../domain/taxId';
import {memoize} from '../memoize';
import {TABLES, type Table} from '../records';
import {illegible} from './findings';
import {headingKey, looseKey} from './headings';
import {textOf, type Row, type Sheet} from './sheets';
import {TABLE_FORMS, type Column} from './tables';

const MAX_TITLE_ROWS = 100;
/** A header with this many of a table's required columns was meant to be that table. */
const TELLING_COLUMNS = 3;

/** From the `headingKey` of a system's own column names to that of ours, or to '' for a column to leave out. */
export type Mapping = Map<string, string>;

export interface Header {
    table: Table;
    line: number;
    width: number;
    /** The taxpayer number comes first. */
    columns: (Column & {position: number; heading: string})[];
    /** How many of the table's required columns it has. */
    likeness: number;
    /** Why it cannot be used. */
    fault?: string;
    /** On a list of producers that has a column of another table: what it lacks to be that one. */
    doubt?: string;
    /** On one with a fault: taxpayer numbers stand below it. */
    hasRecords?: boolean;
}

const KEYS = new Map(TABLES.flatMap(table => TABLE_FORMS[table].columns.map(({name}) => [name, headingKey(name)])));

const OUR_KEYS = new Set(KEYS.values());

export const COLUMN_NAMES = [...KEYS.keys()];

const keysOf = memoize((heading: string) => ({exact: headingKey(heading), loose: looseKey(heading)}));

/** The cells of the row that name one of our columns. */
function headingsIn(
    {cells}: Row,
    mapping: Mapping,
): {heading: string; position: number; exact: string; loose: string}[] {
    return cells.flatMap((cell, position) => {
        const heading = textOf(cell);
        const keys = keysOf(heading);
        const mapped = mapping.get(keys.exact);
        const {exact, loose} = mapped === undefined ? keys : {exact: mapped, loose: mapped};
        return OUR_KEYS.has(exact) || OUR_KEYS.has(loose) ? {heading, position, exact, loose} : [];
    });
}

/** A quick test, for rows that are nearly always something else. */
export function mayBeHeader(row: Row, mapping: Mapping): boolean {
    return headingsIn(row, mapping).length > 1;
}

function headersFor(row: Row, mapping: Mapping): (Header & {complete: boolean})[] {
    const {line, cells} = row;
    const headings = headingsIn(row, mapping);
    return TABLES.map(table => {
        const {title, columns: wanted} = TABLE_FORMS[table];
        const columns = wanted.flatMap(column => {
            const exact = headings.filter(heading => heading.exact === KEYS.get(column.name));
            const found = exact.length > 0 ? exact : headings.filter(({loose}) => loose === KEYS.get(column.name));
            return found.map(({heading, position}) => ({...column, heading, position}));
        });
        const required = wanted.filter(column => !column.optional).map(column => column.name);
        const missing = required.filter(name => !columns.some(column => column.name === name));
        const repeated = columns.find((column, index) => column.name === columns[index - 1]?.name);
        const complete = missing.length === 0;
        const fault = complete
            ? repeated && `a coluna ${repeated.name} aparece mais de uma vez`
            : `tabela não reconhecida; para ser a de ${title}, faltam as colunas: ${missing.join(', ')}`;
        return {table, line, width: cells.length, columns, likeness: required.length - missing.length, complete, fault};
    });
}

/** The table whose header this row is, or is most like. */
export function asHeader(row: Row, mapping: Mapping): Header {
    const headers = headersFor(row, mapping).sort((one, other) => other.columns.length - one.columns.length);
    const nearest = headers.toSorted((one, other) => other.likeness - one.likeness)[0]!;
    // Any table may carry the producer's name, so one that lacks a column must not pass for the list of producers.
    const [first, second] = headers.filter(
        header => header.complete && (header.table !== 'producers' || nearest.likeness < TELLING_COLUMNS),
    );
    if (first && second && first.columns.length - second.columns.length < 2) {
        const titles = [first, second].map(header => TABLE_FORMS[header.table].title).join(' e de ');
        return {...first, fault: `há colunas de ${titles}; deixe só as de uma tabela`};
    }
    const rival = headers.find(header => !header.complete && header.likeness > 1);
    return first?.table === 'producers' ? {...first, doubt: rival?.fault} : (first ?? nearest);
}

/** Whether the row has a taxpayer number where that header would have it. */
function standsUnder({cells}: Row, {columns: [first]}: Header): boolean {
    return first?.form === 'taxId' && isValidTaxId(textOf(cells[first.position]));
}

/** The first usable header below any titles, else the nearest miss. Nothing for an empty sheet. */
export function findHeader(sheet: Sheet, mapping: Mapping): Header | undefined {
    let nearest: Header | undefined;
    let tried = 0;
    try {
        for (const row of sheet.rows()) {
            if (nearest && standsUnder(row, nearest)) {
                nearest.hasRecords = true;
                // They must not pass for the titles of a table further down.
                if (isNearMiss(nearest)) {
                    break;
                }
            }
            if (row.cells.some(textOf)) {
                const header = asHeader(row, mapping);
                nearest = nearest && header.fault && nearest.likeness >= header.likeness ? nearest : header;
                if (!header.fault || ++tried > MAX_TITLE_ROWS) {
                    break;
                }
            }
        }
    } catch (error) {
        // Split at the wrong separator, quotes do not pair up.
        const {line, message} = illegible(error);
        nearest ??= {...asHeader({line, cells: []}, mapping), fault: message};
    }
    return nearest;
}

export function isNearMiss(header: Header): boolean {
    return header.likeness >= TELLING_COLUMNS || (header.table === 'producers' && header.columns.length > 1);
}

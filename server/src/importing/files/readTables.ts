import {isDeepStrictEqual} from 'node:util';
import {memoize} from '../memoize';
import type {RecordOf} from '../records';
import type {Assembly} from './assembly';
import {marksShownIn, UNDECIDED, type CellContext} from './cells';
import {Illegible, problemIn, unreadable, type Finding} from './findings';
import {isBalance, isBlank, isFooter, isTotal, mentionsTotal, wordingOf} from './furniture';
import {asHeader, isNearMiss, mayBeHeader, type Header, type Mapping} from './headers';
import type {DecimalMark} from './numbers';
import {rowReader, type RowReader} from './rows';
import {textOf, type Row, type Sheet} from './sheets';
import {isUnlabelled} from './totals';

/** What the tables of one import share. */
export interface Reading {
    mapping: Mapping;
    assembly: Assembly;
    /** Rows to read once it is known who the members are. */
    postponed: ((members: Set<string>) => Iterable<Finding>)[];
    onProgress(fraction: number): void;
}

export interface FoundTable {
    sheet: Sheet;
    header: Header;
}

function only(marks: Iterable<DecimalMark> = []): DecimalMark | undefined {
    const [mark, other] = new Set(marks);
    return other ? undefined : mark;
}

function* readTable(context: CellContext, sheet: Sheet, reading: Reading): Generator<Finding> {
    const {header: top} = context;
    const titles = new Set<string>();
    const listed = new Set<unknown>();
    const passedOver: number[] = [];
    const laterReaders = new Map<Header, RowReader>();
    let reader = rowReader(sheet, context);
    let unread: string[] = [];
    let fullRows = 0;
    let shortRows = 0;

    function findingsOf(row: Row, current: RowReader): Finding[] {
        const {header, source, read, addsUp} = current;
        const result = read(row);
        if (result === UNDECIDED) {
            reading.postponed.push(members => {
                laterReaders.set(header, laterReaders.get(header) ?? rowReader(sheet, {...context, header, members}));
                try {
                    return findingsOf(row, laterReaders.get(header)!);
                } catch (error) {
                    return [unreadable(source, error)];
                }
            });
            return [];
        }
        if (Array.isArray(result)) {
            return isRecord(row, current, result[0]?.taxId) ? result : [];
        }
        if (header.table === 'discounts') {
            const {taxId, label} = result as RecordOf<'discounts'>;
            if (isBalance(label) || (mentionsTotal(label) && addsUp(row))) {
                passedOver.push(row.line);
                return [];
            }
            if (isTotal(label)) {
                const text = `"${label}" parece um total, mas não soma as linhas acima; apague a linha ou, se é um lançamento, mude a descrição`;
                const problem = problemIn({source, line: row.line}, text, 'label');
                return [{type: 'problem', taxId, lostFrom: 'discounts', problem}];
            }
        }
        // Row after row of one producer is another table, some of whose columns go by other names.
        if (header.doubt && listed.size === listed.add(result.taxId).size) {
            throw new Illegible(header.doubt, header.line);
        }
        if (row.cells.length >= header.width) {
            fullRows++;
        } else if (shortRows++ === 0 && fullRows > 1 && row.unterminated) {
            throw new Illegible('a última linha está incompleta; o arquivo parece cortado', row.line);
        }
        const finding = reading.assembly.add(header.table, result, source, row.line);
        return finding ? [finding] : [];
    }

    /** Of a row that cannot be read. A report repeats its titles and header on each page, and has totals. */
    function isRecord(row: Row, {header, addsUp}: RowReader, taxId?: string): boolean {
        if (!taxId) {
            if (isBlank(row) || titles.has(wordingOf(row))) {
                return false;
            }
            const next = mayBeHeader(row, reading.mapping) ? asHeader(row, reading.mapping) : undefined;
            if (next && !next.fault) {
                const repeated = isDeepStrictEqual({...next, line: header.line}, header);
                reader = repeated ? reader : rowReader(sheet, {...context, header: next});
                return false;
            }
            if (next && isNearMiss(next)) {
                throw new Illegible(next.fault!, row.line);
            }
        }
        if (isFooter(row, header, taxId) || (isUnlabelled(row, header) && addsUp(row))) {
            passedOver.push(row.line);
            return false;
        }
        return true;
    }

    try {
        for (const row of sheet.rows(reading.onProgress)) {
            if (row.line > top.line) {
                for (const finding of findingsOf(row, reader)) {
                    yield finding;
                }
            } else if (row.line === top.line) {
                const isRead = (position: number): boolean => top.columns.some(column => column.position === position);
                unread = row.cells.map(textOf).filter((heading, position) => heading && !isRead(position));
            } else if (Array.isArray(reader.read(row))) {
                titles.add(wordingOf(row));
            } else {
                throw new Illegible(`há um registro acima do cabeçalho, que está na linha ${top.line}`, row.line);
            }
        }
    } catch (error) {
        yield unreadable(reader.source, error);
    }
    yield {type: 'table', source: reader.source, unread, passedOver};
}

/** The tables of one file. A doubtful number is read like the others of its column, else like those of the file. */
export function* readTables(file: string, tables: FoundTable[], reading: Reading): Generator<Finding> {
    const marksIn = memoize(({sheet, header}: FoundTable) => marksShownIn(sheet, header));
    for (const table of tables) {
        const decimalMark = (position: number): DecimalMark | undefined =>
            only(marksIn(table).get(position)) ??
            only(tables.flatMap(each => [...marksIn(each).values()].flatMap(marks => [...marks])));
        yield* readTable({file, header: table.header, decimalMark}, table.sheet, reading);
    }
}

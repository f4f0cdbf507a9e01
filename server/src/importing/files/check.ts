import {monthOf} from '../../../../domain/calendar';
import {purchaseTotal} from '../../../../domain/purchases';
import {netOf} from '../../../../domain/statement';
import {taxIdTypeOf} from '../../../../domain/taxId';
import {groupBy, type Entry} from '../entries';
import {memoize} from '../memoize';
import {mergeInvoices, sharedKeys} from '../mergeInvoices';
import {readNfe} from '../nfe/read';
import type {RecordOf} from '../records';
import {addProblem, type Problem} from '../report';
import {clashAt, givenLines, grossOf, lineOf, problemsAmong} from '../rules';
import {addRemark, noRemarks, problemIn, tableName, type FoundRecord, type Remarks} from './findings';
import {Origins} from './origins';
import {readFiles, type ReadOptions} from './readFiles';

export const RECORD_KINDS = {
    producers: 'producer',
    deliveries: 'delivery',
    statements: 'statement',
    discounts: 'discount',
    purchases: 'purchase',
    invoices: 'invoice',
    cancellations: 'cancellation',
} as const;

/** The kind of a line or an invoice is its `type` here. */
export type CheckedRecord = {kind: (typeof RECORD_KINDS)[keyof typeof RECORD_KINDS]} & Record<string, unknown>;

export interface Check extends Remarks {
    records: CheckedRecord[];
}

function asNewInvoice({kind, month, status, ...fields}: Omit<RecordOf<'invoices'>, 'taxId'>): CheckedRecord {
    const defaults = {month: month ?? monthOf(fields.issuedAt), status: status ?? 'authorised', type: kind ?? 'milk'};
    return {kind: 'invoice', ...fields, ...defaults, direction: 'received'};
}

/** As it would be stored if nothing were there yet. */
function asNew({list, record}: FoundRecord): CheckedRecord {
    const kind = RECORD_KINDS[list];
    switch (list) {
        case 'producers':
            return {kind, ...record, taxIdType: taxIdTypeOf(record.taxId)};
        case 'deliveries':
            return {kind, ...record, tempC: record.tempC ?? null, time: record.time ?? null, tank: record.tank ?? null};
        case 'statements':
            return {kind, ...record, priceDecimals: undefined, gross: grossOf(record)};
        case 'discounts':
            return {...record, kind, amount: lineOf(record).amount, type: lineOf(record).kind};
        case 'purchases':
            return {kind, ...record, total: purchaseTotal(record.items)};
        case 'invoices':
            return asNewInvoice(record);
    }
}

/** Gives a function that takes each delivery in turn, and names an earlier one that its time does not set apart. */
function clashFinder(): (delivery: RecordOf<'deliveries'>, index: number) => number | undefined {
    const seen = new Map<string, number>();
    return ({taxId, date, shift, tank, time}, index) => {
        const key = [taxId, date, shift, tank].join('\n');
        const earlier = time ? (seen.get(`${key}\n${time}`) ?? seen.get(`${key}\n`)) : seen.get(key);
        seen.set(key, index).set(`${key}\n${time ?? ''}`, index);
        return earlier;
    };
}

/** How files are read, with every problem that can be told without the server. */
export async function checkFiles(paths: string[], options: ReadOptions): Promise<Check> {
    const check: Check = {records: [], ...noRemarks()};
    const origins = new Origins();
    const entries: Entry[] = [];
    const rows: FoundRecord[] = [];
    const tables: string[] = [];
    const findClash = clashFinder();
    const report = (problem: Problem): void => addProblem(check, origins.locate(problem));

    function takeRecord(found: FoundRecord): void {
        const {list, record} = found;
        const index = origins.add(list, found);
        rows.push(found);
        if (list !== 'deliveries') {
            entries.push({list, index, ...record} as Entry);
            return;
        }
        const earlier = findClash(record, index);
        if (earlier !== undefined) {
            report(clashAt(index, earlier));
        }
    }

    function takeXml(file: string, bytes: Buffer): void {
        const reading = readNfe(bytes);
        const source = {file};
        if (reading.type === 'invoice') {
            const index = origins.add('nfe', {source, line: 1});
            entries.push({list: 'nfe', index, ...reading.invoice, taxId: reading.invoice.recipientTaxId ?? ''});
            check.records.push(asNewInvoice(reading.invoice));
        } else if (reading.type === 'cancellation') {
            check.records.push({
                kind: 'cancellation',
                accessKey: reading.accessKey,
                testEnvironment: reading.testEnvironment || undefined,
            });
        } else if (reading.type === 'skipped') {
            check.skipped.push({file, reason: reading.reason});
        } else {
            addProblem(check, problemIn({source, line: reading.line ?? 1}, reading.message));
        }
    }

    await readFiles(paths, options, finding => {
        if (finding.type === 'record') {
            takeRecord(finding);
        } else if (finding.type === 'xml') {
            takeXml(finding.file, finding.bytes);
        } else {
            addRemark(check, finding);
        }
        if (finding.type === 'table') {
            tables.push(tableName(finding.source));
        }
    });
    // Back into the files' order: purchases, and rows that waited for the list of members, came last.
    const rowsIn = groupBy(rows, row => tableName(row.source));
    const inOrder = tables.flatMap(table => rowsIn.get(table)?.sort((one, other) => one.line - other.line) ?? []);
    check.records = inOrder.map(asNew).concat(check.records);

    const byProducer = groupBy(entries, entry => entry.taxId);
    for (const own of byProducer.values()) {
        [...problemsAmong(own), ...mergeInvoices(own, []).problems].forEach(report);
    }
    [...sharedKeys(entries)].forEach(({problem}) => report(problem));
    const linesOf = memoize((taxId: string) => givenLines(byProducer.get(taxId)!));
    for (const statement of check.records.filter(record => record.kind === 'statement')) {
        const lines = linesOf(statement.taxId as string).get(statement.month as string);
        statement.net ??= lines && netOf(statement.gross as number, lines);
    }
    return check;
}

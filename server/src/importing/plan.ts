import {isDeepStrictEqual} from 'node:util';
import type {Month, StatementLine} from '../../../domain/entities';
import {emptyLedger, type Ledger, type LedgerRows, type StatementRow} from '../queries/importing/ledger';
import {bareNumber, entriesIn, type Entry} from './entries';
import {mergeInvoices} from './mergeInvoices';
import type {Counts, Problem} from './report';
import {givenLines, grossOf, problemsAmong} from './rules';

/** What an import does to one producer, deliveries aside. */
export interface Plan {
    problems: Problem[];
    /** New and changed rows. */
    writes: Ledger;
    /** One for each row that the import mentions. `key` is what names the row in its table. */
    outcomes: {table: keyof Ledger; key: string; outcome: keyof Counts; count: number}[];
}

const KEYS: {[Table in keyof Ledger]: (row: LedgerRows[Table]) => string} = {
    producers: row => row.taxId,
    statements: row => row.month,
    discounts: row => row.month,
    purchases: row => row.number,
    invoices: row => row.id,
};

function statementRow(given: Entry<'statements'>, stored: StatementRow | undefined, newLines: boolean): StatementRow {
    const {month, liters, pricePerLiter, closed} = given;
    const paymentDate = given.paymentDate ?? stored?.paymentDate ?? null;
    const row = {
        month,
        liters,
        pricePerLiter,
        gross: grossOf(given),
        closed,
        paymentDate,
        pdfHash: stored?.pdfHash ?? null,
    };
    // Learning when a statement was paid corrects nothing that its PDF says.
    const corrected = newLines || !isDeepStrictEqual(row, {...stored, paymentDate: stored?.paymentDate ?? paymentDate});
    return {...row, pdfHash: given.pdfHash ?? (corrected ? null : row.pdfHash)};
}

export function planProducer(
    entries: Entry[],
    stored: Ledger,
    cancelledKeys: Set<string | null>,
    linesReplacedIn?: Month,
): Plan {
    const storedLines = (month: Month): StatementLine[] =>
        stored.discounts.find(row => row.month === month)?.lines ?? [];
    const keptLines = (month: Month): StatementLine[] => (month === linesReplacedIn ? [] : storedLines(month));
    const {invoices, problems} = mergeInvoices(entries, stored.invoices);
    const plan: Plan = {
        problems: [...problemsAmong(entries, keptLines), ...problems],
        writes: emptyLedger(),
        outcomes: [],
    };

    function put<Table extends keyof Ledger>(
        table: Table,
        rows: LedgerRows[Table][],
        countOf: (row: LedgerRows[Table]) => number = () => 1,
    ): void {
        const before = new Map(stored[table].map(row => [KEYS[table](row), row]));
        for (const [key, row] of new Map(rows.map(given => [KEYS[table](given), given]))) {
            const same = isDeepStrictEqual(row, before.get(key));
            const outcome = same ? 'unchanged' : before.has(key) ? 'changed' : 'added';
            plan.outcomes.push({table, key, outcome, count: countOf(row)});
            if (!same) {
                plan.writes[table].push(row);
            }
        }
    }

    const hadModule = stored.producers[0]?.fiscalModule ?? false;
    put(
        'producers',
        entriesIn(entries, 'producers').map(({taxId, name, fiscalModule}) => ({
            taxId,
            name,
            fiscalModule: fiscalModule ?? hadModule,
        })),
    );

    put(
        'discounts',
        [...givenLines(entries)].map(([month, lines]) => ({month, lines})),
        row => row.lines.length,
    );
    const hasNewLines = (month: Month): boolean =>
        plan.writes.discounts.some(row => row.month === month && row.lines.length + storedLines(month).length > 0);
    const statements = entriesIn(entries, 'statements');
    put(
        'statements',
        statements.map(given =>
            statementRow(
                given,
                stored.statements.find(row => row.month === given.month),
                hasNewLines(given.month),
            ),
        ),
    );
    for (const row of stored.statements) {
        if (row.pdfHash && hasNewLines(row.month) && !statements.some(given => given.month === row.month)) {
            plan.writes.statements.push({...row, pdfHash: null});
        }
    }

    const numbers = new Map(stored.purchases.map(row => [bareNumber(row.number), row.number]));
    put(
        'purchases',
        entriesIn(entries, 'purchases').map(({number, date, items}) => ({
            number: numbers.get(bareNumber(number)) ?? number,
            date,
            items,
        })),
    );

    put(
        'invoices',
        invoices.map(row => (cancelledKeys.has(row.accessKey) ? {...row, status: 'cancelled'} : row)),
    );
    return plan;
}

import {randomUUID} from 'node:crypto';
import {monthOf} from '../../../domain/calendar';
import {formatDate, formatMoney} from '../../../domain/format';
import type {InvoiceRow} from '../queries/importing/ledger';
import {bareNumber, entriesIn, groupBy, type Entry} from './entries';
import {problemAt, type Problem} from './report';

type Given = Entry<'invoices' | 'nfe'>;

/** XML first: a table row about the same invoice adds what the XML cannot say, such as the month. */
export function givenInvoices(entries: Entry[]): Given[] {
    return [...entriesIn(entries, 'nfe'), ...entriesIn(entries, 'invoices')];
}

/** An access key holds the series in its 23rd to 25th characters. */
function seriesOf({series, accessKey}: Given | InvoiceRow): string {
    return bareNumber(series ?? accessKey?.slice(22, 25) ?? '');
}

/** Among invoices of one number. A series or key that one side lacks tells nothing apart. */
function matchesOf(given: Given, namesakes: InvoiceRow[]): InvoiceRow[] {
    const series = seriesOf(given);
    const possible = namesakes.filter(row => !row.accessKey || !given.accessKey);
    const exact = possible.filter(row => seriesOf(row) === series);
    return exact.length > 0 ? exact : possible.filter(row => !series || !seriesOf(row));
}

function sameFigures(one: Given | InvoiceRow, other: Given): boolean {
    return (
        one.value === other.value &&
        one.issuedAt === other.issuedAt &&
        bareNumber(one.number) === bareNumber(other.number)
    );
}

function contradicts(earlier: Given, later: Given): boolean {
    const optional = ['month', 'status', 'kind', 'pdfHash'] as const;
    const rowsDiffer =
        earlier.list === 'invoices' &&
        later.list === 'invoices' &&
        optional.some(field => earlier[field] && later[field] && earlier[field] !== later[field]);
    return rowsDiffer || !sameFigures(earlier, later);
}

function describe({number, value, issuedAt}: Given): string {
    return `nº ${number}, ${formatMoney(value)} em ${formatDate(issuedAt)}`;
}

function merged(given: Given, stored?: InvoiceRow): InvoiceRow {
    const documents = stored && sameFigures(stored, given) ? stored : undefined;
    const originalAgain = given.list === 'nfe' && stored?.status === 'cancelled';
    const sameXml = stored !== undefined && given.xmlHash === stored.xmlHash;
    return {
        id: stored?.id ?? randomUUID(),
        number: documents?.number ?? given.number,
        series: given.series ? bareNumber(given.series) : (stored?.series ?? null),
        accessKey: given.accessKey ?? stored?.accessKey ?? null,
        issuedAt: given.issuedAt,
        value: given.value,
        month: (given.list === 'invoices' ? given.month : null) ?? stored?.month ?? monthOf(given.issuedAt),
        status: originalAgain ? 'cancelled' : (given.status ?? stored?.status ?? 'authorised'),
        kind: sameXml ? stored.kind : (given.kind ?? stored?.kind ?? 'milk'),
        pdfHash: given.pdfHash ?? documents?.pdfHash ?? null,
        xmlHash: given.xmlHash ?? documents?.xmlHash ?? null,
    };
}

/** Each invoice that one producer's entries mention, as it stands after them. */
export function mergeInvoices(entries: Entry[], stored: InvoiceRow[]): {invoices: InvoiceRow[]; problems: Problem[]} {
    const rows = stored.map(row => ({...row}));
    const byKey = new Map(rows.map(row => [row.accessKey, row]));
    const byNumber: Map<string, InvoiceRow[]> = groupBy(rows, row => bareNumber(row.number));
    const mentioned = new Map<InvoiceRow, Given>();
    const problems: Problem[] = [];
    for (const given of givenInvoices(entries)) {
        const number = bareNumber(given.number);
        const namesakes = (byNumber.get(number) ?? []).filter(row => bareNumber(row.number) === number);
        const keyed = given.accessKey && byKey.get(given.accessKey);
        const [match, ...others] = keyed ? [keyed] : matchesOf(given, namesakes);
        const earlier = match && mentioned.get(match);
        if (others.length > 0) {
            problems.push(
                problemAt(given, 'number', 'há mais de uma nota com este número; informe a série ou a chave'),
            );
        } else if (earlier && contradicts(earlier, given)) {
            const figures = sameFigures(earlier, given) ? '' : `: ${describe(earlier)} e ${describe(given)}`;
            problems.push(
                problemAt(given, 'number', `a nota aparece duas vezes, com dados diferentes${figures}`, earlier),
            );
        } else {
            const row = Object.assign(match ?? {}, merged(given, match));
            byKey.set(row.accessKey, row);
            byNumber.set(number, [...namesakes.filter(other => other !== row), row]);
            mentioned.set(row, given);
        }
    }
    return {invoices: [...mentioned.keys()], problems};
}

/** Across producers: one access key cannot belong to two of them. */
export function* sharedKeys(entries: Entry[]): Generator<{taxIds: string[]; problem: Problem}> {
    const keyed = givenInvoices(entries).filter(invoice => invoice.accessKey);
    for (const [first, ...repeats] of groupBy(keyed, invoice => invoice.accessKey!).values()) {
        for (const repeat of repeats.filter(invoice => invoice.taxId !== first.taxId)) {
            const problem = problemAt(repeat, 'accessKey', 'a mesma chave aparece para dois produtores', first);
            yield {taxIds: [first.taxId, repeat.taxId], problem};
        }
    }
}

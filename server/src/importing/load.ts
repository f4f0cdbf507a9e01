import {monthOf} from '../../../domain/calendar';
import type {Month} from '../../../domain/entities';
import {formatDate} from '../../../domain/format';
import {formatTaxId} from '../../../domain/taxId';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {cancelKeys, deleteMisfiledInvoices, findCancelledKeys} from '../queries/importing/accessKeys';
import {mergeDeliveries, summariseStagedDeliveries} from '../queries/importing/deliveries';
import {emptyLedger, readLedgers, writeLedgers, type Ledger, type Wanted} from '../queries/importing/ledger';
import {listMemberIds} from '../queries/importing/removal';
import {entriesIn, groupBy, type Entry} from './entries';
import {givenInvoices, sharedKeys} from './mergeInvoices';
import {planProducer} from './plan';
import type {ListName, Table} from './records';
import {removeMonth, type Mentioned, type MonthlyTable} from './removal';
import {addProblem, emptyReport, placeOf, problemAt, tally, type Report} from './report';
import {NOT_A_MEMBER, readBatches, type Staged} from './staging';
import {accountsOf, type Account} from './standing';

/** Between one group and the next the server waits on the database, and so serves producers. */
const ACCOUNTS_AT_A_TIME = 250;

export interface LoadOptions {
    batchIds: string[];
    dryRun: boolean;
    skipInvalid: boolean;
    excludedTaxIds: string[];
    replaceMonth?: Month;
}

interface Run extends LoadOptions {
    sql: Sql;
    cooperativeId: string;
    report: Report;
    /** Taxpayer numbers of which nothing is loaded or removed. */
    unsound: Set<string>;
    /** The month whose stored lines go, unless the import gives them again. */
    linesReplacedIn?: Month;
    loaded: Account[];
    mentioned: Mentioned['rows'];
}

function tableOf(list: ListName): Table {
    return list === 'nfe' ? 'invoices' : list;
}

function rowCount(entries: Entry[]): number {
    return entries.reduce((total, entry) => total + (entry.list === 'deliveries' ? entry.rows : 1), 0);
}

/** Counts an account's rows as skipped and, unless it is a member's, says why: once for each table, and each XML. */
function passOver({report, unsound}: Run, {taxId, standing, entries}: Account): void {
    for (const group of groupBy(entries, ({list, index}) => (list === 'nfe' ? String(index) : list)).values()) {
        const [first] = group;
        const rows = rowCount(group);
        tally(report, tableOf(first.list), 'skipped', rows);
        const extent = rows > 1 ? ` (${rows} registros)` : '';
        if (standing === 'erased') {
            report.skipped.push({...placeOf(first), reason: `A conta deste produtor foi excluída${extent}.`});
        } else if (standing === 'released') {
            const reason = `O operador liberou ${formatTaxId(taxId)} para outra cooperativa${extent}.`;
            report.skipped.push({...placeOf(first), reason});
        } else if (standing === 'member' || unsound.has(taxId)) {
            continue;
        } else if (first.list === 'nfe') {
            report.skipped.push({...placeOf(first), reason: NOT_A_MEMBER});
        } else if (first.list === 'producers') {
            const message = `${formatTaxId(taxId)} está cadastrado em outra cooperativa; peça ao operador que o libere`;
            addProblem(report, problemAt(first, 'taxId', message));
        } else if (standing === 'stranger') {
            const message = `${formatTaxId(taxId)} não está cadastrado nesta cooperativa${extent}; inclua-o entre os produtores`;
            addProblem(report, problemAt(first, 'taxId', message));
        }
    }
}

function wantedBy({producerId, entries}: Account): Wanted {
    const digitsOf = (number: string): string => number.replaceAll('.', '').replace(/^0+/, '');
    const monthly = [...entriesIn(entries, 'statements'), ...entriesIn(entries, 'discounts')];
    return {
        producerId,
        months: [...new Set(monthly.map(entry => entry.month))],
        purchases: entriesIn(entries, 'purchases').map(({number}) => digitsOf(number)),
        invoices: givenInvoices(entries).flatMap(({number, accessKey}) => [digitsOf(number), accessKey ?? []].flat()),
    };
}

/** Everything but deliveries. */
async function loadLedgers(run: Run, members: Account[]): Promise<void> {
    const {sql, cooperativeId, report, unsound} = run;
    const concerned = members.filter(({entries}) => entries.some(entry => entry.list !== 'deliveries'));
    const stored = await readLedgers(sql, concerned.map(wantedBy));
    const keys = concerned
        .flatMap(({producerId, entries}) => [...givenInvoices(entries), ...(stored.get(producerId)?.invoices ?? [])])
        .flatMap(({accessKey}) => accessKey ?? []);
    const cancelledKeys = new Set(await findCancelledKeys(sql, cooperativeId, keys));
    const writes = new Map<string, Ledger>();
    for (const account of members) {
        const {taxId, producerId, entries} = account;
        const plan = planProducer(entries, stored.get(producerId) ?? emptyLedger(), cancelledKeys, run.linesReplacedIn);
        // An excluded producer lacks the rows that the caller could not read, so a net may be off by just those.
        for (const problem of plan.problems.filter(({field}) => field !== 'net' || !unsound.has(taxId))) {
            addProblem(report, problem);
            unsound.add(taxId);
        }
        if (unsound.has(taxId)) {
            passOver(run, account);
            continue;
        }
        run.loaded.push(account);
        writes.set(producerId, plan.writes);
        for (const {table, key, outcome, count} of plan.outcomes) {
            tally(report, table, outcome, count);
            run.mentioned.push({table, producerId, key});
        }
    }
    await writeLedgers(sql, cooperativeId, run.batchIds, writes);
}

async function loadDeliveries({sql, batchIds, loaded, report}: Run): Promise<void> {
    const staged = loaded.flatMap(({producerId, entries}) =>
        entriesIn(entries, 'deliveries').map(entry => ({...entry, producerId})),
    );
    if (staged.length > 0) {
        const {written, changed} = await mergeDeliveries(sql, batchIds, staged);
        tally(report, 'deliveries', 'added', written - changed);
        tally(report, 'deliveries', 'changed', changed);
        tally(report, 'deliveries', 'unchanged', rowCount(staged) - written);
    }
}

/** What an access key settles beyond one producer: whose the invoice is, and that it is cancelled for good. */
async function settleKeys(
    {sql, cooperativeId, loaded, report}: Run,
    notes: Entry<'nfe'>[],
    events: Staged['cancellations'],
): Promise<void> {
    const owners = loaded.flatMap(({producerId, entries}) =>
        givenInvoices(entries).flatMap(({accessKey}) => (accessKey ? {accessKey, producerId} : [])),
    );
    tally(report, 'invoices', 'removed', await deleteMisfiledInvoices(sql, cooperativeId, owners));
    // Skipped notes count too: one that a member issued is addressed to a customer.
    const cancelled = notes.filter(note => note.status === 'cancelled');
    const added = await cancelKeys(
        sql,
        cooperativeId,
        [...events, ...cancelled].map(({accessKey}) => accessKey),
    );
    for (const {accessKey} of events) {
        tally(report, 'cancellations', added.delete(accessKey) ? 'added' : 'unchanged');
    }
}

function isIn(month: Month, entry: Entry): boolean {
    switch (entry.list) {
        case 'producers':
            return false;
        case 'deliveries':
            return entry.touchesMonth === true;
        case 'purchases':
            return monthOf(entry.date) === month;
        case 'nfe':
            return monthOf(entry.issuedAt) === month;
        case 'invoices':
            return (entry.month ?? monthOf(entry.issuedAt)) === month;
        default:
            return entry.month === month;
    }
}

/** Only in tables for which the import brings something of that month, so a mistyped month wipes nothing. */
async function removeUnmentioned(run: Run, month: Month): Promise<void> {
    const {sql, batchIds, mentioned: rows} = run;
    const inMonth = run.loaded.flatMap(({entries}) => entries.filter(entry => isIn(month, entry)));
    if (inMonth.length === 0) {
        const message = `Nada foi carregado: não há registro de ${formatDate(month)} nos dados para substituir esse mês.`;
        throw new Refusal('invalid_request', {message});
    }
    const producerIds = await listMemberIds(sql, run.cooperativeId, [...run.unsound]);
    const tables = new Set(inMonth.map(entry => tableOf(entry.list) as MonthlyTable));
    for (const table of run.linesReplacedIn ? tables.add('discounts') : tables) {
        tally(run.report, table, 'removed', await removeMonth(sql, table, producerIds, month, {batchIds, rows}));
    }
}

/** Loads staged batches. It throws after it has begun to write, so call it in a transaction. */
export async function loadBatches(sql: Sql, cooperativeId: string, options: LoadOptions): Promise<Report> {
    const {batchIds, replaceMonth} = options;
    const report = emptyReport(options.dryRun);
    const unsound = new Set(options.excludedTaxIds);
    const run: Run = {...options, sql, cooperativeId, report, unsound, loaded: [], mentioned: []};

    const {entries, cancellations, skipped, problems: unreadable} = await readBatches(sql, cooperativeId, batchIds);
    for (const deliveries of await summariseStagedDeliveries(sql, batchIds, replaceMonth)) {
        entries.push({list: 'deliveries', ...deliveries});
    }
    report.skipped = skipped;
    tally(report, 'invoices', 'skipped', skipped.length + unreadable.length);
    unreadable.forEach(problem => addProblem(report, problem));
    for (const {taxIds, problem} of sharedKeys(entries)) {
        addProblem(report, problem);
        taxIds.forEach(taxId => unsound.add(taxId));
    }

    const accounts = await accountsOf(sql, cooperativeId, entries);
    accounts.filter(account => account.standing !== 'member').forEach(account => passOver(run, account));
    const members = accounts.filter(account => account.standing === 'member');
    const hasLines = ({entries: own}: Account): boolean =>
        entriesIn(own, 'discounts').some(line => line.month === replaceMonth);
    run.linesReplacedIn = replaceMonth && members.some(hasLines) ? replaceMonth : undefined;
    // A problem so far may be about any member's record, which replacing the month would then remove.
    const canSkip = options.skipInvalid && !(replaceMonth && report.problemCount > 0);
    for (let start = 0; start < members.length; start += ACCOUNTS_AT_A_TIME) {
        await loadLedgers(run, members.slice(start, start + ACCOUNTS_AT_A_TIME));
    }
    if (report.problemCount > 0 && !canSkip) {
        throw new Refusal('import_refused', {problems: report.problems, problemCount: report.problemCount});
    }

    await loadDeliveries(run);
    await settleKeys(run, entriesIn(entries, 'nfe'), cancellations);
    if (replaceMonth) {
        await removeUnmentioned(run, replaceMonth);
    }
    return report;
}

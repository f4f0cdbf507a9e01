import {setImmediate} from 'node:timers/promises';
import type {Month} from '../../../../domain/entities';
import {ServerRefusal, type CoopClient} from '../../cli/coopClient';
import type {ImportRequest} from '../../routes/coop/imports';
import {columnsOf} from '../columns';
import {LIMITS, MB} from '../limits';
import type {ListName, Records, Table} from '../records';
import {addProblem, tally, type Report} from '../report';
import {readUpTo} from './documents';
import {addRemark, noRemarks, type Finding, type FoundRecord, type Origin, type Remarks} from './findings';
import {Origins} from './origins';
import {readFiles, type ReadOptions} from './readFiles';

/** Small enough that the server checks one in a few hundredths of a second. The last record may overshoot. */
const BATCH = {records: 5000, bytes: 3 * MB};
const BYTES_PER_RECORD = 500;
const BATCHES_IN_FLIGHT = 3;

export interface UploadOptions extends ReadOptions {
    dryRun?: boolean;
    skipInvalid?: boolean;
    replaceMonth?: Month;
}

export interface Outcome extends Remarks {
    /** Absent when the import was refused. */
    counts?: Pick<Report, 'dryRun' | 'total' | 'tables'>;
}

/** Sends records in batches while the files are still being read. */
class Sender {
    readonly origins = new Origins();
    isEmpty = true;
    private readonly sent: Promise<string>[] = [];
    private batch: Partial<Record<ListName, unknown[]>> = {};
    private size = {records: 0, bytes: 0};

    constructor(private readonly client: CoopClient) {}

    add(list: ListName, record: unknown, origin: Origin, records: number, bytes: number): Promise<void> | void {
        this.isEmpty = false;
        this.origins.add(list, origin);
        (this.batch[list] ??= []).push(record);
        this.size.records += records;
        this.size.bytes += bytes + records * BYTES_PER_RECORD;
        return this.size.records >= BATCH.records || this.size.bytes >= BATCH.bytes ? this.flush() : undefined;
    }

    batchIds(): Promise<string[]> {
        return Promise.all(this.sent);
    }

    async commit(options: Omit<ImportRequest, ListName>): Promise<Report> {
        const request: ImportRequest = {...this.body(), ...options, batchIds: await this.batchIds()};
        return this.client('POST', '/imports', request);
    }

    async abandon(): Promise<void> {
        await Promise.allSettled(this.sent.map(async id => this.client('DELETE', `/import-batches/${await id}`)));
    }

    private body(): ImportRequest {
        const {deliveries, ...lists} = this.batch as Records;
        return {...lists, deliveryColumns: columnsOf(deliveries)};
    }

    private async flush(): Promise<void> {
        const sending = this.client<{id: string}>('POST', '/import-batches', this.body()).then(({id}) => id);
        // Its failure is met when its turn to be awaited comes.
        sending.catch(() => {});
        this.sent.push(sending);
        this.batch = {};
        this.size = {records: 0, bytes: 0};
        await this.sent.at(-BATCHES_IN_FLIGHT);
        await setImmediate();
    }
}

function sendRecord(sender: Sender, found: FoundRecord): Promise<void> | void {
    const {list, record} = found;
    if ((list === 'statements' || list === 'invoices') && record.pdf) {
        const pdf = readUpTo(LIMITS.pdfBytes, record.pdf).toString('base64');
        return sender.add(list, {...record, pdf}, found, 1, pdf.length);
    }
    return sender.add(list, record, found, list === 'purchases' ? 1 + record.items.length : 1, 0);
}

function refusedWith(error: unknown): Pick<Report, 'problems' | 'problemCount'> {
    if (error instanceof ServerRefusal && error.body.code === 'import_refused') {
        return error.body as unknown as Report;
    }
    throw error;
}

export async function uploadFiles(client: CoopClient, paths: string[], options: UploadOptions): Promise<Outcome> {
    const {dryRun, skipInvalid, replaceMonth} = options;
    const outcome: Outcome = noRemarks();
    const sender = new Sender(client);
    const excluded = new Set<string>();
    const lostRows = new Map<Table, number>();
    let refused = false;

    function take(finding: Finding): Promise<void> | void {
        if (finding.type === 'record') {
            return sendRecord(sender, finding);
        }
        if (finding.type === 'xml') {
            const xml = finding.bytes.toString('base64');
            return sender.add('nfe', xml, {source: {file: finding.file}, line: 1}, 1, xml.length);
        }
        addRemark(outcome, finding);
        if (finding.type !== 'problem') {
            return;
        }
        // Replacing a month would remove the record that a row of nobody's was meant to keep.
        refused ||= !skipInvalid || Boolean(finding.cutShort || (replaceMonth && !finding.taxId));
        if (finding.taxId) {
            excluded.add(finding.taxId);
        }
        if (finding.lostFrom) {
            lostRows.set(finding.lostFrom, (lostRows.get(finding.lostFrom) ?? 0) + 1);
        }
    }

    const registered = async (): Promise<string[]> =>
        (await client<{taxId: string}[]>('GET', '/producers')).map(({taxId}) => taxId);
    try {
        await readFiles(paths, {...options, registered}, take);
        await sender.batchIds();
    } catch (error) {
        await sender.abandon();
        throw error;
    }
    if (sender.isEmpty && outcome.problemCount > 0) {
        return outcome;
    }

    // Files already refused still go for a dry run, so that one attempt names every problem.
    const mode = refused ? {dryRun: true} : {dryRun, skipInvalid, replaceMonth};
    const answer = await sender.commit({...mode, excludedTaxIds: [...excluded]}).catch(refusedWith);
    answer.problems.forEach(problem => addProblem(outcome, sender.origins.locate(problem)));
    outcome.problemCount += answer.problemCount - answer.problems.length;
    if (!refused && 'tables' in answer) {
        lostRows.forEach((count, table) => tally(answer as Report, table, 'skipped', count));
        const {total, tables, skipped} = answer as Report;
        skipped.forEach(entry =>
            outcome.skipped.push({file: sender.origins.of(entry).source.file, reason: entry.reason}),
        );
        outcome.counts = {dryRun: Boolean(dryRun), total, tables};
    }
    return outcome;
}

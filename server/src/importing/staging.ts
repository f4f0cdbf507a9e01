import {setImmediate} from 'node:timers/promises';
import {MINUTE_MS} from '../../../domain/calendar';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {sha256} from '../hashing';
import {deleteBatches, holdBatches, insertBatch, readBatchContent} from '../queries/importing/batches';
import {columnsOf, type DeliveryColumns} from './columns';
import type {Entry} from './entries';
import {LIMITS, MB, refuseOversized} from './limits';
import {readNfe} from './nfe/read';
import {TABLES, type ListName, type Records} from './records';
import type {Place, Problem, Report} from './report';

export const NOT_A_MEMBER = 'O destinatário da nota não é um produtor cadastrado nesta cooperativa.';

/** What batches hold, deliveries and documents aside. */
export interface Staged {
    entries: Entry[];
    cancellations: (Place & {accessKey: string})[];
    skipped: Report['skipped'];
    problems: Problem[];
}

type Lengths = Partial<Record<ListName, number>>;

function nothingStaged(): Staged {
    return {entries: [], cancellations: [], skipped: [], problems: []};
}

function stageXml(staged: Staged, index: number, bytes: Buffer, keep: (file: Buffer) => string): void {
    const place = {list: 'nfe', index} as const;
    const reading = readNfe(bytes);
    if (reading.type === 'problem') {
        staged.problems.push({...place, message: reading.message, line: reading.line});
    } else if (reading.type === 'skipped') {
        staged.skipped.push({...place, reason: reading.reason});
    } else if (reading.type === 'cancellation' && reading.testEnvironment) {
        staged.skipped.push({...place, reason: 'Cancelamento do ambiente de homologação (teste), sem valor fiscal.'});
    } else if (reading.type === 'cancellation') {
        staged.cancellations.push({...place, accessKey: reading.accessKey});
    } else if (reading.invoice.recipientTaxId) {
        staged.entries.push({
            ...place,
            ...reading.invoice,
            taxId: reading.invoice.recipientTaxId,
            xmlHash: keep(bytes),
        });
    } else {
        staged.skipped.push({...place, reason: NOT_A_MEMBER});
    }
}

function partsOf(entry: Entry): number {
    return entry.list === 'purchases'
        ? entry.items.length
        : 1 + ((entry.list === 'statements' && entry.discounts?.length) || 0);
}

/** Sets records aside, in the database so that any server process can import them. Gives the batch's id. */
export async function stageBatch(
    context: Context,
    cooperativeId: string,
    records: Records & {deliveryColumns?: DeliveryColumns},
): Promise<string> {
    const {nfe = []} = records;
    const deliveries = columnsOf(records.deliveries, records.deliveryColumns);
    const staged = nothingStaged();
    const lengths: Lengths = {nfe: nfe.length};
    const files: Buffer[] = [];
    function keep(file: Buffer): string {
        files.push(file);
        return sha256(file).toString('hex');
    }

    for (const list of TABLES.filter(table => table !== 'deliveries')) {
        const rows: {taxId: string; pdf?: string | null}[] = records[list] ?? [];
        lengths[list] = rows.length;
        for (const [index, {pdf, ...fields}] of rows.entries()) {
            const pdfHash = pdf ? keep(Buffer.from(pdf, 'base64')) : undefined;
            staged.entries.push({list, index, pdfHash, ...fields} as Entry);
        }
    }
    const otherRecords = staged.entries.reduce((total, entry) => total + partsOf(entry), nfe.length);
    for (const [index, xml] of nfe.entries()) {
        stageXml(staged, index, Buffer.from(xml, 'base64'), keep);
        // Producers are served between one note and the next.
        await setImmediate();
    }

    await discardBatches(context, cooperativeId, []);
    const batch = {at: context.now(), content: JSON.stringify({lengths, staged}), otherRecords, deliveries, files};
    return context.db.transaction(async sql => {
        const {id, waiting} = await insertBatch(sql, cooperativeId, batch);
        if (waiting > LIMITS.stagedBytes) {
            const message = `Os lotes à espera passam do limite de ${LIMITS.stagedBytes / MB} MB. Importe em partes.`;
            throw new Refusal('too_large', {message});
        }
        return id;
    });
}

/** Also sweeps away batches that were never imported. */
export function discardBatches({db, now}: Context, cooperativeId: string, ids: string[]): Promise<void> {
    const expiry = new Date(now().getTime() - LIMITS.batchHours * 60 * MINUTE_MS);
    return db.transaction(sql => deleteBatches(sql, cooperativeId, ids, expiry));
}

/** The batches as one, with each index counted from the start of the first. */
export async function readBatches(sql: Sql, cooperativeId: string, ids: string[]): Promise<Staged> {
    const held = await holdBatches(sql, cooperativeId, ids);
    if (held.batches !== ids.length) {
        const message = 'Nada foi carregado: um dos lotes não existe, venceu ou já foi usado. Repita a importação.';
        throw new Refusal('not_found', {message});
    }
    refuseOversized(held);
    const all = nothingStaged();
    const starts: Lengths = {};
    for (const id of ids) {
        const {lengths, staged} = JSON.parse(await readBatchContent(sql, id)) as {lengths: Lengths; staged: Staged};
        for (const part of Object.keys(all) as (keyof Staged)[]) {
            for (const item of staged[part]) {
                item.index += starts[item.list] ?? 0;
                (all[part] as Place[]).push(item);
            }
        }
        for (const list of Object.keys(lengths) as ListName[]) {
            starts[list] = (starts[list] ?? 0) + lengths[list]!;
        }
    }
    return all;
}

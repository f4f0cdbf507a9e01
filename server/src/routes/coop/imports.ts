import {z} from 'zod';
import {formatNumber} from '../../../../domain/format';
import {found, Refusal} from '../../errors';
import {monthSchema, taxIdSchema} from '../../http/input';
import {deliveryColumnsSchema} from '../../importing/columns';
import {LIMITS, MB} from '../../importing/limits';
import {loadBatches} from '../../importing/load';
import {recordsSchema, TABLES} from '../../importing/records';
import {removeMonth} from '../../importing/removal';
import {reportSchema} from '../../importing/report';
import {discardBatches, stageBatch} from '../../importing/staging';
import {listRoster} from '../../queries/importing/members';
import {listMemberIds} from '../../queries/importing/removal';
import {runImport} from '../../queries/importing/transaction';
import {listMembers} from '../../queries/producers';
import {operation, write, type Operation} from './operation';

const REQUEST_LIMITS = `A request holds up to ${LIMITS.requestRecords} list items and ${LIMITS.requestBytes / MB} MB.`;

function countItems(value: unknown, except?: unknown): number {
    let count = Array.isArray(value) ? value.length : 0;
    if (value !== null && typeof value === 'object' && count <= LIMITS.requestRecords) {
        for (const part of Object.values(value)) {
            count += part === except ? 0 : countItems(part);
        }
    }
    return count;
}

/** Counts before it validates, so that a request with too many records is refused at once. */
function bounded<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
    return z.preprocess(body => {
        const columns = (body as ImportRequest | undefined)?.deliveryColumns;
        if (countItems(body, columns) + countItems(columns?.taxId) > LIMITS.requestRecords) {
            const message = `O pedido passa do limite de ${formatNumber(LIMITS.requestRecords)} registros. Envie em lotes.`;
            throw new Refusal('too_large', {message});
        }
        return body;
    }, schema);
}

const batchSchema = recordsSchema.extend({deliveryColumns: deliveryColumnsSchema.optional()});

const importSchema = batchSchema.extend({
    batchIds: z.array(z.guid()).max(LIMITS.batches).default([]).describe('Used up by this call, whatever its outcome.'),
    dryRun: z.boolean().default(false).describe('Report what would change, and change nothing.'),
    skipInvalid: z.boolean().default(false).describe('Load the producers whose records have no problem.'),
    excludedTaxIds: z.array(taxIdSchema).default([]).describe('Producers of whom nothing is loaded or removed.'),
    replaceMonth: monthSchema
        .optional()
        .describe("In each table with a record of this month, remove all members' other records of the month."),
});

export type ImportRequest = z.input<typeof importSchema>;

export const importOperations: Operation[] = [
    operation({
        method: 'post',
        path: '/imports',
        summary: 'Load producers and their records, in one transaction',
        description:
            'A malformed record gives 400. Records that break a rule give 422, with `problems` as in the answer, ' +
            `and nothing is loaded. ${REQUEST_LIMITS} Send more as batches first.`,
        body: bounded(importSchema),
        bodyLimit: LIMITS.requestBytes,
        answer: reportSchema,
        async handle(caller, {body}) {
            const {id} = caller.cooperative;
            const {dryRun, skipInvalid, excludedTaxIds, replaceMonth, batchIds} = body;
            const options = {dryRun, skipInvalid, excludedTaxIds, replaceMonth, batchIds: [...batchIds]};
            try {
                options.batchIds.push(await stageBatch(caller, id, body));
                return await write(caller, (sql, audit) =>
                    runImport(sql, dryRun, async () => {
                        const report = await loadBatches(sql, id, options);
                        await audit('import', {...report.total, replaceMonth});
                        return report;
                    }),
                );
            } finally {
                // A failure here must not hide the outcome. What is left expires.
                await discardBatches(caller, id, options.batchIds).catch(() => {});
            }
        },
    }),
    operation({
        method: 'post',
        path: '/import-batches',
        summary: 'Set part of a large import aside',
        description:
            `Nothing is loaded until POST /coop/imports names the batch in \`batchIds\`, within ${LIMITS.batchHours} ` +
            `hours. ${REQUEST_LIMITS}`,
        body: bounded(batchSchema),
        bodyLimit: LIMITS.requestBytes,
        answer: z.object({id: z.guid()}),
        handle: async (caller, {body}) => ({id: await stageBatch(caller, caller.cooperative.id, body)}),
    }),
    operation({
        method: 'delete',
        path: '/import-batches/{id}',
        summary: 'Give up a batch',
        params: z.object({id: z.guid()}),
        answer: z.object({}),
        async handle(caller, {params}) {
            await discardBatches(caller, caller.cooperative.id, [params.id]);
            return {};
        },
    }),
    operation({
        method: 'get',
        path: '/producers',
        summary: "The cooperative's members",
        answer: z.array(z.object({taxId: z.string(), name: z.string(), fiscalModule: z.boolean()})),
        handle: ({db, cooperative}) => listRoster(db, cooperative.id),
    }),
    operation({
        method: 'delete',
        path: '/months/{month}/{table}',
        summary: "Remove one table's records of a month, for one member or for all",
        description: 'Invoices that producers issued are never removed.',
        params: z.object({month: monthSchema, table: z.enum(TABLES).exclude(['producers'])}),
        query: z.strictObject({taxId: taxIdSchema.optional()}),
        answer: z.object({removed: z.int()}),
        handle: (caller, {params: {month, table}, query: {taxId}}) =>
            write(caller, async (sql, audit) => {
                const {id} = caller.cooperative;
                const named = taxId ? [found((await listMembers(sql, id, [taxId]))[0]).producerId] : undefined;
                const removed = await removeMonth(sql, table, named ?? (await listMemberIds(sql, id, [])), month);
                await audit('month.remove', {month, table, removed, producerIds: named});
                return {removed};
            }),
    }),
];

import {z} from 'zod';
import {listAuditEntries} from '../../queries/audit';
import {operation, type Operation} from './operation';

const entry = z.object({
    at: z.iso.datetime(),
    actor: z.string(),
    action: z.string(),
    taxIds: z.array(z.string()),
    detail: z.record(z.string(), z.unknown()),
});

export type PublishedAuditEntry = z.output<typeof entry>;

export const auditOperations: Operation[] = [
    operation({
        method: 'get',
        path: '/audit',
        summary: 'Who loaded, reset, authorised or deleted what, newest first',
        query: z.object({limit: z.coerce.number().int().min(1).max(10_000).default(100)}),
        answer: z.array(entry),
        async handle({db, cooperative}, {query}) {
            const entries = await listAuditEntries(db, cooperative.id, query.limit);
            return entries.map(row => ({...row, at: row.at.toISOString()}));
        },
    }),
];

import type {z} from 'zod';
import type {Context} from '../../context';
import type {Sql} from '../../database/database';
import {insertAuditEntry, type AuditEntry} from '../../queries/audit';
import {lockCooperative, type CooperativeRecord} from '../../queries/cooperatives';

/** A cooperative's system or staff, calling with its key. */
export interface Caller extends Context {
    cooperative: CooperativeRecord;
    actor: string;
}

/** One `/coop` route. Its schemas both validate requests and make the OpenAPI document. */
export interface Operation<Params = unknown, Query = unknown, Body = unknown, Answer = unknown> {
    method: 'get' | 'post' | 'put' | 'delete';
    /** Below `/coop`, with parameters in braces. */
    path: string;
    summary: string;
    description?: string;
    params?: z.ZodType<Params>;
    query?: z.ZodType<Query>;
    body?: z.ZodType<Body>;
    /** In bytes, after any gzip is undone. 1 MB unless given. */
    bodyLimit?: number;
    answer: z.ZodType<Answer>;
    handle(caller: Caller, input: {params: Params; query: Query; body: Body}): Promise<NoInfer<Answer>>;
}

export function operation<Params, Query, Body, Answer>(definition: Operation<Params, Query, Body, Answer>): Operation {
    return definition;
}

export type Audit = (action: string, detail: AuditEntry['detail']) => Promise<void>;

/** Each cooperative's latest write. Those that wait for it here hold none of the connections that producers read through. */
const latestWrites = new Map<string, Promise<unknown>>();

/** One transaction, in turn with the cooperative's other writes. `audit` records who did it. */
export function write<T>(
    {db, now, cooperative, actor}: Caller,
    work: (sql: Sql, audit: Audit) => Promise<T>,
): Promise<T> {
    const written = Promise.resolve(latestWrites.get(cooperative.id)).then(() =>
        db.transaction(async sql => {
            await lockCooperative(sql, cooperative.id);
            return work(sql, (action, detail) =>
                insertAuditEntry(sql, cooperative.id, {at: now(), actor, action, detail}),
            );
        }),
    );
    latestWrites.set(
        cooperative.id,
        Promise.allSettled([written]).then(() => {}),
    );
    return written;
}

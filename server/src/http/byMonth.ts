import type {RequestHandler} from 'express';
import {z} from 'zod';
import type {Month} from '../../../domain/entities';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {monthSchema, parse} from './input';
import {signedIn} from './signedIn';

const query = z.object({month: monthSchema});

/** A `?month=` route over the signed-in producer's records. */
export function byMonth(
    context: Context,
    list: (sql: Sql, producerId: string, month: Month) => Promise<unknown[]>,
): RequestHandler {
    return signedIn(context, ({producerId}, req) => list(context.db, producerId, parse(query, req.query).month));
}

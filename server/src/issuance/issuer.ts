import type {Request, RequestHandler} from 'express';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {signedIn} from '../http/signedIn';
import {createThrottle} from '../http/throttle';
import {lockIssuer} from '../queries/issuedInvoices';
import type {Member} from '../queries/producers';

export const WRITES_PER_MINUTE = 600;

export function requireFiscalModule({fiscalModule}: Member): void {
    if (!fiscalModule) {
        throw new Refusal('fiscal_module_off');
    }
}

/** A route that writes in one transaction, in turn with the producer's other writes: a send never races a deletion. */
export function inTurn(
    context: Context,
    work: (sql: Sql, member: Member, req: Request) => Promise<unknown>,
): RequestHandler {
    const throttle = createThrottle(WRITES_PER_MINUTE, 60);
    return signedIn(context, async (session, req) => {
        await throttle(session.producerId);
        return context.db.transaction(async sql => {
            const current = await lockIssuer(sql, session.producerId);
            if (!current) {
                throw new Refusal('session_expired');
            }
            return work(sql, {...session, ...current}, req);
        });
    });
}

/** The same, for a producer with the fiscal module. */
export const asIssuer: typeof inTurn = (context, work) =>
    inTurn(context, (sql, member, req) => {
        requireFiscalModule(member);
        return work(sql, member, req);
    });

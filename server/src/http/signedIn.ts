import type {Request, RequestHandler} from 'express';
import {noticeRefusal, resumeSession} from '../accounts/sessions';
import type {Context} from '../context';
import {Refusal} from '../errors';
import type {Session} from '../queries/sessions';
import {reply} from './reply';

export function bearerOf(req: Request): string {
    return /^Bearer (\S{1,200})$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
}

/** Any live sign-in, even one that may not read data. */
export async function anySession(context: Context, req: Request): Promise<Session> {
    const session = await resumeSession(context.db, bearerOf(req), context.now());
    if (!session) {
        throw new Refusal('session_expired');
    }
    return session;
}

export async function readingSession(context: Context, req: Request): Promise<Session> {
    const session = await anySession(context, req);
    if (!session.cooperative.active) {
        throw noticeRefusal(session);
    }
    if (session.mustChangePassword) {
        throw new Refusal('password_change_required');
    }
    return session;
}

/** A route for a producer who may read data. What the handler returns is the reply. */
export function signedIn(
    context: Context,
    handle: (session: Session, req: Request) => Promise<unknown>,
): RequestHandler {
    return async (req, res) => reply(res, await handle(await readingSession(context, req), req));
}

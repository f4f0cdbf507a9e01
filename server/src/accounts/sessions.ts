import {randomBytes} from 'node:crypto';
import {DAY_MS} from '../../../domain/calendar';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {sha256} from '../hashing';
import type {Member} from '../queries/producers';
import {deleteExpiredSessions, extendSession, findSession, insertSession, type Session} from '../queries/sessions';

const IDLE_LIFETIME_MS = 90 * DAY_MS;

export function randomSecret(): string {
    return randomBytes(24).toString('base64url');
}

function expiryFrom(now: Date): Date {
    return new Date(now.getTime() + IDLE_LIFETIME_MS);
}

export async function startSession(
    sql: Sql,
    producerId: string,
    mustChangePassword: boolean,
    now: Date,
): Promise<string> {
    const token = randomSecret();
    await deleteExpiredSessions(sql, producerId, now);
    await insertSession(sql, sha256(token), {producerId, mustChangePassword, expiresAt: expiryFrom(now)});
    return token;
}

/** The live session of a token. Its expiry slides, at the cost of one write a day. */
export async function resumeSession(sql: Sql, token: string, now: Date): Promise<Session | undefined> {
    const tokenHash = sha256(token);
    const session = token ? await findSession(sql, tokenHash) : undefined;
    if (!session || session.expiresAt <= now) {
        return undefined;
    }
    if (session.expiresAt.getTime() - now.getTime() < IDLE_LIFETIME_MS - DAY_MS) {
        await extendSession(sql, tokenHash, expiryFrom(now));
    }
    return session;
}

/** The answer for a cooperative that does not use the app. It never names the producer. */
export function noticeRefusal({cooperative: {name, contactText}}: Member, token?: string): Refusal {
    return new Refusal('cooperative_inactive', {cooperativeInactive: true, cooperative: {name, contactText}, token});
}

import {hash, verify} from '@node-rs/argon2';
import {LOCK_SECONDS, normalizePassword, TRIES_BEFORE_LOCK} from '../../../domain/password';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {Refusal} from '../errors';
import {sha256} from '../hashing';
import {lockCredentials, saveLockout, type Credentials} from '../queries/credentials';
import {randomSecret} from './sessions';

export interface Attempt {
    password: string;
    attemptId?: string;
}

/** Argon2id, at the library's defaults. */
export function hashPassword(password: string): Promise<string> {
    return hash(normalizePassword(password));
}

/** A temporary password is copied from paper, so its case, spaces and dashes do not count. */
export function bareTemporaryPassword(password: string): string {
    return password.replace(/[\s-]/g, '').toLowerCase();
}

async function countFailure(
    sql: Sql,
    producerId: string,
    stored: Credentials,
    attempt: Attempt,
    now: Date,
): Promise<Refusal> {
    // The password is part of the fingerprint: reusing an id must not buy free guesses.
    const fingerprint = sha256(JSON.stringify([attempt.attemptId ?? randomSecret(), attempt.password]));
    const earlier = stored.lockedUntil ? [] : stored.failedAttempts;
    const failedAttempts = [...new Set([...earlier, fingerprint.toString('base64url')])];
    const triesLeft = TRIES_BEFORE_LOCK - failedAttempts.length;
    const lockedUntil = triesLeft > 0 ? null : new Date(now.getTime() + LOCK_SECONDS * 1000);
    await saveLockout(sql, producerId, {failedAttempts, lockedUntil});
    return lockedUntil
        ? new Refusal('locked', {retryAfterSeconds: LOCK_SECONDS})
        : new Refusal('wrong_password', {triesLeft});
}

async function judge(sql: Sql, producerId: string, attempt: Attempt, now: Date): Promise<Credentials | Refusal> {
    const stored = await lockCredentials(sql, producerId);
    if (!stored) {
        return new Refusal('no_password');
    }
    if (stored.lockedUntil && stored.lockedUntil > now) {
        return new Refusal('locked', {
            retryAfterSeconds: Math.ceil((stored.lockedUntil.getTime() - now.getTime()) / 1000),
        });
    }
    const typed = stored.temporaryUntil ? bareTemporaryPassword(attempt.password) : attempt.password;
    if (!(await verify(stored.passwordHash, normalizePassword(typed)))) {
        return countFailure(sql, producerId, stored, attempt, now);
    }
    if (stored.temporaryUntil && stored.temporaryUntil <= now) {
        return new Refusal('temporary_password_expired');
    }
    if (stored.failedAttempts.length > 0) {
        await saveLockout(sql, producerId, {failedAttempts: [], lockedUntil: null});
    }
    return stored;
}

/** Runs `work` in the transaction that accepted the password. A wrong one is refused after its count is committed. */
export async function withPassword<T>(
    {db, now}: Context,
    producerId: string,
    attempt: Attempt,
    work: (sql: Sql, temporary: boolean) => Promise<T>,
): Promise<T> {
    const outcome = await db.transaction(async sql => {
        const verdict = await judge(sql, producerId, attempt, now());
        return verdict instanceof Refusal ? verdict : work(sql, verdict.temporaryUntil !== null);
    });
    if (outcome instanceof Refusal) {
        throw outcome;
    }
    return outcome;
}

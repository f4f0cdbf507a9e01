import type {Sql} from '../database/database';

export interface Lockout {
    failedAttempts: string[];
    lockedUntil: Date | null;
}

export interface Credentials extends Lockout {
    passwordHash: string;
    temporaryUntil: Date | null;
}

/** Holds the row until the transaction ends, so that guesses from any number of servers are judged one by one. */
export async function lockCredentials(sql: Sql, producerId: string): Promise<Credentials | undefined> {
    const [row] = await sql.prepared<Credentials>(
        `select password_hash as "passwordHash", temporary_until as "temporaryUntil",
                failed_attempts as "failedAttempts", locked_until as "lockedUntil"
         from credentials where producer_id = $1 for update`,
        [producerId],
    );
    return row;
}

export async function saveLockout(sql: Sql, producerId: string, {failedAttempts, lockedUntil}: Lockout): Promise<void> {
    await sql.query('update credentials set failed_attempts = $2, locked_until = $3 where producer_id = $1', [
        producerId,
        failedAttempts,
        lockedUntil,
    ]);
}

/** Also lifts any lock. */
export async function savePasswords(
    sql: Sql,
    producerIds: string[],
    hashes: string[],
    temporaryUntil: Date | null,
): Promise<void> {
    await sql.query(
        `insert into credentials (producer_id, password_hash, temporary_until)
         select id, hash, $3 from unnest($1::uuid[], $2::text[]) as given (id, hash)
         on conflict (producer_id) do update
         set password_hash = excluded.password_hash, temporary_until = excluded.temporary_until,
             failed_attempts = '{}', locked_until = null`,
        [producerIds, hashes, temporaryUntil],
    );
}

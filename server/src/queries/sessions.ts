import type {Sql} from '../database/database';
import {MEMBER_COLUMNS, type Member} from './producers';

export interface Session extends Member {
    mustChangePassword: boolean;
    expiresAt: Date;
}

export async function findSession(sql: Sql, tokenHash: Buffer): Promise<Session | undefined> {
    const [row] = await sql.prepared<Session>(
        `select ${MEMBER_COLUMNS}, s.must_change_password as "mustChangePassword", s.expires_at as "expiresAt"
         from sessions s join producers p on p.id = s.producer_id join cooperatives c on c.id = p.cooperative_id
         where s.token_hash = $1 and p.released_at is null`,
        [tokenHash],
    );
    return row;
}

export async function insertSession(
    sql: Sql,
    tokenHash: Buffer,
    session: Pick<Session, 'producerId' | 'mustChangePassword' | 'expiresAt'>,
): Promise<void> {
    await sql.prepared(
        'insert into sessions (token_hash, producer_id, must_change_password, expires_at) values ($1, $2, $3, $4)',
        [tokenHash, session.producerId, session.mustChangePassword, session.expiresAt],
    );
}

export async function extendSession(sql: Sql, tokenHash: Buffer, expiresAt: Date): Promise<void> {
    await sql.prepared('update sessions set expires_at = $2 where token_hash = $1', [tokenHash, expiresAt]);
}

export async function deleteSession(sql: Sql, tokenHash: Buffer): Promise<void> {
    await sql.query('delete from sessions where token_hash = $1', [tokenHash]);
}

export async function deleteSessionsOf(sql: Sql, producerIds: string[]): Promise<void> {
    await sql.query('delete from sessions where producer_id = any ($1)', [producerIds]);
}

export async function deleteExpiredSessions(sql: Sql, producerId: string, now: Date): Promise<void> {
    await sql.prepared('delete from sessions where producer_id = $1 and expires_at <= $2', [producerId, now]);
}

import type {Sql} from '../database/database';

export interface AuditEntry {
    at: Date;
    actor: string;
    action: string;
    /** Ids and counts only, never a name or a taxpayer number. */
    detail: Record<string, unknown>;
}

export async function insertAuditEntry(sql: Sql, cooperativeId: string, entry: AuditEntry): Promise<void> {
    await sql.query('insert into audit_log (cooperative_id, at, actor, action, detail) values ($1, $2, $3, $4, $5)', [
        cooperativeId,
        entry.at,
        entry.actor,
        entry.action,
        entry.detail,
    ]);
}

/** Newest first. `taxIds` names those of the entry's `producerIds` that are still members. */
export function listAuditEntries(
    sql: Sql,
    cooperativeId: string,
    limit: number,
): Promise<(AuditEntry & {taxIds: string[]})[]> {
    return sql.query(
        `select at, actor, action, detail,
                array(select tax_id from producers where released_at is null
                      and id in (select jsonb_array_elements_text(detail -> 'producerIds')::uuid)) as "taxIds"
         from audit_log where cooperative_id = $1 order by id desc limit $2`,
        [cooperativeId, limit],
    );
}

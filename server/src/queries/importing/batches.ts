import type {Sql} from '../../database/database';

const DELIVERY_FIELDS = ['taxId', 'date', 'shift', 'tank', 'time', 'liters', 'tempC'] as const;

export interface Batch {
    at: Date;
    /** Everything but deliveries and documents, as JSON. */
    content: string;
    otherRecords: number;
    deliveries: Record<(typeof DELIVERY_FIELDS)[number], unknown[]>;
    files: Buffer[];
}

/** Gives the batch's id, and the size in bytes of all that the cooperative now has waiting. */
export async function insertBatch(
    sql: Sql,
    cooperativeId: string,
    batch: Batch,
): Promise<{id: string; waiting: number}> {
    // A line of text per value: several times quicker, on both sides, than an array parameter or JSON.
    const columns = DELIVERY_FIELDS.map(field => batch.deliveries[field].join('\n'));
    const files = Buffer.concat(batch.files);
    const size = [batch.content, files, ...columns].reduce((total, part) => total + part.length, 0);
    const [row] = await sql.query<{id: string; waiting: number}>(
        `insert into staged_batches (cooperative_id, staged_at, size, other_records, delivery_count, content,
                                     tax_ids, dates, shifts, tanks, times, liters, temperatures)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         returning id, size + (select coalesce(sum(size), 0) from staged_batches where cooperative_id = $1) as waiting`,
        [cooperativeId, batch.at, size, batch.otherRecords, batch.deliveries.taxId.length, batch.content, ...columns],
    );
    if (batch.files.length > 0) {
        await sql.query(
            `insert into staged_files (batch_id, sha256, content)
             select $1, sha256(content), content from (
                 select substring($2::bytea, (sum(length) over (order by n) - length + 1)::int, length) as content
                 from unnest($3::int[]) with ordinality as file (length, n)) parts
             on conflict do nothing`,
            [row!.id, files, batch.files.map(file => file.length)],
        );
    }
    return row!;
}

/** Holds the batches until the transaction ends, and counts what is in those that exist. */
export async function holdBatches(
    sql: Sql,
    cooperativeId: string,
    ids: string[],
): Promise<{batches: number; deliveries: number; otherRecords: number}> {
    const [row] = await sql.query<{batches: number; deliveries: number; otherRecords: number}>(
        `select count(*) as batches, sum(delivery_count) as deliveries, sum(other_records) as "otherRecords"
         from (select * from staged_batches where cooperative_id = $1 and id = any ($2) for update) held`,
        [cooperativeId, ids],
    );
    return row!;
}

export async function readBatchContent(sql: Sql, id: string): Promise<string> {
    const [row] = await sql.query<{content: string}>('select content from staged_batches where id = $1', [id]);
    return row!.content;
}

/** Deletes these batches of the cooperative, and anyone's that were staged before `expiry`. */
export async function deleteBatches(sql: Sql, cooperativeId: string, ids: string[], expiry: Date): Promise<void> {
    await sql.query(
        `delete from staged_batches where id in (
             select id from staged_batches where (cooperative_id = $1 and id = any ($2)) or staged_at < $3
             for update skip locked)`,
        [cooperativeId, ids, expiry],
    );
}

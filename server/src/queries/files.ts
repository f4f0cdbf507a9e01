import type {Sql} from '../database/database';
import {sha256} from '../hashing';

/** Gives the file's id. The same bytes again give the same id. */
export async function storeFile(sql: Sql, producerId: string, content: Buffer): Promise<string> {
    const [row] = await sql.prepared<{id: string}>(
        `insert into files (producer_id, sha256, content) values ($1, $2, $3)
         on conflict (producer_id, sha256) do update set sha256 = excluded.sha256 returning id`,
        [producerId, sha256(content), content],
    );
    return row!.id;
}

export async function findFile(sql: Sql, producerId: string, id: string): Promise<Buffer | undefined> {
    const [row] = await sql.prepared<{content: Buffer}>(
        'select content from files where producer_id = $1 and id = $2',
        [producerId, id],
    );
    return row?.content;
}

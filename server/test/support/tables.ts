/** Every row of every table, as JSON text by table name. Unlike pg_dump, it works on the embedded database too. */
export async function dumpTables(db) {
    const dump = {};
    for (const {name} of await db.query("select tablename as name from pg_tables where schemaname = 'public'")) {
        [{rows: dump[name]}] = await db.query(`select coalesce(json_agg(t), '[]')::text as rows from ${name} t`);
    }
    return dump;
}

/** Puts the database back as it was, under a server that keeps running. As in a real restore, no trigger fires. */
export function restoreTables(db, dump) {
    return db.transaction(async sql => {
        await sql.query('set local session_replication_role = replica');
        for (const [name, rows] of Object.entries(dump)) {
            await sql.query(`delete from ${name}`);
            await sql.query(
                `insert into ${name} overriding system value
                 select * from json_populate_recordset(null::${name}, $1) on conflict do nothing`,
                [rows],
            );
        }
    });
}

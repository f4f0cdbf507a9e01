import pg from 'pg';
import {contentHash} from '../hashing';

export interface Sql {
    /** One statement, planned afresh. */
    query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
    /** One statement, planned once per connection. For the reads that phones make. */
    prepared<Row>(text: string, values: unknown[]): Promise<Row[]>;
}

/** Inside a transaction use only the `Sql` that it gives: the embedded database has a single connection. */
export interface Database extends Sql {
    transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
    /** Several reads that see the database as it was at one moment. */
    snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
    close(): Promise<void>;
}

export class DatabaseUnreachable extends Error {
    constructor({message, code}: NodeJS.ErrnoException) {
        super(`Sem conexão com o banco de dados: ${message || code}`);
    }
}

/** The class of error codes with which PostgreSQL ends a connection, as when it shuts down. */
const DISCONNECTED = '57P';
// Without a delay of its own, the system first probes a silent connection after two hours.
const PATIENCE = {connectionTimeoutMillis: 15_000, keepAlive: true, keepAliveInitialDelayMillis: 15_000};

/** How long one statement may go unanswered. Keep-alive probes do not notice a database that is up but frozen. */
interface Deadlines {
    readMs: number;
    /** In a transaction, which may be a large import or wait for one. */
    writeMs: number;
}

const DEADLINES: Deadlines = {readMs: 15_000, writeMs: 600_000};

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map<string, string>();

function nameOf(text: string): string {
    if (!statementNames.has(text)) {
        statementNames.set(text, contentHash(text));
    }
    return statementNames.get(text)!;
}

export function openDatabase(config: pg.PoolConfig, {readMs, writeMs}: Partial<Deadlines> = DEADLINES): Database {
    const pool = new pg.Pool({types, ...PATIENCE, ...config});
    const lost = new WeakSet<pg.PoolClient>();
    // A lost connection fails its query, if it has one, and the pool drops it. Unheard, the event ends the process.
    pool.on('error', () => {});
    pool.on('connect', client => client.on('error', () => lost.add(client)));

    function sqlOn(client: pg.PoolClient, deadlineMs?: number): Sql {
        function hangUp(): void {
            client.connection.stream.destroy(new Error('o tempo de resposta acabou'));
        }
        async function run<Row>(statement: pg.QueryConfig): Promise<Row[]> {
            const deadline = deadlineMs && setTimeout(hangUp, deadlineMs);
            try {
                return (await client.query(statement)).rows;
            } finally {
                clearTimeout(deadline);
            }
        }
        return {
            query: (text, values) => run({text, values}),
            prepared: (text, values) => run({name: nameOf(text), text, values}),
        };
    }

    async function connected<T>(deadlineMs: number | undefined, work: (sql: Sql) => Promise<T>): Promise<T> {
        const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
            throw new DatabaseUnreachable(error);
        });
        try {
            return await work(sqlOn(client, deadlineMs));
        } catch (thrown) {
            const error = thrown as NodeJS.ErrnoException;
            if (error instanceof pg.DatabaseError && error.code?.startsWith(DISCONNECTED)) {
                lost.add(client);
            }
            throw lost.has(client) ? new DatabaseUnreachable(error) : error;
        } finally {
            client.release(lost.has(client));
        }
    }

    function atomically<T>(begin: string, deadlineMs: number | undefined, work: (sql: Sql) => Promise<T>): Promise<T> {
        return connected(deadlineMs, async sql => {
            await sql.query(begin);
            try {
                const result = await work(sql);
                await sql.query('commit');
                return result;
            } catch (error) {
                await sql.query('rollback').catch(() => {});
                throw error;
            }
        });
    }

    return {
        query: (text, values) => connected(readMs, sql => sql.query(text, values)),
        prepared: (text, values) => connected(readMs, sql => sql.prepared(text, values)),
        transaction: work => atomically('begin', writeMs, work),
        snapshot: work => atomically('begin isolation level repeatable read read only', readMs, work),
        close: () => pool.end(),
    };
}

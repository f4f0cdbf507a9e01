import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {openDatabase} from '../../src/database/database';
import {migrate} from '../../src/database/migrate';

/** A PostgreSQL server on which tests may create databases. Without one they run on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
    const client = new pg.Client(postgresUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

export async function createEmptyPostgres() {
    const name = `dairy_test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    return {url: new URL(`/${name}`, postgresUrl).href, drop: () => administer(`drop database ${name} with (force)`)};
}

export async function createTestDatabase() {
    const postgres = postgresUrl ? await createEmptyPostgres() : undefined;
    const db = postgres
        ? openDatabase({connectionString: postgres.url})
        : await (await import('../../src/database/embedded')).openEmbeddedDatabase();
    await migrate(db);
    return {
        db,
        url: postgres?.url,
        async close() {
            await db.close();
            await postgres?.drop();
        },
    };
}

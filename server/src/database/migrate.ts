import Postgrator from 'postgrator';
import {packagePath} from '../paths';
import type {Database} from './database';

const MIGRATION_LOCK = 7_246_001;

/** All pending migrations in one transaction. Servers that start together take turns. */
export async function migrate(db: Database): Promise<void> {
    await db.transaction(async sql => {
        await sql.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
        const postgrator = new Postgrator({
            driver: 'pg',
            newline: 'LF',
            migrationPattern: `${packagePath('server/migrations').replace(/[[\]{}()*?]/g, '\\$&')}/*.sql`,
            execQuery: async text => ({rows: await sql.query(text)}),
        });
        if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
            throw new Error('O banco de dados é de uma versão mais nova. Atualize o dairy-account.');
        }
        await postgrator.migrate();
    });
}

import type {Operator} from '../accounts/operator';
import type {Database} from '../database/database';
import {actorName, requiredSetting} from './options';

function databaseUrl(): string {
    const url = requiredSetting('DATABASE_URL', 'o endereço do PostgreSQL');
    // The host may be left out, for a local socket.
    if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url.replace('@/', '@localhost/'))) {
        throw new Error(
            'DATABASE_URL precisa ter a forma postgres://usuario:senha@servidor/banco. ' +
                'Na senha, escreva # como %23, / como %2F e ? como %3F.',
        );
    }
    return url;
}

/** The database of `DATABASE_URL`, migrated. */
export async function openOperatorDatabase(): Promise<Database> {
    const connectionString = databaseUrl();
    const {openDatabase} = await import('../database/database');
    const {migrate} = await import('../database/migrate');
    const db = openDatabase({connectionString});
    await migrate(db).catch(async (error: unknown) => {
        await db.close();
        throw error;
    });
    return db;
}

export async function asOperator<T>(work: (operator: Operator) => Promise<T>): Promise<T> {
    const db = await openOperatorDatabase();
    try {
        return await work({db, now: () => new Date(), actor: `${actorName()} (operador)`});
    } finally {
        await db.close();
    }
}

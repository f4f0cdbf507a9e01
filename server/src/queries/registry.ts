import type {Sql} from '../database/database';

export type Registered<Fields> = Fields & {id: string; producerId: string};

/** The queries of something that a producer registers for invoices: customers or products. */
export interface Registry<Fields> {
    list(sql: Sql, producerId: string): Promise<Registered<Fields>[]>;
    save(sql: Sql, record: Registered<Fields>): Promise<unknown>;
    remove(sql: Sql, producerId: string, id: string): Promise<unknown>;
    /** A row for each pending invoice that names the record. */
    pendingUses(sql: Sql, producerId: string, id: string): Promise<unknown[]>;
}

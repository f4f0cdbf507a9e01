import type {Month} from '../../../domain/entities';
import type {Sql} from '../database/database';
import {deleteDeliveries} from '../queries/importing/deliveries';
import {deleteLedgerRows, type RowName} from '../queries/importing/removal';
import type {Table} from './records';

export type MonthlyTable = Exclude<Table, 'producers'>;

/** The rows that an import mentions: deliveries by their batches, the others by name. */
export interface Mentioned {
    batchIds: string[];
    rows: (RowName & {table: Table})[];
}

/** Removes what these producers have in one table and month, but for what is `kept`. Gives how many records went. */
export function removeMonth(
    sql: Sql,
    table: MonthlyTable,
    producerIds: string[],
    month: Month,
    kept: Mentioned = {batchIds: [], rows: []},
): Promise<number> {
    const rows = kept.rows.filter(row => row.table === table);
    return table === 'deliveries'
        ? deleteDeliveries(sql, producerIds, month, kept.batchIds)
        : deleteLedgerRows(sql, table, producerIds, month, rows);
}

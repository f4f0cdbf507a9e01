import type {IsoDate, Month} from '../../../../domain/entities';
import type {Sql} from '../../database/database';
import {withHashJoins} from './transaction';

function linesOf(column: string): string {
    return `unnest(string_to_array(${column}, E'\\n'))`;
}

/** The deliveries in batches $1, as text, numbered from 0 in the order given. */
const STAGED = `
    select index, tax_id collate "C", date collate "C", shift collate "C", coalesce(tank, '') collate "C" as tank,
           coalesce(time, '') collate "C" as time, liters, nullif(temp_c, '') as temp_c
    from (select generate_series(stop - delivery_count, stop - 1) as index, ${linesOf('tax_ids')} as tax_id,
                 ${linesOf('dates')} as date, ${linesOf('shifts')} as shift, ${linesOf('tanks')} as tank,
                 ${linesOf('times')} as time, ${linesOf('liters')} as liters, ${linesOf('temperatures')} as temp_c
          from (select *, (sum(delivery_count) over (order by array_position($1, id)))::int as stop
                from staged_batches where id = any ($1::uuid[])) batches) lines`;

export interface StagedDeliveries {
    taxId: string;
    /** Of the first row. */
    index: number;
    rows: number;
    firstDate: IsoDate;
    lastDate: IsoDate;
    /** Rows that share a key and are not told apart by their time: the later index, then the earlier. */
    clashes: [number, number][];
    /** Whether any is in the month being replaced. */
    touchesMonth?: boolean;
}

export function summariseStagedDeliveries(sql: Sql, batchIds: string[], month?: Month): Promise<StagedDeliveries[]> {
    return sql.query(
        `select tax_id as "taxId", min(index) as index, count(*) as rows,
                min(date) as "firstDate", max(date) as "lastDate",
                coalesce(bool_or(starts_with(date, $2)), false) as "touchesMonth",
                coalesce(to_json((array_agg(array[greatest(index, previous), least(index, previous)])
                                  filter (where previous_time in ('', time)))[1:100]), '[]') as clashes
         from (select index, tax_id, date, time, lag(index) over key as previous, lag(time) over key as previous_time
               from (${STAGED}) staged window key as (partition by tax_id, date, shift, tank order by time)) ordered
         group by tax_id`,
        [batchIds, month],
    );
}

/**
 * Stores the batches' deliveries of these producers. A row replaces those of its date, shift and tank,
 * except that two rows with different times are two pickups.
 */
export async function mergeDeliveries(
    sql: Sql,
    batchIds: string[],
    producers: (StagedDeliveries & {producerId: string})[],
): Promise<{written: number; changed: number}> {
    const fields = ['taxId', 'producerId', 'firstDate', 'lastDate'] as const;
    const [row] = await withHashJoins(sql, () =>
        sql.query<{written: number; changed: number}>(
            `with member (tax_id, producer_id, first, last) as (
                 select * from unnest($2::text[], $3::uuid[], $4::date[], $5::date[])),
             incoming as (
                 select index, producer_id, date::date, shift, tank, time, liters::numeric, temp_c::numeric
                 from (${STAGED}) staged join member using (tax_id) offset 0),
             stored as materialized (
                 select d.* from member,
                     lateral (select ctid as address, producer_id, date, shift, tank, time, liters, temp_c from deliveries
                              where producer_id = member.producer_id and date between first and last offset 0) d),
             fresh as materialized (
                 select * from incoming i where not exists (
                     select from stored s
                     where (s.producer_id, s.date, s.shift, s.tank, s.time, s.liters)
                         = (i.producer_id, i.date, i.shift, i.tank, i.time, i.liters)
                       and s.temp_c is not distinct from i.temp_c)),
             replaced as materialized (
                 select address, index from stored s join fresh f using (producer_id, date, shift, tank)
                 where s.time = f.time or '' in (s.time, f.time)),
             deleted as (delete from deliveries where ctid = any (array(select address from replaced)) returning 1),
             inserted as (
                 -- Counting the deleted rows makes the deletion run first.
                 insert into deliveries (producer_id, date, shift, tank, time, liters, temp_c)
                 select producer_id, date, shift, tank, time, liters, temp_c from fresh
                 where (select count(*) from deleted) >= 0 order by producer_id, date)
             select (select count(*) from fresh) as written, (select count(distinct index) from replaced) as changed`,
            [batchIds, ...fields.map(field => producers.map(producer => producer[field]))],
        ),
    );
    return row!;
}

/** Deletes these producers' deliveries in the month, but for those that the batches hold. Gives how many. */
export async function deleteDeliveries(
    sql: Sql,
    producerIds: string[],
    month: Month,
    batchIds: string[],
): Promise<number> {
    const [row] = await withHashJoins(sql, () =>
        sql.query<{count: number}>(
            `with deleted as (
                 delete from deliveries where ctid = any (array(
                     select d.ctid from deliveries d join producers p on p.id = d.producer_id
                     where producer_id = any ($2) and date >= $3::date and date < ($3::date + interval '1 month')::date
                       and not exists (select from (${STAGED}) s where (s.tax_id, s.date::date, s.shift, s.tank, s.time)
                                                                     = (p.tax_id, d.date, d.shift, d.tank, d.time))))
                 returning 1)
             select count(*) from deleted`,
            [batchIds, producerIds, `${month}-01`],
        ),
    );
    return row!.count;
}

import type {Month} from '../../../../domain/entities';
import type {Sql} from '../../database/database';
import {withHashJoins} from './transaction';

/** The deliveries in batches $1, as text, numbered from 0 in the order given. */
const STAGED = `
    select (start + n - 1)::int as index, tax_id collate "C", date collate "C", shift collate "C",
           coalesce(tank, '') collate "C" as tank, coalesce(time, '') collate "C" as time, r.liters, temp_c
    from (select *, sum(delivery_count) over (order by array_position($1, id)) - delivery_count as start
          from staged_batches where id = any ($1::uuid[])) b,
         unnest(string_to_array(tax_ids, E'\\n'), string_to_array(dates, E'\\n'), string_to_array(shifts, E'\\n'),
                string_to_array(tanks, E'\\n'), string_to_array(times, E'\\n'), string_to_array(b.liters, E'\\n'),
                string_to_array(temperatures, E'\\n', ''))
             with ordinality as r (tax_id, date, shift, tank, time, liters, temp_c, n)`;

/** Those of the producers whose numbers are $2 and whose ids are $3. */
const INCOMING = `
    select index, producer_id, date::date, shift, tank, time, liters::numeric, temp_c::numeric
    from (${STAGED}) staged join unnest($2::text[], $3::uuid[]) as member (tax_id, producer_id) using (tax_id)`;

export interface StagedDeliveries {
    taxId: string;
    /** Of the first row. */
    index: number;
    rows: number;
    /** Rows that share a key and are not told apart by their time: the later index, then the earlier. */
    clashes: [number, number][];
    /** Whether any is in the month being replaced. */
    touchesMonth?: boolean;
}

export function summariseStagedDeliveries(sql: Sql, batchIds: string[], month?: Month): Promise<StagedDeliveries[]> {
    return sql.query(
        `select tax_id as "taxId", min(index) as index, count(*) as rows,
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
 * Stores the batches' deliveries of these producers (ids by taxpayer number). A row replaces those of its date,
 * shift and tank, except that two rows with different times are two pickups.
 */
export async function mergeDeliveries(
    sql: Sql,
    batchIds: string[],
    producerIds: Map<string, string>,
): Promise<{written: number; changed: number}> {
    const [row] = await withHashJoins(sql, () =>
        sql.query<{written: number; changed: number}>(
            `with incoming as materialized (${INCOMING}),
             stored as materialized (
                 select d.* from (select producer_id, min(date), max(date) from incoming group by 1) span,
                     lateral (select ctid as address, producer_id, date, shift, tank, time, liters, temp_c from deliveries
                              where producer_id = span.producer_id and date between min and max offset 0) d),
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
            [batchIds, [...producerIds.keys()], [...producerIds.values()]],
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

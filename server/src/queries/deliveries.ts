import {dateIn, lastDayOf} from '../../../domain/calendar';
import type {Delivery, Month} from '../../../domain/entities';
import type {Sql} from '../database/database';

export function listDeliveries(sql: Sql, producerId: string, first: Month, last = first): Promise<Delivery[]> {
    return sql.prepared(
        `select concat_ws('_', producer_id, date, shift, time, tank) as id, producer_id as "producerId", date, shift, liters,
                temp_c as "tempC", nullif(time, '') as time, nullif(tank, '') as tank,
                to_char(recorded_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') as "recordedAt"
         from deliveries d where producer_id = $1 and date between $2 and $3
         order by date, shift desc, d.time, d.tank`,
        [producerId, dateIn(first, 1), lastDayOf(last)],
    );
}

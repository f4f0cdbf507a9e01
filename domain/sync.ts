import {addMonths, dateIn, dayOf, monthOf, monthsBetween, yearOf} from './calendar';
import type {IsoDate, Month, MonthRecords} from './entities';

export const MONTHS_ON_PHONE = 24;

/** A part's key is one of these two, a month (`2026-12`) or the year of an income statement (`2026`). */
export const ACCOUNT_KEY = 'me';
export const CATALOG_KEY = 'catalog';

/** The account, this month and the last: yesterday may be in either. */
export const HOME_KEY_COUNT = 3;

/** The parts that a phone keeps without being asked, most wanted first. */
export function syncKeys(today: IsoDate): string[] {
    const current = monthOf(today);
    const months = monthsBetween(addMonths(current, 1 - MONTHS_ON_PHONE), current).reverse();
    const years = Array.from(new Set(months.map(month => String(yearOf(month)))));
    return [ACCOUNT_KEY, ...months.slice(0, 2), CATALOG_KEY, ...months.slice(2), ...years];
}

/** A month as it travels and is saved. Pickups go by column, which compresses far better than rows. */
export interface PackedMonth extends Omit<MonthRecords, 'pickups'> {
    pickups: {
        day: number[];
        afternoon: number[];
        liters: number[];
        tempC: (number | null)[];
        time: (string | null)[];
        tank: (string | null)[];
    };
}

export function packMonth({month, pickups, statement, invoices, purchases}: MonthRecords): PackedMonth {
    return {
        month,
        pickups: {
            day: pickups.map(pickup => dayOf(pickup.date)),
            afternoon: pickups.map(pickup => Number(pickup.shift === 'afternoon')),
            liters: pickups.map(pickup => pickup.liters),
            tempC: pickups.map(pickup => pickup.tempC),
            time: pickups.map(pickup => pickup.time),
            tank: pickups.map(pickup => pickup.tank),
        },
        statement,
        invoices,
        purchases,
    };
}

export function unpackMonth(packed: PackedMonth): MonthRecords {
    const {day, afternoon, liters, tempC, time, tank} = packed.pickups;
    return {
        ...packed,
        pickups: liters.map((amount, index) => ({
            date: dateIn(packed.month, day[index]!),
            shift: afternoon[index] ? 'afternoon' : 'morning',
            liters: amount,
            tempC: tempC[index] ?? null,
            time: time[index] ?? null,
            tank: tank[index] ?? null,
        })),
    };
}

export function emptyMonth(month: Month): MonthRecords {
    return {month, pickups: [], statement: null, invoices: [], purchases: []};
}

import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Account, Catalog} from '../../../../domain/api';
import {addMonths, isMonth, monthOf, wallTime} from '../../../../domain/calendar';
import type {IncomeStatement, IsoDate, Month, MonthRecords} from '../../../../domain/entities';
import {ACCOUNT_KEY, CATALOG_KEY, MONTHS_ON_PHONE, unpackMonth, type PackedMonth} from '../../../../domain/sync';
import type {RootState} from '../reducer';

const unpack = weakMapMemoize(unpackMonth);

/** Undefined means not loaded yet, which is never the same as empty. Each part's shape was checked on its way in. */
function dataOf<T>(state: RootState, key: string): T | undefined {
    return state.records.parts[key]?.data as T | undefined;
}

export function selectAccount(state: RootState): Account | undefined {
    return dataOf(state, ACCOUNT_KEY);
}

export function selectCatalog(state: RootState): Catalog | undefined {
    return dataOf(state, CATALOG_KEY);
}

export function selectIncome(state: RootState, year: number): IncomeStatement | undefined {
    return dataOf(state, String(year));
}

export function selectMonth(state: RootState, month: Month): MonthRecords | undefined {
    const packed = dataOf<PackedMonth>(state, month);
    return packed && unpack(packed);
}

/** When a part was last known to be current, on the cooperative's wall clock. */
export function selectSyncTime({records, link}: RootState, key: string): ReturnType<typeof wallTime> | undefined {
    const now = records.parts[key]?.syncedAt;
    return now !== undefined && link.clock ? wallTime({...link.clock, now}) : undefined;
}

export function selectOldestPart({records: {parts}}: RootState, keys: string[]): string | undefined {
    return keys.filter(key => parts[key]).sort((a, b) => parts[a]!.syncedAt - parts[b]!.syncedAt)[0];
}

export function selectToday(state: RootState): IsoDate {
    return state.link.today;
}

export function selectCurrentMonth(state: RootState): Month {
    return monthOf(state.link.today);
}

/** The latest saved month, up to this one, that passes the test. */
export function selectLatestMonth(state: RootState, test: (records: MonthRecords) => boolean): Month | undefined {
    const months = Object.keys(state.records.parts).filter(key => isMonth(key) && key <= selectCurrentMonth(state));
    return months
        .sort()
        .reverse()
        .find(month => test(selectMonth(state, month)!));
}

/** The pickers go back to the first record, and at least as far as the phone keeps. */
export function selectFirstMonth(state: RootState): Month {
    const kept = addMonths(selectCurrentMonth(state), 1 - MONTHS_ON_PHONE);
    const first = selectAccount(state)?.firstMonth;
    return first && first < kept ? first : kept;
}

import type {SyncPart, SyncReply} from '../../../domain/api';
import {isMonth} from '../../../domain/calendar';
import {ACCOUNT_KEY, CATALOG_KEY} from '../../../domain/sync';
import {isAccount, isServerClock} from './account';
import {isCatalog} from './catalog';
import {isIncomeStatement} from './income';
import {isPackedMonth} from './month';
import {isFlag, isNumber, isObject, isText, listOf, shape} from './shapes';

/** One period as the phone holds it. */
export interface SavedPart {
    data: unknown;
    /** Empty when the data did not come from `/sync`, so that the next sync replaces it. */
    hash: string;
    /** By the server's clock: when the data was last known to be current. */
    syncedAt: number;
}

export function isYearKey(key: string): boolean {
    return /^\d{4}$/.test(key);
}

function fitsKey(key: string, data: unknown): boolean {
    if (isMonth(key)) {
        return isPackedMonth(data) && data.month === key;
    }
    if (isYearKey(key)) {
        return isIncomeStatement(data) && data.year === Number(key);
    }
    return key === ACCOUNT_KEY ? isAccount(data) : key !== CATALOG_KEY || isCatalog(data);
}

const hasSavedShape = shape<SavedPart>({data: isObject, hash: isText, syncedAt: isNumber});
const hasSentShape = shape<SyncPart>({key: isText, hash: isText, data: isObject});

export function isSavedPart(key: string, value: unknown): value is SavedPart {
    return hasSavedShape(value) && fitsKey(key, value.data);
}

export const isSyncReply = shape<SyncReply>({
    parts: listOf((value): value is SyncPart => hasSentShape(value) && fitsKey(value.key, value.data)),
    more: isFlag,
    pending: listOf(isText),
    clock: isServerClock,
});

import {weakMapMemoize} from '@reduxjs/toolkit';
import {call, put} from 'typed-redux-saga';
import {syncKeys} from '../../../../domain/sync';
import {isSavedPart} from '../../factories/parts';
import {CACHE, type Shelf} from '../../services/storage';
import {getState, type Saga} from '../effects';
import {partsRestored, saveEnded, type Parts} from './slice';

/** Android gives AsyncStorage 6 MB in all. Two years of two pickups a day take about 0.1 million. */
export const MAX_CACHE_CHARACTERS = 1_500_000;

const sizeOf = weakMapMemoize((data: unknown) => JSON.stringify(data).length);

/** What does not fit the bound: periods outside the sync's window go first, oldest first. */
export function overflowOf(parts: Parts, wanted: string[]): string[] {
    const others = Object.keys(parts)
        .filter(key => !wanted.includes(key))
        .sort()
        .reverse();
    let total = 0;
    return [...wanted, ...others].filter(
        key => parts[key] && (total += sizeOf(parts[key].data)) > MAX_CACHE_CHARACTERS,
    );
}

export function* restoreParts(shelf: Shelf): Saga {
    const stored = Object.entries(yield* call(shelf.readAll, CACHE));
    yield* put(partsRestored(Object.fromEntries(stored.filter(([key, value]) => isSavedPart(key, value))) as Parts));
}

/** Each part is one value with its hash and time, so a kill at any point leaves only whole periods. */
export function* saveParts(shelf: Shelf, keys: string[]): Saga {
    const {records, link} = yield* getState();
    const overflow = overflowOf(records.parts, syncKeys(link.today));
    const outcomes = yield* call(() =>
        Promise.all([
            ...overflow.map(key => shelf.remove(CACHE + key)),
            ...keys.filter(key => !overflow.includes(key)).map(key => shelf.write(CACHE + key, records.parts[key])),
        ]),
    );
    yield* put(saveEnded(outcomes.every(Boolean)));
}

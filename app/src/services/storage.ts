import type {AsyncStorageStatic} from '@react-native-async-storage/async-storage';
import {createQueue} from '../utils/queue';

const FORMAT = 1;

/** Names under this prefix can be fetched again, so they give way when the phone is full. */
export const CACHE = 'cache/';

/** One owner's part of the storage. Nothing here rejects: an unreadable value is a miss, a failed write is false. */
export interface Shelf {
    read(name: string): Promise<unknown>;
    /** Keyed by the rest of the name. */
    readAll(prefix: string): Promise<Record<string, unknown>>;
    /** Outside the cache, a write that finds the phone full drops cached periods, oldest first, until it fits. */
    write(name: string, value: unknown): Promise<boolean>;
    remove(name: string): Promise<boolean>;
}

export interface Storage {
    /** The owner is a producer's id, or `PHONE`. */
    shelf(owner: string): Shelf;
    /** Removes everything that belongs to nobody in the list. */
    keepOnly(owners: string[]): Promise<boolean>;
}

export const PHONE = 'phone';

type Backend = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'multiRemove' | 'getAllKeys'>;

function succeeds(work: Promise<unknown>): Promise<boolean> {
    return work.then(
        () => true,
        () => false,
    );
}

export function createStorage(backend: Backend): Storage {
    const inTurn = createQueue();

    async function keysUnder(prefix: string): Promise<string[]> {
        const keys = await backend.getAllKeys().catch(() => []);
        return keys.filter(key => key.startsWith(prefix)).sort();
    }

    // One key at a time: on Android, a single damaged row fails a whole multiGet.
    async function read(key: string): Promise<unknown> {
        try {
            const {format, value} = JSON.parse((await backend.getItem(key)) ?? '');
            return format === FORMAT ? value : undefined;
        } catch {
            return undefined;
        }
    }

    async function readAll(prefix: string): Promise<Record<string, unknown>> {
        const keys = await keysUnder(prefix);
        return Object.fromEntries(
            await Promise.all(keys.map(async key => [key.slice(prefix.length), await read(key)])),
        );
    }

    async function write(key: string, value: unknown): Promise<boolean> {
        const isCached = (name: string): boolean => name.includes(`/${CACHE}`);
        const text = JSON.stringify({format: FORMAT, value});
        let written = await succeeds(backend.setItem(key, text));
        const expendable = written || isCached(key) ? [] : (await keysUnder('')).filter(isCached);
        while (!written && expendable.length > 0) {
            await succeeds(backend.multiRemove(expendable.splice(0, 1)));
            written = await succeeds(backend.setItem(key, text));
        }
        return written;
    }

    async function keepOnly(owners: string[]): Promise<void> {
        const strays = (await backend.getAllKeys()).filter(key => !owners.some(owner => key.startsWith(`${owner}/`)));
        if (strays.length > 0) {
            await backend.multiRemove(strays);
        }
    }

    return {
        shelf: owner => ({
            read: name => inTurn(() => read(`${owner}/${name}`)),
            readAll: prefix => inTurn(() => readAll(`${owner}/${prefix}`)),
            write: (name, value) => inTurn(() => write(`${owner}/${name}`, value)),
            remove: name => inTurn(() => succeeds(backend.multiRemove([`${owner}/${name}`]))),
        }),
        keepOnly: owners => inTurn(() => succeeds(keepOnly(owners))),
    };
}

import {randomUUID} from 'node:crypto';
import type {Sql} from '../database/database';
import {findErased} from '../queries/erasedNumbers';
import {findFormerHolders, findHolders, lockRegistration} from '../queries/importing/members';
import {groupBy, type Entry} from './entries';

/** Everything that an import says about one taxpayer number. */
export interface Account {
    taxId: string;
    /** Made up for a number that is not a member's yet. */
    producerId: string;
    /**
     * `member` includes those whom this import registers; `taken` is an attempt to register another cooperative's;
     * `released` left this one, whose nightly import must not take the number back before the next one registers it.
     */
    standing: 'member' | 'erased' | 'released' | 'taken' | 'stranger';
    entries: Entry[];
}

export async function accountsOf(sql: Sql, cooperativeId: string, all: Entry[]): Promise<Account[]> {
    const groups = groupBy(all, entry => entry.taxId);
    const taxIds = [...groups.keys()];
    const listed = new Set(all.filter(entry => entry.list === 'producers').map(entry => entry.taxId));
    let holders = await findHolders(sql, taxIds);
    if ([...listed].some(taxId => !holders.has(taxId))) {
        await lockRegistration(sql);
        holders = await findHolders(sql, taxIds);
    }
    const outsiders = taxIds.filter(taxId => holders.get(taxId)?.cooperativeId !== cooperativeId);
    const erased = new Set(await findErased(sql, cooperativeId, outsiders));
    const former = await findFormerHolders(sql, outsiders);

    return [...groups].map(([taxId, entries]) => {
        const holder = holders.get(taxId);
        if (holder?.cooperativeId === cooperativeId) {
            return {taxId, entries, producerId: holder.producerId, standing: 'member'};
        }
        const asListed = holder ? 'taken' : 'member';
        const asOutsider = listed.has(taxId) ? asListed : 'stranger';
        const released = !holder && former.get(taxId)?.cooperativeId === cooperativeId;
        const standing = erased.has(taxId) ? 'erased' : released ? 'released' : asOutsider;
        return {taxId, entries, producerId: randomUUID(), standing};
    });
}

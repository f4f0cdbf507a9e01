import {randomInt} from 'node:crypto';
import {DAY_MS} from '../../../domain/calendar';
import type {IsoDate} from '../../../domain/entities';
import type {Sql} from '../database/database';
import {savePasswords} from '../queries/credentials';
import type {Member} from '../queries/producers';
import {deleteSessionsOf} from '../queries/sessions';
import {todayIn} from '../time';
import {bareTemporaryPassword, hashPassword} from './passwordCheck';

const VALID_MS = 30 * DAY_MS;
// Nothing that is misread on paper: no 0 and o, no 1, i and l.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
// Half of Node's worker threads, so that sign-ins go on during a long reset.
const HASHES_AT_ONCE = 2;

export interface TemporaryPassword {
    taxId: string;
    name: string;
    password: string;
    /** The last whole day on which it works. */
    validUntil: IsoDate;
}

function inventPassword(): string {
    const group = (): string => Array.from({length: 3}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    return [group(), group(), group()].join('-');
}

export function temporaryExpiry(now: Date): Date {
    return new Date(now.getTime() + VALID_MS);
}

/** Replaces each member's password, lifts their lock and ends their sign-ins. */
export async function resetPasswords(sql: Sql, members: Member[], now: Date): Promise<TemporaryPassword[]> {
    const expiry = temporaryExpiry(now);
    const issued = members.map(({taxId, name, cooperative}) => ({
        taxId,
        name,
        password: inventPassword(),
        validUntil: todayIn(cooperative.timeZone, new Date(expiry.getTime() - DAY_MS)),
    }));
    const hashes: string[] = [];
    while (hashes.length < issued.length) {
        const batch = issued.slice(hashes.length, hashes.length + HASHES_AT_ONCE);
        hashes.push(...(await Promise.all(batch.map(({password}) => hashPassword(bareTemporaryPassword(password))))));
    }
    const producerIds = members.map(member => member.producerId);
    await savePasswords(sql, producerIds, hashes, expiry);
    await deleteSessionsOf(sql, producerIds);
    return issued;
}

import type {SyncPart, SyncReply} from '../../../domain/api';
import {wallTime} from '../../../domain/calendar';
import type {IsoDate} from '../../../domain/entities';
import {HOME_KEY_COUNT, syncKeys} from '../../../domain/sync';
import {version} from '../../../package.json';
import type {Context} from '../context';
import type {Database} from '../database/database';
import {contentHash} from '../hashing';
import type {Member} from '../queries/producers';
import {findManifest, saveManifest, type Hashes} from '../queries/syncManifests';
import {clockIn} from '../time';
import {readParts} from './parts';

/** Of JSON. About 11 KB once gzipped: two seconds on a weak link, so a cut loses little. */
const PAGE_CHARACTERS = 64_000;

async function differingParts(
    db: Database,
    member: Member,
    today: IsoDate,
    keys: string[],
    have: Hashes,
): Promise<SyncPart[]> {
    async function read(wanted: string[]): Promise<SyncPart[]> {
        const data = await db.snapshot(sql => readParts(sql, member, wanted, today));
        return wanted.map(key => ({key, hash: contentHash(data.get(key)), data: data.get(key)}));
    }

    // The stamp was read before the data. If a write came between, this tag is already past and is never asked for.
    const {producerId, stamp, taxId, name, fiscalModule, cooperative} = member;
    const tag = `${stamp} ${today} ${contentHash([version, taxId, name, fiscalModule, cooperative])}`;
    const known = await findManifest(db, producerId, tag);
    if (known) {
        const differing = keys.filter(key => known[key] !== have[key]);
        return differing.length > 0 ? read(differing) : [];
    }
    const parts = await read(keys);
    await saveManifest(db, producerId, tag, Object.fromEntries(parts.map(part => [part.key, part.hash])));
    return parts.filter(part => part.hash !== have[part.key]);
}

/** When not everything fits, Home's parts travel alone, so that the first screen does not wait for history. */
function firstPage(parts: SyncPart[], homeKeys: string[]): SyncPart[] {
    let size = 0;
    const fitting = parts.filter(
        (part, index) => (size += JSON.stringify(part).length) <= PAGE_CHARACTERS || index === 0,
    );
    const home = parts.filter(part => homeKeys.includes(part.key));
    return fitting.length < parts.length && home.length > 0 ? home : fitting;
}

export async function syncPage({db, now}: Context, member: Member, have: Hashes): Promise<SyncReply> {
    const clock = clockIn(member.cooperative.timeZone, now());
    const today = wallTime(clock).date;
    const keys = syncKeys(today);
    const differing = await differingParts(db, member, today, keys, have);
    const parts = firstPage(differing, keys.slice(0, HOME_KEY_COUNT));
    const pending = differing.slice(parts.length).map(part => part.key);
    return {parts, more: pending.length > 0, pending, clock};
}

import type {ServerClock} from '../../domain/api';
import {MINUTE_MS, wallTime} from '../../domain/calendar';
import type {IsoDate} from '../../domain/entities';

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

// Asking Intl costs more than a whole read, and an offset never changes within a minute.
const offsets = new Map<string, {minute: number; offset: number}>();

function utcOffsetMinutes(at: Date, timeZone: string): number {
    const minute = Math.floor(at.getTime() / MINUTE_MS);
    const known = offsets.get(timeZone);
    if (known?.minute === minute) {
        return known.offset;
    }
    const text = at.toLocaleString('en-US', {timeZone, timeZoneName: 'longOffset'});
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(text) ?? [];
    const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    offsets.set(timeZone, {minute, offset});
    return offset;
}

export function clockIn(timeZone: string, at: Date): ServerClock {
    return {now: at.getTime(), utcOffsetMinutes: utcOffsetMinutes(at, timeZone)};
}

export function todayIn(timeZone: string, at: Date): IsoDate {
    return wallTime(clockIn(timeZone, at)).date;
}

export function isTimeZone(name: string): boolean {
    try {
        utcOffsetMinutes(new Date(), name);
        return true;
    } catch {
        return false;
    }
}

import type {ServerClock} from './api';
import type {IsoDate, Month} from './entities';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function isMonth(text: string): boolean {
    return /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(text);
}

export function isIsoDate(text: string): boolean {
    return /^.{7}-\d\d$/.test(text) && isMonth(monthOf(text)) && dayOf(text) >= 1 && text <= lastDayOf(monthOf(text));
}

export function monthOf(date: IsoDate): Month {
    return date.slice(0, 7);
}

export function yearOf(value: IsoDate | Month): number {
    return Number(value.slice(0, 4));
}

export function dayOf(date: IsoDate): number {
    return Number(date.slice(8, 10));
}

export function dateIn(month: Month, day: number): IsoDate {
    return `${month}-${String(day).padStart(2, '0')}`;
}

export function addDays(date: IsoDate, days: number): IsoDate {
    return new Date(Date.parse(`${date}T00:00:00Z`) + days * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: Month, months: number): Month {
    const index = yearOf(month) * 12 + Number(month.slice(5, 7)) - 1 + months;
    return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function lastDayOf(month: Month): IsoDate {
    return addDays(dateIn(addMonths(month, 1), 1), -1);
}

export function daysOf(month: Month): IsoDate[] {
    return Array.from({length: dayOf(lastDayOf(month))}, (_, index) => dateIn(month, index + 1));
}

/** Both ends included, oldest first. */
export function monthsBetween(first: Month, last: Month): Month[] {
    const months: Month[] = [];
    for (let month = first; month <= last; month = addMonths(month, 1)) {
        months.push(month);
    }
    return months;
}

export function monthsOfYear(year: number): Month[] {
    return monthsBetween(`${year}-01`, `${year}-12`);
}

/** The date and `HH:mm` on the cooperative's wall, whatever zone this machine is in. */
export function wallTime({now, utcOffsetMinutes}: ServerClock): {date: IsoDate; time: string} {
    const text = new Date(now + utcOffsetMinutes * MINUTE_MS).toISOString();
    return {date: text.slice(0, 10), time: text.slice(11, 16)};
}
